import { registrationSchema, TEST_PUSH, testPushRequestSchema } from '@disaster-warning/core';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../errors';
import type { Announcer } from '../push/announcer';
import { findDevice, register } from '../push/registrations';
import type { Parts } from '../push/sender';
import type { Api } from './app';

const TEST_PAUSE_SECONDS = 30;

export function registrationRoutes(api: Api, { database, geography, announcer }: Parts & { announcer: Announcer }) {
  api.put('/registration', { schema: { body: registrationSchema } }, async ({ body }, reply) => {
    await register(database, { ...body, areaCodes: body.areaCodes.map(geography.currentCode) });
    return reply.status(204).send();
  });

  const testedLately = new LRUCache<number, true>({ max: 100_000, ttl: TEST_PAUSE_SECONDS * 1000 });
  api.post('/test-push', { schema: { body: testPushRequestSchema } }, async ({ body }, reply) => {
    const device = await findDevice(database, 'installId', body.installId);
    const service = device && device.platform !== 'web' && announcer.senders[device.platform].service;
    if (!service || !device.pushToken) throw new Refusal('not-found', 'No push service reaches this device');
    if (testedLately.has(device.id))
      throw new Refusal('unavailable', 'A test was sent a moment ago', undefined, TEST_PAUSE_SECONDS);
    testedLately.set(device.id, true);
    const outcome = await service.send(device.pushToken, TEST_PUSH[device.language]).catch(() => undefined);
    if (outcome?.is !== 'sent') throw new Refusal('unavailable', 'The push service did not take the test');
    return reply.status(202).send();
  });
}
