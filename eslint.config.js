import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const APP = ['@disaster-warning/app', '**/app/src/**'];
const SERVER = ['@disaster-warning/server', '**/server/src/**'];

export default defineConfig(
  { ignores: ['dist', '.cache', 'data', 'test-results', 'app/{.expo,android,ios,generated}'] },
  { files: ['app/**/*.{js,ts,tsx}'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.{js,mjs,ts}'], ignores: ['app/**'], extends: [typescript.configs.recommended] },
  forbid(['app/**/*.{ts,tsx}'], SERVER, 'The app shares code with the server only through core.'),
  forbid(['server/**/*.ts'], APP, 'The server shares code with the app only through core.'),
  forbid(['core/**/*.ts'], [...APP, ...SERVER, 'node:*'], 'Core does no I/O and knows neither side.'),
);
