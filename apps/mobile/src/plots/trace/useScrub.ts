import type { Stretch } from '@terrain/analytics';
import { useCallback, useMemo, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

export const NO_CURSOR = -1;

/** What the plots and the map of one ride share. Moving either value renders nothing. */
export interface Scrub {
  cursorIdx: SharedValue<number>;
  /** The stretch being dragged out, or else the selection. */
  band: SharedValue<Stretch | null>;
  /** Its ends apart, so that the one that a drag leaves alone is not drawn again. */
  bandStartIdx: DerivedValue<number>;
  bandEndIdx: DerivedValue<number>;
  select: (stretch: Stretch | null) => void;
}

export function useScrub(): { scrub: Scrub; selection: Stretch | null } {
  const cursorIdx = useSharedValue(NO_CURSOR);
  const band = useSharedValue<Stretch | null>(null);
  const bandStartIdx = useDerivedValue(() => band.get()?.startIdx ?? NO_CURSOR);
  const bandEndIdx = useDerivedValue(() => band.get()?.endIdx ?? NO_CURSOR);
  const [selection, setSelection] = useState<Stretch | null>(null);
  const select = useCallback(
    (stretch: Stretch | null) => {
      band.set(stretch);
      setSelection(stretch);
    },
    [band],
  );
  const scrub = useMemo(
    () => ({ cursorIdx, band, bandStartIdx, bandEndIdx, select }),
    [cursorIdx, band, bandStartIdx, bandEndIdx, select],
  );
  return { scrub, selection };
}
