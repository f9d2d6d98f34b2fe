import type { FakeVpnService } from '../test/fake-vpn-service';
import locations from './locations.json';

/** In the dev server's generated Geo IP database. */
const DIRECT_ADDRESS = '198.51.100.23';

/** Makes a request look as if it took the fake tunnel, so that Geo IP follows the location. */
export function createDevFetch(vpn: FakeVpnService): typeof fetch {
  return async (input, init) => {
    const route = vpn.getRoute();
    if (route.via === 'none') throw new TypeError('Network request failed');

    const exit = locations.find(
      ({ hostname }) => route.via === 'tunnel' && route.hostname === hostname,
    );
    const request = new Request(input, init);
    request.headers.set('X-Forwarded-For', exit?.exitAddress ?? DIRECT_ADDRESS);
    return fetch(request);
  };
}
