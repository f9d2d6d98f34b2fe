import { expect, type CDPSession, type Page, type WebSocketRoute } from '@playwright/test';

import type { DevControls } from '../../../dev/dev-services';
import type { ServerEventType } from '../../../src/events/event-socket';
import type { Language } from '../../../src/i18n/languages';
import { getButton } from '../../e2e/support/app-actions';
import { API_URL } from '../../fake-api';
import type { Display } from '../variants';
import { Backend } from './backend';
import { installClock, installNetwork } from './page-controls';
import type { ScreenState } from './screen-state';

/** Covers a credential renewal, the handshake and the delay before the Geo IP lookup. */
const CONNECTION_DURATION_MS = 5_000;

/** Operates the app in one page, as its user and as the phone's system. */
export class AppDriver {
  readonly backend = new Backend();
  private session: CDPSession;
  private eventSocket: WebSocketRoute;

  constructor(readonly page: Page) {}

  async launch(state: ScreenState): Promise<void> {
    const { page, backend } = this;
    const { path = '/', platform = 'ios', isSubscribed = false } = state;
    const preferences = { onboardingDone: true, ...state.preferences };
    backend.api.isSubscribed = isSubscribed;
    state.prepareBackend?.(backend);

    this.session = await page.context().newCDPSession(page);
    await page.emulateMedia({ reducedMotion: state.hasMotion ? 'no-preference' : 'reduce' });
    await page.exposeFunction('answerRequest', (request) => backend.answerRequest(request));
    // A development bundle opens these to reach Metro.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await page.routeWebSocket(/events$/, (socket) => (this.eventSocket = socket));
    await page.addInitScript(installNetwork);
    await page.addInitScript(installClock);
    await page.addInitScript(`
      localStorage.preferences = JSON.stringify(${JSON.stringify({ state: preferences, version: 1 })});
      globalThis.duskwayOptions = ${JSON.stringify({ apiUrl: API_URL, platform })};
      Object.defineProperty(globalThis, 'duskway', {
        configurable: true,
        set(controls) {
          Object.defineProperty(globalThis, 'duskway', { value: controls });
          controls.vpn.status.profile = '${preferences.onboardingDone ? 'installed' : 'missing'}';
          (${state.prepareDevice})?.(controls);
        },
      });
    `);
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await this.waitUntilIdle();
  }

  waitUntilIdle(): Promise<void> {
    return this.page.evaluate(() => waitUntilIdle());
  }

  advanceClock(durationMs: number): Promise<void> {
    return this.page.evaluate((durationMs) => advanceClock(durationMs), durationMs);
  }

  /** `change` runs in the page, so it cannot use variables of the test. */
  async changeDevice(change: (controls: DevControls) => unknown): Promise<void> {
    await this.page.evaluate(`void (${change})(duskway)`);
    await this.waitUntilIdle();
  }

  sendServerEvent(type: ServerEventType): void {
    this.eventSocket.send(JSON.stringify({ type }));
  }

  goOffline(): Promise<void> {
    return this.changeDevice(({ network }) => network.setState({ type: 'none', ssid: null }));
  }

  /** Presses the last match, which is the one in an open sheet or dialog. */
  async press(name: string | RegExp): Promise<void> {
    await getButton(this.page, name).last().click();
    await this.waitUntilIdle();
  }

  async pressConnectButton(): Promise<void> {
    await this.page.getByTestId('connect-button').click();
    await this.waitUntilIdle();
  }

  /** Ends after the Geo IP lookup through the tunnel. */
  async connect(): Promise<void> {
    await this.pressConnectButton();
    await this.advanceClock(CONNECTION_DURATION_MS);
  }

  async expectVisible(text: string | RegExp): Promise<void> {
    const matches = this.page.getByText(text).or(this.page.getByLabel(text));
    await expect(matches.filter({ visible: true }).first()).toBeVisible();
  }

  async scrollToEnd(): Promise<void> {
    await this.page
      .locator('div')
      .evaluateAll((elements) =>
        elements
          .filter((element) => getComputedStyle(element).overflowY === 'auto')
          .forEach((element) => (element.scrollTop = element.scrollHeight)),
      );
    await this.waitUntilIdle();
  }

  async closeDialog(): Promise<void> {
    await this.page.keyboard.press('Escape');
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** Keeps the system's region, which decides the suggested location. */
  async setSystemLanguage(language: Language): Promise<void> {
    await this.page.evaluate(
      (languageTag) => {
        Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
        dispatchEvent(new Event('languagechange'));
      },
      `${language.split('-')[0]}-US`,
    );
    await expect(this.page.locator('html')).toHaveAttribute('lang', language);
  }

  async setDisplay({ width, height, insets, fontScale }: Display): Promise<void> {
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize({ width, height });
    await this.page.evaluate(async (fontScale) => {
      setFontScale(fontScale);
      await waitUntilIdle();
      // The safe-area provider learns of new insets when a transition ends.
      for (const animation of document.getAnimations()) {
        if (animation.effect.getComputedTiming().endTime !== Infinity) animation.finish();
      }
      await waitUntilIdle();
      // A hidden image loads lazily, so it would never decode.
      const images = [...document.images].filter((image) => image.checkVisibility());
      await Promise.all(images.map((image) => image.decode()));
    }, fontScale);
  }
}
