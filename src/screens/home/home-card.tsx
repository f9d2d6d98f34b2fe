import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type Props = {
  label: string;
  onPress: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A button that stays legible over artwork. */
export function HomeCard({ label, onPress, children, style }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.overArtwork,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceOverArtwork,
  },
});
