/** Replaces native modules and the network, and gives each test the state of a fresh install. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetApiMock } from './apiMock';
import { resetPlatformState } from './platformState';
import { resetStores } from './storeRegistry';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-crypto', () => require('./nodeCrypto'));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('socket.io-client', () => ({ io: require('./fakeSocket').createFakeSocket }));
jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: require('./storeRegistry').createRegisteredStore,
}));

// React records a stack trace for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 15;

beforeEach(async () => {
  resetStores();
  resetApiMock();
  resetPlatformState();
  await AsyncStorage.clear();
});
