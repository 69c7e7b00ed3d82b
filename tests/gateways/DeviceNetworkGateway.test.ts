import { addNetworkStateListener } from 'expo-network';

import { DeviceNetworkGateway } from '@/gateways/network/DeviceNetworkGateway';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

describe('socket', () => {
  function openSocket() {
    const socket = { close: jest.fn() };
    global.WebSocket = jest.fn(() => socket);
    const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
    const closeSocket = new DeviceNetworkGateway().openSocket('wss://api.pennant.test', handlers);
    return { socket, handlers, closeSocket };
  }

  it('passes the text of a message to onMessage', () => {
    const { socket, handlers } = openSocket();

    socket.onmessage({ data: '{"version":1}' });

    expect(handlers.onMessage).toHaveBeenCalledWith('{"version":1}');
  });

  it('calls onClose when the connection ends', () => {
    const { socket, handlers } = openSocket();

    socket.onclose();

    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes through the returned function', () => {
    const { socket, closeSocket } = openSocket();

    closeSocket();

    expect(socket.close).toHaveBeenCalledTimes(1);
  });
});

it.each([
  [true, true],
  [false, false],
  [undefined, true],
])('reports the system state isConnected: %s as %s', (isConnected, expected) => {
  const handler = jest.fn();
  new DeviceNetworkGateway().onConnectivityChange(handler);
  const [listener] = addNetworkStateListener.mock.lastCall;

  listener({ isConnected });

  expect(handler).toHaveBeenCalledWith(expected);
});
