import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import { forgetOldDays } from './days.ts';
import { fillWeather } from './fill.ts';
import { FILL_WEATHER, FORGET_WEATHER_DAYS } from './jobs.ts';
import { readWeather } from './read.ts';
import { weatherServiceOf } from './settings.ts';

export function weatherFeature(services: Services): Feature {
  const service = weatherServiceOf(services.config);
  return {
    handlers: {
      getWeather: ({ viewer, params }) => readWeather(services, service, viewer, params.id),
    },
    jobs(work) {
      work(FORGET_WEATHER_DAYS, () => forgetOldDays(services));
      if (service) work(FILL_WEATHER, ({ userId }) => fillWeather(services, service, userId));
    },
  };
}
