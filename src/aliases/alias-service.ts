import { QueryObserver, queryOptions } from '@tanstack/react-query';
import { array } from 'decoders';
import { randomUUID } from 'expo-crypto';

import { ApiError, hasStatus } from '../api/api-error';
import { getData } from '../api/send-request';
import { getEntitlementQuery } from '../billing/entitlement';
import { isOnline } from '../network/network-state';
import type { AppStores } from '../stores';
import { aliasDecoder, type Alias } from './alias';
import type { AliasDraft } from './alias-draft';
import { loadAliasStore } from './alias-store';

export type AliasService = Awaited<ReturnType<typeof startAliasService>>;

function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

/**
 * A creation request without an answer may still have succeeded. Its id is therefore saved before
 * it is sent. When the request fails, or the app ends first, the id is abandoned: the list hides
 * it, and it is deleted as soon as the server answers, which also blocks a late request.
 */
export async function startAliasService(stores: AppStores) {
  const { api, queryClient, preferences, network } = stores;
  const store = await loadAliasStore(stores.services.secureStorage);
  // An id stays here after its deletion, because a slow list response may still contain it.
  const abandonedIds = new Set(store.getState().unconfirmedIds);

  // In memory only: the persisted query cache is not encrypted.
  const listQuery = queryOptions({
    queryKey: ['aliases'],
    queryFn: async () => {
      deleteAbandonedInBackground();
      return omitAbandoned(await getData(api.device.GET('/aliases'), array(aliasDecoder)));
    },
    staleTime: 0,
  });

  function omitAbandoned(aliases: Alias[]): Alias[] {
    return aliases.filter(({ id }) => !abandonedIds.has(id));
  }

  function refreshList(): void {
    void queryClient.invalidateQueries({ queryKey: listQuery.queryKey });
  }

  /** The refresh cancels a list request that predates the change. */
  function updateList(update: (aliases: Alias[]) => Alias[]): void {
    queryClient.setQueryData(listQuery.queryKey, (list) => list && omitAbandoned(update(list)));
    refreshList();
  }

  function removeUnconfirmedId(id: string): void {
    const { unconfirmedIds } = store.getState();
    store.setState({ unconfirmedIds: unconfirmedIds.filter((other) => other !== id) });
  }

  async function deleteOnServer(id: string): Promise<void> {
    try {
      await api.device.DELETE('/aliases/{id}', { params: { path: { id } } });
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
    }
  }

  async function deleteAbandoned(): Promise<void> {
    for (const id of store.getState().unconfirmedIds.filter((id) => abandonedIds.has(id))) {
      await deleteOnServer(id);
      removeUnconfirmedId(id);
    }
  }

  /** A failure is retried with the next list request or creation. */
  function deleteAbandonedInBackground(): void {
    deleteAbandoned().catch(() => undefined);
  }

  function abandonIds(ids: string[]): void {
    ids.forEach((id) => abandonedIds.add(id));
    queryClient.setQueryData(listQuery.queryKey, (list) => list && omitAbandoned(list));
    deleteAbandonedInBackground();
  }

  /** Aborting `signal` undoes a creation that is still in flight. */
  async function createAlias(draft: AliasDraft, signal: AbortSignal): Promise<Alias> {
    // First, because an abandoned alias would count against the limit.
    await deleteAbandoned();
    const id = randomUUID();
    const abandonId = () => abandonIds([id]);
    // zustand's persist middleware returns the promise of the write.
    await store.setState({ unconfirmedIds: [...store.getState().unconfirmedIds, id] });
    signal.addEventListener('abort', abandonId);
    try {
      const body = { id, ...draft };
      const alias = await getData(api.device.POST('/aliases', { body }), aliasDecoder);
      if (signal.aborted) throw new Error('createAlias was aborted through signal');
      removeUnconfirmedId(id);
      await store.setState({ lastDestination: alias.destination });
      updateList((aliases) => [...aliases.filter((other) => other.id !== id), alias]);
      return alias;
    } catch (error) {
      if (isClientError(error)) removeUnconfirmedId(id);
      else abandonId();
      throw error;
    } finally {
      signal.removeEventListener('abort', abandonId);
    }
  }

  async function setAliasEnabled(id: string, enabled: boolean): Promise<void> {
    const request = { params: { path: { id } }, body: { enabled } };
    const alias = await getData(api.device.PATCH('/aliases/{id}', request), aliasDecoder);
    updateList((aliases) => aliases.map((other) => (other.id === id ? alias : other)));
  }

  async function deleteAlias(id: string): Promise<void> {
    await deleteOnServer(id);
    updateList((aliases) => aliases.filter((other) => other.id !== id));
  }

  // Restore links the device to a subscriber, whose aliases then become visible.
  const subscriptionObserver = new QueryObserver(queryClient, {
    ...getEntitlementQuery(api),
    enabled: false,
    select: ({ expiresAt }) => expiresAt,
    notifyOnChangeProps: ['data'],
  });

  const cleanups = [
    subscriptionObserver.subscribe(refreshList),
    network.subscribe((state, previous) => {
      if (isOnline(state) && !isOnline(previous)) refreshList();
    }),
    preferences.subscribe(({ onboardingDone }, previous) => {
      const wasDeviceReset = previous.onboardingDone && !onboardingDone;
      if (wasDeviceReset) store.setState({ lastDestination: '', unconfirmedIds: [] });
    }),
  ];

  return {
    listQuery,
    refreshList,
    createAlias,
    setAliasEnabled,
    deleteAlias,
    getLastDestination: () => store.getState().lastDestination,
    dispose: () => cleanups.forEach((cleanup) => cleanup()),
  };
}
