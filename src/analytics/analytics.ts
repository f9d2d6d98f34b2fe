import { focusManager } from '@tanstack/react-query';

import type { AliasService } from '../aliases/alias-service';
import { isOnline } from '../network/network-state';
import type { AppStores } from '../stores';
import type { ConnectionController } from '../vpn/connection-controller';
import { EMPTY_QUEUE, loadAnalyticsStore, type AnalyticsEvent } from './analytics-store';
import { queueCrashReport, uploadCrashReports } from './crash-queue';
import { buildCrashReport } from './crash-report';
import { incrementCount, uploadDueCounts } from './event-counts';

/** Neither method records anything while `analyticsEnabled` is false. */
export type Analytics = {
  countEvent(event: AnalyticsEvent): void;
  /** Resolves once the report is stored. A later launch uploads it. */
  recordCrash(error: unknown): Promise<void>;
  dispose(): void;
};

function getPrivateValues(stores: AppStores, aliases: AliasService): string[] {
  const { credential } = stores.credentialStore.getState();
  const aliasList = stores.queryClient.getQueryData(aliases.listQuery.queryKey) ?? [];
  return [
    stores.identityStore.getState().identity?.token,
    credential?.username,
    credential?.password,
    stores.network.getState().ssid,
    ...stores.preferences.getState().trustedSsids,
    ...aliasList.map(({ label }) => label),
  ].filter((value): value is string => Boolean(value));
}

/** Returns the function that restores the previous handler. */
function interceptUncaughtErrors(recordCrash: Analytics['recordCrash']): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The previous handler ends the process after a fatal error, so it runs after the write.
    void recordCrash(error).finally(() => previousHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}

export async function startAnalytics(
  stores: AppStores,
  connection: ConnectionController,
  aliases: AliasService,
): Promise<Analytics> {
  const { api, preferences, network } = stores;
  const store = await loadAnalyticsStore();
  const isEnabled = () => preferences.getState().analyticsEnabled;

  function countEvent(event: AnalyticsEvent): void {
    if (isEnabled()) incrementCount(store, event);
  }

  async function recordCrash(error: unknown): Promise<void> {
    if (!isEnabled()) return;
    await queueCrashReport(store, buildCrashReport(error, getPrivateValues(stores, aliases)));
  }

  /** Never while the tunnel changes state: the time of the request would reveal it. */
  function canUpload(): boolean {
    const { status } = connection.store.getState();
    const isSettled = status === 'connected' || status === 'disconnected';
    return isEnabled() && isSettled && isOnline(network.getState());
  }

  function handleAppOpened(): void {
    if (canUpload()) uploadDueCounts(store, api).catch(() => undefined);
    countEvent('app_opened');
  }

  // The previous run may have ended between turning the switch off and discarding the queue.
  if (!isEnabled()) store.setState(EMPTY_QUEUE);
  if (canUpload()) uploadCrashReports(store, api).catch(() => undefined);
  handleAppOpened();

  const cleanups = [
    interceptUncaughtErrors(recordCrash),
    focusManager.subscribe((isFocused) => {
      if (isFocused) handleAppOpened();
    }),
    preferences.subscribe(({ analyticsEnabled, selectedServerId }, previous) => {
      if (!analyticsEnabled && previous.analyticsEnabled) store.setState(EMPTY_QUEUE);
      if (selectedServerId !== previous.selectedServerId) countEvent('location_changed');
    }),
    connection.store.subscribe(({ status }, previous) => {
      if (previous.status !== 'connecting') return;
      if (status === 'connected') countEvent('connect_succeeded');
      if (status === 'error') countEvent('connect_failed');
    }),
  ];

  return { countEvent, recordCrash, dispose: () => cleanups.forEach((cleanup) => cleanup()) };
}
