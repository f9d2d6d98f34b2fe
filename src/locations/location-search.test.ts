import { createLocation, FRANKFURT, LOCATIONS, TOKYO } from '../../test/locations';
import { buildLocationEntries, groupLocations, searchLocations } from './location-search';

const locations = [
  ...LOCATIONS,
  createLocation('br-sao-paulo', { city: 'São Paulo' }),
  createLocation('pl-lodz', { city: 'Łódź' }),
  createLocation('ca-st-johns', { city: 'St. John’s' }),
  createLocation('at-vienna', { city: 'Vienna' }),
];

function searchFixtureLocations(query, language = 'en') {
  const entries = searchLocations(buildLocationEntries(locations, language), query);
  return entries.map(({ location }) => location.id);
}

it.each([
  ['case and outer spaces', '  tOKYO ', 'en', 'jp-tokyo'],
  ['a missing accent', 'sao', 'en', 'br-sao-paulo'],
  ['an extra accent', 'Parîs', 'en', 'fr-paris'],
  ['letters with a stroke', 'lodz', 'en', 'pl-lodz'],
  ['punctuation', "st johns'", 'en', 'ca-st-johns'],
  ['words in any order', 'toronto, canada', 'en', 'ca-toronto'],
  ['a localized name', 'etats unis', 'fr', 'us-new-york'],
  ['the English name in another language', 'germany', 'ru', 'de-frankfurt'],
  ['Cyrillic case', 'ЯПОНИЯ', 'ru', 'jp-tokyo'],
  ['an Arabic alef without its hamza', 'المانيا', 'ar', 'de-frankfurt'],
  ['hiragana for katakana', 'どいつ', 'ja', 'de-frankfurt'],
  ['full-width letters', 'ｐａｒｉｓ', 'ja', 'fr-paris'],
])('matches despite %s', (_, query, language, expectedId) => {
  expect(searchFixtureLocations(query, language)).toEqual([expectedId]);
});

it('returns every location for a blank query', () => {
  expect(searchFixtureLocations('  ')).toHaveLength(locations.length);
});

it('treats a pattern as text', () => {
  expect(searchFixtureLocations('t.*o(')).toEqual([]);
});

it('sorts by the localized country name', () => {
  const entries = buildLocationEntries(LOCATIONS, 'fr');

  expect(entries.map(({ countryName }) => countryName)).toEqual([
    'Allemagne',
    'Canada',
    'États-Unis',
    'France',
    'Japon',
  ]);
});

it('lists favourites first and omits a region that they leave empty', () => {
  const entries = buildLocationEntries([FRANKFURT, TOKYO], 'en');

  expect(groupLocations(entries, [TOKYO.id, 'se-stockholm'])).toMatchObject([
    { key: 'favourites', entries: [{ location: TOKYO }] },
    { key: 'EU', entries: [{ location: FRANKFURT }] },
  ]);
});
