import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TYPE, useColors } from '../theme/tokens';
import Text from '../ui/Text';

type Props = { title: string; lines: string[] };

/** A small heading and what there is to say under it; nothing when there is nothing to say. */
const Fact = ({ title, lines }: Props): ReactElement | null => {
  const color = useColors().onSurfaceVariant;
  if (lines.length === 0) return null;
  return (
    <View style={styles.fact}>
      <Text style={styles.title}>{title}</Text>
      {lines.map((line, index) => (
        <Text key={index} style={[TYPE.line, { color }]}>
          {line}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  fact: { flexShrink: 1, gap: 2 },
  title: { ...TYPE.body, fontWeight: '500' },
});

export default Fact;
