import { isActive, type Language, type Warning } from '@disaster-warning/core';
import type { Database } from '../storage/database';

export type ActiveWarning = { versions: Record<Language, Warning>; touchedCodes: string[] };
export type Catalog = Awaited<ReturnType<typeof openCatalog>>;

/** The live warnings, held in memory for the routes and the senders. */
export async function openCatalog({ database }: { database: Database }) {
  let byRevision = new Map<string, ActiveWarning>();
  const listeners = new Set<() => void>();

  async function reload() {
    const changed = await database.transaction().execute(async (trx) => {
      const live = trx.selectFrom('messages').where('state', '=', 'live');
      const next = new Map<string, ActiveWarning>();
      for (const { revision } of await live.select('revision').execute()) {
        const stored = () => live.select('content').where('revision', '=', revision).executeTakeFirstOrThrow();
        next.set(revision, byRevision.get(revision) ?? JSON.parse((await stored()).content!));
      }
      const differs = next.size !== byRevision.size || [...next.keys()].some((revision) => !byRevision.has(revision));
      byRevision = next;
      return differs;
    });
    if (changed) for (const listener of listeners) listener();
  }

  const active = () => [...byRevision.values()].filter(({ versions }) => isActive(versions.de, Date.now()));
  const successorsOf = (id: string) => active().filter(({ versions: { de } }) => de.id === id || de.formerIds.includes(id));

  await reload();
  return {
    reload,
    active,
    /** The warning with an id, and those that continue it. */
    successorsOf,
    find: (id: string) => active().find(({ versions }) => versions.de.id === id) ?? successorsOf(id)[0],
    onChange(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
