export { LocationsScreen as default } from '../../src/screens/locations/locations-screen';
