export const LABEL_SIZE = 11;
export const LABEL_HEIGHT = 14;

/** SVG text cannot be measured before it is drawn; this errs wide for every system font. */
export const labelWidth = (text: string): number => Math.ceil(text.length * LABEL_SIZE * 0.64);

export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));

/** Moves labels at these heights just far enough apart, within the limits. Order is kept. */
export function spreadLabels(heights: readonly number[], top: number, bottom: number): number[] {
  const order = heights.map((_, i) => i).sort((a, b) => heights[a] - heights[b]);
  const spread = [...heights];
  let limit = top;
  for (const i of order) limit = (spread[i] = Math.max(spread[i], limit)) + LABEL_HEIGHT;
  limit = bottom;
  for (const i of order.reverse()) limit = (spread[i] = Math.min(spread[i], limit)) - LABEL_HEIGHT;
  return spread;
}
