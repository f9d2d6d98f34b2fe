import { Host, Switch } from '@expo/ui';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from './theme';
import { Touchable } from './touchable';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** Shown before the switch, and part of its touch target. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The platform's switch. The enclosing control takes the touches and carries the switch role. */
export function Toggle({ label, hint, value, onValueChange, children, style }: Props) {
  function toggleValue() {
    void selectionAsync();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={toggleValue}
      style={[styles.control, style]}
    >
      {children}
      <View aria-hidden style={styles.indicator}>
        <Host matchContents ignoreSafeArea="all" colorScheme="dark" seedColor={colors.accent}>
          <Switch value={value} onValueChange={onValueChange} />
        </Host>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  indicator: { pointerEvents: 'none' },
});
