import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { Axis, Tick } from './axes';
import { clamp, LABEL_HEIGHT, labelWidth } from './labels';

/** The rectangle that holds the marks, in pixels, and the scales that map values into it. */
export interface PlotArea {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  left: number;
  right: number;
  top: number;
  bottom: number;
  width: number;
  height: number;
}

export interface PlacedTick extends Tick {
  /** The middle of the label, along its axis. */
  at: number;
}

export interface PlotSpace {
  width: number;
  height: number;
  x: Axis;
  y: Axis;
  gutter?: number;
  endGutter?: number;
}

export interface PlotLayout {
  area: PlotArea;
  xTicks: PlacedTick[];
  yTicks: PlacedTick[];
}

export const LABEL_GAP = 6;
const EDGE = 8;
const X_LABEL_ROOM = 22;
const PX_PER_X_TICK = 36;
const PX_PER_Y_TICK = 34;
const MIN_Y_TICKS = 3;
const MAX_X_TICKS = 14;

/** The most ticks whose labels all differ and keep apart. */
function fitTicks(
  axis: Axis,
  maxCount: number,
  place: (tick: Tick) => number,
  sizeOf: (label: string) => number,
): PlacedTick[] {
  const clash = (a: PlacedTick, b: PlacedTick) =>
    a.label === b.label ||
    Math.abs(a.at - b.at) < (sizeOf(a.label) + sizeOf(b.label)) / 2 + LABEL_GAP;
  for (let count = Math.max(1, Math.floor(maxCount)); ; count--) {
    const ticks = axis.ticks(count).map((tick) => ({ ...tick, at: place(tick) }));
    if (ticks.every((tick, i) => i === 0 || !clash(ticks[i - 1], tick))) return ticks;
    if (count === 1) return ticks.slice(0, 1);
  }
}

export function layOutPlot(space: PlotSpace): PlotLayout {
  const top = EDGE;
  const bottom = space.height - (space.x.ticks(MAX_X_TICKS).length ? X_LABEL_ROOM : EDGE);
  const y = scaleLinear(space.y.domain, [bottom, top]);
  const yCount = Math.max(MIN_Y_TICKS, (bottom - top) / PX_PER_Y_TICK);
  const yTicks = fitTicks(
    space.y,
    yCount,
    (tick) => y(tick.value),
    () => LABEL_HEIGHT,
  );

  const widestLabel = Math.max(0, ...yTicks.map((tick) => labelWidth(tick.label) + LABEL_GAP));
  const left = space.gutter ?? widestLabel;
  const right = space.width - (space.endGutter ?? EDGE / 2);
  const x = scaleLinear(space.x.domain, [left, right]);
  const insideFrame = ({ value, label }: Tick) =>
    clamp(x(value), labelWidth(label) / 2, space.width - labelWidth(label) / 2);
  const xCount = Math.min(MAX_X_TICKS, (right - left) / PX_PER_X_TICK);
  const xTicks = fitTicks(space.x, xCount, insideFrame, labelWidth);

  const area = { x, y, left, right, top, bottom, width: right - left, height: bottom - top };
  return { area, xTicks, yTicks };
}
