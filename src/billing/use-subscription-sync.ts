import { useEffect } from 'react';

import { watchServerEvents } from '../events/server-events';
import { useRuntime } from '../runtime-context';
import { watchEndDate } from './end-date-reminder';
import { watchTransactions } from './transaction-watcher';

/** Keeps the store, the server and the cached entitlement in agreement. */
export function useSubscriptionSync(): void {
  const runtime = useRuntime();

  useEffect(() => {
    const cleanups = [
      ...watchEndDate(runtime),
      ...watchTransactions(runtime),
      ...watchServerEvents(runtime),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [runtime]);
}
