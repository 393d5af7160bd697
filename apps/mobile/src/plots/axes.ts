import { scaleLinear } from 'd3-scale';

export interface Tick {
  value: number;
  label: string;
}

export interface Axis {
  domain: [number, number];
  /** About this many ticks at most. The frame asks for fewer until their labels fit. */
  ticks: (maxCount: number) => Tick[];
}

interface NumberAxisOptions {
  format?: (value: number) => string;
  /** Widen the domain to round values; on unless set to false. */
  nice?: boolean;
}

const NICE_TICKS = 4;
const digits = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

/** Give it values in the units that the rider reads, so that the ticks are round in those. */
export function numberAxis(
  low: number,
  high: number,
  { format = (value) => digits.format(value), nice = true }: NumberAxisOptions = {},
): Axis {
  const scale = scaleLinear().domain(high > low ? [low, high] : [low && low - 1, low + 1]);
  if (nice) scale.nice(NICE_TICKS);
  const [start, end] = scale.domain();
  return {
    domain: [start, end],
    ticks: (maxCount) => scale.ticks(maxCount).map((value) => ({ value, label: format(value) })),
  };
}
