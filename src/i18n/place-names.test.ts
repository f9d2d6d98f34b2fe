import { getCityName, getCountryName } from './place-names';

it('names a country in the given language', () => {
  expect(getCountryName('DE', 'pt-BR')).toBe('Alemanha');
});

it('keeps the English name of a city that has no translation', () => {
  expect(getCityName('St. Louis', 'en')).toBe('St. Louis');
});
