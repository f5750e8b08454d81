import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { openSignalSocket, type Signal } from '@/lib/api/signalSocket';
import { createEmitter } from '@/lib/emitter';
import { useIsOffline } from '@/stores/connection';
import { endSession, useSessionStore } from '@/stores/session';

export const signalEmitter = createEmitter<Signal>();

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Keeps the socket open while the app is in the foreground and online. Mount it once. */
export function useSignalSocket(): void {
  const { apiUrl, tokenStore } = useServices();
  const token = useSessionStore((state) => state.session?.token ?? null);
  const isOffline = useIsOffline();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );

  useEffect(() => {
    if (isOffline || isInBackground) return;
    return openSignalSocket({
      apiUrl,
      token,
      onSignal: signalEmitter.emit,
      onUnauthorized: () => void endSession(tokenStore, 'expired'),
    });
  }, [apiUrl, tokenStore, token, isOffline, isInBackground]);
}

/** Calls `listener` on each signal from the server, and after each connection. */
export function useSignal(listener: (signal: Signal) => void): void {
  const onSignal = useEffectEvent(listener);
  useEffect(() => signalEmitter.subscribe((signal) => onSignal(signal)), []);
}
