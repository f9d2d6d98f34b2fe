import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, type Tone } from './theme';

type Props = { ratio: number; width: number; tone?: Tone };

/** A bar filled to `ratio` (0 to 1). It is decorative: the caller states the value in text. */
export function Meter({ ratio, width, tone = 'accent' }: Props) {
  return (
    <View aria-hidden style={[styles.track, { width }]}>
      <View style={[styles.fill, { width: ratio * width, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.meter, borderRadius: radius.round, backgroundColor: colors.track },
  fill: { height: sizes.meter, borderRadius: radius.round },
});
