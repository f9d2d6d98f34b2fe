import { fireEvent, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { I18nManager, Platform, StyleSheet } from 'react-native';

import { i18n } from '../../src/i18n/i18n';
import {
  expectNoText,
  expectStatus,
  expectText,
  getConnectButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../render-app';
import { createConnectedDevice, createOnboardedDevice } from '../test-device';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: jest.fn(),
}));

const platform = Platform.OS;

function setSystemLanguage(languageTag: string): void {
  jest.mocked(useLocales).mockReturnValue([{ languageTag }] as never);
}

/** Starts on Home in English, and ends on the Language screen. */
async function chooseLanguage(languageName: string): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Language/);
  await pressControl(languageName, 'radio');
}

/** Returns the `direction` style that the connect button inherits. */
function getLayoutDirection(): string | undefined {
  for (let element = getConnectButton(); element; element = element.parent) {
    const direction = StyleSheet.flatten(element.props.style)?.direction;
    if (direction) return direction;
  }
}

beforeEach(async () => {
  setSystemLanguage('en-US');
  await i18n.changeLanguage('en');
});

it('check 11: Right-to-left language', async () => {
  const device = await createOnboardedDevice({ platform });
  await renderApp(device);
  expect(getLayoutDirection()).toBe('ltr');

  await chooseLanguage('עברית');
  await relaunchApp(device);

  expectStatus('מנותק');
  expectText('\u200fקנדה · מומלץ');
  // Every remaining Latin word is a name.
  expectNoText(/\b(?!(Duskway|IP)\b)[a-z]{2,}/i);
  expect(getLayoutDirection()).toBe('rtl');
});

describe('when Hebrew is chosen and native isRTL stays false', () => {
  it('reloads once, and not again after the reload', async () => {
    const device = await createOnboardedDevice({ platform });
    await renderApp(device);

    await chooseLanguage('עברית');
    expect(device.reloadApp).toHaveBeenCalledTimes(1);
    await relaunchApp(device);

    expect(I18nManager.isRTL).toBe(false);
    expect(device.reloadApp).toHaveBeenCalledTimes(1);
  });

  it('leaves the tunnel up', async () => {
    const device = await createConnectedDevice({ platform });
    await renderApp(device);
    const routes = new Set([device.vpn.getRoute().via]);
    device.vpn.onStatus(() => routes.add(device.vpn.getRoute().via));

    await chooseLanguage('עברית');
    await relaunchApp(device);

    expectStatus('מחובר');
    expect(routes).toEqual(new Set(['tunnel']));
  });
});

it('applies a language of the same direction at once, without a reload', async () => {
  const device = await createOnboardedDevice({ platform });
  await renderApp(device);

  await chooseLanguage('Русский');

  expectText('Как в системе');
  expect(device.reloadApp).not.toHaveBeenCalled();
});

it.each([
  ['iw-IL', 'מנותק'],
  ['fr-CA', 'Déconnecté'],
])('follows the system language tag %s', async (languageTag, expectedStatus) => {
  setSystemLanguage(languageTag);

  await renderApp(await createOnboardedDevice({ platform }));

  expectStatus(expectedStatus);
});

it('reschedules a pending notification in the chosen language', async () => {
  const device = await createConnectedDevice({ platform });
  await renderApp(device);
  const getTitle = () => device.notifications.scheduled.get('credentialExpiring').title;
  expect(getTitle()).toBe('Open Duskway to stay connected');

  await chooseLanguage('Español');

  expect(getTitle()).toBe('Abre Duskway para mantener la conexión');
});

it.each(['япония', 'токио', 'japan', 'tokyo'])('finds Tokyo in Russian by "%s"', async (query) => {
  const device = await createOnboardedDevice({ platform, preferences: { language: 'ru' } });
  await renderApp(device, '/locations');

  await fireEvent.changeText(screen.getByPlaceholderText('Страна или город'), query);

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Токио, Япония/);
});
