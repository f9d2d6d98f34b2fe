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

/** Epoch milliseconds. Null unless the subscription is active and does not renew. */
export function getEndDate({ active, willRenew, expiresAt }: Entitlement): number | null {
  return active && !willRenew && expiresAt ? Date.parse(expiresAt) : null;
}

type EntitlementQueryState = Pick<QueryState<Entitlement>, 'data' | 'status' | 'errorUpdatedAt'>;

/**
 * Whether the subscription is known to be over: the server says so, or cannot be reached after the
 * end date of a subscription that does not renew.
 */
export function hasLapsed({ data, status, errorUpdatedAt }: EntitlementQueryState): boolean {
  if (!data) return false;
  if (!data.active) return true;
  const endsAt = getEndDate(data);
  return status === 'error' && endsAt !== null && endsAt <= errorUpdatedAt;
}

/** The cache expires only when a refresh has failed, so a wrong clock cannot overrule the server. */
export function isQueryEntitled(query: EntitlementQueryState | undefined): boolean {
  if (!query?.data || hasLapsed(query)) return false;
  const cacheAgeMs = query.errorUpdatedAt - Date.parse(query.data.checkedAt);
  return query.status !== 'error' || cacheAgeMs <= CACHE_LIFETIME_MS;
}
