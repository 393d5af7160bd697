// Stacked bars over periods: one path for each series, however many bars there are.
import type { DayRange } from '@terrain/analytics';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../theme/tokens';
import type { PlotArea } from './layout';
import { barPath } from './paths';
import type { SeriesLook } from './series';
import TexturedPath from './TexturedPath';

export interface Bar {
  period: DayRange;
  /** One for each series, from the bottom up. */
  values: number[];
  /** Drawn pale, with a dashed outline. */
  isPartial?: boolean;
}

type Props = { area: PlotArea; bars: readonly Bar[]; looks: readonly SeriesLook[] };

const RADIUS = 3;
const MAX_WIDTH = 56;
/** Narrower bars have no room for an outline, and are filled in its colour. */
const MIN_OUTLINED_WIDTH = 3;
const MIN_PARTIAL_HEIGHT = 3;

const BarMarks = ({ area, bars, looks }: Props): ReactElement => {
  const colors = useColors();
  const slot = area.width / bars.length;
  const width = Math.min(MAX_WIDTH, slot < 2 ? slot : Math.min(slot * 0.72, slot - 1.6));
  const whole = looks.map(() => '');
  const partial = looks.map(() => '');
  let partialOutlines = '';

  for (const { period, values, isPartial } of bars) {
    const left = (area.x(period.from) + area.x(period.to + 1) - width) / 2;
    const total = values.reduce((a, b) => a + b, 0);
    let reached = 0;
    values.forEach((value, series) => {
      if (value <= 0) return;
      const base = area.y(reached);
      const top = area.y((reached += value));
      const radius = reached === total && width >= MIN_OUTLINED_WIDTH ? RADIUS : 0;
      (isPartial ? partial : whole)[series] += barPath(left, top, width, base - top, radius);
    });
    if (isPartial) {
      const height = Math.max(MIN_PARTIAL_HEIGHT, area.bottom - area.y(total));
      partialOutlines += barPath(left, area.bottom - height, width, height, RADIUS);
    }
  }

  return (
    <>
      {looks.map((look, i) =>
        width < MIN_OUTLINED_WIDTH ? (
          <Path key={look.key} d={whole[i]} fill={look.color} />
        ) : (
          <TexturedPath
            key={look.key}
            look={look}
            d={whole[i]}
            strokeWidth={width > 10 ? 1.5 : 1}
          />
        ),
      )}
      {looks.map((look, i) =>
        partial[i] ? (
          <TexturedPath key={look.key} look={look} d={partial[i]} stroke="none" opacity={0.7} />
        ) : null,
      )}
      <Path
        d={partialOutlines}
        fill="none"
        stroke={colors.onSurfaceVariant}
        strokeDasharray="3 2"
      />
    </>
  );
};

export default memo(BarMarks);
