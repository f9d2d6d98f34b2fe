import { addDays } from 'date-fns/addDays';

import type { Entitlement } from '../src/billing/entitlement';
import type { ServerLocation } from '../src/locations/locations-query';
import type { VpnEndpoint } from '../src/vpn/vpn-service';
import type { FakeVpnService, GatewayResponse } from './fake-vpn-service';
import { LOCATIONS } from './locations';

export const API_URL = 'https://api.vpn.example';
export const CLIENT_ADDRESS = '198.51.100.23';

type Handler = (request: Request) => Response | Promise<Response>;
type RecordedRequest = { route: string; url: string; headers: Headers; isOnNewConnection: boolean };

export function respondWithJson(body: unknown, status = 200, headers = {}): Response {
  return new Response(JSON.stringify(body), { status, headers });
}

export function respondWithError(status: number, code: string): Response {
  return respondWithJson({ code, message: code }, status);
}

export const respondWithPortalPage: Handler = () => new Response('<html>Sign in to Wi-Fi</html>');
export const neverRespond: Handler = () => new Promise(() => {});

function getExitAddress(location: ServerLocation): string {
  return `203.0.113.${LOCATIONS.findIndex(({ id }) => id === location.id) + 1}`;
}

/** The API and the gateways' credential check, in memory, behind the fake tunnel. */
export class FakeApi {
  locations = LOCATIONS;
  isSubscribed = false;
  /** The clock that dates credentials, relative to the device's. */
  clockOffsetMs = 0;
  readonly tokensByDeviceId = new Map<string, string>();
  /** Epoch milliseconds. */
  readonly expiryByUsername = new Map<string, number>();
  readonly requests: RecordedRequest[] = [];
  /** Answers every request in place of `handlers`. */
  interceptor: Handler | null = null;
  private credentialCount = 0;

  /** Keyed by method and path. `*` stands for the last path segment. */
  readonly handlers: Record<string, Handler> = {
    'GET /servers': () => respondWithJson(this.locations),
    'GET /geoip': () => respondWithJson(this.lookUpAddress()),
    'POST /devices': ({ headers }) => {
      const deviceId = headers.get('X-Device-Id') ?? '';
      this.tokensByDeviceId.set(deviceId, `token-${deviceId}`);
      return respondWithJson({ token: `token-${deviceId}` }, 201);
    },
    'GET /entitlement': this.requireDevice(() => respondWithJson(this.getEntitlement())),
    'POST /credential': this.requireDevice(async (request) => {
      const { deviceId } = await request.json();
      if (deviceId !== request.headers.get('X-Device-Id')) {
        return respondWithError(401, 'unauthorized');
      }
      return respondWithJson({ deviceId, ...this.issueCredential() });
    }),
  };

  constructor(private readonly vpn: FakeVpnService) {
    vpn.getGatewayResponse = (endpoint) => this.authenticate(endpoint);
  }

  readonly fetch: typeof fetch = (input, init) => this.send(input as Request, init?.signal, false);

  readonly fetchOnNewConnection = (url: string, signal: AbortSignal) =>
    this.send(new Request(url), signal, true);

  /** Counts the requests that the app sent, whether or not they arrived. */
  countRequests(route: string): number {
    return this.requests.filter((request) => request.route === route).length;
  }

  requireDevice(handler: Handler): Handler {
    return (request) => {
      const token = this.tokensByDeviceId.get(request.headers.get('X-Device-Id') ?? '');
      const isAuthorized = token && request.headers.get('Authorization') === `Bearer ${token}`;
      return isAuthorized ? handler(request) : respondWithError(401, 'unauthorized');
    };
  }

  authenticate({ hostname, username }: VpnEndpoint): GatewayResponse {
    const location = this.locations.find((candidate) => candidate.hostname === hostname);
    if (!location) return 'drop';
    const isValid = Date.now() < (this.expiryByUsername.get(username.replace('+filter', '')) ?? 0);
    return isValid && (this.isSubscribed || !location.premium) ? 'accept' : 'refuse';
  }

  getEntitlement(): Entitlement {
    const active = this.isSubscribed;
    return {
      active,
      productId: active ? 'duskway.plus.monthly' : null,
      expiresAt: active ? addDays(Date.now(), 30).toISOString() : null,
      willRenew: active,
      checkedAt: new Date().toISOString(),
    };
  }

  lookUpAddress() {
    const route = this.vpn.getRoute();
    const exit = LOCATIONS.find(
      ({ hostname }) => route.via === 'tunnel' && route.hostname === hostname,
    );
    return {
      ip: exit ? getExitAddress(exit) : CLIENT_ADDRESS,
      countryCode: exit?.countryCode ?? 'PT',
      city: exit?.city ?? 'Lisbon',
      isp: 'Example Networks',
      fetchedAt: new Date().toISOString(),
      serverId: exit?.id ?? null,
    };
  }

  private issueCredential() {
    const username = `user${++this.credentialCount}`;
    const issuedAt = new Date(Date.now() + this.clockOffsetMs);
    const expiresAt = addDays(issuedAt, 180);
    this.expiryByUsername.set(username, expiresAt.getTime());
    return {
      username,
      password: `password-of-${username}`,
      issuedAt: issuedAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    };
  }

  private send(
    request: Request,
    signal: AbortSignal | null | undefined,
    isOnNewConnection: boolean,
  ): Promise<Response> {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    this.requests.push({ route, url: request.url, headers: request.headers, isOnNewConnection });
    const handler =
      this.interceptor ?? this.handlers[route] ?? this.handlers[route.replace(/[^/]+$/, '*')];
    return new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
      if (this.vpn.getRoute().via === 'none') reject(new TypeError('Network request failed'));
      else if (!handler) resolve(respondWithError(404, 'not_found'));
      else Promise.resolve(handler(request)).then(resolve, reject);
    });
  }
}
