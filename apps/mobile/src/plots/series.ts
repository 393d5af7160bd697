import type { MarkerShape } from './paths';

/** How one group of a plot is told from the others: by name, colour, and shape or texture. */
export interface SeriesLook {
  key: string;
  name: string;
  /** For a line of figures, where the legend has already given the name. */
  shortName?: string;
  color: string;
  /** The paler inside of its bars. */
  fill?: string;
  /** Which of the textures its bars have; plain when left out. */
  texture?: number;
  marker?: MarkerShape;
  lineWidth?: number;
  dash?: string;
}

/** Values in the units that the rider reads. */
export interface PointSeries {
  look: SeriesLook;
  xs: ArrayLike<number>;
  ys: ArrayLike<number>;
}

/** The lowest and highest of all the values; 0 and 0 when there are none. */
export function extentOf(lists: readonly ArrayLike<number>[]): [number, number] {
  let low = Infinity;
  let high = -Infinity;
  for (const values of lists) {
    for (let i = 0; i < values.length; i++) {
      if (values[i] < low) low = values[i];
      if (values[i] > high) high = values[i];
    }
  }
  return low <= high ? [low, high] : [0, 0];
}
