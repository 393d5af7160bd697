import { isInLandscape, sampleAir } from '@terrain/sample-rider';

const HOUR_S = 3600;
export const DAY_S = 86_400;

export interface Point {
  lat: number;
  lon: number;
  elevation: number | undefined;
}

export interface Question {
  variables: string[];
  fromS: number;
  toS: number;
  /** Hours from this time on have no data yet. */
  knownUntilS: number;
  isInMetresPerSecond: boolean;
  isUnixTime: boolean;
}

type Air = ReturnType<typeof sampleAir>;

const tenths = (value: number): number => Math.round(value * 10) / 10;

export const VARIABLES: Record<string, (question: Question) => [string, (air: Air) => number]> = {
  temperature_2m: () => ['°C', ({ tempC }) => tenths(tempC)],
  surface_pressure: () => ['hPa', ({ pressureHpa }) => tenths(pressureHpa)],
  wind_direction_10m: () => ['°', ({ windDirDeg }) => Math.round(windDirDeg) || 360],
  wind_speed_10m: ({ isInMetresPerSecond }) =>
    isInMetresPerSecond
      ? ['m/s', ({ windMs }) => tenths(windMs)]
      : ['km/h', ({ windMs }) => tenths(windMs * 3.6)],
};

/** Whole GMT days. Outside the generated landscape there is no data: nothing real is made up. */
export function answerFor(point: Point, question: Question): object {
  const { variables, fromS, toS, knownUntilS, isUnixTime } = question;
  const times = Array.from(
    { length: (toS + DAY_S - fromS) / HOUR_S },
    (_, i) => fromS + i * HOUR_S,
  );
  const airs = times.map((timeS) =>
    isInLandscape(point) && timeS < knownUntilS ? sampleAir(timeS, point.elevation) : null,
  );
  const units: Record<string, string> = { time: isUnixTime ? 'unixtime' : 'iso8601' };
  const hourly: Record<string, unknown[]> = {
    time: isUnixTime ? times : times.map((timeS) => new Date(timeS * 1000).toJSON().slice(0, 16)),
  };
  for (const name of variables) {
    const [unit, read] = VARIABLES[name](question);
    units[name] = unit;
    hourly[name] = airs.map((air) => air && read(air));
  }
  return {
    latitude: point.lat,
    longitude: point.lon,
    generationtime_ms: 0.1,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    timezone_abbreviation: 'GMT',
    elevation: point.elevation,
    hourly_units: units,
    hourly,
  };
}
