import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

// After a push, many phones ask for the same few answers at once.
const answers = new LRUCache<string, Buffer, () => unknown>({
  maxSize: 64 * 1024 * 1024,
  sizeCalculation: (bytes, key) => bytes.length + key.length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: make }) => promisify(gzip)(JSON.stringify(make())),
});

/** Sends JSON that is compressed once for all callers. The key must differ whenever the content does. */
export async function sendCompressed(reply: FastifyReply, key: string, make: () => unknown): Promise<never> {
  reply.type('application/json').header('vary', 'accept-encoding');
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return reply.send(JSON.stringify(make())) as never;
  return reply.header('content-encoding', 'gzip').send(await answers.fetch(key, { context: make })) as never;
}
