import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc } from '../../ui/icon';
import { useIsCompactHeight } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const BENEFITS = [
  { name: 'locations', icon: Globe },
  { name: 'aliases', icon: AtSign },
  { name: 'speed', icon: Zap },
] as const;

export function BenefitList() {
  const { t } = useTranslation('billing');
  const isCompact = useIsCompactHeight();
  return (
    <View style={{ gap: isCompact ? spacing.xs : spacing.sm }}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          {isCompact ? <Icon glyph={icon} size="sm" tone="accent" /> : <IconDisc glyph={icon} />}
          <Text style={styles.text}>{t(`benefits.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
