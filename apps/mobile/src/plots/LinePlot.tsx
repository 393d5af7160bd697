// Lines over a shared x axis, with a cursor.
import { useMemo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme/tokens';
import { snugAxis, type Axis } from './axes';
import { labelWidth } from './labels';
import { LABEL_GAP } from './layout';
import LineMarks, { type Line } from './LineMarks';
import PlotFrame from './PlotFrame';
import { extentOf } from './series';

type Props = {
  label: string;
  height?: number;
  gutter?: number;
  x: Axis;
  lines: readonly Line[];
  includesZero?: boolean;
  cursor: { x: number; y?: number };
  /** Given the place touched, in the axes' units. */
  onPick: (x: number, y: number) => void;
};

const LinePlot = (props: Props): ReactElement => {
  const { label, height = 200, gutter, x, lines, includesZero, cursor, onPick } = props;
  const colors = useColors();
  const y = useMemo(() => {
    const [low, high] = extentOf([...lines.map((line) => line.ys), includesZero ? [0] : []]);
    return snugAxis(low, high);
  }, [lines, includesZero]);
  const names = lines.filter((line) => line.isNamedAtEnd).map(({ look }) => labelWidth(look.name));

  return (
    <PlotFrame
      label={label}
      height={height}
      gutter={gutter}
      endGutter={names.length ? Math.max(...names) + LABEL_GAP : undefined}
      x={x}
      y={y}
      onTouch={(atX, atY, area) => onPick(area.x.invert(atX), area.y.invert(atY))}>
      {(area) => (
        <>
          {y.domain[0] < 0 && (
            <Path d={`M${area.left} ${area.y(0)}H${area.right}`} stroke={colors.outline} />
          )}
          <Path d={`M${area.x(cursor.x)} ${area.top}V${area.bottom}`} stroke={colors.outline} />
          <LineMarks area={area} lines={lines} />
          {cursor.y !== undefined && (
            <Circle
              cx={area.x(cursor.x)}
              cy={area.y(cursor.y)}
              r={3.5}
              fill={colors.surface}
              stroke={colors.inverseSurface}
              strokeWidth={2}
            />
          )}
        </>
      )}
    </PlotFrame>
  );
};

export default LinePlot;
