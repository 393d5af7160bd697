import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/tokens';

type Props = { share: number };

/** Repeats a count that stands beside it, so screen readers pass over it. */
const ThinBar = ({ share }: Props): ReactElement => {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: colors.primary }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 4, marginTop: 4, borderRadius: 2, overflow: 'hidden' },
  fill: { height: 4, minWidth: 4, borderRadius: 2 },
});

export default ThinBar;
