import { Text as NativeText, type TextProps } from 'react-native';

import { colors, maxFontScales, typography, type Tone } from './theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: Tone;
  align?: 'start' | 'center' | 'end';
};

export function Text({ variant = 'body', tone = 'text', align = 'start', style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color: colors[tone], textAlign: align }, style]}
      {...props}
    />
  );
}
