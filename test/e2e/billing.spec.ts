import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { completeOnboarding, getButton } from './support/app-actions';

async function connectToLockedSydney(page: Page): Promise<void> {
  await getButton(page, /^Change location/).click();
  await page.getByRole('radio', { name: /^Sydney.*needs Plus$/ }).click();
  await getButton(page, /^Disconnected/).click();
}

async function expectConnectionToSydney(page: Page): Promise<void> {
  await expect(getButton(page, /^Connected/)).toBeVisible();
  expect(await page.evaluate(() => duskway.vpn.getRoute())).toEqual({
    via: 'tunnel',
    hostname: 'au-sydney.vpn.example',
  });
}

function getStoreAccount(page: Page) {
  return page.evaluate(() => duskway.billing.account);
}

test('check 3: Premium lock', async ({ onboardedPage: page }) => {
  await connectToLockedSydney(page);

  await expect(page.getByText('Unlock Sydney and every location.')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, /^Disconnected/)).toBeVisible();
  expect(await page.evaluate(() => duskway.vpn.getRoute())).toEqual({ via: 'direct' });
});

test('check 4: Purchase unlocks', async ({ onboardedPage: page }) => {
  await connectToLockedSydney(page);

  await getButton(page, 'Subscribe').click();

  await expect(getButton(page, /^Plus plan/)).toBeVisible();
  await expectConnectionToSydney(page);
  expect((await getStoreAccount(page)).unfinishedIds).toEqual([]);
});

test('check 12: Restore', async ({ subscriberPage, installApp }) => {
  const storeAccount = await getStoreAccount(subscriberPage);
  const page = await installApp();
  await completeOnboarding(page);
  await page.evaluate((account) => (duskway.billing.account = account), storeAccount);
  await expect(getButton(page, /^Free plan/)).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Restore purchases').click();

  await expect(getButton(page, /^Duskway Plus Renews/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Plus plan/)).toBeVisible();
});

test('the dev store account survives a reload', async ({ subscriberPage: page }) => {
  const storeAccount = await getStoreAccount(page);

  await page.reload();

  await expect(getButton(page, /^Plus plan/)).toBeVisible();
  expect((await getStoreAccount(page)).transactions).toEqual(storeAccount.transactions);
});

test('a refund reaches the open app and ends its premium connection', async ({
  onboardedPage: page,
  api,
  request,
}) => {
  await connectToLockedSydney(page);
  await getButton(page, 'Subscribe').click();
  await expectConnectionToSydney(page);
  const [{ receipt }] = (await getStoreAccount(page)).transactions;
  // A real premium gateway refuses the kill switch's redial after a refund.
  await page.evaluate(() => void (duskway.vpn.getGatewayResponse = () => 'refuse'));

  await request.post(`${api.url}/webhooks/app-store`, {
    data: { signedPayload: `refund ${receipt}` },
  });

  await expect(getButton(page, /^Free plan/)).toBeVisible();
  await expect(getButton(page, /^Renew/)).toBeVisible();
  await expect.poll(() => page.evaluate(() => duskway.vpn.getRoute())).toEqual({ via: 'none' });
});
