import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  useCalendars: () => [{ uses24hourClock: true }],
}));

beforeEach(async () => {
  jest.spyOn(console, 'error').mockClear();
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

afterEach(async () => {
  // Unmounting clears fake timers, and Node's own clearImmediate hangs the process when given one.
  await cleanupAsync();
  jest.useRealTimers();
  // React reports an update outside act() and an invalid prop only this way.
  expect(console.error).not.toHaveBeenCalled();
});
