import { queryOptions } from '@tanstack/react-query';
import * as v from 'valibot';

import type { Api } from '../api/api-client';
import type { components } from '../api/schema.generated';
import { getData } from '../api/send-request';

export type ServerLocation = components['schemas']['ServerLocation'];
export type Region = ServerLocation['region'];

export const REGIONS = ['NA', 'EU', 'OTHER'] as const satisfies Region[];

export const ServerLocationSchema: v.GenericSchema<ServerLocation> = v.object({
  id: v.string(),
  countryCode: v.string(),
  city: v.string(),
  region: v.picklist(REGIONS),
  hostname: v.string(),
  remoteId: v.string(),
  premium: v.boolean(),
  load: v.number(),
  suggestedRank: v.nullable(v.number()),
});

export const LocationListSchema = v.array(ServerLocationSchema);

export function getLocationsQuery(api: Api) {
  return queryOptions({
    queryKey: ['locations'],
    queryFn: () => getData(api.anonymous.GET('/servers'), LocationListSchema),
    gcTime: Infinity,
  });
}
