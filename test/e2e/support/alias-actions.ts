import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { getButton } from './app-actions';

export const DESTINATION = 'me@inbox.example';

/** The headers that authenticate as the device of `page`. */
export async function getDeviceHeaders(page: Page) {
  const storedIdentity = await page.evaluate(() => localStorage.getItem('device-identity'));
  const { deviceId, token } = JSON.parse(storedIdentity).state.identity;
  return { 'X-Device-Id': deviceId, Authorization: `Bearer ${token}` };
}

/** Reads and seeds the server's aliases without the UI. */
export async function createAliasClient(page: Page, request: APIRequestContext, apiUrl: string) {
  const url = `${apiUrl}/aliases`;
  const options = { headers: await getDeviceHeaders(page), failOnStatusCode: true };
  return {
    listAliases: async () => (await request.get(url, options)).json(),
    createAlias: async (label: string) =>
      (await request.post(url, { ...options, data: { destination: DESTINATION, label } })).json(),
  };
}

export async function openAliases(page: Page): Promise<void> {
  await getButton(page, /^Hidden Email/).click();
}

/** Starts on the alias list, and ends on the form or its result. */
export async function submitNewAlias(page: Page, destination: string, label: string) {
  await getButton(page, /^(Create an alias|New alias)$/).click();
  await page.getByRole('textbox', { name: 'Forward to' }).fill(destination);
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await getButton(page, 'Create alias').click();
}

/** Starts and ends on the alias list. */
export async function createAlias(page: Page, destination: string, label: string): Promise<void> {
  await submitNewAlias(page, destination, label);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('switch', { name: label })).toBeChecked();
}
