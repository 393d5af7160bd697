// Each group's points as one path, and its trend line above all the points.
import type { TrendLine } from '@terrain/analytics';
import { Fragment, memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../theme/tokens';
import { clamp } from './labels';
import type { PlotArea } from './layout';
import { markerPath } from './paths';
import { pixelOf, scatterPath } from './scatter';
import type { PointSeries } from './series';

export interface ScatterSeries extends PointSeries {
  trend: TrendLine | null;
}

type Props = { area: PlotArea; series: readonly ScatterSeries[] };

/** The share of the plot that the markers cover between them, which sets their size. */
const INK_SHARE = 0.25;

const ScatterMarks = ({ area, series }: Props): ReactElement => {
  const colors = useColors();
  const count = series.reduce((sum, { xs }) => sum + xs.length, 0);
  const radius = clamp(
    Math.sqrt((INK_SHARE * area.width * area.height) / (Math.PI * count)),
    1.5,
    4.5,
  );
  const [minX, maxX] = area.x.domain();
  return (
    <>
      {series.map((group) => (
        <Path
          key={group.look.key}
          d={scatterPath(group, area, radius)}
          fill={group.look.color}
          fillOpacity={radius < 3 ? 0.42 : 0.6}
        />
      ))}
      {series.map(({ look, trend }) => {
        if (!trend) return null;
        const [start, end] = trend.x
          .map((x) => clamp(x, minX, maxX))
          .map((x) => pixelOf(area, x, trend.y[0] + trend.slope * (x - trend.x[0])));
        const line = `M${start.join(' ')}L${end.join(' ')}`;
        return (
          <Fragment key={look.key}>
            <Path d={line} stroke={colors.surface} strokeWidth={5} strokeOpacity={0.85} />
            <Path d={line} stroke={look.color} strokeWidth={2.5} />
            <Path
              d={markerPath(look.marker ?? 'circle', end[0], end[1], 4)}
              fill={colors.surface}
              stroke={look.color}
              strokeWidth={2}
            />
          </Fragment>
        );
      })}
    </>
  );
};

export default memo(ScatterMarks);
