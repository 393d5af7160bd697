// Lines, each with its markers if they have room, and its name at its end if it asks for that.
import { groups } from 'd3-array';
import { Fragment, memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { LABEL_HEIGHT } from './labels';
import { LABEL_GAP, type PlotArea } from './layout';
import { linePath, markerStamp } from './paths';
import PlotLabel from './PlotLabel';
import type { PointSeries } from './series';

export interface Line extends PointSeries {
  isNamedAtEnd?: boolean;
}

type Props = { area: PlotArea; lines: readonly Line[] };

const MARKER_RADIUS = 3.5;
const MIN_MARKER_SPACING = 12;

function markersOf({ look, xs, ys }: Line, area: PlotArea): string {
  const stamp = markerStamp(look.marker ?? 'circle', MARKER_RADIUS);
  let path = '';
  let lastX = -Infinity;
  for (let i = 0; i < xs.length; i++) {
    const x = area.x(xs[i]);
    if (x - lastX >= MIN_MARKER_SPACING) path += stamp((lastX = x), area.y(ys[i]));
  }
  return path;
}

/** Where two names would collide, the line drawn later keeps its own. */
function endNamesOf(lines: readonly Line[], area: PlotArea): { name: string; y: number }[] {
  const names: { name: string; y: number }[] = [];
  for (const { look, ys } of lines.filter((line) => line.isNamedAtEnd).reverse()) {
    const y = area.y(ys[ys.length - 1]);
    const isFree = names.every((other) => Math.abs(other.y - y) >= LABEL_HEIGHT);
    if (isFree) names.push({ name: look.name, y });
  }
  return names;
}

/** Lines that look alike share one path. */
const strokeOf = ({ look }: Line): string =>
  [look.color, look.lineWidth, look.dash, look.marker].join();

const LineMarks = ({ area, lines }: Props): ReactElement => (
  <>
    {groups(lines, strokeOf).map(([stroke, alike]) => {
      const { color, lineWidth = 2, dash, marker } = alike[0].look;
      return (
        <Fragment key={stroke}>
          <Path
            d={alike.map(({ xs, ys }) => linePath(xs, ys, area)).join('')}
            fill="none"
            stroke={color}
            strokeWidth={lineWidth}
            strokeDasharray={dash}
            strokeLinecap={dash ? 'butt' : 'round'}
            strokeLinejoin="round"
          />
          {marker && <Path d={alike.map((line) => markersOf(line, area)).join('')} fill={color} />}
        </Fragment>
      );
    })}
    {endNamesOf(lines, area).map(({ name, y }) => (
      <PlotLabel key={name} x={area.right + LABEL_GAP} y={y} text={name} anchor="start" />
    ))}
  </>
);

export default memo(LineMarks);
