export type AppleTables = Record<never, never>;
