import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteDialect } from 'kysely';
import { SetupError } from '../errors';
import { feedbackMigration, type FeedbackTables } from './feedback-tables';
import { pushMigration, type PushTables } from './push-tables';
import { warningMigration, type WarningTables } from './warning-tables';

export type Tables = WarningTables & PushTables & FeedbackTables;
export type Database = Kysely<Tables>;

const migrations = { '001-warnings': warningMigration, '002-push': pushMigration, '003-feedback': feedbackMigration };

export const databaseFile = (dataDir: string) => join(dataDir, 'warnings.sqlite');

/** Opens and migrates the database in a folder, or one in memory. */
export async function openDatabase(dataDir: string): Promise<Database> {
  try {
    if (dataDir !== ':memory:') mkdirSync(dataDir, { recursive: true });
    const sqlite = new Sqlite(dataDir === ':memory:' ? dataDir : databaseFile(dataDir));
    for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON']) sqlite.pragma(pragma);
    const database = new Kysely<Tables>({ dialect: new SqliteDialect({ database: sqlite }) });
    const { error } = await new Migrator({ db: database, provider: { getMigrations: async () => migrations } }).migrateToLatest();
    if (error) throw error;
    return database;
  } catch (error) {
    const { message } = error as Error;
    const cause = /previously executed migration/.test(message) ? 'a newer version wrote it' : message;
    throw new SetupError(`Cannot open the database in ${dataDir}: ${cause}`);
  }
}
