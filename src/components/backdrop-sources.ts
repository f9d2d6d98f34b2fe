import type { Region, ServerLocation } from '../locations/locations-query';

const BACKDROP_BY_CITY: Record<string, number> = {
  Amsterdam: require('../../assets/backdrops/amsterdam.webp'),
  Frankfurt: require('../../assets/backdrops/frankfurt.webp'),
  London: require('../../assets/backdrops/london.webp'),
  'Mexico City': require('../../assets/backdrops/mexico-city.webp'),
  'New York': require('../../assets/backdrops/new-york.webp'),
  Paris: require('../../assets/backdrops/paris.webp'),
  'Rio de Janeiro': require('../../assets/backdrops/rio-de-janeiro.webp'),
  'San Francisco': require('../../assets/backdrops/san-francisco.webp'),
  Singapore: require('../../assets/backdrops/singapore.webp'),
  Sydney: require('../../assets/backdrops/sydney.webp'),
  Tokyo: require('../../assets/backdrops/tokyo.webp'),
  Toronto: require('../../assets/backdrops/toronto.webp'),
};

const BACKDROP_BY_REGION: Record<Region, number> = {
  NA: require('../../assets/backdrops/region-na.webp'),
  EU: require('../../assets/backdrops/region-eu.webp'),
  OTHER: require('../../assets/backdrops/region-other.webp'),
};

export function getBackdropSource(location?: ServerLocation | null): number {
  if (!location) return BACKDROP_BY_REGION.OTHER;
  return BACKDROP_BY_CITY[location.city] ?? BACKDROP_BY_REGION[location.region];
}
