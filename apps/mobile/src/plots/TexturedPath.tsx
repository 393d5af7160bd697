// A filled shape in a series' colour and texture, so that stacks read without colour vision too.
import { useId, type ReactElement } from 'react';
import { Defs, Path, Pattern, Rect, type PathProps } from 'react-native-svg';
import type { SeriesLook } from './series';

const TILE = 6;
const RISING = 'M-1 1l2-2M0 6L6 0M5 7l2-2';
const FALLING = 'M-1 5l2 2M0 0l6 6M5-1l2 2';
const TEXTURES = [null, RISING, 'M2.4 3h1.2', FALLING, 'M0 3h6', RISING + FALLING, 'M0 3h6M3 0v6'];

type Props = PathProps & { look: SeriesLook };

const TexturedPath = ({ look, ...path }: Props): ReactElement => {
  const id = `texture${useId().replace(/\W/g, '')}`;
  const texture = TEXTURES[(look.texture ?? 0) % TEXTURES.length];
  const fill = look.fill ?? look.color;
  return (
    <>
      {texture && (
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Rect width={TILE} height={TILE} fill={fill} />
            <Path d={texture} stroke={look.color} strokeOpacity={0.55} strokeLinecap="round" />
          </Pattern>
        </Defs>
      )}
      <Path fill={texture ? `url(#${id})` : fill} stroke={look.color} {...path} />
    </>
  );
};

export default TexturedPath;
