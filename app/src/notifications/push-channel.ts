import { pushDataSchema } from '@disaster-warning/core';
import * as Notifications from 'expo-notifications';
import { permissionStatus } from './permission';
import type { PushChannel } from './types';

/** APNs and FCM, with native device tokens: asking for an Expo push token would contact Expo's servers. */
export const pushChannel: PushChannel = {
  permissionStatus,
  getToken: async () => (await Notifications.getDevicePushTokenAsync()).data,
  onMessage(handler) {
    Notifications.setNotificationHandler({
      async handleNotification({ request: { content, trigger } }) {
        const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
        const { data } = pushDataSchema.safeParse(content.data);
        const rings = !isPush || !data || handler(data);
        return { shouldShowBanner: rings, shouldShowList: rings, shouldPlaySound: rings, shouldSetBadge: false };
      },
    });
    const rotation = Notifications.addPushTokenListener(({ data: token }) => handler({ kind: 'token', token }));
    return () => rotation.remove();
  },
};
