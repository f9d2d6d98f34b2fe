import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { useIsLargeText } from './layout';
import { Text } from './text';
import { sizes, spacing, type Tone } from './theme';
import { Toggle } from './toggle';
import { Touchable } from './touchable';

type ContentProps = {
  title: string;
  subtitle?: string;
  /** Shown at the end of the title's line, or below it when both do not fit. */
  value?: string;
  /** Shown in the same way on the subtitle's line. */
  detail?: ReactNode;
  icon?: LucideIcon;
  /** Of the icon. `danger` colours the title too. */
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

function RowContent(props: ContentProps) {
  const { title, subtitle, value, detail, icon, tone, leading, trailing } = props;
  // Large text needs the width of the icon, which only decorates.
  const isLargeText = useIsLargeText();
  return (
    <>
      {icon ? !isLargeText && <Icon glyph={icon} tone={tone ?? 'accent'} /> : leading}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="row" tone={tone === 'danger' ? tone : 'text'} style={styles.wrapping}>
            {title}
          </Text>
          {value !== undefined && (
            <Text tone="secondary" style={styles.wrapping}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <View style={styles.line}>
            <Text variant="caption" tone="muted" style={styles.wrapping}>
              {subtitle}
            </Text>
            {detail}
          </View>
        )}
      </View>
      {trailing}
    </>
  );
}

/** A row that is not itself a control. */
export function Row(props: ContentProps) {
  return (
    <View accessible={!props.trailing} style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

type ActionRowProps = ContentProps & { onPress: () => void; disabled?: boolean };

export function ActionRow({ onPress, disabled, ...content }: ActionRowProps) {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      <RowContent {...content} />
    </Touchable>
  );
}

/** A row that opens another screen. */
export function LinkRow(props: Omit<ActionRowProps, 'trailing'>) {
  const chevron = <Icon glyph={ChevronRight} size="sm" tone="muted" isDirectional />;
  return <ActionRow {...props} trailing={chevron} />;
}

type RadioRowProps = ContentProps & {
  isSelected: boolean;
  onPress: () => void;
  /** Replaces the visible text for screen readers. */
  label?: string;
};

/** Shows a check mark while selected, unless `trailing` replaces it. */
export function RadioRow({ isSelected, onPress, label, ...content }: RadioRowProps) {
  const checkMark = isSelected && <Icon glyph={Check} tone="accent" />;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent trailing={checkMark} {...content} />
    </Touchable>
  );
}

type SwitchRowProps = ContentProps & { isOn: boolean; onToggle: (isOn: boolean) => void };

export function SwitchRow({ isOn, onToggle, ...content }: SwitchRowProps) {
  const isStacked = useIsLargeText();
  return (
    <Toggle
      label={content.title}
      hint={content.subtitle}
      value={isOn}
      onValueChange={onToggle}
      style={[styles.row, isStacked && styles.stacked]}
    >
      <View style={isStacked ? styles.fullWidthContent : styles.content}>
        <RowContent {...content} />
      </View>
    </Toggle>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.row,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fullWidthContent: { width: '100%', flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrapping: { flexShrink: 1 },
});
