import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES, resolveLanguage } from '../../i18n/languages';
import { usePreferences, useUpdatePreferences } from '../../preferences/use-preferences';
import { Group } from '../../ui/group';
import { RadioRow } from '../../ui/row';
import { Screen, ScreenContent } from '../../ui/screen';

export function LanguageScreen() {
  const { t } = useTranslation('settings');
  const preference = usePreferences((preferences) => preferences.language);
  const updatePreferences = useUpdatePreferences();
  const systemLanguageTags = useLocales().map(({ languageTag }) => languageTag);

  return (
    <Screen title={t('language.title')}>
      <ScreenContent>
        <Group>
          <RadioRow
            title={t('language.system')}
            subtitle={LANGUAGE_NAMES[resolveLanguage('system', systemLanguageTags)]}
            isSelected={preference === 'system'}
            onPress={() => updatePreferences({ language: 'system' })}
          />
        </Group>
        <Group>
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              isSelected={preference === language}
              onPress={() => updatePreferences({ language })}
            />
          ))}
        </Group>
      </ScreenContent>
    </Screen>
  );
}
