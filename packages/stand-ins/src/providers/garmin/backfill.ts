import { randomUUID } from 'node:crypto';
import { Refused } from '../../kit/refused.ts';
import type { Saved } from '../../kit/saved.ts';
import type { ApiCall } from '../../kit/serve.ts';
import { DAY_MS, type StandIn } from '../../kit/standIn.ts';
import { startS, utcTime } from '../../rides/figures.ts';
import { detailPushes, summaryPushes } from './pushes.ts';

export type BackfillType = 'activities' | 'activityDetails';

interface Window {
  athleteId: number;
  type: BackfillType;
  fromS: number;
  toS: number;
  pushed: boolean;
}

const USUAL_REACH_DAYS = 5 * 365;
const LONGEST_WINDOW_DAYS = 90;
const ALLOWED_FOR_DAYS = 31;
const AWAIT_APP_MS = 100;

const refused = (status: number, message: string): Refused =>
  new Refused(status, { errorMessage: `[${randomUUID()}]${message}` });

/** A window can be asked for only once, so those not yet pushed are kept across restarts. */
export class Backfill {
  private readonly windows: Saved<Window[]>;
  private pushing = false;

  constructor(private readonly standIn: StandIn) {
    this.windows = standIn.surroundings.open(`${standIn.id}-backfill`, []);
    void this.pushWaiting();
  }

  request(type: BackfillType, { athleteId, token, query }: ApiCall): void {
    const { settings, now } = this.standIn;
    if (settings.garminTier === 'starter')
      throw refused(403, 'backfill is not enabled for this app');
    if (!token.scopes.includes('HISTORICAL_DATA_EXPORT')) {
      throw refused(412, 'user has not granted HISTORICAL_DATA_EXPORT');
    }
    if (now() - token.consentedAt > ALLOWED_FOR_DAYS * DAY_MS) {
      throw refused(403, 'the backfill period of this user has ended');
    }
    const fromS = Number(query.summaryStartTimeInSeconds);
    const toS = Number(query.summaryEndTimeInSeconds);
    if (!(toS > fromS && (toS - fromS) * 1000 <= LONGEST_WINDOW_DAYS * DAY_MS)) {
      throw refused(400, 'invalid time range');
    }
    const earliestMs = token.consentedAt - this.reachDays(athleteId) * DAY_MS;
    if (fromS * 1000 <= earliestMs) {
      const earliest = new Date(earliestMs).toISOString().replace('Z', '571500Z');
      throw refused(400, `start ${utcTime(fromS)} before min start time of ${earliest}`);
    }
    const isSame = (window: Window): boolean =>
      window.athleteId === athleteId &&
      window.type === type &&
      window.fromS === fromS &&
      window.toS === toS;
    if (this.windows.value.some(isSame)) {
      const range = `[${utcTime(fromS)} to ${utcTime(toS)}]`;
      throw refused(
        409,
        `duplicate backfill processed at ${new Date(now()).toISOString()} ${range}`,
      );
    }
    this.windows.value.push({ athleteId, type, fromS, toS, pushed: false });
    this.windows.save();
    void this.pushWaiting();
  }

  forget(athleteId: number): void {
    this.windows.value = this.windows.value.filter((window) => window.athleteId !== athleteId);
    this.windows.save();
  }

  /** Unless a test limits it, the reach takes in the athlete's oldest ride. */
  private reachDays(athleteId: number): number {
    const { settings, library, now } = this.standIn;
    const oldestMs = library.ridesOf(athleteId).at(-1)?.summary.startAt.getTime() ?? now();
    return (
      settings.reachDays ??
      Math.max(USUAL_REACH_DAYS, (now() - oldestMs) / DAY_MS + ALLOWED_FOR_DAYS + 1)
    );
  }

  private nextWindow(): Window | undefined {
    const waiting = this.windows.value.filter(({ pushed }) => !pushed);
    const first = this.standIn.settings.garminDetailsFirst ? 'activityDetails' : 'activities';
    return waiting.find(({ type }) => type === first) ?? waiting[0];
  }

  private async pushWaiting(): Promise<void> {
    if (this.pushing) return;
    this.pushing = true;
    const { outbox } = this.standIn;
    while (
      await outbox.wait(outbox.url ? this.standIn.settings.garminBackfillDelayMs : AWAIT_APP_MS)
    ) {
      const window = this.nextWindow();
      if (!window) break;
      if (outbox.url) await this.push(window);
    }
    this.pushing = false;
  }

  private async push(window: Window): Promise<void> {
    const { standIn } = this;
    const rides = standIn
      .listed(window.athleteId)
      .filter((ride) => startS(ride) >= window.fromS && startS(ride) <= window.toS);
    const pushes = window.type === 'activities' ? summaryPushes : detailPushes;
    for (const body of pushes(rides, standIn)) {
      await standIn.outbox.post(body);
      if (standIn.faults.mishap([true])) await standIn.outbox.post(body);
      // The stand-in is closing, and the next start pushes this window again.
      if (!standIn.outbox.url) return;
    }
    window.pushed = true;
    this.windows.save();
  }
}
