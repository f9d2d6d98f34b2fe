import aliases from './aliases.json';
import billing from './billing.json';
import cities from './cities.json';
import common from './common.json';
import geoip from './geoip.json';
import home from './home.json';
import locations from './locations.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import privacy from './privacy.json';
import settings from './settings.json';

export const es = {
  aliases,
  billing,
  cities,
  common,
  geoip,
  home,
  locations,
  notifications,
  onboarding,
  privacy,
  settings,
};
