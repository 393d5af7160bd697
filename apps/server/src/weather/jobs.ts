import type { Job } from '../platform/jobTypes.ts';

export const FILL_WEATHER: Job<{ userId: string }> = {
  name: 'fill-weather',
  keyOf: ({ userId }) => userId,
  on: 'rides-changed',
  concurrency: 2,
};

export const FORGET_WEATHER_DAYS: Job<object> = { name: 'forget-weather-days', cron: '43 * * * *' };
