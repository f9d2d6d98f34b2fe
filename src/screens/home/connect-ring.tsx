import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { applyOpacity, colors, durationsMs, opacity, radius, sizes } from '../../ui/theme';
import { useAnimatedProgress } from '../../ui/use-animated-progress';

const ARC_FRACTION = 0.28;
const PULSE_GROWTH = 0.45;

type RingProps = { color: string; diameter: number };

function createSpin(): number {
  return withRepeat(withTiming(1, { duration: durationsMs.spin, easing: Easing.linear }), -1);
}

function createPulse(): number {
  return withTiming(1, { duration: durationsMs.pulse, easing: Easing.out(Easing.cubic) });
}

function RotatingArc({ color, diameter }: RingProps) {
  const progress = useAnimatedProgress(createSpin);
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));
  const arcRadius = diameter / 2 - sizes.ring;
  const circumference = 2 * Math.PI * arcRadius;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <Svg width={diameter} height={diameter}>
        <Circle
          cx={diameter / 2}
          cy={diameter / 2}
          r={arcRadius}
          fill="none"
          stroke={color}
          strokeWidth={2 * sizes.ring}
          strokeLinecap="round"
          strokeDasharray={[circumference * ARC_FRACTION, circumference]}
        />
      </Svg>
    </Animated.View>
  );
}

function SinglePulse({ color }: { color: string }) {
  const progress = useAnimatedProgress(createPulse);
  const expansion = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + progress.get() * PULSE_GROWTH }],
  }));
  return <Animated.View style={[styles.ring, { borderColor: color }, expansion]} />;
}

type Props = RingProps & { motion: 'none' | 'spin' | 'pulse' };

/** The connect button's disc, outline and halo. */
export function ConnectRing({ color, diameter, motion }: Props) {
  const haloColor = applyOpacity(color, 'tint');
  const haloStyle = {
    borderColor: motion === 'spin' ? applyOpacity(color, 'glow') : color,
    boxShadow: `0 0 0 ${sizes.halo}px ${haloColor}, 0 0 ${diameter / 4}px ${applyOpacity(color, 'glow')}`,
  };
  return (
    <View aria-hidden style={styles.disc}>
      <Svg width={diameter} height={diameter}>
        <Defs>
          <RadialGradient id="connect-glow" cx="50%" cy="12%" r="70%">
            <Stop offset={0} stopColor={color} stopOpacity={opacity.glow} />
            <Stop offset={1} stopColor={color} stopOpacity={opacity.none} />
          </RadialGradient>
        </Defs>
        <Circle cx={diameter / 2} cy={diameter / 2} r={diameter / 2} fill="url(#connect-glow)" />
      </Svg>
      <View style={[styles.ring, haloStyle]} />
      {motion === 'spin' && <RotatingArc color={color} diameter={diameter} />}
      {motion === 'pulse' && <SinglePulse color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.background, 'veil'),
  },
  ring: { position: 'absolute', inset: 0, borderRadius: radius.round, borderWidth: sizes.ring },
});
