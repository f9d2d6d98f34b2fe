import { ALIAS_STATES } from './aliases';
import { GEOIP_STATES } from './geoip';
import { HOME_STATES } from './home';
import { HOME_NOTICE_STATES } from './home-notices';
import { LAUNCH_STATES } from './launch';
import { LOCATION_STATES } from './locations';
import { PAYWALL_STATES } from './paywall';
import { SETTINGS_STATES } from './settings';

export const STATES = [
  ...LAUNCH_STATES,
  ...HOME_STATES,
  ...HOME_NOTICE_STATES,
  ...LOCATION_STATES,
  ...GEOIP_STATES,
  ...ALIAS_STATES,
  ...PAYWALL_STATES,
  ...SETTINGS_STATES,
];
