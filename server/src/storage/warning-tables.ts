import { sql, type Migration } from 'kysely';

export interface WarningTables {
  /** One row per identifier. The live ones are the warnings. */
  messages: {
    identifier: string;
    sent: string;
    warningId: string;
    sourceId: string;
    /** When the thread began. */
    startedAt: number;
    state: 'live' | 'replaced' | 'cancelled' | 'absent';
    changedAt: number;
    expires: string | null;
    revision: string;
    /** JSON: the highest level announced per postal code. */
    announced: string;
    /** JSON. */
    formerIds: string;
    /** JSON: an ActiveWarning. */
    content: string | null;
    list: string | null;
    entryId: string | null;
    /** When it ends unless its list names it again. */
    dropAt: number | null;
  };
  links: { reference: string; identifier: string; sent: string };
  seen: { list: string; entryId: string; fingerprint: string };
}

export const warningMigration: Migration = {
  async up(database) {
    const statements = [
      sql`create table messages (identifier text primary key, sent text not null, "warningId" text not null, "sourceId" text not null,
        "startedAt" integer not null, state text not null, "changedAt" integer not null, expires text, revision text not null,
        list text, "entryId" text, "dropAt" integer, "formerIds" text not null, announced text not null, content text)`,
      sql`create index messages_by_state on messages (state, revision)`,
      sql`create index messages_by_source on messages ("sourceId")`,
      sql`create table links (reference text, identifier text references messages on delete cascade, sent text not null,
        primary key (reference, identifier))`,
      sql`create table seen (list text, "entryId" text, fingerprint text not null, primary key (list, "entryId"))`,
    ];
    for (const statement of statements) await statement.execute(database);
  },
};
