import type { Migration } from 'kysely';

export interface FeedbackTables {
  feedback: { id: string; receivedAt: string; category: string; text: string; appVersion: string; osVersion: string | null };
}

export const feedbackMigration: Migration = {
  up: (database) =>
    database.schema
      .createTable('feedback')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('receivedAt', 'text', (column) => column.notNull())
      .addColumn('category', 'text', (column) => column.notNull())
      .addColumn('text', 'text', (column) => column.notNull())
      .addColumn('appVersion', 'text', (column) => column.notNull())
      .addColumn('osVersion', 'text')
      .execute(),
};
