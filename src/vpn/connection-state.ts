import AsyncStorage from '@react-native-async-storage/async-storage';
import { nullable, number, object, oneOf, type DecoderType } from 'decoders';
import type { StoreApi } from 'zustand';

import { serverLocationDecoder, type ServerLocation } from '../locations/locations-query';
import { loadPersistedStore } from '../storage/persisted-store';
import { withFallback } from '../storage/with-fallback';
import type { TunnelState, VpnStatus } from './vpn-service';

const savedConnectionDecoder = object({
  /** The user's last action. */
  intent: withFallback(oneOf(['none', 'connect', 'disconnect', 'pause']), 'none'),
  /** Epoch milliseconds. Null unless `intent` is `pause`. */
  pausedUntil: withFallback(nullable(number), null),
  /** The location in the profile. It stays fixed during a session, when Suggested may change. */
  location: withFallback(nullable(serverLocationDecoder), null),
});

/** The part of the state that survives a relaunch. */
export type SavedConnection = DecoderType<typeof savedConnectionDecoder>;
export type SavedConnectionStore = StoreApi<SavedConnection>;
export type Intent = SavedConnection['intent'];

export function loadSavedConnection(): Promise<SavedConnectionStore> {
  return loadPersistedStore({
    storage: AsyncStorage,
    key: 'connection',
    decoder: savedConnectionDecoder,
  });
}

export type ConnectionStatus = TunnelState | 'error';

export type ConnectionError =
  | 'unreachable'
  | 'authentication'
  | 'credentialUnavailable'
  /** The credential must be renewed, and the kill switch blocks the request. */
  | 'renewalBlocked'
  | 'subscriptionLapsed'
  | 'system';

export type ConnectionState = SavedConnection & {
  status: ConnectionStatus;
  /** Null unless `status` is `error`. */
  error: ConnectionError | null;
  /** Reconnection attempts made on the current network. */
  attemptCount: number;
  /** Each connection may fetch one new credential. */
  renewal: 'available' | 'pending' | 'used';
  /** The user agreed to expose traffic until the credential is renewed. */
  isKillSwitchLifted: boolean;
  /** The session's location needs a subscription that has lapsed. `status` is then `error`. */
  isLocationLocked: boolean;
  /** The last profile operation failed, so the system may hold earlier settings. */
  isProfileOutdated: boolean;
  /** The system's last report. */
  system: VpnStatus;
};

export type ConnectionEvent =
  | { type: 'connectRequested'; location: ServerLocation }
  | { type: 'disconnectRequested' }
  | { type: 'pauseRequested'; until: number }
  | { type: 'killSwitchLiftRequested' }
  | { type: 'statusReported'; system: VpnStatus }
  | { type: 'networkChanged' }
  | { type: 'settingsChanged'; needsRestart: boolean }
  | { type: 'locationChanged'; location: ServerLocation }
  | { type: 'accessChecked'; isLocked: boolean }
  | { type: 'timerElapsed' }
  | { type: 'renewalFinished'; outcome: 'renewed' | 'refused' | 'unreachable' }
  | { type: 'operationFinished'; hasFailed: boolean };

/** Each operation first saves the profile that the current state implies. */
export type TunnelOperation =
  | 'saveProfile'
  /** Starts the tunnel only if it is down. */
  | 'ensureTunnel'
  | 'restartTunnel'
  | 'stopTunnel';

export type ConnectionEffect =
  | { type: TunnelOperation }
  | { type: 'renewCredential' }
  | { type: 'refreshEntitlement' }
  /** There is one timer; setting it replaces the previous one. */
  | { type: 'setTimer'; delayMs: number }
  | { type: 'clearTimer' };

/** What the reducer reads but does not own. */
export type ConnectionContext = {
  now: number;
  isOnline: boolean;
  hasValidCredential: boolean;
  killSwitch: boolean;
  autoConnectUntrusted: boolean;
  isOnUntrustedWifi: boolean;
};

export type Transition = { state: ConnectionState; effects: ConnectionEffect[] };

export function isTunnelRunning({ tunnel }: VpnStatus): boolean {
  return tunnel !== 'disconnected' && tunnel !== 'disconnecting';
}

/** A session lasts from Connect to Disconnect, through errors and reconnections. */
export function hasSession({ status }: ConnectionState): boolean {
  return status !== 'disconnected' && status !== 'disconnecting';
}

export function isAutoConnectActive(context: ConnectionContext): boolean {
  return context.autoConnectUntrusted && context.isOnUntrustedWifi;
}

function getIntentAtLaunch(
  { intent, pausedUntil }: SavedConnection,
  system: VpnStatus,
  context: ConnectionContext,
): Intent {
  if (intent === 'pause' && pausedUntil === null) return 'connect';
  // The saved intent was lost. Saving the rules for `none` would lift the kill switch.
  if (intent === 'none' && system.isBlockingEnforced) return 'connect';
  // Without the kill switch, a session ends with its tunnel, as at a reboot.
  if (intent === 'connect' && !context.killSwitch && !isTunnelRunning(system)) return 'disconnect';
  return intent;
}

/** The first `statusReported` event then derives the status. */
export function createLaunchState(
  saved: SavedConnection,
  system: VpnStatus,
  context: ConnectionContext,
): ConnectionState {
  return {
    ...saved,
    intent: getIntentAtLaunch(saved, system, context),
    status: 'disconnected',
    error: null,
    attemptCount: 0,
    renewal: 'available',
    isKillSwitchLifted: false,
    isLocationLocked: false,
    isProfileOutdated: false,
    system,
  };
}
