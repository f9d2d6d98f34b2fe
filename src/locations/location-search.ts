import type { Language } from '../i18n/languages';
import { getCityName, getCountryName } from '../i18n/place-names';
import { REGIONS, type Region, type ServerLocation } from './locations-query';

export type LocationEntry = {
  location: ServerLocation;
  /** Both in the UI language. */
  countryName: string;
  cityName: string;
  searchText: string;
};

export type LocationSection = { key: 'favourites' | Region; entries: LocationEntry[] };

// Latin and Cyrillic accents, Hebrew points, Arabic vowel marks and tatweel, apostrophes, full stops.
const IGNORED_CHARACTERS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0640'’׳.]/g;
const SEPARATORS = /[\s,،、・\-־]+/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;

// Letters that Unicode normalization does not decompose.
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[øłđıßæ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET))
    .replace(SEPARATORS, ' ');
}

/** Does the translating, normalizing and sorting once per list, so that a keystroke does none. */
export function buildLocationEntries(
  locations: ServerLocation[],
  language: Language,
): LocationEntry[] {
  const { compare } = new Intl.Collator(language);
  return locations
    .map((location) => {
      const { countryCode, city } = location;
      const countryName = getCountryName(countryCode, language);
      const cityName = getCityName(city, language);
      const names = [countryName, cityName, getCountryName(countryCode, 'en'), city, countryCode];
      return { location, countryName, cityName, searchText: normalizeText(names.join(' ')) };
    })
    .sort((a, b) => compare(a.countryName, b.countryName) || compare(a.cityName, b.cityName));
}

/** Keeps the entries that contain every word of `query`. */
export function searchLocations(entries: LocationEntry[], query: string): LocationEntry[] {
  const words = normalizeText(query).split(' ');
  return entries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

/** A favourite is listed first and not again in its region. Empty sections are omitted. */
export function groupLocations(
  entries: LocationEntry[],
  favouriteIds: string[],
): LocationSection[] {
  const getKey = ({ location }: LocationEntry) =>
    favouriteIds.includes(location.id) ? 'favourites' : location.region;
  return (['favourites', ...REGIONS] as const)
    .map((key) => ({ key, entries: entries.filter((entry) => getKey(entry) === key) }))
    .filter((section) => section.entries.length > 0);
}
