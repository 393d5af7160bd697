import { z } from 'zod';
import { readSettings, type Config } from '../platform/config.ts';
import type { WeatherSource } from './tables.ts';

export interface WeatherService {
  url: string;
  source: WeatherSource;
  forecastModel: string;
}

const settings = z.object({
  WEATHER_URL: z.url({ protocol: /^https?$/ }).optional(),
  WEATHER_FORECAST_MODEL: z.string().default('ecmwf_ifs025'),
  STAND_INS_URL: z.string().optional(),
});

/** There is no default host, so there may be no service. */
export function weatherServiceOf({ env }: Config): WeatherService | null {
  const given = readSettings(env, settings);
  if (!given.WEATHER_URL) return null;
  return {
    url: given.WEATHER_URL.replace(/\/+$/, ''),
    source: given.WEATHER_URL === `${given.STAND_INS_URL}/weather` ? 'sample' : 'open-meteo',
    forecastModel: given.WEATHER_FORECAST_MODEL,
  };
}
