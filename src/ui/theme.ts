import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0E1317',
  surface: '#181E22',
  surfaceRaised: '#232B31',
  surfaceOverArtwork: '#151D23F0',
  border: '#FFFFFF1F',
  separator: '#FFFFFF12',
  track: '#FFFFFF1F',
  scrim: '#000000A6',
  text: '#F2F5F6',
  secondary: '#B9C2C6',
  muted: '#97A4AB',
  accent: '#5AD7EA',
  onAccent: '#04161A',
  success: '#5BDCA8',
  warning: '#F4C76B',
  danger: '#FF9AA5',
} as const;

/** The colours that text and icons may take. */
export type Tone =
  'text' | 'secondary' | 'muted' | 'accent' | 'onAccent' | 'success' | 'warning' | 'danger';

export const opacity = {
  none: 0,
  faint: 0.06,
  tint: 0.14,
  glow: 0.26,
  disabled: 0.45,
  outline: 0.5,
  pressed: 0.7,
  veil: 0.84,
} as const;

/** `color` must be opaque, in #RRGGBB form. */
export function applyOpacity(color: string, level: keyof typeof opacity): string {
  const alpha = Math.round(opacity[level] * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  row: 10,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { field: 12, button: 14, card: 16, overArtwork: 20, round: 999 } as const;

export const sizes = {
  border: 1,
  ring: 2,
  halo: 9,
  meter: 5,
  loadBar: 32,
  touchTarget: 44,
  field: 48,
  button: 54,
  row: 60,
  heroDisc: 76,
  connectButton: 192,
  connectButtonCompact: 152,
  connectCaptionTop: 128,
  connectCaptionTopCompact: 94,
  homeControls: 300,
  homeControlsCompact: 296,
  illustrationWidth: 200,
  illustrationHeight: 160,
  maxContentWidth: 560,
} as const;

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 32, xl: 44, hero: 52 } as const;
export const ICON_STROKE_WIDTH = 1.75;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  sheetTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  wordmark: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: 6 },
  wordmarkNarrow: { fontSize: 16, lineHeight: 24, fontWeight: '700', letterSpacing: 4 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  input: { fontSize: 16 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** Body text grows to twice its size, and titles less, as in the systems' own text styles. */
export const maxFontScales: Record<keyof typeof typography, number> = {
  display: 1.25,
  sheetTitle: 1.35,
  title: 1.6,
  wordmark: 1,
  wordmarkNarrow: 1,
  heading: 1.8,
  row: 2,
  input: 2,
  body: 2,
  label: 2,
  caption: 2,
  captionStrong: 2,
};

/** The largest font scale for text whose container cannot grow. */
export const FIXED_TEXT_MAX_SCALE = 1.1;

export const durationsMs = {
  fade: 240,
  crossFade: 600,
  pulse: 900,
  spin: 1100,
  toast: 4000,
} as const;
