import { useEffect } from 'react';

import { watchServerEvents } from '../events/server-events';
import { usePreferences } from '../preferences/use-preferences';
import { useRuntime } from '../runtime-context';
import { watchEndDate } from './end-date-reminder';
import { watchTransactions } from './transaction-watcher';

/** Keeps the store, the server and the cached entitlement in agreement. Mount it once. */
export function useSubscriptionSync(): void {
  const runtime = useRuntime();
  const hasConsent = usePreferences((preferences) => preferences.onboardingDone);

  useEffect(() => {
    const cleanups = [
      ...watchEndDate(runtime),
      ...(hasConsent ? [...watchTransactions(runtime), ...watchServerEvents(runtime)] : []),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [runtime, hasConsent]);
}
