import { subscribeToLiveSocket } from '@/lib/sync/subscribeToLiveSocket';

function createSubscription() {
  jest.useFakeTimers();
  const sockets = [];
  const onLive = jest.fn();
  const openSocket = (_url, handlers) => {
    sockets.push(handlers);
    return handlers.onClose;
  };
  return { sockets, onLive, unsubscribe: subscribeToLiveSocket(openSocket, 'wss://test', onLive) };
}

it('reconnects after the socket closes', () => {
  const { sockets } = createSubscription();
  sockets[0].onClose();
  jest.advanceTimersByTime(2_000);
  expect(sockets).toHaveLength(2);
});

describe('reconnect delay', () => {
  // 1 selects the longest delay that the jitter allows.
  beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
  afterEach(() => jest.mocked(Math.random).mockRestore());

  function measureReconnectDelayMs(sockets) {
    const closedAtMs = Date.now();
    sockets.at(-1).onClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  it('doubles with each failure, up to a minute', () => {
    const { sockets } = createSubscription();

    const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelayMs(sockets));

    expect(delaysMs).toEqual([2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000]);
  });

  it('returns to 2 s after a message', () => {
    const { sockets } = createSubscription();
    measureReconnectDelayMs(sockets);

    sockets.at(-1).onMessage(JSON.stringify({ version: 1, sourceStaleSince: null, matches: [] }));

    expect(measureReconnectDelayMs(sockets)).toBe(2_000);
  });
});

it('does not reconnect after unsubscribing', () => {
  const { sockets, unsubscribe } = createSubscription();
  unsubscribe();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});

it.each(['<html>', '{"version":"1"}'])('ignores the invalid message %s', (text) => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { sockets, onLive } = createSubscription();
  sockets[0].onMessage(text);
  expect(onLive).not.toHaveBeenCalled();
});
