import type { Geography } from '../areas/geography';
import { Refusal } from '../errors';
import type { Message } from '../feeds/message';
import { enqueue } from '../push/announcements';
import type { Database, Tables } from '../storage/database';
import type { Catalog } from './catalog';
import { endAbsent } from './endings';
import { storeMessage } from './threads';

export type Follower = ReturnType<typeof createFollower>;
type Listed = Tables['seen'];

const markSeen = (database: Database, listed: Listed) =>
  database
    .insertInto('seen')
    .values(listed)
    .onConflict((conflict) => conflict.columns(['list', 'entryId']).doUpdateSet(listed))
    .execute();

export function createFollower({ database, geography, catalog }: { database: Database; geography: Geography; catalog: Catalog }) {
  async function coverageOf({ area, expires }: Message) {
    const unknown = area.postalCodes.filter((code) => !geography.find(code));
    if (unknown.length > 0) throw new Refusal('invalid', `postalCodes: unknown ${unknown.join(', ')}`, 'postalCodes');
    const coverage = await geography.cover(area);
    // An early end can be an update that has no area and expires at once.
    if (!coverage && !(expires && Date.parse(expires) <= Date.now())) {
      throw new Refusal('invalid', 'area: there is no usable polygon, key or postal code', 'area');
    }
    return coverage;
  }

  return {
    /** Resolves once the message is stored and listed. Its pushes and its "seen" mark are stored with it. */
    async accept(message: Message, listed?: Listed) {
      const coverage = message.msgType === 'cancel' ? undefined : await coverageOf(message);
      const warning = await database.transaction().execute(async (trx) => {
        const stored = await storeMessage(trx, message, coverage, listed);
        if (stored?.risen.length) await enqueue(trx, stored.warning, stored.risen);
        if (listed) await markSeen(trx, listed);
        return stored?.warning;
      });
      await catalog.reload();
      return { id: warning?.id ?? null, postalCodes: warning?.postalCodes ?? [] };
    },

    /** Marks an entry that is not for the public as read. */
    pass: async (listed: Listed) => void (await markSeen(database, listed)),

    /** Takes note of what a healthy list names. Resolves to the fingerprints of its entries that have been read. */
    async noteListing(list: string, entryIds: string[]) {
      await database.transaction().execute((trx) => endAbsent(trx, list, entryIds));
      await catalog.reload();
      const seen = await database.selectFrom('seen').selectAll().where('list', '=', list).execute();
      return new Map(seen.map(({ entryId, fingerprint }) => [entryId, fingerprint]));
    },
  };
}
