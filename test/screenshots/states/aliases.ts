import { MAX_ALIAS_COUNT } from '../../../src/aliases/alias';
import { REQUEST_TIMEOUT_MS } from '../../../src/api/send-request';
import { DESTINATION } from '../../fake-alias-api';
import type { AppDriver } from '../support/app-driver';
import type { Backend } from '../support/backend';
import type { ScreenState } from '../support/screen-state';

export function addAliases({ aliasApi }: Backend): void {
  aliasApi.addAlias({
    label: 'Hotel Wi-Fi',
    alias: 'maple.comet305@alias.example',
    enabled: false,
  });
  aliasApi.addAlias({ label: 'Newsletters', alias: 'quiet.harbor917@alias.example' });
  aliasApi.addAlias({ label: 'Shops', alias: 'amber.falcon482@alias.example' });
}

function fillAliasLimit({ aliasApi }: Backend): void {
  while (aliasApi.aliases.length < MAX_ALIAS_COUNT - 1) aliasApi.addAlias();
  aliasApi.addAlias({
    label: 'Neighbourhood association and allotments',
    destination: 'a.rather.long.mailbox.name+and.a.tag@mail.department.inbox.example',
  });
}

async function fillForm({ page }: AppDriver, destination = DESTINATION) {
  await page.getByRole('textbox', { name: 'Forward to' }).fill(destination);
  await page.getByRole('textbox', { name: 'Label' }).fill('Shops');
}

async function submitForm(app: AppDriver, destination?: string) {
  await fillForm(app, destination);
  await app.press('Create alias');
}

const list = { path: '/aliases', isSubscribed: true, prepareBackend: addAliases };
const form = { path: '/new-alias', isSubscribed: true };

export const ALIAS_STATES: ScreenState[] = [
  { ...list, name: 'aliases', isMain: true, expected: '3 of 10 aliases' },
  { name: 'aliases-empty', path: '/aliases', expected: 'No aliases yet' },
  { ...list, name: 'aliases-full', prepareBackend: fillAliasLimit, expected: '10 of 10 aliases' },
  {
    ...list,
    name: 'aliases-loading',
    prepareBackend: (backend) => backend.stallRoute('GET /aliases'),
    expected: 'Loading',
  },
  {
    ...list,
    name: 'aliases-failed',
    prepareBackend: (backend) => backend.failRoute('GET /aliases'),
    expected: "Can't load aliases",
  },
  { ...list, name: 'aliases-offline', reach: (app) => app.goOffline(), expected: "You're offline" },
  {
    ...list,
    name: 'aliases-menu',
    reach: (app) => app.press('Actions for Shops'),
    expected: 'Disable',
  },
  {
    ...list,
    name: 'aliases-offline-first-load',
    prepareDevice: ({ network }) => (network.state = { type: 'none', ssid: null }),
    expected: 'Go online to see or change them',
  },
  {
    ...list,
    name: 'aliases-delete-dialog',
    showMessage: async (app, t) => {
      await app.press(t('aliases:card.actions', { name: 'Shops' }));
      await app.press(t('aliases:actions.delete'));
    },
    expected: 'Delete this alias?',
  },
  {
    ...list,
    name: 'aliases-copied-toast',
    showMessage: (app) => app.press(/amber\.falcon482/),
    expected: 'Alias copied',
  },
  { ...form, name: 'new-alias', isMain: true, expected: 'Your real inbox' },
  { ...form, name: 'new-alias-free', isSubscribed: false, expected: 'See plans' },
  {
    ...form,
    name: 'new-alias-invalid',
    reach: (app) => submitForm(app, 'me.inbox.example'),
    expected: 'Enter a valid e-mail address',
  },
  {
    ...form,
    name: 'new-alias-limit',
    prepareBackend: fillAliasLimit,
    reach: submitForm,
    expected: 'Alias limit reached',
  },
  {
    ...form,
    name: 'new-alias-rate-limited',
    prepareBackend: (backend) => backend.failRoute('POST /aliases', 429, 'rate_limited'),
    reach: submitForm,
    expected: 'Too many attempts',
  },
  {
    ...form,
    name: 'new-alias-timeout',
    prepareBackend: (backend) => backend.stallRoute('POST /aliases'),
    reach: async (app) => {
      await submitForm(app);
      await app.advanceClock(REQUEST_TIMEOUT_MS);
    },
    expected: 'The request timed out',
  },
  {
    ...form,
    name: 'new-alias-discard-dialog',
    reach: fillForm,
    showMessage: (app, t) => app.press(t('close')),
    expected: 'Discard this alias?',
  },
  { ...form, name: 'new-alias-created', reach: submitForm, expected: 'Your alias is ready' },
];
