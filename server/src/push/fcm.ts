import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { channelOf } from '@disaster-warning/core';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { parsed } from '../errors';
import type { Settings } from '../settings';
import { keepConnection } from './connection';
import { deliveryOf, renewed, type PushService } from './service';

const TOKEN_LIFE_MS = 50 * 60_000;
const accountSchema = z.object({ project_id: z.string(), private_key: z.string(), client_email: z.string(), token_uri: z.url() });

export function openFcm({ FCM_CREDENTIALS_FILE, FCM_URL, FCM_PER_MINUTE }: Settings): PushService | undefined {
  if (!FCM_CREDENTIALS_FILE) return undefined;
  const account = parsed(accountSchema, JSON.parse(readFileSync(FCM_CREDENTIALS_FILE, 'utf8')));
  const key = createPrivateKey(account.private_key);
  const connection = keepConnection(FCM_URL);

  const accessToken = renewed(async () => {
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/firebase.messaging' })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(key);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const answer = await fetch(account.token_uri, { method: 'POST', body, signal: AbortSignal.timeout(15_000) });
    if (!answer.ok) throw new Error(`The service account was refused with status ${answer.status}`);
    return ((await answer.json()) as { access_token: string }).access_token;
  }, TOKEN_LIFE_MS);

  return {
    perMinute: FCM_PER_MINUTE,
    close: connection.close,
    async send(token, push) {
      const { id, level, lifeSeconds } = deliveryOf(push);
      const notification = { title: push.title, body: push.body, channel_id: channelOf(level), tag: id, sound: 'default' };
      // expo-notifications hands the app the JSON in "body".
      const message = {
        token,
        android: { priority: 'HIGH', ttl: `${lifeSeconds}s`, notification },
        data: { body: JSON.stringify(push.data) },
      };
      const headers = { authorization: `Bearer ${await accessToken.get()}` };
      const { status, body, retryAfterSeconds } = await connection.post(
        `/v1/projects/${account.project_id}/messages:send`,
        headers,
        { message },
      );
      if (status === 200) return { is: 'sent' };
      if ((status === 404 && body.includes('UNREGISTERED')) || (status === 400 && body.includes('message.token')))
        return { is: 'dead', since: Date.now() };
      if (status === 401) accessToken.expire();
      return status === 400
        ? { is: 'refused', reason: 'status 400' }
        : { is: 'retry', reason: `status ${status}`, afterSeconds: retryAfterSeconds };
    },
  };
}
