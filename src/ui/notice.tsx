import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { TextButton } from './button';
import { Icon } from './icon';
import { useIsLargeText } from './layout';
import { Text } from './text';
import { applyOpacity, colors, radius, sizes, spacing, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

export type NoticeProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  actions?: { label: string; onPress: () => void }[];
};

/** An inline banner: what happened, and the next steps. */
export function Notice({ icon, tone, title, message, actions = [] }: NoticeProps) {
  useAnnouncement(title);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.notice, { borderColor: applyOpacity(colors[tone], 'outline') }]}>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon glyph={icon} tone={tone} size="sm" />
        </View>
      )}
      <View style={styles.content}>
        <Text variant="label">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} align="start" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.overArtwork,
    borderWidth: sizes.border,
    backgroundColor: colors.surfaceOverArtwork,
  },
  icon: { paddingTop: sizes.border },
  content: { flex: 1, gap: spacing.xxs },
  // The buttons' touch targets already pad them vertically.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.screen,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
