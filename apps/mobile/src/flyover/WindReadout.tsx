import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { UNKNOWN } from '../format/figures';
import { useUnits } from '../format/useUnits';
import type { CameraPose } from '../map/rendererProps';
import { useCursorListener } from '../map/useCursorListener';
import { useColors } from '../theme/tokens';
import ReadoutPill from './ReadoutPill';
import { windAngle, windSide } from './wind';

type Props = {
  windMs: number | null;
  windDirDeg: number | null;
  cursorIdx: SharedValue<number>;
  cameraAt: (idx: number) => CameraPose;
};

/** The day's wind, as an arrow that turns with the heading: up is a tailwind. */
const WindReadout = ({ windMs, windDirDeg, cursorIdx, cameraAt }: Props): ReactElement => {
  const { t } = useTranslation();
  const color = useColors().primary;
  const { speed } = useUnits();
  const angle = useSharedValue(0);
  const angleAt = useCallback(
    (idx: number) => (windDirDeg === null ? 0 : windAngle(windDirDeg, cameraAt(idx).bearing)),
    [windDirDeg, cameraAt],
  );
  const turn = useCallback((idx: number) => angle.set(angleAt(idx)), [angle, angleAt]);
  useCursorListener(cursorIdx, turn);
  const turned = useAnimatedStyle(
    () => ({ transform: [{ rotate: `${angle.get()}deg` }] }),
    [angle],
  );

  const isKnown = windMs !== null && windDirDeg !== null;
  const figureAt = useCallback(
    () => (isKnown ? speed.figure(windMs) : UNKNOWN),
    [isKnown, speed, windMs],
  );
  const captionAt = useCallback(
    (idx: number) =>
      t(`flyover.wind.${isKnown ? windSide(angleAt(idx)) : 'unknown'}`, { unit: speed.unit }),
    [t, isKnown, angleAt, speed],
  );
  const icon = (
    <Animated.View testID="wind-arrow" style={turned}>
      <Icon source={isKnown ? 'navigation' : 'weather-windy'} size={18} color={color} />
    </Animated.View>
  );
  return (
    <ReadoutPill name={t('flyover.wind.name')} {...{ icon, cursorIdx, figureAt, captionAt }} />
  );
};

export default WindReadout;
