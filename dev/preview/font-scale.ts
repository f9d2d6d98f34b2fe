import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

declare global {
  /** Simulates the system's text size in a browser: `setFontScale(2)` is 200%. */
  var setFontScale: (fontScale: number) => void;
}

type ForwardRefComponent = { render: (props: TextProps, ref: unknown) => ReactNode };

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: TextProps) {
  if (!allowFontScaling) return null;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const fontScale = 'var(--font-scale, 1)';
  const factor = maxFontSizeMultiplier ? `min(${fontScale}, ${maxFontSizeMultiplier})` : fontScale;
  return {
    fontSize: fontSize && `calc(${fontSize}px * ${factor})`,
    lineHeight: lineHeight && `calc(${lineHeight}px * ${factor})`,
  };
}

function applyFontScale(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = (props, ref) =>
    render({ ...props, style: [props.style, getScaledStyle(props)] } as TextProps, ref);
}

/** react-native-web fixes the font scale at 1 and ignores `maxFontSizeMultiplier`. */
export function installFontScaleControl(): void {
  let currentScale = 1;
  applyFontScale(Text as unknown as ForwardRefComponent);
  applyFontScale(TextInput as unknown as ForwardRefComponent);
  // This listener is the first, so useWindowDimensions receives the changed value.
  Dimensions.addEventListener('change', () =>
    Object.assign(Dimensions.get('window'), { fontScale: currentScale }),
  );

  globalThis.setFontScale = (fontScale) => {
    currentScale = fontScale;
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}
