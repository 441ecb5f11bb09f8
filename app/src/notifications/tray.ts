import { channelOf, isUrgent, pushDataSchema, pushedWarningSchema } from '@disaster-warning/core';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { permissionStatus } from './permission';
import { notificationIdOf, type Tray } from './types';

// iOS gives seconds, Android milliseconds.
const shownAtOf = ({ date }: Notifications.Notification) => (Platform.OS === 'ios' ? date * 1000 : date);

// Android names a push that it showed itself by an address that holds the tag.
const isOf = (id: string, { request }: Notifications.Notification) => request.identifier.includes(id);

export const tray: Tray = {
  async show({ title, body, data }) {
    const level = data.kind === 'warning' ? data.level : 1;
    try {
      if (['denied', 'undetermined'].includes(await permissionStatus())) return false;
      await Notifications.scheduleNotificationAsync({
        identifier: notificationIdOf(data),
        content: { title, body, data, sound: 'default', interruptionLevel: isUrgent(level) ? 'timeSensitive' : 'active' },
        trigger: Platform.OS === 'android' ? { channelId: channelOf(level) } : null,
      });
      return true;
    } catch {
      return false;
    }
  },

  async presented() {
    return (await Notifications.getPresentedNotificationsAsync()).flatMap((notification) => {
      const { data } = pushedWarningSchema.safeParse(notification.request.content.data);
      return data ? [{ id: data.id, level: data.level, shownAt: shownAtOf(notification) }] : [];
    });
  },

  async dismiss(id) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      if (isOf(id, notification)) await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  },

  onTap(handler) {
    function report(response: Notifications.NotificationResponse | null) {
      const { data } = pushDataSchema.safeParse(response?.notification.request.content.data);
      if (!response || !data) return;
      Notifications.clearLastNotificationResponse();
      handler(data, shownAtOf(response.notification));
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  async askPermission() {
    const status = await permissionStatus();
    const { canAskAgain } = await Notifications.getPermissionsAsync();
    const canAsk = canAskAgain && (status === 'undetermined' || status === 'denied');
    const granted = canAsk && (await Notifications.requestPermissionsAsync()).status === 'granted';
    if (!granted && status !== 'undetermined') await openSettings();
  },
};
