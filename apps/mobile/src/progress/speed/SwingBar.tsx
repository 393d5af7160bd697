// A bar that grows from the middle: left for −1, right for 1.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/tokens';

type Props = { swing: number; color: string };

const SwingBar = ({ swing, color }: Props): ReactElement => {
  const colors = useColors();
  const place = {
    left: `${50 + 50 * Math.min(0, swing)}%`,
    width: `${50 * Math.abs(swing)}%`,
  } as const;
  return (
    <View style={[styles.track, { backgroundColor: colors.wash }]}>
      <View style={[styles.bar, place, { backgroundColor: color }]} />
      <View style={[styles.middle, { backgroundColor: colors.onSurfaceVariant }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 3 },
  bar: { position: 'absolute', top: 0, bottom: 0, borderRadius: 3 },
  middle: { position: 'absolute', top: -2, bottom: -2, left: '50%', width: 2, marginLeft: -1 },
});

export default SwingBar;
