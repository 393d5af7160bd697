import type { Air, Place, Timed } from '@terrain/analytics';
import { z } from 'zod';
import type { WeatherService } from './settings.ts';

const TIMEOUT_MS = 20_000;

export interface DayQuestion {
  place: Place;
  /** In GMT. */
  date: string;
  dataset: 'archive' | 'forecast';
}

const series = z.array(z.number().nullable());
const variables = z.object({
  temperature_2m: series,
  wind_speed_10m: series,
  wind_direction_10m: series,
  surface_pressure: series,
});
const answer = z.object({ hourly: variables.extend({ time: z.array(z.number()) }) });

/** The hours of one day that the service has, in Unix seconds. Throws when it is failing. */
export async function fetchDay(
  { url, forecastModel }: WeatherService,
  { place, date, dataset }: DayQuestion,
): Promise<Timed<Air>[]> {
  const query = new URLSearchParams({
    latitude: String(place.lat),
    longitude: String(place.lon),
    ...(place.altM !== null && { elevation: String(place.altM) }),
    start_date: date,
    end_date: date,
    hourly: Object.keys(variables.shape).join(','),
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
    ...(dataset === 'forecast' && { models: forecastModel }),
  });
  const response = await fetch(`${url}/v1/${dataset}?${query.toString()}`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = await response.text();
  // The answer to a date that the service does not cover.
  if (response.status === 400) return [];
  if (!response.ok) throw new Error(`The weather service answered ${response.status}`);

  const { hourly } = answer.parse(JSON.parse(body));
  return hourly.time
    .map((t, i) => ({
      t,
      tempC: hourly.temperature_2m[i] ?? NaN,
      windMs: hourly.wind_speed_10m[i] ?? NaN,
      windDirDeg: hourly.wind_direction_10m[i] ?? NaN,
      pressureHpa: hourly.surface_pressure[i] ?? NaN,
    }))
    .filter((hour) => Object.values(hour).every(Number.isFinite));
}
