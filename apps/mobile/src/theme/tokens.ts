import { StyleSheet } from 'react-native';
import { MD3LightTheme, useTheme } from 'react-native-paper';

export const baseTheme = {
  ...MD3LightTheme,
  roundness: 5,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#0077aa',
    primaryContainer: '#c0e2ff',
    onPrimaryContainer: '#001e30',
    secondary: '#c08331',
    secondaryContainer: '#c0e2ff',
    onSecondaryContainer: '#001e30',
    background: '#f9fdff',
    onBackground: '#191c1e',
    surface: '#f9fdff',
    onSurface: '#191c1e',
    surfaceVariant: '#e0f0ff',
    onSurfaceVariant: '#41484d',
    surfaceDisabled: '#c7e0f7',
    onSurfaceDisabled: '#3a4955',
    outline: '#71787e',
    outlineVariant: '#c9d2d9',
    inverseSurface: '#2e3133',
    inverseOnSurface: '#edf1f6',
    inversePrimary: '#90ceff',
    backdrop: 'rgba(25, 35, 43, 0.45)',
    elevation: {
      level0: 'transparent',
      level1: '#f4f7fa',
      level2: '#edf1f6',
      level3: '#e7eff7',
      level4: '#e4ecf4',
      level5: '#e1e9f1',
    },
    /** For icons and fills. Small text in red takes `error`. */
    good: '#00a665',
    caution: '#ebac3e',
    bad: '#f23934',
    goodContainer: '#c9f0d9',
    cautionContainer: '#fcefda',
    onCautionContainer: '#45392e',
    badContainer: '#ffdad6',
    /** Translucent, so that they suit any tier's tint. */
    wash: 'rgba(25, 28, 30, 0.05)',
    hairline: 'rgba(25, 28, 30, 0.12)',
    veil: 'rgba(255, 255, 255, 0.88)',
  },
};
export type Theme = typeof baseTheme;
export type Colors = Theme['colors'];

/** For groups that have no colour of their own, such as bikes. */
export const SERIES_COLORS = [
  '#c95465',
  '#4a71b1',
  '#d2824e',
  '#856b5d',
  '#59894f',
  '#e0cc55',
  '#b273ac',
  '#80afad',
] as const;

export const SIZES = {
  cardRadius: 15,
  /** Between cards, and between a card and the screen's edge. */
  gap: 16,
  /** Inside a card. */
  inset: 12,
  touch: 44,
  column: 720,
} as const;

export const COLUMN = {
  width: '100%',
  maxWidth: SIZES.column,
  alignSelf: 'center',
  padding: SIZES.gap,
  gap: SIZES.gap,
} as const;

export const TYPE = StyleSheet.create({
  figure: { fontSize: 24, fontWeight: 'bold' },
  heading: { fontSize: 22, fontWeight: 'bold' },
  title: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  line: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  subtitle: { fontSize: 13, fontStyle: 'italic' },
} as const);

export const PRESSED = { opacity: 0.6 } as const;

/** The colours in scope: a tier's inside a `TierScope`. */
export const useColors = (): Colors => useTheme<Theme>().colors;
