import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';

import { Button } from './button';
import { Group } from './group';
import { layout, useScreenPadding } from './layout';
import { ActionRow } from './row';
import { Text } from './text';
import { colors, radius, sizes, spacing, type Tone } from './theme';

export type Choice = {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
};

type Props = {
  title: string;
  message?: string;
  choices: Choice[];
  /** Called on dismissal, and before a choice's `onPress`. */
  onClose: () => void;
};

/** A bottom sheet of actions, open while it is mounted. A system alert holds only three. */
export function ChoiceSheet({ title, message, choices, onClose }: Props) {
  const { t } = useTranslation();
  const padding = useScreenPadding();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={[styles.overlay, { paddingTop: padding.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View entering={SlideInDown} style={[layout.column, styles.sheet]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: padding.bottom }]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message !== undefined && <Text tone="secondary">{message}</Text>}
            </View>
            <Group>
              {choices.map(({ onPress, ...choice }) => (
                <ActionRow
                  key={choice.title}
                  {...choice}
                  onPress={() => {
                    onClose();
                    onPress();
                  }}
                />
              ))}
            </Group>
            <Button variant="secondary" label={t('cancel')} onPress={onClose} />
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.overArtwork,
    borderTopEndRadius: radius.overArtwork,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xl },
  header: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
