import { CELLULAR, createWifi, OFFLINE } from '../../test/fake-services';
import { getHomeNotice } from './home-notice';

function getKind({ connection = {}, system = {}, ...inputs }) {
  return getHomeNotice({
    connection: {
      status: 'disconnected',
      error: null,
      ...connection,
      system: { profile: 'installed', isBlockingEnforced: false, ...system },
    },
    network: createWifi('Cafe'),
    ...inputs,
  })?.kind;
}

const BLOCKING = { isBlockingEnforced: true };
const withError = (error) => ({ status: 'error', error });

it.each([
  ['unsupported', { system: { profile: 'unsupported' } }],
  ['permissionNeeded', { system: { profile: 'missing' } }],
  ['profileDisplaced', { system: { profile: 'displaced' } }],
  ['subscriptionLapsed', { connection: { isLocationLocked: true } }],
  ['lockdownBlocking', { system: BLOCKING, needsSystemLockdown: true }],
  ['paused', { connection: { intent: 'pause' } }],
  ['offline', { network: OFFLINE }],
  ['renewalBlocked', { connection: withError('renewalBlocked') }],
  [
    'renewalBlockedByLockdown',
    { connection: withError('renewalBlocked'), needsSystemLockdown: true },
  ],
  ['possibleCaptivePortal', { connection: withError('unreachable') }],
  ['unreachable', { connection: withError('unreachable'), network: CELLULAR }],
  ['authentication', { connection: withError('authentication') }],
  ['settingsNotApplied', { connection: { isProfileOutdated: true } }],
  ['killSwitchBlocking', { connection: { status: 'reconnecting' }, system: BLOCKING }],
  ['exitMismatch', { hasExitMismatch: true }],
  ['locationsUnavailable', { areLocationsUnavailable: true }],
  ['locationRemoved', { isSelectionRemoved: true }],
])('shows %s', (expected, inputs) => {
  expect(getKind(inputs)).toBe(expected);
});

it.each(['connecting', 'connected'])('shows nothing while %s under the kill switch', (status) => {
  expect(getKind({ connection: { status }, system: BLOCKING })).toBeUndefined();
});

it('claims no blocking while the system does not enforce it', () => {
  expect(getKind({ connection: { status: 'reconnecting' } })).toBeUndefined();
});

it('shows offline in place of the error that it causes', () => {
  expect(getKind({ connection: withError('unreachable'), network: OFFLINE })).toBe('offline');
});

it('shows the lockdown during a pause, because traffic is not open', () => {
  const inputs = { connection: { intent: 'pause' }, system: BLOCKING, needsSystemLockdown: true };

  expect(getKind(inputs)).toBe('lockdownBlocking');
});
