import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../theme/tokens';

/** A long list in the shape of a `ScrollColumn`. Only the rows near the screen are drawn. */
const ColumnList = <Item,>({
  contentContainerStyle,
  ...list
}: FlatListProps<Item>): ReactElement => {
  const paddingBottom = SIZES.gap + useSafeAreaInsets().bottom;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={7}
      contentContainerStyle={[styles.column, { paddingBottom }, contentContainerStyle]}
      {...list}
    />
  );
};

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    padding: SIZES.gap,
    gap: 10,
  },
});

export default ColumnList;
