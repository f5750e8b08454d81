import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSignal } from '@/hooks/useSignals';
import type { GameServer } from '@/lib/gameServer';

const MIN_INTERVAL_MS = 3000;

/**
 * Calls `listener` after the market of `server` changed: at most once per interval, and only
 * while the screen is focused. A change during an absence is reported on return.
 */
export function useMarketChange(server: GameServer, listener: () => void): void {
  const isFocused = useIsFocused();
  const [hasChanged, setHasChanged] = useState(false);
  const lastCallTime = useRef(0);
  const callListener = useEffectEvent(listener);

  useSignal((signal) => {
    if (signal.type === 'marketChanged' && signal.server === server) setHasChanged(true);
  });

  useEffect(() => {
    if (!hasChanged || !isFocused) return;
    const delayMs = Math.max(0, lastCallTime.current + MIN_INTERVAL_MS - Date.now());
    const timer = setTimeout(() => {
      lastCallTime.current = Date.now();
      setHasChanged(false);
      callListener();
    }, delayMs);
    return () => clearTimeout(timer);
  }, [hasChanged, isFocused]);
}
