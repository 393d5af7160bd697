import { hashOf } from './hash.ts';

/** A status, no answer at all, a broken connection, or the caller's tokens expiring. */
export type FaultAnswer = number | 'timeout' | 'reset' | 'expire';

export interface Fault {
  answer: FaultAnswer;
  /** A regular expression that the provider's own path and query must match. */
  path?: string;
  /** How many matching calls succeed first. */
  after?: number;
  /** How many then fail; one unless given. */
  times?: number;
  /** In place of the provider's usual body for that status. */
  body?: unknown;
  retryAfterS?: number;
  /** How long a time-out keeps the connection open. */
  hangMs?: number;
}

export interface Chaos {
  seed: number;
  /** The share of API reads that fail, and of webhooks that are lost, repeated or late. */
  rate: number;
  answers?: FaultAnswer[];
  hangMs?: number;
}

const CHAOS_ANSWERS: FaultAnswer[] = [429, 500, 503, 'timeout', 'reset', 'expire'];

/** Decides which calls go wrong: those that a test named, and a seeded share of the rest. */
export class Faults {
  private planned: (Fault & { seen: number })[] = [];
  private chaos: (Chaos & { draws: number }) | null = null;

  plan(fault: Fault): void {
    this.planned.push({ ...fault, seen: 0 });
  }

  setChaos(chaos: Chaos | null): void {
    this.chaos = chaos && { ...chaos, draws: 0 };
  }

  clear(): void {
    this.planned = [];
    this.chaos = null;
  }

  forCall(url: string, isRead: boolean): Fault | undefined {
    const matching = this.planned.filter(({ path = '' }) => new RegExp(path).test(url));
    for (const fault of matching) fault.seen += 1;
    const due = matching.find(
      ({ seen, after = 0, times = 1 }) => seen > after && seen <= after + times,
    );
    if (due || !isRead) return due;
    const answer = this.mishap(this.chaos?.answers ?? CHAOS_ANSWERS);
    return answer ? { answer, hangMs: this.chaos?.hangMs ?? 300 } : undefined;
  }

  /** One of `choices`, as often as the chaos rate says. */
  mishap<Choice>(choices: readonly Choice[]): Choice | undefined {
    if (!this.chaos) return undefined;
    const { seed, rate } = this.chaos;
    const draw = hashOf(`${seed}:${this.chaos.draws++}`);
    return draw / 2 ** 32 < rate ? choices[draw % choices.length] : undefined;
  }
}
