import { jest } from '@jest/globals';
import { Platform as mockPlatform } from 'react-native';
import * as mockOs from './system';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: (listener) => mockOs.listen('network', listener).remove,
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', Polygon: 'Polygon' }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-linking', () => ({ openSettings: async () => void mockOs.system.settingsOpened++ }));
jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => (mockOs.tasks[name] = task) }));

jest.mock('expo-location', () => {
  const permission = async () => ({ status: mockOs.system.location, granted: mockOs.system.location === 'granted' });
  return {
    Accuracy: { Low: 2 },
    getForegroundPermissionsAsync: permission,
    getBackgroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: async () => mockOs.system.reading,
    watchPositionAsync: async (_, listener) => mockOs.listen('position', listener),
    startLocationUpdatesAsync: async () => undefined,
    hasStartedLocationUpdatesAsync: async () => false,
    startGeofencingAsync: async (_, regions) => (mockOs.system.geofences = regions),
    hasStartedGeofencingAsync: async () => true,
    stopGeofencingAsync: async () => (mockOs.system.geofences = []),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, MAX: 7 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  setNotificationChannelAsync: async (_, channel) => ({ ...channel, sound: 'default' }),
  getPermissionsAsync: async () => mockOs.system.notifications,
  getDevicePushTokenAsync: async () => ({ data: mockOs.system.token }),
  addPushTokenListener: (listener) => mockOs.listen('token', listener),
  setNotificationHandler: ({ handleNotification }) => mockOs.listen('push', handleNotification),
  scheduleNotificationAsync: async ({ identifier, content, trigger }) =>
    mockOs.present(identifier, content, trigger, mockPlatform.OS === 'ios'),
  getPresentedNotificationsAsync: async () => mockOs.system.tray,
  dismissNotificationAsync: async (id) =>
    (mockOs.system.tray = mockOs.system.tray.filter(({ request }) => request.identifier !== id)),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: (listener) => mockOs.listen('tap', listener),
}));
