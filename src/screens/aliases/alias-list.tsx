import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_ALIAS_COUNT, type Alias } from '../../aliases/alias';
import { useNetwork } from '../../network/use-network';
import { Meter } from '../../ui/meter';
import { Notice } from '../../ui/notice';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/theme';
import { AliasCard, AliasCardSkeleton } from './alias-card';

const METER_WIDTH = 2 * sizes.loadBar;

type NoticeProps = { hasFailed: boolean; onRetry: () => void };

/** Says why the aliases on screen may differ from the server's. */
export function StaleListNotice({ hasFailed, onRetry }: NoticeProps) {
  const { t } = useTranslation(['aliases', 'common']);
  if (!useNetwork().isOnline) {
    return (
      <Notice
        icon={WifiOff}
        tone="warning"
        title={t('offline.title')}
        message={t('offline.stale')}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice
      icon={CircleAlert}
      tone="warning"
      title={t('failed.title')}
      message={t('failed.stale')}
      actions={[{ label: t('common:retry'), onPress: onRetry }]}
    />
  );
}

export function AliasList({ aliases }: { aliases: Alias[] }) {
  const { t } = useTranslation('aliases');
  const isFull = aliases.length >= MAX_ALIAS_COUNT;
  return (
    <View style={styles.list}>
      <View style={styles.usage}>
        <Text variant="caption" tone={isFull ? 'warning' : 'secondary'} style={styles.usageText}>
          {t('usage', { used: aliases.length, limit: MAX_ALIAS_COUNT })}
        </Text>
        <Meter
          ratio={aliases.length / MAX_ALIAS_COUNT}
          width={METER_WIDTH}
          tone={isFull ? 'warning' : 'accent'}
        />
      </View>
      {/* Newest first, so that a new alias is in view. */}
      {[...aliases].reverse().map((alias) => (
        <AliasCard key={alias.id} alias={alias} />
      ))}
      <Text variant="caption" tone="muted" style={styles.hint}>
        {t('hint')}
      </Text>
    </View>
  );
}

export function AliasListSkeleton() {
  return (
    <Skeleton>
      <View style={styles.usage}>
        <SkeletonBlock width="30%" />
      </View>
      <View style={styles.list}>
        <AliasCardSkeleton />
        <AliasCardSkeleton />
        <AliasCardSkeleton />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  usage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  usageText: { flex: 1 },
  hint: { paddingHorizontal: spacing.xs },
});
