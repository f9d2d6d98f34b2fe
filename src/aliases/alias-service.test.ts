import AsyncStorage from '@react-native-async-storage/async-storage';

import { DESTINATION, FakeAliasApi } from '../../test/fake-alias-api';
import { neverRespond } from '../../test/fake-api';
import { advanceTime, createOnboardedDevice, type TestDevice } from '../../test/test-device';
import { REQUEST_TIMEOUT_MS } from '../api/send-request';

let device: TestDevice;
let server: FakeAliasApi;

beforeEach(async () => {
  device = await createOnboardedDevice({ isSubscribed: true });
  server = new FakeAliasApi(device.api);
});

/** Resolves to the alias or to the error. */
function createAlias(signal = new AbortController().signal) {
  const draft = { destination: DESTINATION, label: 'Shops' };
  return device.runtime.aliases.createAlias(draft, signal).catch((error) => error);
}

async function fetchList() {
  const aliases = await device.runtime.queryClient.fetchQuery(device.runtime.aliases.listQuery);
  await advanceTime();
  return aliases;
}

/** Starts a creation that the server performs, and whose response is lost. */
async function createAliasWithoutResponse(signal?: AbortSignal): Promise<void> {
  const expectedCount = server.aliases.length + 1;
  device.api.handlers['POST /aliases'] = (request) =>
    server.handlers['POST /aliases'](request).then(() => neverRespond(request));
  void createAlias(signal);
  await advanceTime();
  expect(server.aliases).toHaveLength(expectedCount);
  server.restoreHandlers();
}

async function timeOutCreationAndDeletion(): Promise<void> {
  await createAliasWithoutResponse();
  device.api.handlers['DELETE /aliases/*'] = neverRespond;
  await advanceTime(2 * REQUEST_TIMEOUT_MS);
}

it('deletes an alias whose response timed out', async () => {
  await createAliasWithoutResponse();
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(server.aliases).toEqual([]);
});

it('blocks a request that reaches the server after its timeout', async () => {
  let lateRequest: Request;
  device.api.handlers['POST /aliases'] = (request) => neverRespond((lateRequest = request));
  void createAlias();
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect((await server.handlers['POST /aliases'](lateRequest)).status).toBe(410);
});

it('hides a timed-out alias while its deletion fails', async () => {
  await timeOutCreationAndDeletion();

  expect(await fetchList()).toEqual([]);
  expect(server.aliases).toHaveLength(1);
});

it('lets a retry replace a timed-out tenth alias', async () => {
  Array.from({ length: 9 }, () => server.addAlias());
  await timeOutCreationAndDeletion();
  server.restoreHandlers();

  const alias = await createAlias();

  expect(server.aliases.slice(9)).toEqual([alias]);
});

it('deletes an unconfirmed alias after a relaunch', async () => {
  await createAliasWithoutResponse();

  await device.launch();

  expect(await fetchList()).toEqual([]);
  expect(server.aliases).toEqual([]);
});

it('keeps a confirmed alias after a relaunch', async () => {
  const alias = await createAlias();
  await device.launch();
  await fetchList();
  expect(server.aliases).toEqual([alias]);
});

it('keeps an alias whose creation is in flight during a list request', async () => {
  await createAliasWithoutResponse();
  await fetchList();
  expect(server.aliases).toHaveLength(1);
});

it('deletes an alias whose creation is aborted', async () => {
  const controller = new AbortController();
  await createAliasWithoutResponse(controller.signal);

  controller.abort();
  await advanceTime();

  expect(server.aliases).toEqual([]);
});

it('sends no deletion after a refusal', async () => {
  device.api.isSubscribed = false;
  expect(await createAlias()).toMatchObject({ status: 402 });
  await fetchList();
  expect(device.api.requests.filter(({ route }) => route.startsWith('DELETE'))).toEqual([]);
});

it('stores the destination only in secure storage', async () => {
  await createAlias();
  await fetchList();
  await advanceTime(5_000);

  const plainItems = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plainItems).toContain('ca-toronto');
  expect(plainItems).not.toMatch(/inbox\.example|amber\.falcon|Shops/);
  expect(device.secureStorage.items.get('aliases')).toContain(DESTINATION);
});

it('erases the last destination when the device is reset', async () => {
  await createAlias();
  await device.runtime.resetDevice(async () => {});
  expect(device.secureStorage.items.get('aliases')).not.toContain(DESTINATION);
});
