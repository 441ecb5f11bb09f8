import type { Language, Level, Registration } from '@disaster-warning/core';
import { sql, type Generated, type Migration } from 'kysely';

export interface PushTables {
  devices: {
    id: Generated<number>;
    installId: string;
    pushToken: string | null;
    platform: Registration['platform'];
    language: Language;
    minLevel: Level;
    /** Sorted, and joined by commas. */
    areaCodes: string;
    registeredAt: number;
  };
  watches: { platform: string; code: string; deviceId: number };
  /** A warning's level rose in these codes (sorted, joined by commas). It names no device. */
  announcements: { id: Generated<number>; warningId: string; level: Level; codes: string };
  /** What is left to send: all devices after the cursor, or on a retry those listed. */
  jobs: {
    id: Generated<number>;
    announcementId: number;
    platform: Registration['platform'];
    code: Generated<string>;
    deviceId: Generated<number>;
    retryIds: string | null;
    attempt: Generated<number>;
    notBefore: Generated<number>;
  };
}

export const pushMigration: Migration = {
  async up(database) {
    const statements = [
      sql`create table devices (id integer primary key, "installId" text not null unique, "pushToken" text unique, platform text not null,
        language text not null, "minLevel" integer not null, "areaCodes" text not null, "registeredAt" integer not null)`,
      sql`create table watches (platform text, code text, "deviceId" integer references devices on delete cascade,
        primary key (platform, code, "deviceId")) without rowid`,
      sql`create index watches_by_device on watches ("deviceId")`,
      sql`create table announcements (id integer primary key autoincrement, "warningId" text not null, level integer not null, codes text not null)`,
      sql`create table jobs (id integer primary key, "announcementId" integer not null references announcements on delete cascade,
        platform text not null, code text not null default '', "deviceId" integer not null default 0, "retryIds" text,
        attempt integer not null default 0, "notBefore" integer not null default 0)`,
    ];
    for (const statement of statements) await statement.execute(database);
  },
};
