import { AccessibilityInfo, Platform } from 'react-native';

import { pressControl, renderApp } from '../render-app';
import { createOnboardedDevice } from '../test-device';

const platform = Platform.OS;

function recordAnnouncements(): string[] {
  const messages: string[] = [];
  const method =
    platform === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility';
  jest.spyOn(AccessibilityInfo, method).mockImplementation((message) => messages.push(message));
  return messages;
}

it('announces a toast once when it follows the user to another screen', async () => {
  await renderApp(await createOnboardedDevice({ platform }), '/trusted-networks');
  const messages = recordAnnouncements();

  await pressControl('Trust this network');
  await pressControl('Back');

  expect(messages).toEqual(['Network trusted']);
});
