import { expect, test } from '@playwright/test';

import { findLayoutDefects } from './support/layout-defects';

// Positive controls: the gallery's check must report each kind of defect.
const HTML_BY_DEFECT = {
  truncated: '<div style="height: 8px; overflow: hidden">Connected</div>',
  'overflows horizontally': '<div style="width: 20px">Connected</div>',
  'overflows vertically': '<div style="height: 0"><div>Connected</div></div>',
  'breaks inside': '<div style="width: 30px; overflow-wrap: anywhere">Connected</div>',
  'is 43x44': '<button style="width: 43px; height: 44px"></button>',
};

for (const [defect, html] of Object.entries(HTML_BY_DEFECT)) {
  test(`the layout check reports "${defect}"`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findLayoutDefects, 44)).toEqual([expect.stringContaining(defect)]);
  });
}
