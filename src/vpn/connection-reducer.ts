import type { ServerLocation } from '../locations/locations-query';
import {
  hasSession,
  type ConnectionContext,
  type ConnectionEvent,
  type ConnectionState,
  type Transition,
} from './connection-state';
import {
  beginRenewal,
  CONNECT_TIMEOUT_MS,
  enterDisconnecting,
  enterError,
  enterReconnecting,
  handleRefusedCredential,
  prependEffect,
  resetAttempt,
  RETRY_DELAYS_MS,
  startSession,
  startTunnel,
  withEffects,
} from './connection-transitions';
import { reduceStatusReport } from './status-reducer';
import type { VpnStatus } from './vpn-service';

const ENTITLEMENT_CHECK_TIMEOUT_MS = 5_000;

/** Every transition of the connection. Pure: the controller runs the returned effects. */
export function reduceConnection(
  state: ConnectionState,
  event: ConnectionEvent,
  context: ConnectionContext,
): Transition {
  switch (event.type) {
    case 'connectRequested':
      return startSession({ ...state, location: event.location }, context);
    case 'disconnectRequested':
      return enterDisconnecting({ ...state, intent: 'disconnect', pausedUntil: null });
    case 'pauseRequested':
      return enterDisconnecting({ ...state, intent: 'pause', pausedUntil: event.until });
    case 'killSwitchLiftRequested':
      if (state.error !== 'renewalBlocked') return withEffects(state);
      return prependEffect(
        { type: 'stopTunnel' },
        beginRenewal({ ...state, isKillSwitchLifted: true }),
      );
    case 'statusReported':
      return handleStatusReport(state, event.system, context);
    case 'networkChanged':
      return handleNetworkChange(state, context);
    case 'settingsChanged':
      return handleSettingsChange(state, event.needsRestart, context);
    case 'locationChanged':
      return handleLocationChange(state, event.location, context);
    case 'accessChecked':
      return handleAccessCheck(state, event.isLocked, context);
    case 'timerElapsed':
      return handleTimer(state, context);
    case 'renewalFinished':
      return handleRenewal(state, event.outcome, context);
    case 'operationFinished': {
      const next = { ...state, isProfileOutdated: event.hasFailed };
      const hasStartFailed = event.hasFailed && state.status === 'connecting';
      return hasStartFailed ? enterError(next, 'system', context) : withEffects(next);
    }
  }
}

function handleStatusReport(
  state: ConnectionState,
  system: VpnStatus,
  context: ConnectionContext,
): Transition {
  const transition = reduceStatusReport({ ...state, system }, context);
  const isNewTunnel =
    system.connectedAt !== null && system.connectedAt !== state.system.connectedAt;
  if (!isNewTunnel || !transition.state.isLocationLocked) return transition;
  // The rules keep dialling a locked location. Its gateway accepted, so the subscription may have
  // been renewed: the tunnel stays up just long enough to ask the API.
  return withEffects(
    transition.state,
    ...transition.effects,
    { type: 'refreshEntitlement' },
    { type: 'setTimer', delayMs: ENTITLEMENT_CHECK_TIMEOUT_MS },
  );
}

function handleNetworkChange(state: ConnectionState, context: ConnectionContext): Transition {
  if (!hasSession(state) || state.renewal === 'pending') return withEffects(state);
  // These errors do not depend on the network.
  if (state.error === 'authentication' || state.error === 'subscriptionLapsed') {
    return withEffects(state);
  }
  if (state.status === 'connecting' && context.isOnline) return withEffects(state);
  return enterReconnecting(state, context);
}

function applyChange(
  state: ConnectionState,
  needsRestart: boolean,
  context: ConnectionContext,
): Transition {
  // Each outcome of the renewal saves the profile.
  if (state.renewal === 'pending') return withEffects(state);
  // The operation that failed may have been a restart.
  return (needsRestart || state.isProfileOutdated) && hasSession(state)
    ? startTunnel(state, context)
    : withEffects(state, { type: 'saveProfile' });
}

function handleSettingsChange(
  state: ConnectionState,
  needsRestart: boolean,
  context: ConnectionContext,
): Transition {
  // A session that auto-connect started becomes the user's own when that setting is turned off.
  const intent = hasSession(state) && !context.autoConnectUntrusted ? 'connect' : state.intent;
  return applyChange({ ...state, intent }, needsRestart, context);
}

function handleLocationChange(
  state: ConnectionState,
  location: ServerLocation,
  context: ConnectionContext,
): Transition {
  // During a switch, the system's last report still names the previous gateway.
  const dialledHostname =
    state.status === 'connected' ? state.system.hostname : state.location?.hostname;
  const needsRestart = location.hostname !== dialledHostname;
  const isLocationLocked = state.isLocationLocked && location.id === state.location?.id;
  return applyChange({ ...state, location, isLocationLocked }, needsRestart, context);
}

function handleAccessCheck(
  state: ConnectionState,
  isLocked: boolean,
  context: ConnectionContext,
): Transition {
  if (!hasSession(state) || isLocked === state.isLocationLocked) return withEffects(state);
  const next = { ...state, isLocationLocked: isLocked };
  if (isLocked) return enterError(next, 'subscriptionLapsed', context);
  return state.status === 'error' ? startTunnel(next, context) : withEffects(next);
}

function handleTimer(state: ConnectionState, context: ConnectionContext): Transition {
  if (state.intent === 'pause') return startSession(state, context);
  if (state.isLocationLocked) return enterError(state, 'subscriptionLapsed', context);
  if (state.status === 'connecting') return enterError(state, 'unreachable', context);
  if (state.status !== 'reconnecting') return withEffects(state);

  if (!context.hasValidCredential) return handleRefusedCredential(state, context);
  if (state.attemptCount === RETRY_DELAYS_MS.length) {
    return enterError(state, 'unreachable', context);
  }
  const attemptCount = state.attemptCount + 1;
  return withEffects(
    { ...state, attemptCount },
    { type: 'ensureTunnel' },
    { type: 'setTimer', delayMs: RETRY_DELAYS_MS[attemptCount] ?? CONNECT_TIMEOUT_MS },
  );
}

function handleRenewal(
  state: ConnectionState,
  outcome: 'renewed' | 'refused' | 'unreachable',
  context: ConnectionContext,
): Transition {
  if (state.renewal !== 'pending') return withEffects(state);
  if (outcome === 'renewed') {
    return startTunnel({ ...state, renewal: 'used', isKillSwitchLifted: false }, context);
  }
  if (!context.isOnline) {
    return prependEffect({ type: 'saveProfile' }, enterReconnecting(resetAttempt(state), context));
  }
  const isBlocked =
    outcome === 'unreachable' && state.system.isBlockingEnforced && !state.isKillSwitchLifted;
  return enterError(state, isBlocked ? 'renewalBlocked' : 'credentialUnavailable', context);
}
