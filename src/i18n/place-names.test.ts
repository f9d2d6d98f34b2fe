import { getCityName, getCountryName } from './place-names';

it('names a country in the given language', () => {
  expect(getCountryName('DE', 'pt-BR')).toBe('Alemanha');
});

it('keeps the English name of a city that has no translation', () => {
  expect(getCityName('St. Louis', 'ru')).toBe('St. Louis');
});

it('names a city in the given language', () => {
  expect(getCityName('Mexico City', 'pt-BR')).toBe('Cidade do México');
});
