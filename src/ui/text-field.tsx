import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './icon';
import { useIsLargeText } from './layout';
import { Text } from './text';
import { colors, maxFontScales, radius, sizes, spacing, typography } from './theme';
import { useAnnouncement } from './use-announcement';

type InputProps = TextInputProps & {
  label: string;
  icon?: LucideIcon;
  isInvalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

/** A text box whose `label` is for screen readers only. */
export function Input({ label, icon, isInvalid, trailing, style, onBlur, ...props }: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.box,
        !trailing && styles.withoutTrailing,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && !isLargeText && <Icon glyph={icon} size="sm" tone="muted" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={maxFontScales.input}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

type TextFieldProps = InputProps & { hint?: string; error?: string };

/** An Input with its label above, and its error or hint below. */
export function TextField({ hint, error, ...props }: TextFieldProps) {
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" tone="secondary" style={styles.note}>
        {props.label}
      </Text>
      <Input isInvalid={error !== undefined} accessibilityHint={note} {...props} />
      {note !== undefined && (
        <Text variant="caption" tone={error ? 'danger' : 'muted'} style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radius.field,
    borderWidth: sizes.border,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  withoutTrailing: { paddingEnd: spacing.lg },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    color: colors.text,
    textAlign: 'start',
  },
});
