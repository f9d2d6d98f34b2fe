import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { colors, opacity, radius, sizes, spacing, type Tone } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, tone: 'onAccent' },
  secondary: { backgroundColor: colors.surfaceRaised, tone: 'text' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  disabled?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
}: ButtonProps) {
  const { backgroundColor, tone } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon glyph={icon} size="sm" tone={tone} />}
      <Text variant="heading" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type TextButtonProps = {
  label: string;
  onPress: () => void;
  tone?: Tone;
  variant?: 'label' | 'caption';
  align?: 'start' | 'center';
  role?: 'button' | 'link';
  disabled?: boolean;
};

export function TextButton({
  label,
  tone = 'accent',
  variant = 'label',
  align = 'center',
  ...props
}: TextButtonProps) {
  return (
    <Touchable style={[styles.textButton, props.disabled && styles.disabled]} {...props}>
      <Text variant={variant} tone={tone} align={align}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDirectional?: boolean;
  /** Inside a row or a field: a muted icon without a circle. */
  isInline?: boolean;
};

export function IconButton({ icon, label, onPress, isDirectional, isInline }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.iconButton, !isInline && styles.circle]}
    >
      <Icon
        glyph={icon}
        size={isInline ? 'sm' : 'md'}
        tone={isInline ? 'muted' : 'text'}
        isDirectional={isDirectional}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: opacity.disabled },
  textButton: { flexShrink: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    borderRadius: radius.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceOverArtwork,
  },
});
