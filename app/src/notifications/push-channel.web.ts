import { pushSchema } from '@disaster-warning/core';
import { randomUUID } from 'expo-crypto';
import { api } from '../services/api';
import { tray } from './tray';
import type { PushChannel } from './types';

const TOKEN_KEY = 'stream-token';
const RECONNECT_MS = 3000;
const STATUS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

function token() {
  if (!localStorage.getItem(TOKEN_KEY)) localStorage.setItem(TOKEN_KEY, randomUUID());
  return localStorage.getItem(TOKEN_KEY)!;
}

/** The server's live stream. */
export const pushChannel: PushChannel = {
  getToken: async () => token(),
  permissionStatus: async () => STATUS[globalThis.Notification?.permission ?? 'denied'],
  onMessage(handler) {
    let source: EventSource;
    let after: string | undefined;
    let reconnect: ReturnType<typeof setTimeout>;

    function connect() {
      source = new EventSource(api.getUri({ url: '/stream', params: { token: token(), after } }));
      source.addEventListener('push', ({ data, lastEventId }) => {
        after = lastEventId;
        const push = pushSchema.parse(JSON.parse(data));
        if (handler(push.data)) void tray.show(push);
      });
      source.addEventListener('changed', ({ lastEventId }) => {
        after = lastEventId;
        handler({ kind: 'changed' });
      });
      // EventSource gives up for good on an error status, such as a proxy's during a restart.
      source.onerror = () => {
        source.close();
        reconnect = setTimeout(connect, RECONNECT_MS);
      };
    }

    connect();
    return () => {
      source.close();
      clearTimeout(reconnect);
    };
  },
};
