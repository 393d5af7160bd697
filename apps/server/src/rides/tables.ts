export type RidesTables = Record<never, never>;
