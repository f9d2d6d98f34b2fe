import type { Region } from './locations-query';

// ISO 3166-1 codes. Central America and the Caribbean count as North America.
const NORTH_AMERICA = `
  AG AI AW BB BL BM BQ BS BZ CA CR CU CW DM DO GD GL GP GT HN HT JM KN KY LC MF MQ MS MX NI PA PM
  PR SV SX TC TT US VC VG VI`;

// North Africa, the Caucasus and western Asia are nearer to Europe than to the other gateways.
const EUROPE = `
  AD AL AT AX BA BE BG BY CH CY CZ DE DK EE ES FI FO FR GB GG GI GR HR HU IE IM IS IT JE LI LT LU
  LV MC MD ME MK MT NL NO PL PT RO RS RU SE SI SJ SK SM UA VA XK
  AE AM AZ BH DZ EG GE IL IQ JO KW LB LY MA OM PS QA SA SY TN TR`;

export function getNearestRegion(countryCode: string): Region {
  const isListedIn = (countryCodes: string) =>
    countryCodes.trim().split(/\s+/).includes(countryCode);
  if (isListedIn(NORTH_AMERICA)) return 'NA';
  return isListedIn(EUROPE) ? 'EU' : 'OTHER';
}
