import { TIERS, type Tier } from '@terrain/analytics';
import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { tierLook } from './tierLooks';
import { baseTheme, type Theme } from './tokens';

function themeOf(tier: Tier | null): Theme {
  const { color, container, tint } = tierLook(tier);
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: color,
      primaryContainer: container,
      secondaryContainer: container,
      elevation: { ...baseTheme.colors.elevation, level1: tint },
    },
  };
}

const THEMES = new Map([...TIERS, null].map((tier) => [tier, themeOf(tier)]));

type Props = { tier: Tier | null; children: ReactNode };

/** Recolours its contents: `primary`, `primaryContainer` and the card colour become the tier's. */
const TierScope = ({ tier, children }: Props): ReactElement => (
  <ThemeProvider theme={THEMES.get(tier)}>{children}</ThemeProvider>
);

export default TierScope;
