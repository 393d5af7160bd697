import type { Stretch } from '@terrain/analytics';
import { indexAt, shareAt, stretchBetween, type Ruler } from './ruler';

const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -0.01,
  ArrowRight: 0.01,
  PageDown: -0.1,
  PageUp: 0.1,
  Home: -1,
  End: 1,
};

/** Where a key takes the cursor; null for a key that does not move it. */
export function indexAfterKey(ruler: Ruler, fromIdx: number, key: string): number | null {
  const step = STEPS[key];
  if (step === undefined) return null;
  const toIdx = indexAt(ruler, shareAt(ruler, fromIdx) + step);
  // Samples may lie farther apart than one step.
  const nextIdx = Math.max(0, Math.min(ruler.length - 1, fromIdx + Math.sign(step)));
  return step > 0 ? Math.max(toIdx, nextIdx) : Math.min(toIdx, nextIdx);
}

/** As in text: the selection's end under the cursor moves, or else a new selection begins. */
export function extendSelection(
  selection: Stretch | null,
  fromIdx: number,
  toIdx: number,
): Stretch | null {
  if (selection?.endIdx === fromIdx) return stretchBetween(selection.startIdx, toIdx);
  if (selection?.startIdx === fromIdx) return stretchBetween(selection.endIdx, toIdx);
  return stretchBetween(fromIdx, toIdx);
}
