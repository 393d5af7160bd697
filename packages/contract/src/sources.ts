import { z } from 'zod';

export const providerId = z.enum([
  'strava',
  'garmin',
  'wahoo',
  'ridewithgps',
  'hammerhead',
  'intervals',
]);
export type ProviderId = z.infer<typeof providerId>;

export const sourceId = z.enum([...providerId.options, 'file']);
export type SourceId = z.infer<typeof sourceId>;

/** Wording that a source's terms require beside its data, such as "Powered by Strava". */
export const credit = z.object({ text: z.string(), url: z.string().nullable() });
export type Credit = z.infer<typeof credit>;
