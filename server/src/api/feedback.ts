import { randomUUID } from 'node:crypto';
import { feedbackSchema } from '@disaster-warning/core';
import type { Database } from '../storage/database';
import type { Api } from './app';

export function feedbackRoutes(api: Api, { database }: { database: Database }) {
  api.post('/feedback', { schema: { body: feedbackSchema } }, async ({ body }, reply) => {
    const { id = randomUUID(), category, text, appVersion, includeDevice, osVersion } = body;
    await database
      .insertInto('feedback')
      .values({
        id,
        receivedAt: new Date().toISOString(),
        category,
        text,
        appVersion,
        osVersion: includeDevice ? osVersion : null,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    return reply.status(204).send();
  });
}
