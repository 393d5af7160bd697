import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TYPE, useColors } from '../theme/tokens';

type Props = { value: string; label: string; ruleColor?: string };

/** A second-rank figure and its label behind a coloured rule. */
const RuledFigure = ({ value, label, ruleColor }: Props): ReactElement => {
  const colors = useColors();
  return (
    <View style={[styles.ruled, { borderLeftColor: ruleColor ?? colors.primaryContainer }]}>
      <Text style={styles.value}>{value}</Text>
      <Text style={[TYPE.caption, { color: colors.onSurfaceVariant }]}>{label}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ruled: { flexShrink: 1, borderLeftWidth: 5, paddingLeft: 10 },
  value: { fontSize: 16, fontWeight: 'bold' },
});

export default RuledFigure;
