import { afterEach, beforeEach, expect } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, waitFor } from '@testing-library/react-native';
import { closeStore } from '../src/runtime';
import { startServer } from './server';
import { resetSystem } from './system';

configure({ asyncUtilTimeout: 15_000 });

/** Gives each test of the importing file a new phone and a new server. */
export const server = {};

beforeEach(async () => {
  // Answers arrive from a real server, at times that no act() can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetSystem();
  Object.assign(server, await startServer());
  await closeStore();
  await AsyncStorage.clear();
});
afterEach(() => server.stop());

export const expectRegistered = (fields) => waitFor(async () => expect(await server.registration()).toMatchObject(fields));

/** Time for what must not happen. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 700)));
