import { i18n } from './i18n';

// test/setup.ts removes the Intl constructors that Hermes lacks, Intl.PluralRules among them.

it.each([
  ['ru', 1, '1 псевдоним'],
  ['ru', 2, '2 псевдонима'],
  ['ru', 5, '5 псевдонимов'],
  ['ru', 11, '11 псевдонимов'],
  ['ru', 21, '21 псевдоним'],
  ['ar', 1, 'عنوان واحد'],
  ['ar', 2, 'عنوانان'],
  ['ar', 5, '\u200f5 عناوين'],
  ['ar', 11, '\u200f11 عنوانًا'],
  ['he', 2, 'שני כינויים'],
])('selects the %s plural form for a count of %i', (lng, count, expected) => {
  expect(i18n.t('aliases:count', { lng, count })).toBe(expected);
});

it.each([
  ['en', '1,440 minutes'],
  ['pt-BR', '1.440 minutos'],
  ['fr', '1\u202f440 minutes'],
])('formats a number in %s', (lng, expected) => {
  expect(i18n.t('home:sheets.pause.minutes', { lng, count: 1440 })).toBe(expected);
});

it.each([
  ['en', 'Save 40%'],
  ['ru', 'Скидка 40\u00a0%'],
])('formats a percentage in %s', (lng, expected) => {
  expect(i18n.t('billing:plans.saving', { lng, ratio: 0.4 })).toBe(expected);
});

it.each([
  ['en', 'Ends March 15, 2030'],
  ['es', 'Termina el 15 de marzo de 2030'],
  ['ja', '2030年3月15日に終了'],
  ['he', 'יסתיים ב-15 במרץ 2030'],
])('formats a date in %s', (lng, expected) => {
  expect(i18n.t('billing:status.ends', { lng, date: new Date(2030, 2, 15) })).toBe(expected);
});

it.each([
  ['ar', 'نسخ \u20662001:db8::1\u2069'],
  ['en', 'Copy 2001:db8::1'],
])('isolates an address only in a right-to-left language: %s', (lng, expected) => {
  expect(i18n.t('aliases:card.copy', { lng, address: '2001:db8::1' })).toBe(expected);
});
