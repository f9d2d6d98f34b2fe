import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { layout, useScreenPadding } from '../../ui/layout';
import { sizes } from '../../ui/theme';
import { useKillSwitchHint } from './use-kill-switch-hint';

export function StoreUnreachable() {
  const { t } = useTranslation('billing');
  const padding = useScreenPadding(true);
  const hint = useKillSwitchHint();
  return (
    <View
      style={[layout.column, styles.container, { paddingTop: padding.top + sizes.touchTarget }]}
    >
      <EmptyState
        illustration="storeUnreachable"
        title={t('outcomes.storeUnreachable.title')}
        message={hint?.message ?? t('outcomes.storeUnreachable.message')}
      >
        {hint && <TextButton {...hint.action} />}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
