import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { Gesture, PointerType, State, type PanGesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { indexAt, stretchBetween, type Ruler } from './ruler';
import { setBand, stretchOf, type Scrub } from './useScrub';

interface Track {
  ruler: Ruler;
  left: number;
  width: number;
  /** A mouse scrubs by hovering, so its drag always selects. */
  touchSelects: boolean;
}

/** A finger feels this many ticks across a plot. */
const DETENTS = 20;

function tick(): void {
  // A phone with no haptic engine rejects the call, and scrubs just as well.
  if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
}

/**
 * Runs on the UI thread. Upward drags are left to the page's scrolling. One gesture takes taps too,
 * since on the web each gesture measures the plot at every move.
 */
export function scrubGesture(scrub: Scrub, track: Track): PanGesture {
  const { cursorIdx, band, select } = scrub;
  const { ruler, left, width, touchSelects } = track;
  const anchorIdx = makeMutable(0);
  const isSelecting = makeMutable(false);
  const detent = makeMutable(0);
  const indexUnder = (x: number): number => {
    'worklet';
    return indexAt(ruler, (x - left) / width);
  };
  const dragTo = (x: number): void => {
    'worklet';
    const index = indexUnder(x);
    cursorIdx.set(index);
    if (isSelecting.get()) setBand(band, stretchBetween(anchorIdx.get(), index));
    const reached = Math.floor(Math.max(0, Math.min(1, (x - left) / width)) * DETENTS);
    if (reached !== detent.get()) scheduleOnRN(tick);
    detent.set(reached);
  };

  return Gesture.Pan()
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onBegin(({ x, pointerType }) => {
      anchorIdx.set(indexUnder(x));
      isSelecting.set(touchSelects || pointerType === PointerType.MOUSE);
    })
    .onStart(({ x }) => dragTo(x))
    .onUpdate(({ x }) => dragTo(x))
    .onTouchesUp(({ state, changedTouches }) => {
      // On the web, the move that crosses the plot's edge gives no update.
      if (state === State.ACTIVE) dragTo(changedTouches[0].x);
      else if (state === State.BEGAN) cursorIdx.set(indexUnder(changedTouches[0].x));
    })
    .onEnd(() => {
      if (isSelecting.get()) scheduleOnRN(select, stretchOf(band));
    });
}
