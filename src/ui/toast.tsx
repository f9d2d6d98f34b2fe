import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { create } from 'zustand';

import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { applyOpacity, colors, durationsMs, radius, sizes, spacing } from './theme';
import { announceMessage } from './use-announcement';

type Toast = { message: string; tone: 'success' | 'danger' };

const useToast = create<Toast | null>(() => null);
let dismissalTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToast.setState({ message, tone }, true);
  announceMessage(message);
  clearTimeout(dismissalTimer);
  dismissalTimer = setTimeout(() => useToast.setState(null, true), durationsMs.toast);
}

function ToastCard({ message, tone }: Toast) {
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.card, { borderColor: applyOpacity(colors[tone], 'outline') }]}
    >
      <Icon glyph={tone === 'success' ? CircleCheck : CircleAlert} tone={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

/**
 * Shows the toast over the screen's header, clear of the main actions and the keyboard. Each screen
 * has its own host, because a native sheet covers everything in the root view.
 */
export function ToastHost({ top }: { top: number }) {
  const toast = useToast();
  const isFocused = useIsFocused();
  return (
    <View style={[layout.column, styles.host, { top: top - spacing.xs }]}>
      {toast && isFocused && <ToastCard {...toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', paddingHorizontal: spacing.md, pointerEvents: 'none' },
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 ${spacing.sm}px ${spacing.xl}px ${colors.scrim}`,
  },
  message: { flex: 1 },
});
