// A dashed level, such as an average or a goal, with a dark tag that names it.
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { Path, Rect } from 'react-native-svg';
import { clamp, LABEL_HEIGHT, labelWidth } from './labels';
import type { PlotArea } from './layout';
import PlotLabel from './PlotLabel';

type Props = {
  area: PlotArea;
  value: number;
  tag: string;
  color?: string;
  /** Puts the tag in the frame's end gutter, which must be `tagWidthOf(tag)` wide. */
  isTagOutside?: boolean;
};

const TAG_HEIGHT = LABEL_HEIGHT + 3;

export const tagWidthOf = (tag: string): number => labelWidth(tag) + 4;

const ReferenceLine = ({ area, value, tag, color, isTagOutside }: Props): ReactElement => {
  const { colors } = useTheme();
  const y = area.y(value);
  const tagWidth = tagWidthOf(tag);
  const tagX = isTagOutside ? area.right : area.right - tagWidth;
  const tagY = clamp(y - TAG_HEIGHT / 2, 0, area.bottom - TAG_HEIGHT);
  return (
    <>
      <Path
        d={`M${area.left} ${y}H${area.right}`}
        stroke={color ?? colors.inverseSurface}
        strokeWidth={1.5}
        strokeDasharray="3 3"
      />
      <Rect
        x={tagX}
        y={tagY}
        width={tagWidth}
        height={TAG_HEIGHT}
        rx={4}
        fill={colors.inverseSurface}
      />
      <PlotLabel
        x={tagX + tagWidth / 2}
        y={tagY + TAG_HEIGHT / 2}
        text={tag}
        color={colors.inverseOnSurface}
      />
    </>
  );
};

export default ReferenceLine;
