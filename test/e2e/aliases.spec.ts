import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from './fixtures';
import {
  createAlias,
  createAliasClient,
  DESTINATION,
  openAliases,
  submitNewAlias,
} from './support/alias-actions';
import { getButton } from './support/app-actions';
import { REPOSITORY_ROOT } from './support/paths';

async function sendMail(smtpPort: number, address: string, subject: string): Promise<void> {
  const options = ['--subject', subject, '--port', String(smtpPort)];
  await promisify(execFile)('npm', ['run', 'dev:mail', '--', address, ...options], {
    cwd: REPOSITORY_ROOT,
  });
}

test('check 8: Create alias', async ({ subscriberPage: page, api }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAliases(page);
  await expect(page.getByText('No aliases yet')).toBeVisible();

  await submitNewAlias(page, 'shopper@inbox.example', 'Shops');
  await getButton(page, 'Copy alias').click();

  await expect(page.getByRole('switch', { name: 'Shops' })).toBeChecked();
  const address = await page.evaluate(() => navigator.clipboard.readText());
  await expect(getButton(page, `Copy ${address}`)).toHaveText(address);
  await sendMail(api.smtpPort, address, 'Order 8 has shipped');
  await expect
    .poll(api.getOutput)
    .toMatch(/Mail delivered to shopper@inbox\.example\n.*\n.*\n +Subject: Order 8 has shipped/);
});

test('check 9: Alias validation and limit, at 10 aliases', async ({
  subscriberPage: page,
  api,
  request,
  expectedConsoleMessages,
}) => {
  expectedConsoleMessages.push(/status of 409/);
  const server = await createAliasClient(page, request, api.url);
  for (let index = 0; index < 10; index++) await server.createAlias(`Shop ${index}`);
  await openAliases(page);
  await expect(page.getByText('10 of 10 aliases')).toBeVisible();

  const refusal = page.waitForResponse((response) => response.status() === 409);
  await submitNewAlias(page, DESTINATION, 'Eleventh');
  await refusal;

  await expect(page.getByText('Alias limit reached')).toBeVisible();
  expect(await server.listAliases()).toHaveLength(10);
});

test('check 9: Alias validation and limit, without "@"', async ({ subscriberPage: page }) => {
  await openAliases(page);

  await submitNewAlias(page, 'inbox.example', 'Shops');

  await expect(page.getByText(/^Enter a valid e-mail address/)).toBeVisible();
});

test('check 10: Delete alias', async ({ subscriberPage: page, api, request }) => {
  const server = await createAliasClient(page, request, api.url);
  await server.createAlias('Shops');
  await openAliases(page);

  await page.getByText('Shops').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await page.mouse.up();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete this alias?' })
    .getByText('Delete', { exact: true })
    .click();

  await expect(page.getByText('No aliases yet')).toBeVisible();
  expect(await server.listAliases()).toEqual([]);
});

test('the switch disables the alias on the server', async ({
  subscriberPage: page,
  api,
  request,
}) => {
  const server = await createAliasClient(page, request, api.url);
  await server.createAlias('Shops');
  await openAliases(page);

  await page.getByRole('switch', { name: 'Shops' }).click();

  await expect(page.getByText(/Off, mail is dropped/)).toBeVisible();
  await expect.poll(server.listAliases).toMatchObject([{ enabled: false }]);
});

test('pasted destinations are reduced to their address', async ({ subscriberPage: page }) => {
  await openAliases(page);

  await createAlias(page, ' Name <Me@Inbox.Example> ', 'Shops');
  await createAlias(page, 'mailto:you@inbox.example?subject=Hello', 'Travel');

  await expect(page.getByText('Forwards to Me@inbox.example', { exact: true })).toBeVisible();
  await expect(page.getByText('Forwards to you@inbox.example', { exact: true })).toBeVisible();
});

test('a free user gets the Paywall, and the form after the purchase', async ({
  onboardedPage: page,
}) => {
  await openAliases(page);
  await getButton(page, 'Create an alias').click();

  await getButton(page, 'Subscribe').click();
  await page.getByRole('textbox', { name: 'Forward to' }).fill(DESTINATION);
  await getButton(page, 'Create alias').click();
  await getButton(page, 'Done').click();

  await expect(page.getByText('1 of 10 aliases')).toBeVisible();
});

test('a retry after a lost response leaves exactly one alias', async ({
  subscriberPage: page,
  api,
  request,
  expectedConsoleMessages,
}) => {
  // The retry can repeat the deletion of the first alias.
  expectedConsoleMessages.push(/status of 404/);
  const server = await createAliasClient(page, request, api.url);
  await openAliases(page);
  await page.route(`${api.url}/aliases`, (route) =>
    route.request().method() === 'POST' ? route.fetch() : route.fallback(),
  );
  await submitNewAlias(page, DESTINATION, 'Shops');
  await expect.poll(server.listAliases).toHaveLength(1);
  await expect(page.getByText('The request timed out')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Retry').click();

  await expect(page.getByText('Your alias is ready')).toBeVisible();
  expect(await server.listAliases()).toHaveLength(1);
});
