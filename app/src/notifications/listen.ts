import { TEST_PUSH } from '@disaster-warning/core';
import { AppState } from 'react-native';
import { currentLanguage } from '../locales/i18n';
import { api } from '../services/api';
import { deviceChanged } from '../store/device.slice';
import { showToast, statusChanged } from '../store/status.slice';
import type { AppStore, AppThunk } from '../store/store';
import { receivePush, refresh } from '../sync/refresh';
import { pushChannel } from './push-channel';
import { tray } from './tray';
import type { PushChannel } from './types';

export const askForNotifications = (): AppThunk<Promise<void>> => async (dispatch) => {
  await tray.askPermission();
  dispatch(statusChanged({ notifications: await pushChannel.permissionStatus() }));
};

/** A real push where a service reaches this device, otherwise a local notification. A toast says which. */
export const sendTestNotification = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const pushed = await api.post('/test-push', { installId: getState().device.installId }).then(Boolean, () => false);
  const outcome = pushed ? 'push' : (await tray.show(TEST_PUSH[currentLanguage()])) ? 'local' : 'failed';
  dispatch(showToast(`settings.tested.${outcome}`));
};

/** Feeds a channel's token, permission and messages into the store. Returns its stop. */
export function listenForPushes({ dispatch, getState }: AppStore, channel: PushChannel) {
  function check() {
    void channel.permissionStatus().then((notifications) => dispatch(statusChanged({ notifications })));
    // Without a network there is no token yet; the next return to the app asks again.
    channel.getToken().then(
      (pushToken) => dispatch(deviceChanged({ pushToken })),
      () => undefined,
    );
  }
  const stopMessages = channel.onMessage((message) => {
    if (message.kind === 'token') dispatch(deviceChanged({ pushToken: message.token }));
    if (message.kind === 'changed') void dispatch(refresh());
    if (message.kind !== 'warning') return true;
    const hasRung = getState().notified.some(
      ({ warningId, level, locationKey }) => locationKey === 'current' && warningId === message.id && level >= message.level,
    );
    dispatch(receivePush(message, Date.now()));
    return !hasRung;
  });
  const foreground = AppState.addEventListener('change', (appState) => appState === 'active' && check());
  check();
  return () => {
    stopMessages();
    foreground.remove();
  };
}
