import type { ScreenState } from '../support/screen-state';

const path = '/settings';

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings',
    isMain: true,
    path,
    isSubscribed: true,
    preferences: { blockTrackers: true },
    expected: 'Renews',
  },
  { name: 'settings-end', path, isScrolledToEnd: true, expected: 'Version' },
  { name: 'settings-android', path, platform: 'android', expected: 'Block traffic without VPN' },
  {
    name: 'settings-lockdown-dialog',
    path,
    platform: 'android',
    showMessage: (app, t) => app.press(t('settings:lockdown.title')),
    expected: 'Only you can turn blocking on',
  },
  {
    name: 'settings-restore-toast',
    path,
    showMessage: (app, t) => app.press(t('billing:status.restorePurchases')),
    expected: 'Nothing to restore',
  },
  { name: 'language', isMain: true, path: '/language', expected: 'Español' },
  { name: 'trusted-networks-empty', path: '/trusted-networks', expected: 'No trusted networks' },
  {
    name: 'trusted-networks',
    path: '/trusted-networks',
    preferences: { trustedSsids: ['Home', 'Office 5G', 'RIVERSIDE_COWORKING_MEMBERS_5GHz'] },
    expected: 'Current network',
  },
  {
    name: 'stored-data',
    isMain: true,
    path: '/stored-data',
    isSubscribed: true,
    expected: 'No account, no logs',
  },
  {
    name: 'stored-data-delete-dialog',
    path: '/stored-data',
    showMessage: (app, t) => app.press(t('privacy:deletion.action')),
    expected: 'Delete your data?',
  },
  {
    name: 'stored-data-delete-offline',
    isScrolledToEnd: true,
    path: '/stored-data',
    reach: async (app) => {
      await app.goOffline();
      await app.press('Delete my data');
      await app.press(/^Delete$/);
    },
    expected: 'Nothing was deleted',
  },
];
