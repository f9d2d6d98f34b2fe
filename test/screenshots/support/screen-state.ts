import type { TFunction } from 'i18next';

import type { DevControls } from '../../../dev/dev-services';
import type { Preferences } from '../../../src/preferences/preferences';
import type { AppDriver } from './app-driver';
import type { Backend } from './backend';

export type ScreenState = {
  name: string;
  /** A main state is captured in every language and on every display. */
  isMain?: boolean;
  /** The route to open. The default is Home. */
  path?: string;
  platform?: 'ios' | 'android';
  /** Merged into those of an onboarded device. */
  preferences?: Partial<Preferences>;
  isSubscribed?: boolean;
  /** Motion is reduced otherwise, so that captures are repeatable. */
  hasMotion?: boolean;
  isScrolledToEnd?: boolean;
  prepareBackend?: (backend: Backend) => void;
  /** Runs in the page before launch, so it cannot use variables of the test. */
  prepareDevice?: (controls: DevControls) => void;
  /** Runs once, in English. */
  reach?: (app: AppDriver) => Promise<unknown>;
  /** Runs in each language, because a toast or a dialog keeps the text that it opened with. */
  showMessage?: (app: AppDriver, t: TFunction) => Promise<unknown>;
  /** English text, or an accessible name, that proves that the state was reached. */
  expected: string | RegExp;
};
