import { extentOf } from '../plots/series';
import { indexAt, type Ruler } from '../plots/trace/ruler';

const COLUMN_PX = 2;
const BASE_PX = 4;
/** A flat ride should look flat, not have its few metres stretched to the full height. */
const MIN_RANGE_M = 150;

/** A filled SVG outline of the heights along a ruler; a plain bar where they are unknown. */
export function profilePath(
  ruler: Ruler,
  altM: Float64Array | null,
  width: number,
  height: number,
): string {
  const columns = Math.max(1, Math.round(width / COLUMN_PX));
  const heights = Array.from(
    { length: columns + 1 },
    (_, i) => altM?.[indexAt(ruler, i / columns)] ?? NaN,
  );
  const [lowM, highM] = extentOf([heights]);
  const scale = (height - BASE_PX) / Math.max(MIN_RANGE_M, highM - lowM);
  const outline = heights.map((heightM, i) => {
    const y = height - BASE_PX - ((heightM - lowM) * scale || 0);
    return `L${((i / columns) * width).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M0 ${height}${outline.join('')}V${height}z`;
}
