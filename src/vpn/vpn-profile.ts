import type { Preferences } from '../preferences/preferences';
import type { ConnectionState } from './connection-state';
import type { VpnCredential } from './credential';
import { getOnDemandRules, NO_RULES } from './on-demand-rules';
import type { VpnProfile } from './vpn-service';

/** Gateways apply their tracker list to a username with this suffix. */
const FILTER_SUFFIX = '+filter';

export const CONSENT_PROFILE: VpnProfile = { endpoint: null, rules: NO_RULES, resumption: null };

/** Null means that the installed profile must stay as it is. */
export function buildProfile(
  state: ConnectionState,
  preferences: Preferences,
  credential: VpnCredential | null,
): VpnProfile | null {
  const { status, intent, pausedUntil, location, isKillSwitchLifted } = state;
  const rules = isKillSwitchLifted ? NO_RULES : getOnDemandRules(intent, preferences);
  if (!location || !credential) {
    // After a loss of stored state, a profile without an endpoint would lift the kill switch.
    return rules.blockOutsideTunnel && status !== 'disconnecting' ? null : CONSENT_PROFILE;
  }
  return {
    endpoint: {
      hostname: location.hostname,
      remoteId: location.remoteId,
      username: credential.username + (preferences.blockTrackers ? FILTER_SUFFIX : ''),
      password: credential.password,
    },
    rules,
    resumption:
      pausedUntil === null
        ? null
        : { at: pausedUntil, rules: getOnDemandRules('connect', preferences) },
  };
}
