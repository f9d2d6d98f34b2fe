import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsEntitled } from '../../billing/use-is-entitled';
import { Wordmark } from '../../components/wordmark';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { applyOpacity, colors, radius, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function PlanBadge() {
  const { t } = useTranslation('home');
  const isEntitled = useIsEntitled();
  const plan = isEntitled ? 'plus' : 'free';
  return (
    <Touchable
      aria-label={t(`plan.${plan}Label`)}
      onPress={() => router.navigate(isEntitled ? '/settings' : '/paywall?reason=upgrade')}
      style={styles.badgeTarget}
    >
      <View style={[styles.badge, isEntitled && styles.plusBadge]}>
        <Text
          variant="captionStrong"
          tone={isEntitled ? 'warning' : 'text'}
          allowFontScaling={false}
        >
          {t(`plan.${plan}`)}
        </Text>
      </View>
    </Touchable>
  );
}

export function HomeHeader() {
  const { t } = useTranslation('settings');
  return (
    <View style={styles.header}>
      <View style={styles.start}>
        <PlanBadge />
      </View>
      <Wordmark />
      <View style={styles.end}>
        <IconButton
          icon={Settings}
          label={t('title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  badgeTarget: { justifyContent: 'center' },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceOverArtwork,
  },
  plusBadge: { borderColor: applyOpacity(colors.warning, 'outline') },
});
