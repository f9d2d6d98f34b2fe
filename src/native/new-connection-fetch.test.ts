import { createNewConnectionFetch } from './new-connection-fetch';

const GEOIP_URL = 'https://api.example/geoip';

it('returns the native status and body as a Response', async () => {
  const fetchOnNewConnection = createNewConnectionFetch({
    fetchOnNewConnection: async () => ({
      status: 429,
      contentType: 'application/json',
      body: '{"code":"rate_limited"}',
    }),
  });

  const response = await fetchOnNewConnection(GEOIP_URL, new AbortController().signal);

  expect(response.status).toBe(429);
  expect(await response.json()).toEqual({ code: 'rate_limited' });
});

it('rejects on abort without waiting for the native request', async () => {
  const controller = new AbortController();
  const module = { fetchOnNewConnection: () => new Promise(() => {}) };
  const response = createNewConnectionFetch(module)(GEOIP_URL, controller.signal);

  controller.abort();

  await expect(response).rejects.toThrow('aborted');
});

it('sends nothing when the signal is already aborted', async () => {
  const controller = new AbortController();
  const module = { fetchOnNewConnection: jest.fn() };
  controller.abort();

  const response = createNewConnectionFetch(module)(GEOIP_URL, controller.signal);

  await expect(response).rejects.toThrow('aborted');
  expect(module.fetchOnNewConnection).not.toHaveBeenCalled();
});
