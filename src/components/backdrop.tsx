import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsCompactHeight } from '../ui/layout';
import { applyOpacity, colors, durationsMs } from '../ui/theme';

const SCRIM_COLORS = [
  applyOpacity(colors.background, 'outline'),
  applyOpacity(colors.background, 'none'),
  applyOpacity(colors.background, 'none'),
  applyOpacity(colors.background, 'veil'),
] as const;

/** Fills its parent with artwork, cross-fades when `source` changes, and dims it behind text. */
export function Backdrop({ source }: { source: number }) {
  const isMotionReduced = useReducedMotion();
  // The share of the overflow that is cut from the sky; a short phone needs the skyline higher.
  const skyCrop = useIsCompactHeight() ? '45%' : '20%';
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        accessibilityLabel=""
        source={source}
        contentPosition={{ top: skyCrop, left: '50%' }}
        transition={isMotionReduced ? 0 : durationsMs.crossFade}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={[0, 0.24, 0.55, 0.92]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
