// One tier or bike in a comparison: its marker, name and evidence, and the verdict on the right.
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SeriesLook } from '../../plots/series';
import Swatch from '../../plots/Swatch';
import { PRESSED, SIZES, TYPE, useColors } from '../../theme/tokens';
import Text from '../../ui/Text';

type Props = {
  look: SeriesLook;
  detail: string;
  verdict?: ReactNode;
  onPress?: () => void;
  /** A bar beneath the texts. */
  children?: ReactNode;
};

const FigureRow = ({ look, detail, verdict, onPress, children }: Props): ReactElement => {
  const colors = useColors();
  return (
    <Pressable
      role={onPress && 'button'}
      focusable={!!onPress}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && onPress && PRESSED]}>
      <View style={styles.line}>
        <Swatch look={look} kind="marker" />
        <View style={styles.texts}>
          <Text style={styles.name}>{look.name}</Text>
          <Text style={[TYPE.caption, { color: colors.onSurfaceVariant }]}>{detail}</Text>
        </View>
        {typeof verdict === 'string' ? <Text style={styles.name}>{verdict}</Text> : verdict}
      </View>
      {children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touch, justifyContent: 'center', gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  name: { ...TYPE.body, fontWeight: '600' },
});

export default FigureRow;
