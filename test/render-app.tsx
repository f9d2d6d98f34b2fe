import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '../src/app-providers';
import { advanceTime, type TestDevice } from './test-device';

/** TanStack Query notifies its observers through chained zero-delay timers. */
const NOTIFICATION_DELAY_MS = 5;

/** Advances the fake clock and renders the result. */
export async function advanceClock(durationMs = NOTIFICATION_DELAY_MS): Promise<void> {
  await act(() => advanceTime(durationMs));
}

/** Makes a change outside the UI, such as to the network, and renders the result. */
export async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => void (await change()));
  await advanceClock();
}

/** Renders the real routes. `renderRouter` is not used, because it discards pending fake timers. */
export async function renderApp(device: TestDevice, initialUrl = '/'): Promise<void> {
  await render(
    <AppProviders runtime={device.runtime}>
      <ExpoRoot context={getMockContext('./app')} location={initialUrl} />
    </AppProviders>,
  );
  await advanceClock();
}

export async function relaunchApp(device: TestDevice): Promise<void> {
  await cleanup();
  await device.launch();
  await renderApp(device);
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceClock();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getConnectButton() {
  return screen.getByTestId('connect-button');
}

export async function pressConnectButton(): Promise<void> {
  await fireEvent.press(getConnectButton());
  await advanceClock();
}

export async function chooseLocation(city: string): Promise<void> {
  await pressControl(/^Change location/);
  await pressControl(new RegExp(`^${city},`), 'radio');
}

export function expectStatus(status: string): void {
  expect(getConnectButton()).toHaveAccessibleName(new RegExp(`^${status}\\.`));
}

export function expectText(text: string | RegExp): void {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp): void {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}
