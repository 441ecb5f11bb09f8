// Lint, types and every test. Arguments name the steps to run; all by default.
import { execSync } from 'node:child_process';

const STEPS: Record<string, string> = {
  lint: 'eslint .',
  types: 'tsc -p . && tsc -p app',
  server: 'vitest run',
  app: 'npm exec --workspace app -- jest --maxWorkers 2 --forceExit',
  browser: 'playwright test --grep-invert @screenshots',
  // Hermes's compiler has no build for every machine, and the bundles alone show that all imports resolve.
  phones: 'npm exec --workspace app -- expo export --platform ios --platform android --no-bytecode --output-dir ../.cache/phones',
};

Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const failed = chosen.filter((name) => {
  console.log(`\n── ${name}`);
  try {
    const command = STEPS[name];
    if (!command) throw new Error(`There is no step ${name}. The steps are ${Object.keys(STEPS).join(', ')}.`);
    execSync(command, { stdio: 'inherit' });
    return false;
  } catch (error) {
    console.error((error as Error).message);
    return true;
  }
});
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nEvery step passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
