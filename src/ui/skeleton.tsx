import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, withRepeat, withTiming } from 'react-native-reanimated';

import { Group } from './group';
import { colors, durationsMs, iconSizes, opacity, radius, sizes, spacing } from './theme';
import { useAnimatedProgress } from './use-animated-progress';

function createPulse(): number {
  return withRepeat(withTiming(1, { duration: durationsMs.pulse }), -1, true);
}

/** Pulses its children, and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const progress = useAnimatedProgress(createPulse);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() * opacity.disabled }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type BlockProps = { width: DimensionValue; height?: number };

export function SkeletonBlock({ width, height = spacing.md }: BlockProps) {
  return <View style={[styles.block, { width, height }]} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <Group>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={iconSizes.lg} height={iconSizes.lg} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="30%" height={spacing.sm} />
          </View>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  block: { borderRadius: radius.round, backgroundColor: colors.track },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
});
