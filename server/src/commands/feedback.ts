import { existsSync } from 'node:fs';
import { stringify } from 'csv-stringify/sync';
import { SetupError } from '../errors';
import type { Settings } from '../settings';
import { databaseFile, openDatabase } from '../storage/database';

const COLUMNS = ['id', 'receivedAt', 'category', 'text', 'appVersion', 'osVersion'] as const;

/** All feedback, oldest first, as JSON lines or as CSV that no spreadsheet reads as formulas. */
export async function exportFeedback(settings: Settings, { csv }: { csv?: boolean }) {
  if (!existsSync(databaseFile(settings.DATA_DIR)))
    throw new SetupError(`There is no database in DATA_DIR (${settings.DATA_DIR})`);
  const database = await openDatabase(settings.DATA_DIR);
  const rows = await database.selectFrom('feedback').select(COLUMNS).orderBy('receivedAt').execute();
  await database.destroy();
  if (csv) return stringify(rows, { header: true, columns: COLUMNS, bom: true, escape_formulas: true });
  return rows.map((row) => `${JSON.stringify(row)}\n`).join('');
}
