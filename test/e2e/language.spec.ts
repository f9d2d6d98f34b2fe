import type { Locator, Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { getButton } from './support/app-actions';

/** Any Latin word except the names that Hebrew keeps. */
const UNTRANSLATED_WORD = /\b(?!(Duskway|Plus|VPN|IP|Wi|Fi|Android)\b)[a-z]{2,}/i;

async function getScreenSide(page: Page, locator: Locator): Promise<'left' | 'right'> {
  const { x, width } = await locator.boundingBox();
  return x + width / 2 < page.viewportSize().width / 2 ? 'left' : 'right';
}

test('check 11: Right-to-left language', async ({ onboardedPage: page }) => {
  expect(await getScreenSide(page, getButton(page, 'Settings'))).toBe('right');
  expect(await getScreenSide(page, getButton(page, /^Geo IP/))).toBe('left');
  expect(await page.locator('body').innerText()).toMatch(UNTRANSLATED_WORD);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Language/).click();
  await expect(page.getByRole('radio', { name: /^System/ })).toBeChecked();

  await page.getByRole('radio', { name: 'עברית' }).click();

  await expect.poll(() => getScreenSide(page, getButton(page, 'חזרה'))).toBe('right');
  await getButton(page, 'חזרה').click();
  await expect(page.getByRole('heading', { name: 'הגדרות' })).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(UNTRANSLATED_WORD);
  await getButton(page, 'חזרה').click();
  await expect(getButton(page, /^מנותק/)).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(UNTRANSLATED_WORD);
  expect(await getScreenSide(page, getButton(page, 'הגדרות'))).toBe('left');
  expect(await getScreenSide(page, getButton(page, /^מיקום IP/))).toBe('right');
});
