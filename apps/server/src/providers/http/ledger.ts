import type { QuotaWindow, WindowReading } from '../adapter/descriptor.ts';

/**
 * The share of each window that calls of a purpose may fill. What old rides must leave goes first
 * to a newcomer's latest rides, then to listings, and the last of it to rides that just happened.
 */
const SHARE = { backfill: 0.7, recent: 0.8, listing: 0.92, live: 1 };
export type Purpose = keyof typeof SHARE;

/** A reply this early in a window may still be counting the one before. */
const CLOCK_SKEW_MS = 2000;

interface OpenWindow extends WindowReading {
  endsAtMs: number;
}

/** What all riders and processes have spent of one provider's quota. */
export interface Ledger {
  windows: OpenWindow[];
  /** Set by a 429. */
  blockedUntilMs: number;
}

export interface QuotaRules {
  windows: QuotaWindow[];
  onTheClock: boolean;
}

export const EMPTY_LEDGER: Ledger = { windows: [], blockedUntilMs: 0 };

/** The ledger as of now: a window that has ended starts anew, with the limit last reported. */
export function turnOver(ledger: Ledger, rules: QuotaRules, nowMs: number): Ledger {
  const windows = rules.windows.map(({ seconds, limit }): OpenWindow => {
    const last = ledger.windows.find((window) => window.seconds === seconds);
    if (last && nowMs < last.endsAtMs) return last;
    const lengthMs = seconds * 1000;
    const startMs = rules.onTheClock ? nowMs - (nowMs % lengthMs) : nowMs;
    return { seconds, limit: last?.limit ?? limit, used: 0, endsAtMs: startMs + lengthMs };
  });
  return { ...ledger, windows };
}

/** When a call for this purpose may next be made; in the past if it may be made now. */
export const opensAtMs = ({ windows, blockedUntilMs }: Ledger, purpose: Purpose): number =>
  Math.max(
    blockedUntilMs,
    ...windows
      .filter(({ used, limit }) => used >= Math.ceil(limit * SHARE[purpose]))
      .map(({ endsAtMs }) => endsAtMs),
  );

export const withCall = (ledger: Ledger): Ledger => ({
  ...ledger,
  windows: ledger.windows.map((window) => ({ ...window, used: window.used + 1 })),
});

/** Takes the provider's word for the limits, and for the usage where it counts more than we do. */
export function withReadings(
  ledger: Ledger,
  rules: QuotaRules,
  readings: WindowReading[],
  calledAtMs: number,
): Ledger {
  const windows = ledger.windows.map((window) => {
    const reading = readings.find(({ seconds }) => seconds === window.seconds);
    if (!reading) return window;
    const startMs = window.endsAtMs - window.seconds * 1000;
    const isOfThisWindow = calledAtMs >= startMs + (rules.onTheClock ? CLOCK_SKEW_MS : 0);
    const used = isOfThisWindow ? Math.max(window.used, reading.used) : window.used;
    return { ...window, limit: reading.limit, used };
  });
  return { ...ledger, windows };
}

/** After a 429: as long as the provider says, else until its shortest long window ends. */
export function withRefusal(ledger: Ledger, waitS: number, nowMs: number): Ledger {
  const windowEndMs = ledger.windows.find(({ seconds }) => seconds > 60)?.endsAtMs;
  const untilMs =
    waitS > 0 ? nowMs + Math.min(waitS, 86_400) * 1000 : (windowEndMs ?? nowMs + 60_000);
  return { ...ledger, blockedUntilMs: Math.max(ledger.blockedUntilMs, untilMs) };
}
