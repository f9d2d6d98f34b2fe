import { nonEmptyString, object } from 'decoders';
import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '../services';
import { ApiError, hasStatus } from './api-error';
import { createIdentityProvider, type DeviceIdentity, type IdentityStore } from './device-identity';
import type { paths } from './schema.generated';
import { getData, sendRequest } from './send-request';

/** Each call resolves to a successful response or rejects with ApiError. */
export type Api = {
  /** Sends no deviceId. */
  anonymous: Client<paths>;
  /** Anonymous GET over a connection that no other request has used. */
  unpooled: Pick<Client<paths>, 'GET'>;
  /** Adds the device's headers. Registers the device at first use, and again after a 401. */
  device: Client<paths>;
  getIdentity(): Promise<DeviceIdentity>;
  /** For a body that holds the deviceId: `call` is repeated with a new identity after a 401. */
  callAsDevice<Result>(
    call: (client: Client<paths>, deviceId: string) => Promise<Result>,
  ): Promise<Result>;
};

type ApiOptions = {
  services: Pick<Services, 'apiUrl' | 'fetch' | 'fetchOnNewConnection'>;
  identityStore: IdentityStore;
  hasConsent: () => boolean;
};

const registrationDecoder = object({ token: nonEmptyString });

export function createApi({ services, identityStore, hasConsent }: ApiOptions): Api {
  const createApiClient = (fetch: (request: Request) => Promise<Response>) =>
    createClient<paths>({
      baseUrl: services.apiUrl,
      fetch: (request) =>
        hasConsent() ? fetch(request) : Promise.reject(new ApiError('consentRequired')),
    });

  const send = (request: Request) => sendRequest((signal) => services.fetch(request, { signal }));

  async function sendAs({ deviceId, token }: DeviceIdentity, request: Request): Promise<Response> {
    request.headers.set('X-Device-Id', deviceId);
    request.headers.set('Authorization', `Bearer ${token}`);
    const response = await send(request);
    // Sent after the server's token secret was rotated.
    const renewedToken = response.headers.get('X-Renewed-Token');
    if (renewedToken && identityStore.getState().identity?.token === token) {
      identityStore.setState({ identity: { deviceId, token: renewedToken } });
    }
    return response;
  }

  const anonymous = createApiClient(send);

  const getIdentity = createIdentityProvider(identityStore, async (deviceId) => {
    const header = { 'X-Device-Id': deviceId };
    const call = anonymous.POST('/devices', { params: { header } });
    return (await getData(call, registrationDecoder)).token;
  });

  async function withIdentity<Result>(call: (identity: DeviceIdentity) => Promise<Result>) {
    const identity = await getIdentity();
    try {
      return await call(identity);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      // A concurrent request may have replaced the refused identity already.
      if (identityStore.getState().identity === identity)
        identityStore.setState({ identity: null });
      return call(await getIdentity());
    }
  }

  return {
    anonymous,
    unpooled: createApiClient(({ url }) =>
      sendRequest((signal) => services.fetchOnNewConnection(url, signal)),
    ),
    device: createApiClient((request) =>
      withIdentity((identity) => sendAs(identity, request.clone())),
    ),
    getIdentity,
    callAsDevice: (call) =>
      withIdentity((identity) =>
        call(
          createApiClient((request) => sendAs(identity, request)),
          identity.deviceId,
        ),
      ),
  };
}
