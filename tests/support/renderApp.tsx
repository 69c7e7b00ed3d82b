import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app/App';
import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { FakeAdsGateway } from '@/dev/fakes/FakeAdsGateway';
import { FakeAppearanceGateway } from '@/dev/fakes/FakeAppearanceGateway';
import { FakeBillingGateway } from '@/dev/fakes/FakeBillingGateway';
import { FakeBrowserGateway } from '@/dev/fakes/FakeBrowserGateway';
import { FakeCalendarGateway } from '@/dev/fakes/FakeCalendarGateway';
import { FakeNetworkGateway } from '@/dev/fakes/FakeNetworkGateway';
import { FakePushGateway } from '@/dev/fakes/FakePushGateway';
import { FakeShareGateway } from '@/dev/fakes/FakeShareGateway';
import { FakeTrackingGateway } from '@/dev/fakes/FakeTrackingGateway';
import type { Settings } from '@/lib/storage/settings';
import { serializeStoredValue } from '@/lib/storage/storedFormat';

const API_URL = 'https://api.pennant.test';
const SETTLE_PASS_COUNT = 3;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

type Backend = ReturnType<typeof createBackendStub>;
type FakeGateways = ReturnType<typeof createFakeGateways>;

interface RenderOptions {
  /** Without it, the app starts as a fresh install. */
  teamId?: number;
  settings?: Partial<Settings>;
  backend?: Backend;
  gateways?: Partial<FakeGateways>;
}

function createFakeGateways(backend: Backend) {
  return {
    ads: new FakeAdsGateway(),
    appearance: new FakeAppearanceGateway(),
    billing: new FakeBillingGateway(),
    browser: new FakeBrowserGateway(),
    calendar: new FakeCalendarGateway(),
    network: new FakeNetworkGateway(backend.fetch),
    push: new FakePushGateway(),
    share: new FakeShareGateway(),
    storage: AsyncStorage,
    tracking: new FakeTrackingGateway(),
  };
}

/** Writes `pennant.<name>` as the app would have. */
export async function seedStoredValue(name: string, value: unknown) {
  await AsyncStorage.setItem(`pennant.${name}`, serializeStoredValue(value));
}

/** Moves the fake clock, then lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let pass = 0; pass < SETTLE_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  await pressElement(screen.getByRole('button', { name }));
}

export async function pressSwitch(name: string) {
  await pressElement(screen.getByRole('switch', { name }));
}

export async function pressTab(name: string) {
  await pressElement(screen.getByRole('tab', { name }));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

export async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

function captureAppStateListeners() {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** Starts the whole app on fake timers, at the time of the backend's recording. */
export async function renderApp(options: RenderOptions = {}) {
  const { teamId, settings, backend = createBackendStub() } = options;
  jest.useFakeTimers({ now: backend.recordedAt, doNotFake: ['nextTick', 'queueMicrotask'] });
  captureAppStateListeners();
  if (teamId !== undefined) {
    await seedStoredValue('follow', { teamId, history: [], followedAt: new Date().toISOString() });
  }
  if (settings) await seedStoredValue('settings', settings);
  const gateways = { ...createFakeGateways(backend), ...options.gateways };

  async function startApp() {
    render(<App apiUrl={API_URL} gateways={gateways} />);
    await advanceTime();
  }

  /** Closes and reopens the app. Storage, gateways and the backend stay as they are. */
  async function restartApp() {
    screen.unmount();
    await startApp();
  }

  /** Sends the backend's current live document over the socket. */
  async function emitLive() {
    act(() => gateways.network.emitSocketMessage(JSON.stringify(backend.getLive())));
    await advanceTime();
  }

  await startApp();
  return { backend, gateways, restartApp, emitLive };
}
