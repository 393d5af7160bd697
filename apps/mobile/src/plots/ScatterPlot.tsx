// Groups of points with a trend line each, and a ring around the point that was touched.
import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { useColors } from '../theme/tokens';
import type { Axis } from './axes';
import PlotFrame from './PlotFrame';
import { nearestPoint, pixelOf } from './scatter';
import ScatterMarks, { type ScatterSeries } from './ScatterMarks';

type Props = {
  label: string;
  x: Axis;
  y: Axis;
  series: readonly ScatterSeries[];
  picked: { x: number; y: number };
  onPick: (nearest: { series: number; point: number }) => void;
};

const HEIGHT = 260;
const RING_RADIUS = 7;

const ScatterPlot = ({ label, x, y, series, picked, onPick }: Props): ReactElement => {
  const colors = useColors();
  return (
    <PlotFrame
      label={label}
      height={HEIGHT}
      endGutter={RING_RADIUS + 1}
      x={x}
      y={y}
      onTouch={(atX, atY, area) => onPick(nearestPoint(series, area, atX, atY))}>
      {(area) => {
        const [cx, cy] = pixelOf(area, picked.x, picked.y);
        return (
          <>
            <ScatterMarks area={area} series={series} />
            <Circle
              cx={cx}
              cy={cy}
              r={RING_RADIUS}
              fill="none"
              stroke={colors.inverseSurface}
              strokeWidth={1.5}
            />
          </>
        );
      }}
    </PlotFrame>
  );
};

export default ScatterPlot;
