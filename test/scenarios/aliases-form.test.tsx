import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { REQUEST_TIMEOUT_MS } from '../../src/api/send-request';
import { DESTINATION, FakeAliasApi } from '../fake-alias-api';
import { neverRespond, respondWithError } from '../fake-api';
import {
  advanceClock,
  expectNoText,
  expectText,
  pressControl,
  relaunchApp,
  renderApp,
} from '../render-app';
import { createOnboardedDevice, type TestDevice } from '../test-device';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let device: TestDevice;
let server: FakeAliasApi;

beforeEach(async () => {
  device = await createOnboardedDevice({ isSubscribed: true });
  server = new FakeAliasApi(device.api);
  await renderApp(device, '/aliases');
  await pressControl('Create an alias');
});

async function fillForm(destination = DESTINATION, label = 'Shops'): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Forward to'), destination);
  await fireEvent.changeText(screen.getByLabelText('Label'), label);
}

async function submitForm(destination?: string, label?: string): Promise<void> {
  await fillForm(destination, label);
  await pressControl('Create alias');
}

it('offers Copy after a creation, then shows the alias in the list', async () => {
  await submitForm();

  await pressControl('Copy alias');

  expect(setStringAsync).toHaveBeenCalledWith(server.aliases[0].alias);
  expectText('Shops');
  expect(device.askConfirmation).not.toHaveBeenCalled();
});

it('prefills the last destination after a relaunch', async () => {
  await submitForm();
  await relaunchApp(device);

  await pressControl(/^Hidden Email/);
  await pressControl('New alias');

  expect(screen.getByLabelText('Forward to')).toHaveDisplayValue(DESTINATION);
});

it('validates the destination on blur, not while it is typed', async () => {
  await fillForm('inbox.example');
  expectNoText(/Enter a valid e-mail address/);

  await fireEvent(screen.getByLabelText('Forward to'), 'blur');

  expectText(/Enter a valid e-mail address/);
});

it('refuses a label of 41 characters without a request', async () => {
  await submitForm(DESTINATION, 'a'.repeat(41));
  expectText(/The limit is 40 characters/);
  expect(device.api.countRequests('POST /aliases')).toBe(0);
});

it.each([
  [422, 'invalid_destination', /Enter a valid e-mail address/],
  [422, 'own_domain_destination', /can't forward to another alias/],
  [422, 'destination_stopped', /This inbox has blocked aliases/],
  [409, 'alias_limit_reached', 'Alias limit reached'],
  [429, 'rate_limited', 'Too many attempts'],
  [503, 'database_unavailable', "Can't reach Duskway"],
])('explains %i %s, and keeps the input', async (status, code, expectedText) => {
  device.api.handlers['POST /aliases'] = () => respondWithError(status, code);
  await submitForm();
  expectText(expectedText);
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Shops');
});

it("clears the server's destination error when the destination changes", async () => {
  device.api.handlers['POST /aliases'] = () => respondWithError(422, 'own_domain_destination');
  await submitForm('me@alias.example');

  await fillForm();
  await advanceClock();

  expectNoText(/can't forward to another alias/);
});

it('opens the Paywall on 402, above the filled form', async () => {
  device.api.isSubscribed = false;
  await submitForm();
  expect(screen.queryByLabelText('Label')).not.toBeOnTheScreen();

  await pressControl('Close');

  expectText('New aliases need Duskway Plus');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Shops');
});

it('creates one alias when a lost response is retried', async () => {
  device.api.handlers['POST /aliases'] = (request) =>
    server.handlers['POST /aliases'](request).then(() => neverRespond(request));
  await submitForm();
  await advanceClock(REQUEST_TIMEOUT_MS);
  expectText('The request timed out');
  server.restoreHandlers();

  await pressControl('Retry');

  expectText('Your alias is ready');
  expect(server.aliases).toHaveLength(1);
});

it('closes an untouched form without a question', async () => {
  await pressControl('Close');
  expectText('No aliases yet');
  expect(device.askConfirmation).not.toHaveBeenCalled();
});

it('keeps typed text when Discard is declined', async () => {
  device.askConfirmation.mockResolvedValue(false);
  await fillForm();
  await pressControl('Close');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Shops');
});

it('closes when Discard is confirmed', async () => {
  await fillForm();
  await pressControl('Close');
  expect(device.askConfirmation).toHaveBeenCalledTimes(1);
  expectText('No aliases yet');
});
