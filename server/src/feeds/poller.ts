import { setTimeout as sleep } from 'node:timers/promises';
import { polygonsOf, shapeSchema, type Warning } from '@disaster-warning/core';
import PQueue from 'p-queue';
import { z } from 'zod';
import { parsed } from '../errors';
import type { Log } from '../log';
import type { Settings } from '../settings';
import type { Follower } from '../warnings/follower';
import { readCap } from './cap';

const LISTS: Record<string, Warning['source']> = {
  mowas: 'federal',
  dwd: 'weather',
  katwarn: 'authority',
  biwapp: 'authority',
  lhp: 'authority',
  police: 'authority',
};
const SEVERITIES = ['Minor', 'Moderate', 'Severe', 'Extreme'];
const TIMEOUT_MS = 20_000;
const STALE_AFTER_MS = 120_000;

const entrySchema = z.looseObject({ id: z.string(), severity: z.string().catch('') });
type Entry = z.infer<typeof entrySchema>;
const geometrySchema = z.object({ features: z.array(z.object({ geometry: shapeSchema.nullable().catch(null) })) });

export type Poller = ReturnType<typeof startPoller>;

/** Polls each of the federal feed's lists on its own, so that a slow one holds up no other. */
export function startPoller({ settings, follower, log }: { settings: Settings; follower: Follower; log: Log }) {
  const stop = new AbortController();
  const queue = new PQueue({ concurrency: 8 });
  let hasCaughtUp = false;
  const reading = new Set<string>();
  const rejected = new Map<string, { list: string; reason: string }>();
  const lists = Object.keys(settings.FEED_URL === 'off' ? {} : LISTS).map((name) => ({
    name,
    entries: [] as Entry[],
    etag: '',
    failing: false,
    succeededAt: 0,
  }));

  async function get(path: string, headers = {}) {
    const signal = AbortSignal.any([stop.signal, AbortSignal.timeout(TIMEOUT_MS)]);
    const answer = await fetch(`${settings.FEED_URL.replace(/\/$/, '')}/${path}`, { headers, signal });
    if (!answer.ok && answer.status !== 304) throw new Error(`${path} answered ${answer.status}`);
    return answer;
  }

  async function read(list: string, entryId: string, fingerprint: string) {
    const detail = async (kind: string) => (await get(`warnings/${encodeURIComponent(entryId)}.${kind}`)).json();
    const [alert, geometry] = await Promise.all([
      detail('json'),
      detail('geojson')
        .then((json) => geometrySchema.parse(json))
        .catch(() => undefined),
    ]);
    const message = readCap(alert, LISTS[list]);
    if (!message) return follower.pass({ list, entryId, fingerprint });
    message.area.polygons.push(
      ...(geometry?.features.flatMap((feature) => (feature.geometry ? polygonsOf(feature.geometry) : [])) ?? []),
    );
    // Without geometry it warns by its keys for now, and stays unseen so that the next poll tries again.
    await follower.accept(message, { list, entryId, fingerprint: geometry || message.msgType === 'cancel' ? fingerprint : '' });
  }

  function readLater(list: string, entry: Entry, fingerprint: string) {
    reading.add(entry.id);
    void queue
      .add(() => read(list, entry.id, fingerprint), { priority: SEVERITIES.indexOf(entry.severity) })
      .then(() => rejected.delete(entry.id))
      .catch(({ message: reason }: Error) => {
        if (rejected.get(entry.id)?.reason !== reason && !stop.signal.aborted)
          log.warn({ id: entry.id, reason }, 'A message was rejected');
        rejected.set(entry.id, { list, reason });
      })
      .finally(() => reading.delete(entry.id));
  }

  async function poll(list: (typeof lists)[number]) {
    const answer = await get(`${list.name}/mapData.json`, list.etag ? { 'if-none-match': list.etag } : {});
    if (answer.ok) {
      list.entries = parsed(z.array(entrySchema.nullable().catch(null)), await answer.json()).filter((entry) => entry !== null);
      list.etag = answer.headers.get('etag') ?? '';
    }
    const ids = list.entries.map(({ id }) => id);
    const seen = await follower.noteListing(list.name, ids);
    for (const [id, { list: name }] of rejected) if (name === list.name && !ids.includes(id)) rejected.delete(id);
    for (const entry of list.entries) {
      const fingerprint = JSON.stringify(entry);
      if (seen.get(entry.id) !== fingerprint && !reading.has(entry.id)) readLater(list.name, entry, fingerprint);
    }
  }

  const loops = lists.map(async (list) => {
    while (!stop.signal.aborted) {
      try {
        await poll(list);
        Object.assign(list, { failing: false, succeededAt: Date.now() });
      } catch (error) {
        if (!lists.some(({ failing }) => failing) && !stop.signal.aborted) {
          log.warn(
            `Cannot read the federal feed (${(error as Error).message}). Still serving; "npm run demo" plays invented warnings.`,
          );
        }
        list.failing = true;
      }
      await sleep(settings.FEED_POLL_SECONDS * 1000, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  });

  return {
    status() {
      const oldest = Math.min(...lists.map(({ succeededAt }) => succeededAt));
      // Until the first lists' messages are read, an empty answer would be a false "No warnings".
      hasCaughtUp ||= oldest > 0 && reading.size === 0;
      const isStale = !hasCaughtUp || Date.now() - oldest > STALE_AFTER_MS + settings.FEED_POLL_SECONDS * 1000;
      return {
        state: lists.length === 0 ? ('off' as const) : isStale ? ('stale' as const) : ('ok' as const),
        ok: lists.every(({ failing, succeededAt }) => !failing && succeededAt > 0),
        lastSuccessAt: lists.length > 0 && oldest > 0 ? new Date(oldest).toISOString() : null,
        rejected: [...rejected].map(([id, { reason }]) => ({ id, reason })),
      };
    },
    async close() {
      stop.abort();
      await Promise.all(loops);
      await queue.onIdle();
    },
  };
}
