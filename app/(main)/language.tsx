export { LanguageScreen as default } from '../../src/screens/language/language-screen';
