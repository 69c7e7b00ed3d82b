import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { type Registration, storedRegistrationState } from '@/lib/alerts/registration';
import { RENEWAL_INTERVAL_MS, syncRegistration } from '@/lib/alerts/syncRegistration';
import { ApiClient } from '@/lib/api/ApiClient';
import { StateStore } from '@/lib/storage/StateStore';

const REGISTRATION: Registration = {
  token: 'push-token',
  platform: 'IOS',
  teamId: 9,
  scope: 'MY_TEAM',
  notifyKickoff: true,
  notifyGoals: true,
  notifyVar: true,
  spoilerDelaySeconds: 0,
};
const CHANGED_REGISTRATION: Registration = { ...REGISTRATION, scope: 'ALL' };

async function createDevice() {
  const backend = createBackendStub();
  const fetch = jest.fn(backend.fetch);
  const api = new ApiClient('https://api.pennant.test', fetch);
  const stateStore = await StateStore.load(AsyncStorage);
  return {
    backend,
    sync: (registration: Registration | null) => syncRegistration(api, stateStore, registration),
    listRequests: () => backend.requests.map(({ method, path }) => `${method} ${path}`),
    expireCredentials: (expired: { access: string; refresh?: string }) =>
      stateStore.updateValue(storedRegistrationState, (state) => ({
        ...state!,
        credentials: { ...state!.credentials!, ...expired },
      })),
    loseNextResponse: () =>
      fetch.mockImplementationOnce(async (request) => {
        await backend.fetch(request);
        throw new TypeError('Network request failed');
      }),
  };
}

it('sends nothing for a device that never registered', async () => {
  const { sync, listRequests } = await createDevice();

  await sync(null);

  expect(listRequests()).toEqual([]);
});

it('renews an unchanged registration once a day', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const { sync, listRequests } = await createDevice();
  await sync(REGISTRATION);

  await sync(REGISTRATION);
  jest.advanceTimersByTime(RENEWAL_INTERVAL_MS);
  await sync(REGISTRATION);

  expect(listRequests()).toEqual(['POST /devices', 'PATCH /devices/me']);
});

it('refreshes an expired access token and keeps the new one', async () => {
  const { sync, listRequests, expireCredentials } = await createDevice();
  await sync(REGISTRATION);
  await expireCredentials({ access: 'expired' });

  await sync(CHANGED_REGISTRATION);
  await sync(REGISTRATION);

  expect(listRequests().slice(1)).toEqual([
    'PATCH /devices/me',
    'POST /devices/refresh',
    'PATCH /devices/me',
    'PATCH /devices/me',
  ]);
});

it.each([400, 401])('registers again when the update returns %d', async (status) => {
  const { backend, sync } = await createDevice();
  await sync(REGISTRATION);
  backend.overrideResponse('/devices/me', { status, body: {} });

  await sync(CHANGED_REGISTRATION);

  expect(backend.devices.listRegistrations()).toEqual([CHANGED_REGISTRATION]);
});

it('rejects without registering again when the update returns 503', async () => {
  const { backend, sync } = await createDevice();
  await sync(REGISTRATION);
  backend.overrideResponse('/devices/me', { status: 503, body: {} });

  await expect(sync(CHANGED_REGISTRATION)).rejects.toThrow('503');

  expect(backend.devices.listRegistrations()).toEqual([REGISTRATION]);
});

it('deletes a registration whose credentials have expired', async () => {
  const { backend, sync, expireCredentials } = await createDevice();
  await sync(REGISTRATION);
  await expireCredentials({ access: 'expired', refresh: 'expired' });

  await sync(null);

  expect(backend.devices.listRegistrations()).toEqual([]);
});

it.each([
  ['registration', [], REGISTRATION, null, []],
  ['update', [REGISTRATION], CHANGED_REGISTRATION, REGISTRATION, [REGISTRATION]],
  ['deletion', [REGISTRATION], null, REGISTRATION, [REGISTRATION]],
])('reverts the %s whose response was lost', async (_, initial, lost, next, expected) => {
  const { backend, sync, loseNextResponse } = await createDevice();
  await Promise.all(initial.map(sync));
  loseNextResponse();
  await expect(sync(lost)).rejects.toThrow('Network request failed');

  await sync(next);

  expect(backend.devices.listRegistrations()).toEqual(expected);
});
