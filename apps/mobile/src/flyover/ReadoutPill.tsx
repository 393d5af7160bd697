import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import CursorText from '../plots/trace/CursorText';
import { SIZES, TYPE, useColors } from '../theme/tokens';

type Props = {
  name: string;
  cursorIdx: SharedValue<number>;
  figureAt: (idx: number) => string;
  captionAt: (idx: number) => string;
  icon: ReactNode;
};

/** One live figure over the map. */
const ReadoutPill = ({ name, cursorIdx, figureAt, captionAt, icon }: Props): ReactElement => {
  const colors = useColors();
  return (
    <View role="group" aria-label={name} style={[styles.pill, { backgroundColor: colors.veil }]}>
      {icon}
      <CursorText cursorIdx={cursorIdx} textAt={figureAt} style={styles.figure} />
      <CursorText cursorIdx={cursorIdx} textAt={captionAt} style={styles.caption} />
    </View>
  );
};

const centred = { alignSelf: 'stretch', textAlign: 'center' } as const;

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    maxWidth: 104,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: SIZES.cardRadius,
  },
  figure: { ...centred, fontSize: 20, fontWeight: 'bold', fontVariant: ['tabular-nums'] },
  caption: { ...centred, ...TYPE.caption },
});

export default ReadoutPill;
