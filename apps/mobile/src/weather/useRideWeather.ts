import type { UseQueryResult } from '@tanstack/react-query';
import type { Timed, Wind } from '@terrain/analytics';
import type { RideWeather } from '@terrain/contract';
import { useMemo } from 'react';
import type { ApiError } from '../api/errors';
import { useApiQuery } from '../api/queries';

const PENDING_POLL_MS = 3000;

export const useWeatherQuery = (id: string): UseQueryResult<RideWeather, ApiError> =>
  useApiQuery(
    'getWeather',
    { params: { id } },
    { refetchInterval: ({ state }) => (state.data?.state === 'pending' ? PENDING_POLL_MS : false) },
  );

export interface RideWind extends Wind {
  /** For `windAt`; never empty. */
  hourly: Timed<Wind>[];
}

/** The ride's mean wind and its wind hour by hour; null while there is none. */
export function useRideWeather(rideId: string): RideWind | null {
  const weather = useWeatherQuery(rideId).data;
  return useMemo(() => {
    if (!weather || weather.windMs === null || weather.windDirDeg === null) return null;
    const { windMs, windDirDeg, hourlyWind } = weather;
    const hourly = hourlyWind.length > 0 ? hourlyWind : [{ t: 0, windMs, windDirDeg }];
    return { windMs, windDirDeg, hourly };
  }, [weather]);
}
