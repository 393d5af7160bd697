export type SegmentsTables = Record<never, never>;
