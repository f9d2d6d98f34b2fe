import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { usePreferences, useUpdatePreferences } from '../preferences/use-preferences';
import { SwitchRow } from '../ui/row';

export function AnalyticsSwitchRow() {
  const { t } = useTranslation('settings');
  const isOn = usePreferences((preferences) => preferences.analyticsEnabled);
  const updatePreferences = useUpdatePreferences();
  return (
    <SwitchRow
      icon={ChartColumn}
      title={t('analytics.title')}
      subtitle={t('analytics.subtitle')}
      isOn={isOn}
      onToggle={(analyticsEnabled) => updatePreferences({ analyticsEnabled })}
    />
  );
}
