import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isUrgent } from '@disaster-warning/core';
import { SignJWT } from 'jose';
import type { Settings } from '../settings';
import { keepConnection } from './connection';
import { deliveryOf, renewed, type PushService } from './service';

// Apple wants a new signature after 20 and before 60 minutes.
const SIGNATURE_LIFE_MS = 40 * 60_000;

export function openApns({ APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_TOPIC, APNS_URL }: Settings): PushService | undefined {
  if (!APNS_KEY_FILE) return undefined;
  if (!APNS_KEY_ID || !APNS_TEAM_ID || !APNS_TOPIC)
    throw new Error('APNS_KEY_FILE needs APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC');
  const key = createPrivateKey(readFileSync(APNS_KEY_FILE));
  const sign = () =>
    new SignJWT().setProtectedHeader({ alg: 'ES256', kid: APNS_KEY_ID }).setIssuer(APNS_TEAM_ID).setIssuedAt().sign(key);
  const signature = renewed(sign, SIGNATURE_LIFE_MS);
  const connection = keepConnection(APNS_URL);

  return {
    close: connection.close,
    async send(token, push) {
      const { id, level, lifeSeconds } = deliveryOf(push);
      const headers = {
        authorization: `bearer ${await signature.get()}`,
        'apns-topic': APNS_TOPIC,
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-collapse-id': id,
        'apns-expiration': String(Math.floor(Date.now() / 1000) + lifeSeconds),
      };
      const aps = {
        alert: { title: push.title, body: push.body },
        sound: 'default',
        'interruption-level': isUrgent(level) ? 'time-sensitive' : 'active',
      };
      // expo-notifications hands the app only the top-level "body".
      const { status, body } = await connection.post(`/3/device/${token}`, headers, { aps, body: push.data });
      if (status === 200) return { is: 'sent' };
      const { reason = `status ${status}`, timestamp = Date.now() } = JSON.parse(body || '{}');
      if (status === 410) return { is: 'dead', since: timestamp };
      if (reason === 'ExpiredProviderToken') signature.expire();
      // BadDeviceToken can mean a wrong environment, so the token stays.
      return { is: ['BadDeviceToken', 'PayloadTooLarge', 'Forbidden'].includes(reason) ? 'refused' : 'retry', reason };
    },
  };
}
