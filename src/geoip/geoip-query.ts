import { queryOptions } from '@tanstack/react-query';
import { nullable, object, string, type Decoder } from 'decoders';

import type { Api } from '../api/api-client';
import type { components } from '../api/schema.generated';
import { getData } from '../api/send-request';

export type GeoIpResult = components['schemas']['GeoIpResult'];

const geoIpResultDecoder: Decoder<GeoIpResult> = object({
  ip: string,
  countryCode: string,
  city: nullable(string),
  isp: nullable(string),
  fetchedAt: string,
  serverId: nullable(string),
});

/** Observers only read; `watchRoute` and the Refresh button decide when to look up. */
export function getGeoIpQuery(api: Api) {
  return queryOptions({
    queryKey: ['geoip'],
    // A pooled connection from before the tunnel changed would report the previous address.
    queryFn: () => getData(api.unpooled.GET('/geoip'), geoIpResultDecoder),
    enabled: false,
    gcTime: Infinity,
  });
}
