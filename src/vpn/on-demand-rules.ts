import type { Preferences } from '../preferences/preferences';
import type { Intent } from './connection-state';
import type { OnDemandRules } from './vpn-service';

export const NO_RULES: OnDemandRules = {
  connectOn: 'never',
  trustedSsids: [],
  blockOutsideTunnel: false,
};

type RulePreferences = Pick<Preferences, 'killSwitch' | 'autoConnectUntrusted' | 'trustedSsids'>;

export function getOnDemandRules(
  intent: Intent,
  { killSwitch, autoConnectUntrusted, trustedSsids }: RulePreferences,
): OnDemandRules {
  if (intent === 'pause') return NO_RULES;
  if (intent === 'connect' && killSwitch) {
    return { connectOn: 'everyNetwork', trustedSsids: [], blockOutsideTunnel: true };
  }
  if (!autoConnectUntrusted) return NO_RULES;
  return { connectOn: 'untrustedWifi', trustedSsids, blockOutsideTunnel: killSwitch };
}
