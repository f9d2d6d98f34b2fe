import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from './theme';

const COMPACT_HEIGHT = 700;
const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

export const layout = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  /** The screen margin, and a centred column on a tablet. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
});

/** The padding that keeps content clear of the status bar and the home indicator. */
export function useScreenPadding(isSheet = false): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  // An iOS sheet starts below the status bar; an Android modal covers it.
  const topInset = isSheet && Platform.OS === 'ios' ? spacing.lg : insets.top;
  return { top: topInset + spacing.sm, bottom: Math.max(insets.bottom + spacing.xs, spacing.lg) };
}

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}

/** True when text is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
