import { Alert } from 'react-native';

import { askConfirmation } from './confirmation';

const CONFIRMATION = {
  title: 'Delete this alias?',
  message: 'Mail to it will no longer arrive.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
};

it.each([
  [true, 'Delete'],
  [false, 'Keep'],
])('resolves to %s when the user presses %s', async (expected, label) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons.find(({ text }) => text === label).onPress();
  });

  expect(await askConfirmation(CONFIRMATION)).toBe(expected);
});

it('resolves to false when the user dismisses the dialog', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => {
    options.onDismiss();
  });

  expect(await askConfirmation(CONFIRMATION)).toBe(false);
});
