export type ProvidersTables = Record<never, never>;
