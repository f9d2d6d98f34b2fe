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

type GroupItemProps = { index: number; itemCount: number; children: ReactNode };

/** One row's part of a card. A virtualized list uses it directly. */
export function GroupItem({ index, itemCount, children }: GroupItemProps) {
  const isLast = index === itemCount - 1;
  return (
    <View
      style={[styles.item, index === 0 ? styles.first : styles.separator, isLast && styles.last]}
    >
      {children}
    </View>
  );
}

type Props = { title?: string; footer?: string; children: ReactNode };

/** Rows on one card, with a separator between each two. */
export function Group({ title, footer, children }: Props) {
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <View>
        {Children.map(rows, (row, index) => (
          <GroupItem index={index} itemCount={rows.length}>
            {row}
          </GroupItem>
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
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
  separator: { borderTopWidth: sizes.border, borderTopColor: colors.separator },
  note: { paddingHorizontal: spacing.xs },
});
