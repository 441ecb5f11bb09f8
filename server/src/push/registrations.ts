import type { Registration } from '@disaster-warning/core';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../storage/database';

export type Device = Selectable<Tables['devices']>;

/** Replaces a device's registration, and any other with its token: a reinstall keeps the token and changes the installId. */
export const register = (database: Database, { areaCodes, ...registration }: Registration) =>
  database.transaction().execute(async (trx) => {
    const { installId, pushToken, platform } = registration;
    const codes = [...new Set(areaCodes)].sort();
    const row = { ...registration, areaCodes: codes.join(), registeredAt: Date.now() };
    if (pushToken)
      await trx.deleteFrom('devices').where('pushToken', '=', pushToken).where('installId', '!=', installId).execute();
    const { id: deviceId } = await trx
      .insertInto('devices')
      .values(row)
      .onConflict((conflict) => conflict.column('installId').doUpdateSet(row))
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx.deleteFrom('watches').where('deviceId', '=', deviceId).execute();
    if (pushToken && codes.length > 0)
      await trx
        .insertInto('watches')
        .values(codes.map((code) => ({ platform, code, deviceId })))
        .execute();
  });

export const findDevice = (database: Database, by: 'installId' | 'pushToken', value: string) =>
  database.selectFrom('devices').selectAll().where(by, '=', value).executeTakeFirst();
