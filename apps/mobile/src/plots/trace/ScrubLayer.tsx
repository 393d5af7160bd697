// Takes a plot's touches, mouse and keys, and is the slider that a screen reader moves.
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PlotArea } from '../layout';
import { extendSelection, indexAfterKey } from './keys';
import { indexAt, shareAt, type Ruler } from './ruler';
import { scrubGesture } from './scrubGesture';
import { NO_CURSOR, stretchOf, type Scrub } from './useScrub';

type Props = {
  area: PlotArea;
  ruler: Ruler;
  scrub: Scrub;
  touchSelects: boolean;
  label: string;
  textAt: (index: number) => string;
};

type KeyEvent = { key: string; shiftKey: boolean; preventDefault: () => void };

const ScrubLayer = ({ area, ruler, scrub, touchSelects, label, textAt }: Props): ReactElement => {
  const { left, width } = area;
  const gesture = useMemo(
    () => scrubGesture(scrub, { ruler, left, width, touchSelects }),
    [scrub, ruler, left, width, touchSelects],
  );
  const [spokenIdx, setSpokenIdx] = useState(0);

  const press = (key: string, isExtending = false): boolean => {
    const fromIdx = Math.max(0, scrub.cursorIdx.get());
    const toIdx = indexAfterKey(ruler, fromIdx, key);
    if (toIdx === null) return false;
    if (isExtending) scrub.select(extendSelection(stretchOf(scrub.band), fromIdx, toIdx));
    scrub.cursorIdx.set(toIdx);
    setSpokenIdx(toIdx);
    return true;
  };
  const onKeyDown = (event: KeyEvent): void => {
    if (event.key === 'Escape') {
      scrub.select(null);
      scrub.cursorIdx.set(NO_CURSOR);
    } else if (press(event.key, event.shiftKey)) {
      event.preventDefault();
    }
  };
  const onMouseMove = ({ nativeEvent }: { nativeEvent: { offsetX: number } }): void =>
    scrub.cursorIdx.set(indexAt(ruler, (nativeEvent.offsetX - left) / width));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        style={StyleSheet.absoluteFill}
        collapsable={false}
        accessible
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(shareAt(ruler, spokenIdx) * 100)}
        aria-valuetext={textAt(spokenIdx)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          press(nativeEvent.actionName === 'increment' ? 'PageUp' : 'PageDown')
        }
        {...(Platform.OS === 'web' && { onKeyDown, onMouseMove })}
      />
    </GestureDetector>
  );
};

export default ScrubLayer;
