/** The WebSocket on which the server says that something changed. */

import { GAME_SERVERS, type GameServer } from '@/lib/gameServer';

export type Signal = { type: 'marketChanged'; server: GameServer } | { type: 'inboxChanged' };

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface SignalSocketOptions {
  apiUrl: string;
  token: string | null;
  onSignal: (signal: Signal) => void;
  onUnauthorized: () => void;
}

/** Connects, and reconnects until the returned function is called. */
export function openSignalSocket(options: SignalSocketOptions): () => void {
  const { apiUrl, token, onSignal, onUnauthorized } = options;
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`);
    // Signals are lost while disconnected, so each connection starts by reporting all of them.
    socket.onopen = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      GAME_SERVERS.forEach((server) => onSignal({ type: 'marketChanged', server }));
      if (token) socket.send(JSON.stringify({ type: 'authenticate', token }));
    };
    socket.onmessage = (event) => {
      const message = JSON.parse(event.data) as Signal | { type: 'authenticated' };
      onSignal(message.type === 'authenticated' ? { type: 'inboxChanged' } : message);
    };
    socket.onclose = (event) => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) return onUnauthorized();
      // The jitter spreads the reconnections that follow a server restart.
      reconnectTimer = setTimeout(connect, reconnectDelayMs * (0.5 + Math.random()));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    // Android ignores `close` until the connection is open.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
