import type { ScreenState } from '../support/screen-state';

const preferences = { onboardingDone: false };

export const LAUNCH_STATES: ScreenState[] = [
  { name: 'onboarding-privacy', isMain: true, preferences, expected: 'the first tap' },
  {
    name: 'onboarding-connect',
    path: '/onboarding?pane=connect',
    preferences,
    expected: 'on any network',
  },
  {
    name: 'onboarding-permission',
    path: '/onboarding?pane=permission',
    preferences,
    expected: 'Allow VPN configuration',
  },
  {
    name: 'crash',
    prepareDevice: ({ network }) => (network.getState = () => Promise.reject(new Error())),
    expected: 'Something went wrong',
  },
];
