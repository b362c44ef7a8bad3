import { useEffect, useState } from 'react';

let offsetMs = 0;

export function syncServerClock(serverTimeMs: number): void {
  offsetMs = serverTimeMs - Date.now();
}

/** Milliseconds since the epoch on the server's clock, whatever the device clock says. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

/** Renders again every `intervalMs`, so call it in the smallest component that shows the time. */
export function useServerTime(intervalMs: number): number {
  const [timeMs, setTimeMs] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return timeMs;
}
