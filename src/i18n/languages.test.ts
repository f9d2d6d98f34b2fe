import { resolveLanguage } from './languages';

it.each([
  ['iw-IL', 'he'],
  ['iw', 'he'],
  ['pt-PT', 'pt-BR'],
  ['es-419', 'es'],
  ['fr_CA', 'fr'],
  ['AR-eg', 'ar'],
])('resolves the system tag %s to %s', (languageTag, expected) => {
  expect(resolveLanguage('system', [languageTag])).toBe(expected);
});

it('skips system languages that have no translation', () => {
  expect(resolveLanguage('system', ['de-DE', 'ja-JP', 'en-US'])).toBe('ja');
});

it('falls back to English when no system language has a translation', () => {
  expect(resolveLanguage('system', ['de-DE'])).toBe('en');
});

it('prefers the chosen language to the system language', () => {
  expect(resolveLanguage('ru', ['fr-FR'])).toBe('ru');
});
