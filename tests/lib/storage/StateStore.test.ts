import AsyncStorage from '@react-native-async-storage/async-storage';

import { storedFollowState } from '@/lib/storage/followState';
import { storedSettings } from '@/lib/storage/settings';
import { StateStore } from '@/lib/storage/StateStore';

const FOLLOW_STATE = { teamId: 9, history: [12], followedAt: '2026-06-11T00:00:00.000Z' };
const FOLLOW_TEXT = JSON.stringify({ version: 1, value: FOLLOW_STATE });

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

it('opens a value in format version 1', async () => {
  await AsyncStorage.setItem('pennant.follow', FOLLOW_TEXT);
  const store = await StateStore.load(AsyncStorage);
  expect(store.getValue(storedFollowState)).toEqual(FOLLOW_STATE);
});

it('gives absent settings their defaults', async () => {
  await AsyncStorage.setItem('pennant.settings', '{"version":1,"value":{"theme":"DARK"}}');
  const store = await StateStore.load(AsyncStorage);
  expect(store.getValue(storedSettings)).toEqual({ ...storedSettings.defaultValue, theme: 'DARK' });
});

it('keeps the nation when the settings are invalid', async () => {
  await AsyncStorage.setItem('pennant.follow', FOLLOW_TEXT);
  await AsyncStorage.setItem('pennant.settings', '{"version":1,"val');
  const store = await StateStore.load(AsyncStorage);
  expect(store.getValue(storedSettings)).toEqual(storedSettings.defaultValue);
  expect(store.getValue(storedFollowState)).toEqual(FOLLOW_STATE);
});

it('backs up a value that it cannot read before replacing it', async () => {
  const newerText = JSON.stringify({ version: 2, value: FOLLOW_STATE });
  await AsyncStorage.setItem('pennant.follow', newerText);
  const store = await StateStore.load(AsyncStorage);

  await store.updateValue(storedFollowState, () => FOLLOW_STATE);

  expect(await AsyncStorage.getItem('pennant-invalid.follow')).toBe(newerText);
});
