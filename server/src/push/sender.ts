import { setImmediate as breathe, setTimeout as sleep } from 'node:timers/promises';
import { sql, type Selectable } from 'kysely';
import type { Geography } from '../areas/geography';
import type { Log } from '../log';
import type { Database, Tables } from '../storage/database';
import type { Catalog } from '../warnings/catalog';
import { dueFor } from './announcements';
import type { Device } from './registrations';
import type { Outcome, PushService } from './service';

/** The cursor is stored after each batch, so a kill repeats at most this many pushes per service. */
const BATCH = 1000;
const FIRST_RETRY_SECONDS = 10;
const LONGEST_RETRY_SECONDS = 300;

export type Parts = { database: Database; catalog: Catalog; geography: Geography; log: Log };
type Job = Selectable<Tables['jobs']> & { codes: string };

/** The next devices of a job. `code` is the one under which a device was found, since it can watch several. */
async function nextDevices(database: Database, job: Job): Promise<(Device & { code?: string })[]> {
  if (job.retryIds)
    return database
      .selectFrom('devices')
      .selectAll()
      .where('id', 'in', JSON.parse(job.retryIds))
      .where('platform', '=', job.platform)
      .execute();
  const watching = database
    .selectFrom('watches')
    .innerJoin('devices', 'devices.id', 'watches.deviceId')
    .selectAll('devices')
    .select('code')
    .where('watches.platform', '=', job.platform)
    .orderBy('code')
    .orderBy('deviceId');
  const rest = await watching.where('code', '=', job.code).where('deviceId', '>', job.deviceId).limit(BATCH).execute();
  const later = JSON.stringify(job.codes.split(',').filter((code) => code > job.code));
  return [
    ...rest,
    ...(await watching
      .where('code', 'in', sql<string>`(select value from json_each(${later}))`)
      .limit(BATCH - rest.length)
      .execute()),
  ];
}

/** Works off one platform's jobs, the highest level first. Without a service they are dropped. */
export function startSender(platform: 'ios' | 'android', service: PushService | undefined, parts: Parts) {
  const { database, catalog, log } = parts;
  let trouble: string | null = null;
  let closed = false;
  let wake = new AbortController();

  async function sendBatch(job: Job & Parameters<typeof dueFor>[0], service: PushService) {
    // The job can be visible a moment before its warning is.
    await catalog.reload();
    const due = dueFor(job, parts);
    const devices = catalog.successorsOf(job.warningId).length > 0 ? await nextDevices(database, job) : [];
    const startedAt = Date.now();
    const sending = devices.flatMap((device) => {
      const { code, push } = due(device) ?? {};
      if (!push || !device.pushToken || (device.code ?? code) !== code) return [];
      const sent = service
        .send(device.pushToken, push)
        .catch(({ message }: Error): Outcome => ({ is: 'retry', reason: message }));
      return sent.then((outcome) => ({ device, ...outcome }));
    });
    const outcomes = await Promise.all(sending);
    const retries = outcomes.filter((outcome) => outcome.is === 'retry');
    if (outcomes.length > 0) trouble = outcomes.find((outcome) => 'reason' in outcome)?.reason ?? null;

    await database.transaction().execute(async (trx) => {
      for (const { device, since } of outcomes.filter((outcome) => outcome.is === 'dead')) {
        await trx
          .deleteFrom('devices')
          .where('id', '=', device.id)
          .where('pushToken', '=', device.pushToken)
          .where('registeredAt', '<=', since)
          .execute();
      }
      if (retries.length > 0) {
        const seconds = Math.max(
          Math.min(FIRST_RETRY_SECONDS * 2 ** job.attempt, LONGEST_RETRY_SECONDS),
          ...retries.map((retry) => retry.afterSeconds ?? 0),
        );
        const retry = {
          retryIds: JSON.stringify(retries.map(({ device }) => device.id)),
          attempt: job.attempt + 1,
          notBefore: Date.now() + seconds * 1000,
        };
        await trx
          .insertInto('jobs')
          .values({ announcementId: job.announcementId, platform, ...retry })
          .execute();
      }
      const last = devices[BATCH - 1];
      if (last?.code)
        await trx.updateTable('jobs').set({ code: last.code, deviceId: last.id }).where('id', '=', job.id).execute();
      else await trx.deleteFrom('jobs').where('id', '=', job.id).execute();
    });
    if (service.perMinute) await sleep(Math.max(0, startedAt + (outcomes.length / service.perMinute) * 60_000 - Date.now()));
  }

  async function step() {
    wake = new AbortController();
    const job = await database
      .selectFrom('jobs')
      .innerJoin('announcements', 'announcements.id', 'announcementId')
      .selectAll('jobs')
      .select(['warningId', 'level', 'codes'])
      .where('platform', '=', platform)
      .where('notBefore', '<=', Date.now())
      .orderBy('level', 'desc')
      .orderBy('jobs.id')
      .executeTakeFirst();
    if (!job) await sleep(1000, undefined, { signal: wake.signal }).catch(() => undefined);
    else if (service) await sendBatch(job, service);
    else await database.deleteFrom('jobs').where('id', '=', job.id).execute();
    await breathe();
  }

  catalog.onChange(() => wake.abort());
  const running = (async () => {
    while (!closed) await step().catch((err: unknown) => (log.error({ err, platform }, 'Sending failed'), sleep(1000)));
  })();

  return {
    service,
    status: () => ({ configured: service !== undefined, trouble }),
    async close() {
      closed = true;
      wake.abort();
      await running;
      service?.close();
    },
  };
}
