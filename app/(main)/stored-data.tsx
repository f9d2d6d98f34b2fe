export { StoredDataScreen as default } from '../../src/screens/stored-data/stored-data-screen';
