import type { TextStyle } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface CursorTextProps {
  cursorIdx: SharedValue<number>;
  textAt: (index: number) => string;
  style?: TextStyle;
}

/** Gives `show` the text at each place that the cursor reaches, without a render. */
export function useCursorText(
  { cursorIdx, textAt }: CursorTextProps,
  show: (text: string) => void,
): void {
  const showAt = (index: number): void => show(index < 0 ? '' : textAt(index));
  useAnimatedReaction(
    () => cursorIdx.get(),
    (index) => scheduleOnRN(showAt, index),
  );
}
