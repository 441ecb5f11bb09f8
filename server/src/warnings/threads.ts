import { createHash, randomUUID } from 'node:crypto';
import type { Language, Level, Warning } from '@disaster-warning/core';
import type { Transaction } from 'kysely';
import type { Coverage } from '../areas/geography';
import type { Message } from '../feeds/message';
import type { Tables } from '../storage/database';
import type { ActiveWarning } from './catalog';
import { HOLD_MS } from './endings';

type Row = Tables['messages'];
type Thread = Pick<Warning, 'id' | 'sourceId' | 'formerIds'>;

const hash = (content: unknown) => createHash('sha1').update(JSON.stringify(content)).digest('base64url').slice(0, 10);
const hasExpired = ({ expires }: { expires: string | null }) => expires !== null && Date.parse(expires) <= Date.now();

/** After a cancel, an expiry or a long absence, a reused identifier is news. */
const continues = (row: Row) =>
  !hasExpired(row) && row.state !== 'cancelled' && (row.state !== 'absent' || Date.now() - row.changedAt < HOLD_MS);

function warningOf(message: Message, { touchedCodes, ...coverage }: Coverage, thread: Thread): ActiveWarning {
  const { source, msgType, level, issuer, onset, expires, sent: updatedAt } = message;
  const common = {
    ...thread,
    ...coverage,
    source,
    msgType,
    level,
    issuer,
    onset,
    expires,
    updatedAt,
    namedCodes: message.area.postalCodes,
  };
  const revision = hash([common, message.texts]);
  const version = (language: Language): Warning => ({
    ...common,
    ...message.texts[language],
    status: 'active',
    revision: revision + language,
  });
  return { versions: { de: version('de'), en: version('en') }, touchedCodes };
}

/**
 * Stores a message in its thread. A message is live until one at least as new refers to it, which holds in
 * whatever order they arrive. Returns the warning that it now is, if any, and the codes whose level rose.
 */
export async function storeMessage(
  trx: Transaction<Tables>,
  message: Message,
  coverage: Coverage | undefined,
  listed?: Pick<Row, 'list' | 'entryId'>,
) {
  const { identifier, references, sent } = message;
  const related = await trx
    .selectFrom('messages')
    .selectAll()
    .where((where) => where.or([where('identifier', 'in', [identifier, ...references]), where('sourceId', '=', identifier)]))
    .orderBy('startedAt')
    .execute();
  const own = related.find((row) => row.identifier === identifier);
  if (own && (own.sent > sent || (own.sent === sent && own.state === 'cancelled'))) return undefined;

  // A hand-written message names its whole thread, where a repeated CAP alert names only itself.
  const isNamed = (row: Row) =>
    row === own || references.includes(row.identifier) || (message.msgType !== 'alert' && references.length === 0);
  const parents = related.filter((row) => isNamed(row) && row.sent <= sent);
  const isCancel = message.msgType === 'cancel';
  const ending = parents.filter((row) => row !== own && row.state !== 'cancelled').map((row) => row.identifier);
  const ended = { state: isCancel ? 'cancelled' : 'replaced', changedAt: Date.now(), content: null } as const;
  await trx.updateTable('messages').set(ended).where('identifier', 'in', ending).execute();

  const inherited = parents.filter(continues);
  const others = await trx
    .selectFrom('messages')
    .select('warningId')
    .where('state', '=', 'live')
    .where('identifier', '!=', identifier)
    .execute();
  // In a split, the first successor keeps the id.
  const heir = [...inherited.filter((row) => row === own), ...inherited].find(
    (row) => !others.some(({ warningId }) => warningId === row.warningId),
  );
  const id = heir?.warningId ?? randomUUID();
  const formerIds = [...new Set(inherited.flatMap((row): string[] => [row.warningId, ...JSON.parse(row.formerIds)]))]
    .filter((each) => each !== id)
    .slice(0, 50);
  const thread = { id, sourceId: heir?.sourceId ?? identifier, formerIds };

  const successor = await trx
    .selectFrom('links')
    .select('identifier')
    .where('reference', '=', identifier)
    .where('sent', '>=', sent)
    .executeTakeFirst();
  const warning = coverage && !successor && !hasExpired(message) ? warningOf(message, coverage, thread) : undefined;

  const announced: Record<string, Level> = {};
  for (const [code, level] of inherited.flatMap((row) => Object.entries<Level>(JSON.parse(row.announced)))) {
    if (level > (announced[code] ?? 0)) announced[code] = level;
  }
  const risen = warning?.versions.de.postalCodes.filter((code) => message.level > (announced[code] ?? 0)) ?? [];
  for (const code of risen) announced[code] = message.level;

  const row: Row = {
    identifier,
    sent,
    warningId: id,
    sourceId: thread.sourceId,
    startedAt: heir?.startedAt ?? Date.parse(sent),
    state: warning ? 'live' : ended.state,
    changedAt: Date.now(),
    expires: message.expires,
    revision: warning?.versions.de.revision ?? '',
    announced: JSON.stringify(announced),
    formerIds: JSON.stringify(formerIds),
    content: warning ? JSON.stringify(warning) : null,
    list: listed?.list ?? own?.list ?? null,
    entryId: listed?.entryId ?? own?.entryId ?? null,
    dropAt: null,
  };
  await trx
    .insertInto('messages')
    .values(row)
    .onConflict((conflict) => conflict.column('identifier').doUpdateSet(row))
    .execute();
  const links = references.filter((reference) => reference !== identifier).map((reference) => ({ reference, identifier, sent }));
  if (links.length > 0)
    await trx
      .insertInto('links')
      .values(links)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  return warning && { warning: warning.versions.de, risen };
}
