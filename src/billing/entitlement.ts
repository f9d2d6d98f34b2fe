import { queryOptions, type QueryState } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { boolean, nullable, object, string, type Decoder } from 'decoders';

import type { Api } from '../api/api-client';
import type { components } from '../api/schema.generated';
import { getData } from '../api/send-request';

export type Entitlement = components['schemas']['Entitlement'];

export const entitlementDecoder: Decoder<Entitlement> = object({
  active: boolean,
  productId: nullable(string),
  expiresAt: nullable(string),
  willRenew: boolean,
  checkedAt: string,
});

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;

export function getEntitlementQuery(api: Api) {
  return queryOptions({
    queryKey: ['entitlement'],
    queryFn: () => getData(api.device.GET('/entitlement'), entitlementDecoder),
    gcTime: Infinity,
  });
}

/** `expiresAt` is ignored: a subscription renews at that time, and the server decides on grace. */
export function hasActiveEntitlement(entitlement: Entitlement | undefined, now: number): boolean {
  if (!entitlement?.active) return false;
  return now - Date.parse(entitlement.checkedAt) <= CACHE_LIFETIME_MS;
}

type EntitlementQueryState = Pick<
  QueryState<Entitlement>,
  'data' | 'dataUpdatedAt' | 'errorUpdatedAt'
>;

/** Judges the cache's age as of the last refresh, so it expires only when a refresh has failed. */
export function isQueryEntitled(query: EntitlementQueryState | undefined): boolean {
  if (!query) return false;
  return hasActiveEntitlement(query.data, Math.max(query.dataUpdatedAt, query.errorUpdatedAt));
}
