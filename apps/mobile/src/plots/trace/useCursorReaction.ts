import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface CursorTextSource {
  cursorIdx: SharedValue<number>;
  textAt: (index: number) => string;
}

/** Gives `show` the text at each place that the cursor reaches, without a render. */
export function useCursorText(
  { cursorIdx, textAt }: CursorTextSource,
  show: (text: string) => void,
): void {
  const showAt = (index: number): void => show(index < 0 ? '' : textAt(index));
  useAnimatedReaction(
    () => cursorIdx.get(),
    (index) => scheduleOnRN(showAt, index),
  );
}
