import { Platform } from 'react-native';

import { expectStatus, pressControl, renderApp } from '../render-app';
import { createOnboardedDevice } from '../test-device';

it.each([
  ['/settings', 'Back'],
  ['/locations', 'Close'],
  ['/paywall', 'Close'],
])('returns from a link to %s to Home', async (path, buttonName) => {
  await renderApp(await createOnboardedDevice({ platform: Platform.OS }), path);

  await pressControl(buttonName);

  expectStatus('Disconnected');
});
