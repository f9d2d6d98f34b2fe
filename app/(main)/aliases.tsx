export { AliasesScreen as default } from '../../src/screens/aliases/aliases-screen';
