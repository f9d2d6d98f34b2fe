import { expect, test } from './fixtures';
import { completeOnboarding, getButton } from './support/app-actions';

test('a first launch reaches Protected with one tap after onboarding', async ({ page }) => {
  await completeOnboarding(page);

  await getButton(page, /^Disconnected/).click();

  await expect(getButton(page, /^Connected/)).toBeVisible();
  await expect(getButton(page, /Protected/)).toBeVisible();
});
