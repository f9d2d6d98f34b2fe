import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBackdropSource } from '../../components/backdrop-sources';
import { getCityName } from '../../i18n/place-names';
import { useLanguage } from '../../i18n/use-language';
import { useLocations } from '../../locations/use-locations';
import { layout, useIsCompactHeight, useIsLargeText, useScreenPadding } from '../../ui/layout';
import { Text } from '../../ui/text';
import { applyOpacity, colors, sizes, spacing } from '../../ui/theme';
import type { PaywallRequest } from './use-paywall-request';

const VEIL_COLOR = applyOpacity(colors.background, 'veil');
const FADE_COLORS = [applyOpacity(colors.background, 'none'), VEIL_COLOR] as const;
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
  // A title of regular size fits beside the close button.
  const mayOverlapHeader = !useIsLargeText();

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
      <LinearGradient
        colors={FADE_COLORS}
        style={[styles.fade, mayOverlapHeader && styles.overlapping]}
      />
      <LinearGradient colors={[VEIL_COLOR, colors.background]}>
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
  fade: { height: sizes.row },
  overlapping: { marginTop: -sizes.touchTarget },
  texts: { gap: spacing.xxs },
});
