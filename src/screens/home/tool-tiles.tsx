import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAliases } from '../../aliases/use-aliases';
import { PROTECTION_STYLES } from '../../components/protection-style';
import { useGeoIp } from '../../geoip/use-geoip';
import { Icon } from '../../ui/icon';
import { useIsLargeText, useIsNarrow } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing, type Tone } from '../../ui/theme';
import { HomeCard } from './home-card';

type TileProps = { icon: LucideIcon; title: string; value: string; tone?: Tone; href: string };

function Tile({ icon, title, value, tone, href }: TileProps) {
  const isNarrow = useIsNarrow();
  return (
    <HomeCard
      label={`${title}, ${value}`}
      onPress={() => router.navigate(href)}
      style={styles.tile}
    >
      {!isNarrow && <Icon glyph={icon} size="sm" tone={tone ?? 'accent'} />}
      <View style={styles.texts}>
        <Text variant="caption" tone="muted">
          {title}
        </Text>
        <Text variant="label" tone={tone}>
          {value}
        </Text>
      </View>
    </HomeCard>
  );
}

function GeoIpTile() {
  const { t } = useTranslation('geoip');
  const { protection } = useGeoIp();
  return (
    <Tile
      icon={Globe}
      title={t('title')}
      value={t(`protection.${protection}`)}
      tone={PROTECTION_STYLES[protection].tone}
      href="/geoip"
    />
  );
}

function AliasesTile() {
  const { t } = useTranslation(['home', 'aliases']);
  const count = useAliases().aliases?.length;

  function getValue(): string {
    if (count === undefined) return t('aliases.unknown');
    return count === 0 ? t('aliases.none') : t('aliases:count', { count });
  }

  return <Tile icon={AtSign} title={t('aliases:title')} value={getValue()} href="/aliases" />;
}

export function ToolTiles() {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.tiles, !isStacked && styles.sideBySide]}>
      <View style={!isStacked && styles.half}>
        <GeoIpTile />
      </View>
      <View style={!isStacked && styles.half}>
        <AliasesTile />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  tile: { flexGrow: 1, gap: spacing.sm, paddingEnd: spacing.sm },
  texts: { flex: 1 },
});
