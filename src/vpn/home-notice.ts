import type { NetworkState } from '../services';
import { hasSession, type ConnectionState } from './connection-state';

export type NoticeAction =
  | 'requestPermission'
  | 'connect'
  | 'disconnect'
  | 'pause'
  | 'chooseLocation'
  | 'connectToFreeLocation'
  | 'renewSubscription'
  | 'renewWithoutKillSwitch'
  | 'openSystemSettings'
  | 'applySettings'
  | 'reloadLocations'
  | 'acceptSuggested';

/** The first action is the primary one. */
const NOTICE_ACTIONS = {
  unsupported: [],
  permissionNeeded: ['requestPermission'],
  profileDisplaced: ['connect'],
  subscriptionLapsed: ['renewSubscription', 'connectToFreeLocation', 'disconnect'],
  /** Android lockdown keeps other apps offline although the user turned the VPN off. */
  lockdownBlocking: ['openSystemSettings'],
  paused: ['connect', 'disconnect'],
  offline: [],
  renewalBlocked: ['renewWithoutKillSwitch', 'disconnect'],
  renewalBlockedByLockdown: ['openSystemSettings', 'disconnect'],
  /** Wi-Fi that needs a sign-in looks the same as Wi-Fi that blocks VPNs, so the text names both. */
  possibleCaptivePortal: ['pause', 'chooseLocation', 'disconnect'],
  unreachable: ['chooseLocation', 'disconnect'],
  authentication: ['disconnect'],
  credentialUnavailable: ['disconnect'],
  system: ['disconnect'],
  settingsNotApplied: ['applySettings'],
  killSwitchBlocking: ['pause'],
  /** The tunnel is up, and the API saw an address that is not one of our exits. */
  exitMismatch: ['chooseLocation'],
  locationsUnavailable: ['reloadLocations'],
  locationRemoved: ['acceptSuggested'],
} as const satisfies Record<string, NoticeAction[]>;

export type NoticeKind = keyof typeof NOTICE_ACTIONS;

export type HomeNotice = {
  kind: NoticeKind;
  actions: readonly NoticeAction[];
  /** The system drops traffic because the tunnel is down. */
  isTrafficBlocked: boolean;
};

export type NoticeInputs = {
  connection: ConnectionState;
  network: NetworkState;
  needsSystemLockdown: boolean;
  hasExitMismatch: boolean;
  areLocationsUnavailable: boolean;
  isSelectionRemoved: boolean;
};

export function isTrafficBlocked({ status, system }: ConnectionState): boolean {
  return system.isBlockingEnforced && status !== 'connected' && status !== 'disconnecting';
}

/** In order of priority. */
function getNoticeKind(inputs: NoticeInputs): NoticeKind | null {
  const { connection, network, needsSystemLockdown } = inputs;
  const { system, status, error } = connection;
  const isBlocked = isTrafficBlocked(connection);

  if (system.profile === 'unsupported') return 'unsupported';
  if (system.profile === 'missing') return 'permissionNeeded';
  if (system.profile === 'displaced') return 'profileDisplaced';
  if (connection.isLocationLocked) return 'subscriptionLapsed';
  if (isBlocked && needsSystemLockdown && !hasSession(connection)) return 'lockdownBlocking';
  if (connection.intent === 'pause') return 'paused';
  if (network.type === 'none') return 'offline';
  if (error === 'renewalBlocked' && needsSystemLockdown) return 'renewalBlockedByLockdown';
  if (error === 'unreachable' && network.type === 'wifi') return 'possibleCaptivePortal';
  if (error) return error;
  if (connection.isProfileOutdated) return 'settingsNotApplied';
  // An ordinary connect takes a second; a notice would only flash.
  if (isBlocked && status !== 'connecting') return 'killSwitchBlocking';
  if (inputs.hasExitMismatch) return 'exitMismatch';
  if (inputs.areLocationsUnavailable) return 'locationsUnavailable';
  if (inputs.isSelectionRemoved) return 'locationRemoved';
  return null;
}

/** Picks the one notice that Home shows. */
export function getHomeNotice(inputs: NoticeInputs): HomeNotice | null {
  const kind = getNoticeKind(inputs);
  if (!kind) return null;
  return {
    kind,
    actions: NOTICE_ACTIONS[kind],
    isTrafficBlocked: isTrafficBlocked(inputs.connection),
  };
}
