import 'react-native-gesture-handler/jestSetup';

// Hermes lacks these constructors; Node's would hide a call that crashes on a phone.
for (const name of [
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
  'Segmenter',
]) {
  delete Intl[name];
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The SwiftUI and Compose views have no JavaScript implementation. Tests use the enclosing control.
jest.mock('@expo/ui', () => ({ Host: () => null, Switch: () => null }));

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));
