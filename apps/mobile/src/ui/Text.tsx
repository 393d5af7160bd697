// Text in the theme's font and colour. Paper's works its style out anew at every render.
import { memo, type ReactElement } from 'react';
import { Text as BareText, StyleSheet, type TextProps } from 'react-native';
import { shallow } from 'zustand/shallow';
import { baseTheme } from '../theme/tokens';

const Text = ({ style, ...rest }: TextProps): ReactElement => (
  <BareText {...rest} style={[styles.text, style]} />
);

const styles = StyleSheet.create({
  text: {
    ...baseTheme.fonts.default,
    color: baseTheme.colors.onSurface,
    textAlign: 'left',
    writingDirection: 'ltr',
  },
});

const isSameStyle = (a: unknown, b: unknown): boolean =>
  Array.isArray(a) && Array.isArray(b)
    ? a.length === b.length && a.every((part, i) => isSameStyle(part, b[i]))
    : shallow(a, b);

export default memo(
  Text,
  ({ style: oldStyle, ...old }, { style, ...props }) =>
    shallow(old, props) && isSameStyle(oldStyle, style),
);
