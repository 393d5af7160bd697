import type { Air, Place, Timed } from '@terrain/analytics';
import { isAnyOf } from '../platform/bulk.ts';
import type { Services } from '../platform/services.ts';
import { fetchDay, type DayQuestion } from './openMeteo.ts';
import type { WeatherService } from './settings.ts';

const HOUR_MS = 3600_000;
const KEPT_MS = { archive: 24 * HOUR_MS, forecast: HOUR_MS };
const CALLS_AT_ONCE = 4;

/** As coarse as the weather models' grid, so that neither they nor the cache learn of a route. */
export const cellOf = ({ lat, lon, altM }: Place): Place => ({
  lat: Math.round(lat * 10) / 10,
  lon: Math.round(lon * 10) / 10,
  altM: altM === null ? null : Math.round(altM / 100) * 100,
});

export const keyOf = ({ dataset, date, place }: DayQuestion): string =>
  [dataset, date, place.lat, place.lon, place.altM].join(' ');

/** Each day's hours by its key, from the cache or the service. A day that failed is left out. */
export async function lookUpDays(
  { db, clock, log }: Services,
  service: WeatherService,
  questions: DayQuestion[],
): Promise<Map<string, Timed<Air>[]>> {
  const distinct = new Map(questions.map((question) => [keyOf(question), question]));
  const cached = await db
    .selectFrom('weatherDays')
    .select(['key', 'hours'])
    .where(isAnyOf('key', [...distinct.keys()]))
    .where('expiresAt', '>', clock.now())
    .execute();
  const days = new Map(cached.map(({ key, hours }) => [key, hours]));

  const unanswered = [...distinct].filter(([key]) => !days.has(key)).values();
  const fresh: { key: string; hours: string; expiresAt: Date }[] = [];
  // The callers share one iterator, and each stops at its first failure.
  const call = async (): Promise<void> => {
    for (const [key, question] of unanswered) {
      const hours = await fetchDay(service, question);
      days.set(key, hours);
      const expiresAt = new Date(+clock.now() + KEPT_MS[question.dataset]);
      if (hours.length > 0) fresh.push({ key, hours: JSON.stringify(hours), expiresAt });
    }
  };
  const calls = await Promise.allSettled(Array.from({ length: CALLS_AT_ONCE }, call));
  const failure = calls.find((settled) => settled.status === 'rejected');
  if (failure) log.warn({ err: failure.reason as unknown }, 'The weather service is failing');

  if (fresh.length > 0) {
    await db
      .insertInto('weatherDays')
      // In one order, so that two processes cannot deadlock.
      .values(fresh.sort((a, b) => a.key.localeCompare(b.key)))
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => ({
          hours: eb.ref('excluded.hours'),
          expiresAt: eb.ref('excluded.expiresAt'),
        })),
      )
      .execute();
  }
  return days;
}

export async function forgetOldDays({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('weatherDays').where('expiresAt', '<', clock.now()).execute();
}
