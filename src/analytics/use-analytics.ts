import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '../runtime-context';

/** Counts the events that only the router knows. */
export function useScreenViewCounts(): void {
  const { analytics } = useRuntime();
  const pathname = usePathname();
  useEffect(() => {
    if (pathname === '/paywall') analytics.countEvent('paywall_viewed');
  }, [analytics, pathname]);
}

/** For an error boundary: React does not pass a caught error to the global handler. */
export function useCrashReport(error: Error): void {
  const { analytics } = useRuntime();
  useEffect(() => {
    void analytics.recordCrash(error);
  }, [analytics, error]);
}
