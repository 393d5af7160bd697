// Text that follows the cursor, written straight into its element.
import { useCallback, useRef, type ReactElement } from 'react';
import { Text } from 'react-native';
import { useCursorListener } from '../../map/useCursorListener';
import { useColors } from '../../theme/tokens';
import type { CursorTextProps } from './CursorText';

const CursorText = ({ cursorIdx, textAt, style }: CursorTextProps): ReactElement => {
  const color = useColors().onSurface;
  const element = useRef<Text>(null);
  const show = useCallback(
    (index: number) => {
      if (element.current) Object.assign(element.current, { textContent: textAt(index) });
    },
    [textAt],
  );
  useCursorListener(cursorIdx, show);
  return (
    <Text
      ref={element}
      aria-hidden
      testID="cursor-text"
      numberOfLines={1}
      style={[{ color }, style]}
    />
  );
};

export default CursorText;
