import { useEffect, useState } from 'react';

/** Under a second, so that a clock on the screen never skips a number. */
const TICK_MS = 500;

export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
