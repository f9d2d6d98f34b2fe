import {
  isAutoConnectActive,
  isTunnelRunning,
  type ConnectionContext,
  type ConnectionState,
  type Transition,
} from './connection-state';
import {
  enterConnected,
  enterConnecting,
  enterDisconnected,
  enterError,
  enterReconnecting,
  handleRefusedCredential,
  prependEffect,
  RETRY_DELAYS_MS,
  startSession,
  withEffects,
} from './connection-transitions';

/** Derives the status from `state.system`, which holds the system's newest report. */
export function reduceStatusReport(state: ConnectionState, context: ConnectionContext): Transition {
  const { system, intent } = state;
  if (system.profile !== 'installed') {
    return enterDisconnected({ ...state, intent: 'disconnect', pausedUntil: null }, context);
  }
  // The report describes the previous credential's tunnel.
  if (state.renewal === 'pending') return withEffects(state);

  const isExpected = intent === 'connect' || (intent !== 'pause' && isAutoConnectActive(context));
  if (!isTunnelRunning(system)) {
    if (isExpected) return followSession(state, context);
    const hasPauseEnded = state.pausedUntil !== null && context.now >= state.pausedUntil;
    return hasPauseEnded ? startSession(state, context) : enterDisconnected(state, context);
  }

  // No rule of ours started this tunnel: the user did in the system settings, or a pause ended.
  if (intent === 'pause' || (intent !== 'connect' && !context.autoConnectUntrusted)) {
    const adopted: ConnectionState = { ...state, intent: 'connect', pausedUntil: null };
    return prependEffect({ type: 'saveProfile' }, followSession(adopted, context));
  }
  return followSession(state, context);
}

function followSession(state: ConnectionState, context: ConnectionContext): Transition {
  const { system, status } = state;
  // Whatever its gateway does, a locked location never counts as connected.
  if (state.isLocationLocked) return withEffects(state);
  if (system.tunnel === 'connected' && context.isOnline) return enterConnected(state);
  // The system's retries must not restart the timer or hide the cause.
  if (status === 'error') return withEffects(state);
  if (!context.isOnline) return enterReconnecting(state, context);
  if (system.failure === 'authentication') return handleRefusedCredential(state, context);

  const hasAttemptFailed = !isTunnelRunning(system) && system.failure === 'unreachable';
  switch (status) {
    case 'connecting':
      return hasAttemptFailed ? enterError(state, 'unreachable', context) : withEffects(state);
    case 'reconnecting':
      return hasAttemptFailed && state.attemptCount === RETRY_DELAYS_MS.length
        ? enterError(state, 'unreachable', context)
        : withEffects(state);
    case 'connected':
      return enterReconnecting(state, context);
    case 'disconnected':
    case 'disconnecting':
      if (system.tunnel === 'connecting') return enterConnecting(state);
      // Auto-connect has not started a tunnel yet.
      if (!isTunnelRunning(system) && state.intent !== 'connect') {
        return enterDisconnected(state, context);
      }
      return enterReconnecting(state, context);
  }
}
