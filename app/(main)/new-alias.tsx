export { NewAliasScreen as default } from '../../src/screens/new-alias/new-alias-screen';
