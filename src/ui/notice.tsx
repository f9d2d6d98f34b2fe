import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { TextButton } from './button';
import { Icon } from './icon';
import { useIsLargeText, useIsNarrow } from './layout';
import { Text } from './text';
import { applyOpacity, colors, iconSizes, radius, sizes, spacing, type Tone } from './theme';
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
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  // These actions may wrap. Dividers show each line as a row, whose height is the touch target's.
  const hasActionRows = actions.length > (isLargeText ? 1 : 2);
  return (
    <View style={[styles.notice, { borderColor: applyOpacity(colors[tone], 'outline') }]}>
      <View style={styles.header}>
        {!isLargeText && <Icon glyph={icon} tone={tone} size="sm" />}
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
      </View>
      <View style={!isNarrow && !isLargeText && !hasActionRows && styles.indented}>
        {message !== undefined && (
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        )}
        {actions.length > 0 && (
          <View style={[styles.actions, hasActionRows && styles.actionRows]}>
            {actions.map((action) => (
              <View key={action.label} style={[styles.action, hasActionRows && styles.divided]}>
                <TextButton align="start" {...action} />
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.overArtwork,
    borderWidth: sizes.border,
    backgroundColor: colors.surfaceOverArtwork,
  },
  header: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  indented: { paddingStart: iconSizes.sm + spacing.sm },
  // The buttons' touch targets already pad them vertically.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginEnd: -spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionRows: { marginTop: spacing.sm },
  action: { flexShrink: 1, paddingEnd: spacing.lg },
  divided: { flexGrow: 1, borderTopWidth: sizes.border, borderColor: colors.border },
});
