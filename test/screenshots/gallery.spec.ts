import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { i18n } from '../../src/i18n/i18n';
import type { Language } from '../../src/i18n/languages';
import { sizes } from '../../src/ui/theme';
import { STATES } from './states';
import { AppDriver } from './support/app-driver';
import { findLayoutDefects } from './support/layout-defects';
import type { ScreenState } from './support/screen-state';
import { DISPLAYS, getDisplayNames, getScreenshotPath, SELECTED_LANGUAGES } from './variants';

/** A development bundle reports the setting that the gallery itself turns on. */
const REDUCED_MOTION_WARNING = /Reduced motion setting is enabled/;

test.use({ baseURL: ({}, provide) => provide(process.env.E2E_APP_URL) });

function recordConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(String(error.stack)));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !REDUCED_MOTION_WARNING.test(message.text())) problems.push(message.text());
  });
  return problems;
}

async function findAxeViolations(page: Page): Promise<string[]> {
  // The legacy mode saves a second page per run; it differs only for cross-origin frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function captureLanguage(app: AppDriver, state: ScreenState, language: Language) {
  const { page } = app;
  for (const displayName of getDisplayNames(state, language)) {
    await app.setDisplay(DISPLAYS[displayName]);
    if (state.isScrolledToEnd) await app.scrollToEnd();
    await page.screenshot({
      path: getScreenshotPath(state.name, language, displayName),
      quality: 92,
      style: ':focus-visible { outline: none }',
    });
    const defects = await page.evaluate(findLayoutDefects, sizes.touchTarget);
    expect.soft(defects, `layout defects in ${language}-${displayName}`).toEqual([]);
  }
}

for (const state of STATES) {
  test(state.name, async ({ page }) => {
    const consoleProblems = recordConsoleProblems(page);
    const app = new AppDriver(page);
    await app.launch(state);
    await state.reach?.(app);
    await state.showMessage?.(app, i18n.getFixedT('en'));
    await app.expectVisible(state.expected);
    await app.setDisplay(DISPLAYS.phone);
    expect.soft(await findAxeViolations(page), 'axe violations').toEqual([]);

    for (const language of SELECTED_LANGUAGES) {
      if (getDisplayNames(state, language).length === 0) continue;
      if (language !== 'en') {
        if (state.showMessage) await app.closeDialog();
        await app.setSystemLanguage(language);
        await state.showMessage?.(app, i18n.getFixedT(language));
      }
      await captureLanguage(app, state, language);
    }
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  });
}
