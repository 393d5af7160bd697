export type ThresholdsTables = Record<never, never>;
