import type { Tier } from '@terrain/analytics';
import { t } from '../i18n';

export type MarkerShape = 'circle' | 'square' | 'diamond' | 'triangle' | 'star' | 'cross';

interface TierLook {
  name: string;
  icon: string;
  marker: MarkerShape;
  color: string;
  container: string;
  tint: string;
}

const look = (
  key: Tier | 'untiered',
  icon: string,
  marker: MarkerShape,
  [color, container, tint]: [string, string, string],
): TierLook => ({ name: t(`tiers.${key}`), icon, marker, color, container, tint });

const LOOKS = {
  flat: look('flat', 'tier-flat', 'circle', ['#117271', '#a3ddda', '#e4f4f3']),
  rolling: look('rolling', 'tier-rolling', 'square', ['#42712c', '#c1d8b4', '#ecf3e8']),
  hilly: look('hilly', 'tier-hilly', 'diamond', ['#815f03', '#e3ceac', '#f6f0e5']),
  veryHilly: look('veryHilly', 'tier-very-hilly', 'triangle', ['#aa432d', '#f4c7ba', '#fcede9']),
  mountain: look('mountain', 'tier-mountain', 'star', ['#835397', '#e3c9ed', '#f6eef9']),
  untiered: look('untiered', 'bike', 'cross', ['#616971', '#b6bcc2', '#eef1f4']),
};

/** Tiers share a lightness, so show the name, icon or marker with the colour. */
export const tierLook = (tier: Tier | null): TierLook => LOOKS[tier ?? 'untiered'];
