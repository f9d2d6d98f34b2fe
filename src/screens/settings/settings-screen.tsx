import Constants from 'expo-constants';
import { router } from 'expo-router';
import FileLock from 'lucide-react-native/icons/file-lock';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { AnalyticsSwitchRow } from '../../components/analytics-switch-row';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { usePreferences } from '../../preferences/use-preferences';
import { Group } from '../../ui/group';
import { LinkRow, Row } from '../../ui/row';
import { Screen, ScreenContent } from '../../ui/screen';
import { PlanGroup } from './plan-group';
import { ProtectionGroup } from './protection-group';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const language = usePreferences((preferences) => preferences.language);
  return (
    <Screen title={t('title')}>
      <ScreenContent>
        <PlanGroup />
        <ProtectionGroup />
        <Group title={t('privacy')} footer={t('privacySummary')}>
          <LinkRow
            icon={FileLock}
            title={t('storedData')}
            onPress={() => router.navigate('/stored-data')}
          />
          <AnalyticsSwitchRow />
        </Group>
        <Group title={t('general')}>
          <LinkRow
            icon={Languages}
            title={t('language.title')}
            value={language === 'system' ? t('language.system') : LANGUAGE_NAMES[language]}
            onPress={() => router.navigate('/language')}
          />
          <Row icon={Info} title={t('version')} value={Constants.expoConfig?.version} />
        </Group>
      </ScreenContent>
    </Screen>
  );
}
