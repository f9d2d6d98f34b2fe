import { queryOptions } from '@tanstack/react-query';
import { array, boolean, nullable, number, object, oneOf, string, type Decoder } from 'decoders';

import type { Api } from '../api/api-client';
import type { components } from '../api/schema.generated';
import { getData } from '../api/send-request';

export type ServerLocation = components['schemas']['ServerLocation'];
export type Region = ServerLocation['region'];

export const REGIONS = ['NA', 'EU', 'OTHER'] as const satisfies Region[];

export const serverLocationDecoder: Decoder<ServerLocation> = object({
  id: string,
  countryCode: string,
  city: string,
  region: oneOf(REGIONS),
  hostname: string,
  remoteId: string,
  premium: boolean,
  load: number,
  suggestedRank: nullable(number),
});

export const locationListDecoder = array(serverLocationDecoder);

export function getLocationsQuery(api: Api) {
  return queryOptions({
    queryKey: ['locations'],
    queryFn: () => getData(api.anonymous.GET('/servers'), locationListDecoder),
    gcTime: Infinity,
  });
}
