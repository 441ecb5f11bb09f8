import { sql } from 'kysely';
import type { Log } from '../log';
import { purgeEnded } from '../warnings/endings';
import type { Database } from './database';

const EVERY_MS = 60_000;

/** Forgets what is no longer needed. Returns its stop. */
export function startRetention(database: Database, log: Log) {
  async function forget() {
    await purgeEnded(database);
    // SQLite's write-ahead log keeps overwritten rows, which would be a device's earlier postal codes.
    await sql`pragma wal_checkpoint(truncate)`.execute(database);
  }
  const timer = setInterval(() => forget().catch((err: unknown) => log.error({ err }, 'Retention failed')), EVERY_MS).unref();
  return () => clearInterval(timer);
}
