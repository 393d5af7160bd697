import zoneAt from '@photostructure/tz-lookup';
import type { Position } from '@terrain/analytics';
import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import type { Db } from '../platform/schema.ts';

export interface LocalTime {
  timezone: string;
  utcOffsetS: number;
  localDate: string;
}

export interface ZoneClues {
  timezone: string | null;
  utcOffsetS: number | null;
  start: Position | null;
}

const MAX_OFFSET_S = 14 * 3600;

function inZone(instant: Date, zone: string): LocalTime {
  const local = DateTime.fromJSDate(instant, { zone });
  return { timezone: zone, utcOffsetS: local.offset * 60, localDate: local.toFormat('yyyy-MM-dd') };
}

/** The source's zone, else its offset, else the zone of the start; null with none of them. */
export function localTimeOf(startAt: Date, clues: ZoneClues): LocalTime | null {
  const { timezone, utcOffsetS, start } = clues;
  if (timezone && IANAZone.create(timezone).isValid) return inZone(startAt, timezone);
  const byPosition = start && inZone(startAt, zoneAt(start.lat, start.lon));
  const isOffsetKnown = utcOffsetS !== null && Math.abs(utcOffsetS) <= MAX_OFFSET_S;
  if (!isOffsetKnown || byPosition?.utcOffsetS === utcOffsetS) return byPosition;
  return inZone(startAt, FixedOffsetZone.instance(Math.round(utcOffsetS / 60)).name);
}

/** The rider's own clock, taken to be that of their latest outdoor ride. */
export async function riderLocalTime(db: Db, userId: string, instant: Date): Promise<LocalTime> {
  const latest = await db
    .selectFrom('rides')
    .select('timezone')
    .where('userId', '=', userId)
    .where('kind', '=', 'outdoor')
    .orderBy('startAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return inZone(instant, latest?.timezone ?? 'UTC');
}
