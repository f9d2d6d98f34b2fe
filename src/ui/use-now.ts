import { useEffect, useState } from 'react';

/** Epoch milliseconds, updated every second. Call it in the component that shows the time alone. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);
  return now;
}
