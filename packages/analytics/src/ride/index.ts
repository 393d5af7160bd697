export * from './tiers.ts';
export * from './types.ts';
