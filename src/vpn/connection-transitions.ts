import {
  isAutoConnectActive,
  type ConnectionContext,
  type ConnectionEffect,
  type ConnectionError,
  type ConnectionState,
  type Transition,
} from './connection-state';

export const CONNECT_TIMEOUT_MS = 20_000;
export const RETRY_DELAYS_MS = [2_000, 5_000, 10_000] as const;

export function withEffects(state: ConnectionState, ...effects: ConnectionEffect[]): Transition {
  return { state, effects };
}

export function prependEffect(effect: ConnectionEffect, transition: Transition): Transition {
  return withEffects(transition.state, effect, ...transition.effects);
}

/** Clears what belongs to one attempt to connect. */
export function resetAttempt(state: ConnectionState): ConnectionState {
  return {
    ...state,
    error: null,
    attemptCount: 0,
    renewal: 'available',
    isKillSwitchLifted: false,
  };
}

export function enterConnected(state: ConnectionState): Transition {
  return withEffects({ ...resetAttempt(state), status: 'connected' }, { type: 'clearTimer' });
}

export function enterDisconnected(state: ConnectionState, { now }: ConnectionContext): Transition {
  return withEffects(
    { ...resetAttempt(state), status: 'disconnected', isLocationLocked: false },
    state.pausedUntil === null
      ? { type: 'clearTimer' }
      : { type: 'setTimer', delayMs: state.pausedUntil - now },
  );
}

export function enterDisconnecting(state: ConnectionState): Transition {
  return withEffects(
    { ...resetAttempt(state), status: 'disconnecting', isLocationLocked: false },
    { type: 'clearTimer' },
    { type: 'stopTunnel' },
  );
}

export function enterConnecting(state: ConnectionState): Transition {
  return withEffects(
    { ...state, status: 'connecting', error: null },
    { type: 'setTimer', delayMs: CONNECT_TIMEOUT_MS },
  );
}

/** Time offline uses no attempts: the timer starts when a network returns. */
export function enterReconnecting(state: ConnectionState, context: ConnectionContext): Transition {
  return withEffects(
    { ...state, status: 'reconnecting', error: null, attemptCount: 0 },
    context.isOnline ? { type: 'setTimer', delayMs: RETRY_DELAYS_MS[0] } : { type: 'clearTimer' },
  );
}

/** Keeps `intent`, and therefore the kill switch. */
export function enterError(
  state: ConnectionState,
  error: ConnectionError,
  context: ConnectionContext,
): Transition {
  const isSystemRetrying = context.killSwitch || isAutoConnectActive(context);
  const mustStop = error === 'subscriptionLapsed' || !isSystemRetrying;
  return withEffects(
    { ...resetAttempt(state), status: 'error', error },
    { type: 'clearTimer' },
    { type: mustStop ? 'stopTunnel' : 'saveProfile' },
  );
}

/** The request has its own timeout, so the connection's timer stops meanwhile. */
export function beginRenewal(state: ConnectionState): Transition {
  const status = state.status === 'reconnecting' ? 'reconnecting' : 'connecting';
  return withEffects(
    { ...state, status, error: null, renewal: 'pending' },
    { type: 'clearTimer' },
    { type: 'renewCredential' },
  );
}

export function handleRefusedCredential(
  state: ConnectionState,
  context: ConnectionContext,
): Transition {
  return state.renewal === 'used'
    ? enterError(state, 'authentication', context)
    : beginRenewal(state);
}

/** Dials `state.location`, and replaces a running tunnel without lifting the rules. */
export function startTunnel(state: ConnectionState, context: ConnectionContext): Transition {
  if (state.renewal === 'pending') return withEffects(state);
  if (state.isLocationLocked) return enterError(state, 'subscriptionLapsed', context);
  if (context.isOnline && !context.hasValidCredential) {
    return handleRefusedCredential({ ...state, status: 'connecting' }, context);
  }
  const transition = context.isOnline ? enterConnecting(state) : enterReconnecting(state, context);
  return prependEffect({ type: 'restartTunnel' }, transition);
}

export function startSession(state: ConnectionState, context: ConnectionContext): Transition {
  const isSwitchInProgress = state.status === 'connecting' || state.status === 'reconnecting';
  const attempt = isSwitchInProgress ? state : resetAttempt(state);
  return startTunnel(
    { ...attempt, intent: 'connect', pausedUntil: null, isLocationLocked: false },
    context,
  );
}
