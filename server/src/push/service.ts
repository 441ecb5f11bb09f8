import type { Push } from '@disaster-warning/core';

/** `dead` names the time from which the token was invalid. `refused` is final for this push, and says nothing of the token. */
export type Outcome =
  | { is: 'sent' }
  | { is: 'dead'; since: number }
  | { is: 'refused'; reason: string }
  | { is: 'retry'; reason: string; afterSeconds?: number };

export type PushService = { send(token: string, push: Push): Promise<Outcome>; perMinute?: number; close(): void };

const DEFAULT_LIFE_MS = 24 * 3_600_000;
const LONGEST_LIFE_MS = 28 * DEFAULT_LIFE_MS;

/** What both services need to know about showing a push. It expires with its warning. */
export function deliveryOf({ data }: Push) {
  const { id, level, expires } = data.kind === 'warning' ? data : ({ id: 'test', level: 1, expires: null } as const);
  const lifeMs = expires ? Math.min(Date.parse(expires) - Date.now(), LONGEST_LIFE_MS) : DEFAULT_LIFE_MS;
  return { id, level, lifeSeconds: Math.max(1, Math.round(lifeMs / 1000)) };
}

/** Makes a credential once for all callers, and again when it is old or could not be made. */
export function renewed(make: () => Promise<string>, lifeMs: number) {
  let current: { value: Promise<string>; madeAt: number } | undefined;
  return {
    get() {
      if (!current || Date.now() - current.madeAt > lifeMs) {
        current = { value: make(), madeAt: Date.now() };
        current.value.catch(() => (current = undefined));
      }
      return current.value;
    },
    expire: () => void (current = undefined),
  };
}
