import { focusManager } from '@tanstack/react-query';

import { hasNetworkChanged, isOnline } from '../network/network-state';
import type { Runtime } from '../runtime';
import { submitTransaction, submitUnfinishedTransactions } from './purchases';

/**
 * Submits purchases that complete outside the Paywall, and retries unfinished ones whenever the
 * API may have become reachable. Returns the functions that unsubscribe.
 */
export function watchTransactions(runtime: Runtime): (() => void)[] {
  function retryUnfinished(): void {
    // After a store error, the next trigger repeats the attempt.
    submitUnfinishedTransactions(runtime).catch(() => undefined);
  }

  retryUnfinished();

  return [
    runtime.services.billing.onTransaction((transaction) => {
      void submitTransaction(runtime, transaction);
    }),
    focusManager.subscribe((isFocused) => {
      if (isFocused) retryUnfinished();
    }),
    runtime.preferences.subscribe(({ onboardingDone }, previous) => {
      if (onboardingDone && !previous.onboardingDone) retryUnfinished();
    }),
    runtime.network.subscribe((state, previous) => {
      if (isOnline(state) && hasNetworkChanged(state, previous)) retryUnfinished();
    }),
    runtime.connection.store.subscribe(({ status }, previous) => {
      if (status === 'connected' && previous.status !== 'connected') retryUnfinished();
    }),
  ];
}
