// Text that follows the cursor. A read-only input is the one native text that changes with no render.
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { useColors } from '../../theme/tokens';
import { useCursorText, type CursorTextProps } from './useCursorText';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

const CursorText = ({ style, ...source }: CursorTextProps): ReactElement => {
  const color = useColors().onSurface;
  const text = useSharedValue('');
  useCursorText(source, (shown) => text.set(shown));
  const animatedProps = useAnimatedProps(() => ({ text: text.get() }) as TextInputProps);
  return (
    <AnimatedInput
      aria-hidden
      editable={false}
      animatedProps={animatedProps}
      style={[styles.input, { color }, style]}
    />
  );
};

const styles = StyleSheet.create({ input: { padding: 0, pointerEvents: 'none' } });

export default CursorText;
