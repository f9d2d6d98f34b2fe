import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDirection } from '../i18n/languages';
import {
  applyOpacity,
  colors,
  ICON_STROKE_WIDTH,
  iconSizes,
  radius,
  sizes,
  type Tone,
} from './theme';

type Props = {
  glyph: LucideIcon;
  size?: keyof typeof iconSizes;
  tone?: Tone;
  isFilled?: boolean;
  /** The glyph points along the reading direction, so it mirrors in right-to-left languages. */
  isDirectional?: boolean;
};

export function Icon({ glyph: Glyph, size = 'md', tone = 'text', isFilled, isDirectional }: Props) {
  const { i18n } = useTranslation();
  const isMirrored = isDirectional && getDirection(i18n.language) === 'rtl';
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph
        size={iconSizes[size]}
        color={colors[tone]}
        fill={isFilled ? colors[tone] : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}

type IconDiscProps = { glyph: LucideIcon; size?: 'lg' | 'hero'; tone?: Tone };

/** An icon on a tinted circle. */
export function IconDisc({ glyph, size = 'lg', tone = 'accent' }: IconDiscProps) {
  const diameter = size === 'lg' ? iconSizes.lg : sizes.heroDisc;
  const discStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: applyOpacity(colors[tone], 'tint'),
  };
  return (
    <View style={[styles.disc, discStyle]}>
      <Icon glyph={glyph} tone={tone} size={size === 'lg' ? 'sm' : 'lg'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
