import { useEffect, useState } from 'react';

/** The time in milliseconds, renewed often enough for labels such as "2 min ago". */
export function useCurrentTime(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
