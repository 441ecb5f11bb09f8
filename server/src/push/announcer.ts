import { SetupError } from '../errors';
import type { Settings } from '../settings';
import { openApns } from './apns';
import { openFcm } from './fcm';
import { startSender, type Parts } from './sender';

export type Announcer = ReturnType<typeof startAnnouncer>;

function openServices(settings: Settings) {
  try {
    return { apns: openApns(settings), fcm: openFcm(settings) };
  } catch (error) {
    throw new SetupError(`Cannot use the push credentials: ${(error as Error).message}`);
  }
}

/** One sender per service, so that trouble at one never delays the other. */
export function startAnnouncer({ settings, ...parts }: Parts & { settings: Settings }) {
  const { apns, fcm } = openServices(settings);
  const senders = { ios: startSender('ios', apns, parts), android: startSender('android', fcm, parts) };
  return {
    senders,
    async status() {
      const { pendingJobs } = await parts.database
        .selectFrom('jobs')
        .select(({ fn }) => fn.countAll<number>().as('pendingJobs'))
        .executeTakeFirstOrThrow();
      return { pendingJobs, apns: senders.ios.status(), fcm: senders.android.status() };
    },
    close: () => Promise.all([senders.ios.close(), senders.android.close()]),
  };
}
