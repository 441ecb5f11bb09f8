import { existsSync } from 'node:fs';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import serveStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import { Refusal } from '../errors';
import { builtFile } from '../files';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { answerProblem } from './problems';

const BODY_LIMIT_BYTES = 32 * 1024;

export type Api = Awaited<ReturnType<typeof createApi>>;

/** The HTTP server with what all routes share, and the browser build of the app. */
export async function createApi({ settings, log }: { settings: Settings; log: Log }) {
  const api = Fastify({
    // At warn and above, since Fastify's lines about each request hold the client's address and postal codes.
    loggerInstance: log.child({}, { level: log.level === 'silent' ? 'silent' : 'warn', serializers: { req: () => undefined } }),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: settings.TRUST_PROXY ?? false,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerProblem);
  api.setNotFoundHandler(() => {
    throw new Refusal('not-found', 'There is no such route');
  });

  // TLS is the proxy's business: upgrading requests would break the app on plain HTTP.
  await api.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  if (settings.RATE_LIMIT_PER_MINUTE > 0) {
    await api.register(rateLimit, {
      max: settings.RATE_LIMIT_PER_MINUTE,
      timeWindow: 60_000,
      errorResponseBuilder: (_, { ttl }) => new Refusal('unavailable', 'Too many requests', undefined, Math.ceil(ttl / 1000)),
    });
  }
  await api.register(swagger, {
    openapi: { info: { title: 'Disaster Warning Alert', version } },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  if (existsSync(builtFile('web'))) await api.register(serveStatic, { root: builtFile('web') });
  return api;
}
