import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../ui/theme';

export function PageDots({ index, pageCount }: { index: number; pageCount: number }) {
  const { t } = useTranslation('onboarding');
  return (
    <View
      accessible
      role="img"
      aria-label={t('step', { number: index + 1, total: pageCount })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.current]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.screen },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  current: { width: spacing.xl, backgroundColor: colors.accent },
});
