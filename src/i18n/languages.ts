export const LANGUAGES = ['en', 'es', 'pt-BR', 'fr', 'ru', 'ja', 'ar', 'he'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  ru: 'Русский',
  ja: '日本語',
  ar: 'العربية',
  he: 'עברית',
};

function matchLanguage(languageTag: string): Language | undefined {
  const [subtag] = languageTag.toLowerCase().split(/[-_]/);
  // Android reports Hebrew by its legacy ISO 639 code.
  const primarySubtag = subtag === 'iw' ? 'he' : subtag;
  return LANGUAGES.find((language) => language.split('-')[0] === primarySubtag);
}

/** `systemLanguageTags` is in the user's order of preference. */
export function resolveLanguage(
  preference: LanguagePreference,
  systemLanguageTags: string[],
): Language {
  if (preference !== 'system') return preference;
  return systemLanguageTags.map(matchLanguage).find(Boolean) ?? 'en';
}

export function getDirection(language: string): 'ltr' | 'rtl' {
  return language === 'ar' || language === 'he' ? 'rtl' : 'ltr';
}
