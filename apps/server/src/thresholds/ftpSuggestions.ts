import { entryOn } from '@terrain/analytics';
import { type FtpSuggestion, type Threshold, thresholdValues } from '@terrain/contract';
import { sql } from 'kysely';
import type { Db } from '../platform/schema.ts';

const FTP_SHARE_OF_20_MINUTES = 0.95;
const RECENT_DAYS = 90;

/** The FTP on the latest ride that has one, dated from when the device was first set to it. */
async function fromRideFiles(db: Db, userId: string): Promise<FtpSuggestion | null> {
  const rides = await db
    .selectFrom('rides')
    .select(['id as rideId', 'localDate as from', 'deviceFtpW as value'])
    .where('userId', '=', userId)
    .where('deviceFtpW', 'is not', null)
    .orderBy('startAt', 'desc')
    .$narrowType<{ value: number }>()
    .execute();
  if (rides.length === 0) return null;
  const changeIdx = rides.findIndex((ride) => ride.value !== rides[0].value);
  return { ...rides[(changeIdx < 0 ? rides.length : changeIdx) - 1], basis: 'rideFile' };
}

/** From the best 20 minutes of the 90 days up to the latest ride with power. */
async function fromBestEffort(db: Db, userId: string): Promise<FtpSuggestion | null> {
  const withPower = db
    .selectFrom('rides')
    .where('userId', '=', userId)
    .where('kind', '<>', 'ebike')
    .where('bestTwentyMinutesW', 'is not', null);
  const best = await withPower
    .select(['id as rideId', 'localDate as from', 'bestTwentyMinutesW'])
    .where(
      'localDate',
      '>',
      withPower.select(sql<string>`max(local_date) - ${RECENT_DAYS}::integer`.as('since')),
    )
    .orderBy('bestTwentyMinutesW', 'desc')
    .limit(1)
    .$narrowType<{ bestTwentyMinutesW: number }>()
    .executeTakeFirst();
  if (!best) return null;
  const value = Math.round(best.bestTwentyMinutesW * FTP_SHARE_OF_20_MINUTES);
  return { rideId: best.rideId, from: best.from, value, basis: 'best20Minutes' };
}

/** FTPs to offer. One is left out once the rider has taken it or entered a later one. */
export async function suggestFtps(
  db: Db,
  userId: string,
  thresholds: Threshold[],
): Promise<FtpSuggestion[]> {
  const entries = thresholds.filter((entry) => entry.kind === 'ftpW');
  const isNews = ({ value, from, basis }: FtpSuggestion): boolean => {
    const held = entryOn(entries, from);
    if (!held) return true;
    if (entries.some((entry) => entry.from >= from)) return false;
    // An easy 20 minutes proves nothing, so an effort may only raise the FTP.
    return basis === 'best20Minutes' ? value > held.value : value !== held.value;
  };
  return [await fromRideFiles(db, userId), await fromBestEffort(db, userId)]
    .filter((suggestion) => suggestion !== null)
    .filter(({ value }) => thresholdValues.ftpW.safeParse(value).success)
    .filter(isNews);
}
