import seedLocations from '../../../dev/locations.json';
import { FakeAliasApi } from '../../fake-alias-api';
import { CLIENT_ADDRESS, FakeApi, respondWithError, respondWithJson } from '../../fake-api';
import { FakeNetworkService } from '../../fake-services';
import { FakeVpnService } from '../../fake-vpn-service';

export type SerializedRequest = { url: string; method: string; headers: HeadersInit; body: string };
/** Null leaves the request unanswered. */
export type SerializedResponse = { status: number; body: string } | null;

/** The scenario tests' fake API, with the dev server's locations. */
export class Backend {
  // The page has the tunnel that matters, and applies it before a request arrives here.
  readonly api = new FakeApi(new FakeVpnService({ network: new FakeNetworkService() }));
  readonly aliasApi = new FakeAliasApi(this.api);
  /** Merged into each Geo IP result. */
  geoIpOverrides = {};
  private readonly stalledRoutes = new Set<string>();

  constructor() {
    this.api.locations = seedLocations.map((seed) => ({ ...seed, remoteId: seed.hostname }));
    this.api.handlers['GET /geoip'] = ({ headers }) => {
      const ip = headers.get('X-Forwarded-For') ?? CLIENT_ADDRESS;
      const exit = seedLocations.find(({ exitAddress }) => exitAddress === ip);
      const exitFields = exit && {
        countryCode: exit.countryCode,
        city: exit.city,
        serverId: exit.id,
      };
      return respondWithJson({
        ...this.api.lookUpAddress(),
        ip,
        ...exitFields,
        ...this.geoIpOverrides,
      });
    };
  }

  /** `route` is a method and a path, such as `GET /servers`. */
  stallRoute(route: string): void {
    this.stalledRoutes.add(route);
  }

  failRoute(route: string, status = 503, code = 'unavailable'): void {
    this.api.handlers[route] = () => respondWithError(status, code);
  }

  async answerRequest({ url, body, ...init }: SerializedRequest): Promise<SerializedResponse> {
    if (this.stalledRoutes.has(`${init.method} ${new URL(url).pathname}`)) return null;
    const response = await this.api.fetch(new Request(url, { ...init, body: body || null }));
    return { status: response.status, body: await response.text() };
  }
}
