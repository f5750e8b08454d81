import { openSignalSocket } from '@/lib/api/signalSocket';

it('does not authenticate a connection that opens after it was closed', () => {
  const socket = { send: jest.fn(), close: jest.fn(), onopen: () => {} };
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
  const closeSocket = openSignalSocket({
    apiUrl: 'http://127.0.0.1',
    token: 'token',
    onSignal: jest.fn(),
    onUnauthorized: jest.fn(),
  });
  closeSocket();

  socket.onopen();

  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.close).toHaveBeenCalledTimes(2);
});
