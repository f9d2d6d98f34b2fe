import type { ServerLocation } from '../src/locations/locations-query';

export function createLocation(id: string, fields: Partial<ServerLocation> = {}): ServerLocation {
  return {
    id,
    countryCode: id.slice(0, 2).toUpperCase(),
    city: id,
    region: 'NA',
    hostname: `${id}.vpn.example`,
    remoteId: `${id}.vpn.example`,
    premium: false,
    load: 50,
    suggestedRank: null,
    ...fields,
  };
}

/** The suggestion for a free user. */
export const TORONTO = createLocation('ca-toronto', { city: 'Toronto', suggestedRank: 1 });
/** The suggestion for a subscriber in North America. */
export const NEW_YORK = createLocation('us-new-york', {
  city: 'New York',
  premium: true,
  load: 10,
});
export const FRANKFURT = createLocation('de-frankfurt', { city: 'Frankfurt', region: 'EU' });
export const PARIS = createLocation('fr-paris', { city: 'Paris', region: 'EU', premium: true });
export const TOKYO = createLocation('jp-tokyo', { city: 'Tokyo', region: 'OTHER' });

export const LOCATIONS = [TORONTO, NEW_YORK, FRANKFURT, PARIS, TOKYO];
