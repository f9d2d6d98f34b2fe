import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { colors, radius, sizes, spacing } from './theme';

export function GroupTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="caption" tone="secondary" style={styles.note}>
      {children}
    </Text>
  );
}

type Props = { title?: string; footer?: string; children: ReactNode };

/** Rows on one card, with a separator between each two. */
export function Group({ title, footer, children }: Props) {
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.separator}>{row}</View>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  separator: { borderTopWidth: sizes.border, borderTopColor: colors.separator },
  note: { paddingHorizontal: spacing.xs },
});
