import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBackdropSource } from '../../components/backdrop-sources';
import { getCityName } from '../../i18n/place-names';
import { useLanguage } from '../../i18n/use-language';
import { useLocations } from '../../locations/use-locations';
import { layout, useIsCompactHeight, useScreenPadding } from '../../ui/layout';
import { Text } from '../../ui/text';
import { applyOpacity, colors, sizes, spacing } from '../../ui/theme';
import type { PaywallRequest } from './use-paywall-request';

const FADE_COLORS = [
  applyOpacity(colors.background, 'none'),
  applyOpacity(colors.background, 'veil'),
  colors.background,
] as const;

const STATUS_BAR_SCRIM_COLORS = [
  applyOpacity(colors.background, 'outline'),
  applyOpacity(colors.background, 'none'),
] as const;

/** The city that the user asked for, the plan's name and the reason. It takes the spare height. */
export function PaywallHero({ reason, location }: PaywallRequest) {
  const { t } = useTranslation('billing');
  const language = useLanguage();
  const { selected } = useLocations();
  const padding = useScreenPadding(true);
  const variant = useIsCompactHeight() ? 'sheetTitle' : 'display';

  return (
    <View style={[styles.hero, { paddingTop: padding.top }]}>
      <Image
        accessibilityLabel=""
        source={getBackdropSource(reason === 'lapse' ? selected : location)}
        contentPosition={{ top: '24%' }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={STATUS_BAR_SCRIM_COLORS}
        style={[styles.statusBarScrim, { height: padding.top + sizes.touchTarget }]}
      />
      <LinearGradient colors={FADE_COLORS} locations={[0, 0.5, 1]} style={styles.fade}>
        <View style={[layout.column, styles.texts]}>
          <Text role="heading" variant={variant}>
            <Trans
              t={t}
              i18nKey="title"
              components={{ plus: <Text variant={variant} tone="warning" /> }}
            />
          </Text>
          <Text tone="secondary">
            {t(`reason.${reason}`, { city: location && getCityName(location.city, language) })}
          </Text>
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'flex-end' },
  statusBarScrim: { position: 'absolute', top: 0, width: '100%' },
  // The padding keeps the title below the close button.
  fade: { paddingTop: sizes.row },
  texts: { gap: spacing.xxs },
});
