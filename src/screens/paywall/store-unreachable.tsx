import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { layout, useScreenPadding } from '../../ui/layout';
import { sizes } from '../../ui/theme';
import { useConnectionActions, useHomeNotice } from '../../vpn/use-connection';

/** After a lapse the kill switch blocks the store too, so the way out is a free location. */
export function StoreUnreachable() {
  const { t } = useTranslation('billing');
  const { connectTo } = useConnectionActions();
  const padding = useScreenPadding(true);
  const notice = useHomeNotice();
  const isBlockedByLapse = notice?.kind === 'subscriptionLapsed' && notice.isTrafficBlocked;
  return (
    <View
      style={[layout.column, styles.container, { paddingTop: padding.top + sizes.touchTarget }]}
    >
      <EmptyState
        illustration="storeUnreachable"
        title={t('outcomes.storeUnreachable.title')}
        message={t(isBlockedByLapse ? 'blockedByKillSwitch' : 'outcomes.storeUnreachable.message')}
      >
        {isBlockedByLapse && (
          <TextButton label={t('useFreeLocation')} onPress={() => connectTo(null)} />
        )}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
