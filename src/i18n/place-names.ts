import ar from 'cldr-localenames-full/main/ar/territories.json';
import en from 'cldr-localenames-full/main/en/territories.json';
import es from 'cldr-localenames-full/main/es/territories.json';
import fr from 'cldr-localenames-full/main/fr/territories.json';
import he from 'cldr-localenames-full/main/he/territories.json';
import ja from 'cldr-localenames-full/main/ja/territories.json';
import pt from 'cldr-localenames-full/main/pt/territories.json';
import ru from 'cldr-localenames-full/main/ru/territories.json';

import { i18n } from './i18n';

// Hermes has no Intl.DisplayNames. CLDR's `pt` is Brazilian Portuguese.
const COUNTRY_NAMES: Record<string, Record<string, string>> = {
  en: en.main.en.localeDisplayNames.territories,
  es: es.main.es.localeDisplayNames.territories,
  'pt-BR': pt.main.pt.localeDisplayNames.territories,
  fr: fr.main.fr.localeDisplayNames.territories,
  ru: ru.main.ru.localeDisplayNames.territories,
  ja: ja.main.ja.localeDisplayNames.territories,
  ar: ar.main.ar.localeDisplayNames.territories,
  he: he.main.he.localeDisplayNames.territories,
};

export function getCountryName(countryCode: string, language: string): string {
  return COUNTRY_NAMES[language]?.[countryCode] ?? countryCode;
}

/** `city` is the English name; it is returned unchanged when there is no translation. */
export function getCityName(city: string, language: string): string {
  const cityNames: Record<string, string> | undefined = i18n.getResourceBundle(language, 'cities');
  return cityNames?.[city] ?? city;
}
