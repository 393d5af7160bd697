import type { Stretch } from '@terrain/analytics';
import { useCallback, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

export const NO_CURSOR = -1;

/** What the plots and the map of one ride share. Moving either value renders nothing. */
export interface Scrub {
  cursorIdx: SharedValue<number>;
  /** The stretch being dragged out, or else the selection. */
  band: SharedValue<Stretch | null>;
  select: (stretch: Stretch | null) => void;
}

export function useScrub(): { scrub: Scrub; selection: Stretch | null } {
  const cursorIdx = useSharedValue(NO_CURSOR);
  const band = useSharedValue<Stretch | null>(null);
  const [selection, setSelection] = useState<Stretch | null>(null);
  const select = useCallback(
    (stretch: Stretch | null) => {
      band.set(stretch);
      setSelection(stretch);
    },
    [band],
  );
  const scrub = useMemo(() => ({ cursorIdx, band, select }), [cursorIdx, band, select]);
  return { scrub, selection };
}
