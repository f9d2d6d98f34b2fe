import { queryOptions, type QueryState } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';

import type { Api } from '../api/api-client';
import type { components } from '../api/schema.generated';
import { getData } from '../api/send-request';

export type Entitlement = components['schemas']['Entitlement'];

export const EntitlementSchema: v.GenericSchema<Entitlement> = v.object({
  active: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(v.string()),
  willRenew: v.boolean(),
  checkedAt: v.string(),
});

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;

export function getEntitlementQuery(api: Api) {
  return queryOptions({
    queryKey: ['entitlement'],
    queryFn: () => getData(api.device.GET('/entitlement'), EntitlementSchema),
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
