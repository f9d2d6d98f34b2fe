import { selectionAsync } from 'expo-haptics';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Alias } from '../../aliases/alias';
import { isolateLeftToRight } from '../../i18n/direction-marks';
import { useLanguage } from '../../i18n/use-language';
import { IconButton } from '../../ui/button';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { Icon } from '../../ui/icon';
import { useIsLargeText } from '../../ui/layout';
import { SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { colors, opacity, radius, sizes, spacing } from '../../ui/theme';
import { Toggle } from '../../ui/toggle';
import { Touchable } from '../../ui/touchable';
import { AliasAddress } from './alias-address';
import { copyAlias } from './copy-alias';
import { useAliasActions } from './use-alias-actions';

export function AliasCard({ alias }: { alias: Alias }) {
  const { t } = useTranslation('aliases');
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { isEnabled, setEnabled, isDeleting, choices } = useAliasActions(alias);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = alias.label || t('card.unlabelled');
  const name = alias.label || alias.alias;

  function openMenu() {
    void selectionAsync();
    setIsMenuOpen(true);
  }

  return (
    <>
      {/* Only widens the long press to the whole card; the controls inside carry the roles. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={openMenu}
        style={[styles.card, isDeleting && styles.deleting]}
      >
        <View style={[styles.line, isLargeText && styles.wrapping]}>
          <Text
            variant="heading"
            tone={isEnabled ? 'text' : 'muted'}
            style={isLargeText ? styles.fullWidth : styles.flexible}
          >
            {title}
          </Text>
          <View style={styles.menuButton}>
            <IconButton
              isInline
              icon={Ellipsis}
              label={t('card.actions', { name })}
              onPress={openMenu}
            />
          </View>
          <Toggle label={t('card.toggle', { name })} value={isEnabled} onValueChange={setEnabled} />
        </View>
        <Touchable
          aria-label={t('card.copy', { address: alias.alias })}
          accessibilityActions={choices.map(({ title }) => ({ name: title, label: title }))}
          onAccessibilityAction={({ nativeEvent }) =>
            choices.find(({ title }) => title === nativeEvent.actionName)?.onPress()
          }
          onPress={() => copyAlias(alias)}
          onLongPress={openMenu}
          style={[styles.line, styles.address]}
        >
          <AliasAddress address={alias.alias} tone={isEnabled ? 'accent' : 'muted'} />
          <Icon glyph={Copy} size="sm" tone="secondary" />
        </Touchable>
        <View style={styles.footer}>
          {!isLargeText && (
            <Icon glyph={isEnabled ? CornerDownRight : Ban} size="xs" tone="muted" isDirectional />
          )}
          <Text variant="caption" tone="muted" style={styles.flexible}>
            {t(isEnabled ? 'card.forwardsTo' : 'card.disabled', { address: alias.destination })}
          </Text>
        </View>
      </Pressable>
      {isMenuOpen && (
        <ChoiceSheet
          title={title}
          message={isolateLeftToRight(alias.alias, language)}
          choices={choices}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

export function AliasCardSkeleton() {
  return (
    <View style={styles.card}>
      <View style={styles.line}>
        <SkeletonBlock width="35%" />
      </View>
      <View style={[styles.line, styles.address]}>
        <SkeletonBlock width="75%" />
      </View>
      <View style={styles.footer}>
        <SkeletonBlock width="45%" height={spacing.sm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  deleting: { opacity: opacity.disabled, pointerEvents: 'none' },
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  fullWidth: { width: '100%' },
  flexible: { flex: 1, paddingVertical: spacing.xs },
  address: {
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  menuButton: { marginHorizontal: -spacing.xs },
});
