// Days in a grid, a column for each week, with a marker on the days that have one.
import { daysIn, isWithin, periodOf, weekdayOf, type Day, type DayRange } from '@terrain/analytics';
import { useMemo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { t } from '../i18n';
import { useColors } from '../theme/tokens';
import type { Axis } from './axes';
import { dayAxis } from './dayAxis';
import { clamp } from './labels';
import type { PlotArea } from './layout';
import { markerPath, markerStamp, quickScale } from './paths';
import PlotFrame from './PlotFrame';
import type { SeriesLook } from './series';

export interface DayMark {
  day: Day;
  look: SeriesLook;
  /** From 0 to 1. */
  size: number;
}

type Props = {
  label: string;
  days: DayRange;
  marks: readonly DayMark[];
  picked: Day;
  onPick: (day: Day) => void;
};

const HEIGHT = 135;
const WEEKDAYS: Axis = {
  domain: [7, 0],
  ticks: () =>
    (['mon', 'wed', 'fri', 'sun'] as const).map((day, i) => ({
      value: 2 * i + 0.5,
      label: t(`progress.plot.${day}`),
    })),
};

const centreOf = (
  day: Day,
  scales: Record<'x' | 'y', (value: number) => number>,
): [number, number] => [scales.x(day - weekdayOf(day) + 3.5), scales.y(weekdayOf(day) + 0.5)];

const CalendarPlot = ({ label, days, marks, picked, onPick }: Props): ReactElement => {
  const colors = useColors();
  const [from, to] = [periodOf(days.from, 'week').from, periodOf(days.to, 'week').to];
  const x = useMemo(() => dayAxis({ from, to }), [from, to]);
  const touch = (atX: number, atY: number, area: PlotArea): void => {
    const monday = periodOf(clamp(Math.floor(area.x.invert(atX)), from, to), 'week').from;
    onPick(clamp(monday + clamp(Math.floor(area.y.invert(atY)), 0, 6), days.from, days.to));
  };

  const draw = (area: PlotArea) => {
    const cell = Math.min(area.height / 7, (7 * area.width) / daysIn({ from, to }));
    const markOn = new Map(marks.map((mark) => [mark.day, mark]));
    const paths = new Map<string, string>();
    const scales = { x: quickScale(area.x), y: quickScale(area.y) };
    const stampRestDay = markerStamp('square', 1);
    for (let day = days.from; day <= days.to; day++) {
      const mark = markOn.get(day);
      const [atX, atY] = centreOf(day, scales);
      const color = mark?.look.color ?? colors.outlineVariant;
      const path = mark
        ? markerPath(mark.look.marker ?? 'square', atX, atY, cell * (0.2 + 0.28 * mark.size))
        : stampRestDay(atX, atY);
      paths.set(color, (paths.get(color) ?? '') + path);
    }
    const [pickedX, pickedY] = centreOf(picked, area);
    const ring = cell / 2 + 2;
    return (
      <>
        {[...paths].map(([color, d]) => (
          <Path key={color} d={d} fill={color} />
        ))}
        {isWithin(picked, days) && (
          <Rect
            x={pickedX - ring}
            y={pickedY - ring}
            width={2 * ring}
            height={2 * ring}
            rx={4}
            fill="none"
            stroke={colors.inverseSurface}
            strokeWidth={1.5}
          />
        )}
      </>
    );
  };

  return (
    <PlotFrame hidesGrid label={label} height={HEIGHT} x={x} y={WEEKDAYS} onTouch={touch}>
      {draw}
    </PlotFrame>
  );
};

export default CalendarPlot;
