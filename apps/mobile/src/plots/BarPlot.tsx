// Bars over time, with an optional reference line and one bar picked out.
import { useMemo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/tokens';
import { snugAxis, type Axis } from './axes';
import BarMarks, { type Bar } from './BarMarks';
import { middleOf } from './dayAxis';
import { markerPath } from './paths';
import PlotFrame from './PlotFrame';
import ReferenceLine, { tagWidthOf } from './ReferenceLine';
import { extentOf, type SeriesLook } from './series';

type Props = {
  label: string;
  x: Axis;
  bars: readonly Bar[];
  looks: readonly SeriesLook[];
  reference?: { value: number; tag: string };
  picked: number;
  /** Given the place touched, in the x axis's units. */
  onPick: (x: number) => void;
};

const HEIGHT = 180;
const POINTER = 3;

const BarPlot = ({ label, x, bars, looks, reference, picked, onPick }: Props): ReactElement => {
  const colors = useColors();
  const level = reference?.value ?? 0;
  const y = useMemo(() => {
    const [, tallest] = extentOf([bars.map((bar) => bar.values.reduce((a, b) => a + b, 0))]);
    return snugAxis(0, Math.max(tallest, level));
  }, [bars, level]);
  const { from, to } = bars[picked].period;

  return (
    <PlotFrame
      label={label}
      height={HEIGHT}
      endGutter={reference && tagWidthOf(reference.tag)}
      x={x}
      y={y}
      onTouch={(at, _, area) => onPick(area.x.invert(at))}>
      {(area) => (
        <>
          <Rect
            x={area.x(from)}
            y={area.top}
            width={area.x(to + 1) - area.x(from)}
            height={area.height}
            fill={colors.primary}
            opacity={0.08}
          />
          <Path
            d={markerPath('wedge', area.x(middleOf({ from, to })), POINTER, POINTER)}
            fill={colors.inverseSurface}
          />
          <BarMarks area={area} bars={bars} looks={looks} />
          {reference && <ReferenceLine area={area} isTagOutside {...reference} />}
        </>
      )}
    </PlotFrame>
  );
};

export default BarPlot;
