import seedLocations from '../dev/locations.json';
import { getBackdropSource } from '../src/components/backdrop-sources';
import { resources } from '../src/i18n/i18n';
import { createLocation } from './locations';

it('has a distinct backdrop for each seeded city and each region', () => {
  const cities = seedLocations.map(({ id, city }) => createLocation(id, { city }));
  const regions = ['NA', 'EU', 'OTHER'].map((region) => createLocation('unseeded', { region }));
  const locations = [...cities, ...regions];

  expect(new Set(locations.map(getBackdropSource)).size).toBe(locations.length);
});

it('has a translation key for each seeded city', () => {
  const cities = seedLocations.map(({ city }) => city);

  expect(Object.keys(resources.en.cities)).toEqual(expect.arrayContaining(cities));
});
