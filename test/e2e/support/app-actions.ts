import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

/** Opens the app for the first time, and ends on Home with the locations loaded. */
export async function completeOnboarding(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'One tap, on any network' })).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Allow VPN configuration').click();
  await expect(getButton(page, /^Change location, .* · Suggested/)).toBeVisible();
}

/** Buys the yearly plan. Starts and ends on Home. */
export async function purchaseSubscription(page: Page): Promise<void> {
  await getButton(page, /^Free plan/).click();
  await getButton(page, 'Subscribe').click();
  await expect(getButton(page, /^Plus plan/)).toBeVisible();
}
