// Lines, each with its markers if they have room, and its name at its end if it asks for that.
import { Fragment, memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { LABEL_HEIGHT, spreadLabels } from './labels';
import type { PlotArea } from './layout';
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

const LineMarks = ({ area, lines }: Props): ReactElement => {
  // Where the names outnumber the room, the lines drawn last keep theirs.
  const named = lines
    .filter((line) => line.isNamedAtEnd)
    .slice(-Math.floor(area.height / LABEL_HEIGHT));
  const ends = named.map(({ ys }) => area.y(ys[ys.length - 1]));
  const heights = spreadLabels(ends, area.top, area.bottom - LABEL_HEIGHT / 2);
  return (
    <>
      {lines.map((line) => (
        <Fragment key={line.look.key}>
          <Path
            d={linePath(line.xs, line.ys, area)}
            fill="none"
            stroke={line.look.color}
            strokeWidth={line.look.lineWidth ?? 2}
            strokeDasharray={line.look.dash}
            strokeLinecap={line.look.dash ? 'butt' : 'round'}
            strokeLinejoin="round"
          />
          {line.look.marker && <Path d={markersOf(line, area)} fill={line.look.color} />}
        </Fragment>
      ))}
      {named.map(({ look }, i) => (
        <Fragment key={look.key}>
          <Path
            d={`M${area.right + 1} ${ends[i]}L${area.right + 7} ${heights[i]}`}
            stroke={look.color}
            strokeWidth={0.75}
          />
          <PlotLabel x={area.right + 8} y={heights[i]} text={look.name} anchor="start" />
        </Fragment>
      ))}
    </>
  );
};

export default memo(LineMarks);
