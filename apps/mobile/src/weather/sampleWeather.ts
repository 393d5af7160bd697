import { conditionsOf, weatherCostOf, weatherHoursOf, weatherPlaceOf } from '@terrain/analytics';
import { NO_WEATHER, type RideWeather } from '@terrain/contract';
import { SAMPLE_RIDER, sampleAir, sampleStream, type SampleRide } from '@terrain/sample-rider';

/** What the server would answer for a sample ride, for the demo. */
export function sampleWeatherOf(rideId: string, ride: SampleRide): RideWeather {
  const { kind, startAt } = ride.summary;
  if (kind === 'indoor' || kind === 'virtual') return { ...NO_WEATHER, rideId, state: 'indoors' };
  const stream = sampleStream(ride);
  const startS = startAt.getTime() / 1000;
  const altM = weatherPlaceOf(stream)?.altM ?? undefined;
  const hours = weatherHoursOf(stream, startS).map((hourS) => ({
    ...sampleAir(hourS, altM),
    t: hourS - startS,
  }));
  return {
    ...NO_WEATHER,
    rideId,
    state: 'ready',
    source: 'sample',
    ...conditionsOf(stream, hours),
    ...weatherCostOf(stream, hours, SAMPLE_RIDER.massKg),
  };
}
