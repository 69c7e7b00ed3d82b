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
