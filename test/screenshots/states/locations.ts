import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';
import { LONG_NAME_LOCATION } from './home';

const path = '/locations';

function searchFor(query: string) {
  return (app: AppDriver) => app.page.getByRole('searchbox').fill(query);
}

export const LOCATION_STATES: ScreenState[] = [
  { name: 'locations', isMain: true, path, expected: 'North America' },
  {
    name: 'locations-favourites',
    path,
    preferences: {
      selectedServerId: 'jp-tokyo',
      favouriteLocationIds: ['jp-tokyo', LONG_NAME_LOCATION.id],
    },
    prepareBackend: ({ api }) => api.locations.push(LONG_NAME_LOCATION),
    expected: 'Favourites',
  },
  { name: 'locations-search', path, reach: searchFor('united'), expected: 'Clear search' },
  {
    name: 'locations-no-results',
    path,
    reach: searchFor('Atlantis'),
    expected: 'No matching location',
  },
  {
    name: 'locations-loading',
    path,
    prepareBackend: (backend) => backend.stallRoute('GET /servers'),
    expected: 'Loading',
  },
  {
    name: 'locations-offline',
    path,
    prepareDevice: ({ network }) => (network.state = { type: 'none', ssid: null }),
    expected: "Can't load locations",
  },
  {
    name: 'locations-none',
    path,
    prepareBackend: ({ api }) => (api.locations = []),
    expected: 'No locations right now',
  },
];
