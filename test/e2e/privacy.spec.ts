import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import { expect, test } from './fixtures';
import {
  createAlias,
  createAliasClient,
  DESTINATION,
  getDeviceHeaders,
  openAliases,
} from './support/alias-actions';
import { completeOnboarding, getButton, purchaseSubscription } from './support/app-actions';

const ANONYMOUS_PATHS = ['/analytics/counts', '/analytics/crashes', '/geoip', '/servers'];

type RecordedRequest = { url: URL; content: string };

/** Records every request and WebSocket, except the files of the app's own bundle. */
function recordRequests(page: Page, appUrl: string): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(appUrl)) return;
    const content = JSON.stringify([request.url(), request.headers(), request.postData()]);
    requests.push({ url: new URL(request.url()), content });
  });
  page.on('websocket', (socket) => requests.push({ url: new URL(socket.url()), content: '' }));
  return requests;
}

function findLeaks(requests: RecordedRequest[], apiUrl: string, deviceId: string): string[] {
  const isLeak = ({ url, content }: RecordedRequest) =>
    url.host !== new URL(apiUrl).host ||
    (ANONYMOUS_PATHS.includes(url.pathname) && content.includes(deviceId));
  return requests.filter(isLeak).map(({ url }) => url.href);
}

async function enableDiagnostics(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Share diagnostics' }).click();
  await getButton(page, 'Back').click();
}

async function reportError(page: Page, message: string): Promise<void> {
  // The preview's default handler rethrows the error.
  const rethrownError = page.waitForEvent('pageerror');
  await page.evaluate((text) => ErrorUtils.reportError(new Error(text)), message);
  await rethrownError;
}

/** Resolves to the responses to the uploads of the counts and of a crash report. */
async function relaunchNextDay(page: Page) {
  await page.clock.setSystemTime(Date.now() + 1.1 * millisecondsInDay);
  const uploads = Promise.all([
    page.waitForResponse('**/analytics/counts'),
    page.waitForResponse('**/analytics/crashes'),
  ]);
  await page.reload();
  return uploads;
}

async function deleteMyData(page: Page, { keepAliases }: { keepAliases: boolean }) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'What we store').click();
  if (keepAliases) await page.getByRole('switch', { name: 'Keep my aliases' }).click();
  await getButton(page, 'Delete my data').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getButton(page, 'Continue')).toBeVisible();
}

async function restorePurchasesAndOpenAliases(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Restore purchases').click();
  await expect(getButton(page, /^Duskway Plus Renews/)).toBeVisible();
  await getButton(page, 'Back').click();
  await openAliases(page);
}

test('the app contacts only our API, and sends no deviceId on anonymous routes', async ({
  page,
  api,
  baseURL,
  expectedConsoleMessages,
}) => {
  expectedConsoleMessages.push(/Test crash/);
  const requests = recordRequests(page, baseURL);
  await completeOnboarding(page);
  await enableDiagnostics(page);
  await purchaseSubscription(page);
  await getButton(page, /^Disconnected/).click();
  await expect(getButton(page, /^Connected/)).toBeVisible();
  await openAliases(page);
  await createAlias(page, DESTINATION, 'Shops');
  const deviceId = (await getDeviceHeaders(page))['X-Device-Id'];
  await reportError(page, `Test crash on ${deviceId}`);
  await relaunchNextDay(page);

  expect(requests.map(({ url }) => url.pathname)).toEqual(expect.arrayContaining(ANONYMOUS_PATHS));
  expect(findLeaks(requests, api.url, deviceId)).toEqual([]);

  // Positive control. The route answers in place of the foreign host.
  const leakUrls = ['https://tracker.example/', `${api.url}/servers?id=${deviceId}`];
  await page.route(leakUrls[0], (route) => route.fulfill());
  for (const url of leakUrls) await page.evaluate((url) => fetch(url), url);
  expect(findLeaks(requests, api.url, deviceId)).toEqual(leakUrls);
});

test('the server accepts the counts and the scrubbed crash report', async ({
  onboardedPage: page,
  expectedConsoleMessages,
}) => {
  expectedConsoleMessages.push(/Test crash/);
  await enableDiagnostics(page);
  await purchaseSubscription(page);
  await openAliases(page);
  await createAlias(page, DESTINATION, 'Shops');
  await reportError(page, `Test crash for ${DESTINATION}`);

  const [counts, crash] = await relaunchNextDay(page);

  expect([counts.status(), crash.status()]).toEqual([204, 204]);
  expect(counts.request().postDataJSON().counts).toEqual([
    { event: 'paywall_viewed', count: 1 },
    { event: 'purchase_completed', count: 1 },
    { event: 'alias_created', count: 1 },
  ]);
  expect(crash.request().postData()).toContain('Test crash for <email>');
});

test('Delete my data removes the tunnel and the device, and yields a new deviceId', async ({
  onboardedPage: page,
  api,
  request,
}) => {
  const headers = await getDeviceHeaders(page);
  await getButton(page, /^Disconnected/).click();
  await expect(getButton(page, /^Connected/)).toBeVisible();

  await deleteMyData(page, { keepAliases: false });

  expect(await page.evaluate(() => duskway.vpn.profile)).toBeNull();
  expect((await request.get(`${api.url}/entitlement`, { headers })).status()).toBe(401);
  const registration = page.waitForRequest(`${api.url}/devices`);
  await completeOnboarding(page);
  const newDeviceId = await (await registration).headerValue('X-Device-Id');
  expect(newDeviceId).toHaveLength(36);
  expect(newDeviceId).not.toBe(headers['X-Device-Id']);
});

for (const [keepAliases, expectedText] of [
  [true, '1 of 10 aliases'],
  [false, 'No aliases yet'],
] as const) {
  test(`Restore after Delete my data with keepAliases=${keepAliases} shows "${expectedText}"`, async ({
    subscriberPage: page,
    api,
    request,
  }) => {
    await (await createAliasClient(page, request, api.url)).createAlias('Shops');

    await deleteMyData(page, { keepAliases });
    await completeOnboarding(page);
    await restorePurchasesAndOpenAliases(page);

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
