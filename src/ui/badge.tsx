import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { applyOpacity, colors, radius, spacing, type Tone } from './theme';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[tone], 'tint') }]}>
      <Text variant="captionStrong" tone={tone} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
});
