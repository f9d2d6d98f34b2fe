import { createStore } from 'zustand';

import {
  neverRespond,
  respondWithError,
  respondWithJson,
  respondWithPortalPage,
} from '../../test/fake-api';
import { OFFLINE } from '../../test/fake-services';
import { advanceTime, TestDevice } from '../../test/test-device';
import { createApi } from './api-client';

function createClient({ hasConsent = true } = {}) {
  const device = new TestDevice();
  const identityStore = createStore(() => ({ identity: null }));
  const api = createApi({ services: device.services, identityStore, hasConsent: () => hasConsent });
  return { api, identityStore, server: device.api, network: device.network };
}

describe('identity', () => {
  it('registers once for concurrent requests', async () => {
    const { api, server } = createClient();

    await Promise.all([api.device.GET('/entitlement'), api.device.GET('/entitlement')]);

    expect(server.countRequests('POST /devices')).toBe(1);
  });

  it('is sent on device routes and not on anonymous ones', async () => {
    const { api, server } = createClient();

    await api.device.GET('/entitlement');
    await api.anonymous.GET('/servers');
    await api.unpooled.GET('/geoip');

    const identified = server.requests.filter(
      ({ headers }) => headers.has('X-Device-Id') || headers.has('Authorization'),
    );
    expect(identified.map(({ route }) => route)).toEqual(['POST /devices', 'GET /entitlement']);
  });

  it('uses another id after a 409', async () => {
    const { api, server } = createClient();
    server.interceptor = () => {
      server.interceptor = null;
      return respondWithError(409, 'device_exists');
    };

    const { deviceId } = await api.getIdentity();

    expect(server.requests[0].headers.get('X-Device-Id')).not.toBe(deviceId);
  });

  it('registers once more when concurrent requests get a 401', async () => {
    const { api, server } = createClient();
    await api.getIdentity();
    server.tokensByDeviceId.clear();

    await Promise.all([api.device.GET('/entitlement'), api.device.GET('/entitlement')]);

    expect(server.countRequests('POST /devices')).toBe(2);
  });

  it('repeats the body of a request after a 401', async () => {
    const { api, server } = createClient();
    server.handlers['POST /entitlement'] = server.requireDevice(async (request) =>
      respondWithJson(await request.json()),
    );
    await api.getIdentity();
    server.tokensByDeviceId.clear();
    const body = { store: 'app_store', receipt: 'receipt' } as const;

    expect((await api.device.POST('/entitlement', { body })).data).toEqual(body);
  });

  it('gives up after the second 401', async () => {
    const { api, server } = createClient();
    server.handlers['GET /entitlement'] = () => respondWithError(401, 'unauthorized');

    await expect(api.device.GET('/entitlement')).rejects.toMatchObject({ status: 401 });
    expect(server.countRequests('GET /entitlement')).toBe(2);
  });

  it('is kept when a captive portal answers 401', async () => {
    const { api, server } = createClient();
    const identity = await api.getIdentity();
    server.interceptor = () => new Response('<html>Sign in</html>', { status: 401 });

    await expect(api.device.GET('/entitlement')).rejects.toMatchObject({ kind: 'invalidResponse' });
    expect(await api.getIdentity()).toBe(identity);
  });

  it('takes a token that the server renewed', async () => {
    const { api, server } = createClient();
    server.handlers['GET /entitlement'] = () =>
      respondWithJson({}, 200, { 'X-Renewed-Token': 'new' });

    await api.device.GET('/entitlement');

    expect((await api.getIdentity()).token).toBe('new');
  });
});

describe('errors', () => {
  it('carries the status and code of a refusal', async () => {
    const { api, server } = createClient();
    server.interceptor = () => respondWithError(429, 'rate_limited');

    await expect(api.anonymous.GET('/servers')).rejects.toMatchObject({
      kind: 'refused',
      status: 429,
      code: 'rate_limited',
    });
  });

  it('rejects HTML with status 200', async () => {
    const { api, server } = createClient();
    server.interceptor = respondWithPortalPage;

    await expect(api.anonymous.GET('/servers')).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  it('times out after 10 s', async () => {
    const { api, server } = createClient();
    server.interceptor = neverRespond;
    const onError = jest.fn();

    api.anonymous.GET('/servers').catch(onError);
    await advanceTime(9_999);
    expect(onError).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  });

  it('reports an unreachable API', async () => {
    const { api, network } = createClient();
    network.setState(OFFLINE);

    await expect(api.anonymous.GET('/servers')).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('sends nothing without consent', async () => {
    const { api, server } = createClient({ hasConsent: false });

    await expect(api.device.GET('/entitlement')).rejects.toMatchObject({ kind: 'consentRequired' });
    expect(server.requests).toEqual([]);
  });
});
