import { useWindowDimensions } from 'react-native';

/** A factor for font sizes that limits their growth, where `maxFontSizeMultiplier` cannot be set. */
export function useTextShrink(maxScale: number): number {
  return Math.min(1, maxScale / useWindowDimensions().fontScale);
}
