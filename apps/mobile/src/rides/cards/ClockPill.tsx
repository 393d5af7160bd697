import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/tokens';
import Text from '../../ui/Text';

type Props = { time: string; edge: 'top' | 'bottom' };

/** Straddles a card's edge: pale for the start at the top, solid for the end at the bottom. */
const ClockPill = ({ time, edge }: Props): ReactElement => {
  const colors = useColors();
  const [color, backgroundColor] =
    edge === 'top'
      ? [colors.onSurface, colors.primaryContainer]
      : [colors.onPrimary, colors.primary];
  return (
    <View aria-hidden style={[styles.rail, styles[edge]]}>
      <View style={[styles.pill, { backgroundColor, borderColor: colors.primary }]}>
        <Text maxFontSizeMultiplier={1.3} style={[styles.time, { color }]}>
          {time}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
  pill: { paddingHorizontal: 7, borderWidth: 1, borderRadius: 8 },
  time: { fontSize: 12.5, lineHeight: 18, fontWeight: '500' },
});

export default ClockPill;
