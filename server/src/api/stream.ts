import { PassThrough } from 'node:stream';
import { pushTokenSchema } from '@disaster-warning/core';
import PQueue from 'p-queue';
import { z } from 'zod';
import { dueFor } from '../push/announcements';
import { findDevice } from '../push/registrations';
import type { Parts } from '../push/sender';
import type { Api } from './app';

// Proxies close a connection that stays silent.
const HEARTBEAT_MS = 25_000;

const eventId = z.coerce.number().int().min(0).optional();
const schema = {
  querystring: z.object({ token: pushTokenSchema, after: eventId }),
  headers: z.looseObject({ 'last-event-id': eventId }),
};

/** The browser's push channel. Event ids are announcements, so a stream that reconnects gets what it missed. */
export function streamRoutes(api: Api, parts: Parts) {
  const { database, catalog, log } = parts;

  api.get('/stream', { schema }, async ({ query, headers }, reply) => {
    const latest = await database.selectFrom('announcements').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
    let after = Math.min(headers['last-event-id'] ?? query.after ?? Infinity, latest?.id ?? 0);
    const events = new PassThrough();
    const queue = new PQueue({ concurrency: 1 });

    async function catchUp() {
      const announcements = await database
        .selectFrom('announcements')
        .selectAll()
        .where('id', '>', after)
        .orderBy('id')
        .execute();
      const device = await findDevice(database, 'pushToken', query.token);
      // An announcement can be visible a moment before its warning is.
      if (announcements.length > 0) await catalog.reload();
      for (const announcement of announcements) {
        const due = device?.platform === 'web' && dueFor(announcement, parts)(device);
        after = announcement.id;
        if (due) events.write(`id: ${after}\nevent: push\ndata: ${JSON.stringify(due.push)}\n\n`);
      }
      events.write(`id: ${after}\nevent: changed\ndata: {}\n\n`);
    }
    const catchUpSoon = () =>
      void (queue.size === 0 && queue.add(catchUp).catch((err: unknown) => log.error({ err }, 'A stream failed')));

    const stopListening = catalog.onChange(catchUpSoon);
    const heartbeat = setInterval(() => events.write(':\n\n'), HEARTBEAT_MS).unref();
    events.on('close', () => {
      stopListening();
      clearInterval(heartbeat);
    });
    catchUpSoon();
    return reply
      .headers({ 'content-type': 'text/event-stream', 'cache-control': 'no-store', 'x-accel-buffering': 'no' })
      .send(events);
  });
}
