import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SIZES } from '../theme/tokens';

/** One padded column of cards, centred and capped on wide screens. */
const Column = ({ style, ...rest }: ViewProps): ReactElement => (
  <View style={[styles.column, style]} {...rest} />
);

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    padding: SIZES.gap,
    gap: SIZES.gap,
  },
});

export default Column;
