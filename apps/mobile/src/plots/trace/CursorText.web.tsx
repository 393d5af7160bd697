// Text that follows the cursor, written straight into its element.
import { useRef, type ReactElement } from 'react';
import { Text } from 'react-native';
import { useColors } from '../../theme/tokens';
import { useCursorText, type CursorTextProps } from './useCursorText';

const CursorText = ({ style, ...source }: CursorTextProps): ReactElement => {
  const color = useColors().onSurface;
  const element = useRef<Text>(null);
  useCursorText(source, (text) => {
    if (element.current) Object.assign(element.current, { textContent: text });
  });
  return (
    <Text ref={element} aria-hidden testID="cursor-text" numberOfLines={1} style={[{ color }, style]} />
  );
};

export default CursorText;
