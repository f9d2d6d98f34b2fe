import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Icon } from './icon';
import { Text } from './text';
import { colors, radius, sizes, spacing } from './theme';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 4000;

type Toast = { message: string; tone: 'success' | 'danger' };

const useToast = create<Toast | null>(() => null);

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToast.setState({ message, tone }, true);
}

function ToastCard({ toast }: { toast: Toast }) {
  useAnnouncement(toast.message);
  useEffect(() => {
    const timer = setTimeout(() => useToast.setState(null, true), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.card}>
      <Icon glyph={toast.tone === 'success' ? CircleCheck : CircleAlert} tone={toast.tone} />
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

/** Each screen has its own host, because a native sheet covers everything in the root view. */
export function ToastHost() {
  const toast = useToast();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: insets.bottom + sizes.button + spacing.xxl }]}>
      {toast && isFocused && <ToastCard toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    start: spacing.screen,
    end: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.overArtwork,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flexShrink: 1 },
});
