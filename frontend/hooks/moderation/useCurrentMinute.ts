import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the current time, updated once a minute, so that a report turns overdue on screen. */
export function useCurrentMinute(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
