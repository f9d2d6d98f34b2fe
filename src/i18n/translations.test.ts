import { resources } from './i18n';
import { getDirection, LANGUAGES, type Language } from './languages';

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const RIGHT_TO_LEFT_LANGUAGES = LANGUAGES.filter((language) => getDirection(language) === 'rtl');

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_OR_TAG = /\{\{.*?\}\}|<\/?\w+>/g;
const RIGHT_TO_LEFT_LETTER = /[\p{Script=Hebrew}\p{Script=Arabic}]/u;
/** A Latin letter, which includes a placeholder's name, before any right-to-left letter or mark. */
const LEFT_TO_RIGHT_START = /^[^\p{Script=Hebrew}\p{Script=Arabic}\u200f]*[a-z]/iu;

function flattenStrings(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getStrings(language: Language): Map<string, string> {
  return new Map(flattenStrings(resources[language]));
}

const englishStrings = getStrings('en');

function getExpectedKeys(language: Language): Set<string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Set(
    [...englishStrings.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    ),
  );
}

/** Returns the placeholders, with their formats, and the tags that every language must keep. */
function getRequiredTokens(key: string, text: string): string {
  // Arabic and Hebrew spell these counts out.
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return (text.match(PLACEHOLDER_OR_TAG) ?? [])
    .filter((token) => !(isCountOptional && token.startsWith('{{count')))
    .sort()
    .join(' ');
}

describe.each(LANGUAGES)('%s', (language) => {
  const keys = new Set(getStrings(language).keys());
  const expectedKeys = getExpectedKeys(language);

  it('has no missing key or plural form', () => {
    expect([...expectedKeys].filter((key) => !keys.has(key))).toEqual([]);
  });

  it('has no extra key or plural form', () => {
    expect([...keys].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it('has no empty string', () => {
    expect([...getStrings(language)].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each(TRANSLATED_LANGUAGES)('%s has the placeholders and tags of English', (language) => {
  const mismatches = [...getStrings(language)].filter(([key, text]) => {
    const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
    return getRequiredTokens(key, text) !== getRequiredTokens(key, englishText);
  });

  expect(mismatches).toEqual([]);
});

it.each(RIGHT_TO_LEFT_LANGUAGES)('%s starts every sentence right to left', (language) => {
  const leftToRightSentences = [...getStrings(language)].filter(
    ([, text]) => RIGHT_TO_LEFT_LETTER.test(text) && LEFT_TO_RIGHT_START.test(text),
  );

  expect(leftToRightSentences).toEqual([]);
});
