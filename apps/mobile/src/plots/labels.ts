export const LABEL_SIZE = 11;
export const LABEL_HEIGHT = 14;

/** SVG text cannot be measured before it is drawn; this errs wide for every system font. */
export const labelWidth = (text: string): number => Math.ceil(text.length * LABEL_SIZE * 0.64);

export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));
