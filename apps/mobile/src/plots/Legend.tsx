// Names the series of a plot. Given `onToggle`, its entries are chips that filter.
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PRESSED, SIZES, TYPE, useColors } from '../theme/tokens';
import type { SeriesLook } from './series';
import Swatch, { type SwatchKind } from './Swatch';

export interface LegendEntry {
  look: SeriesLook;
  detail?: string;
  isChosen?: boolean;
  onToggle?: () => void;
}

type Props = {
  /** Without it the entries are names alone. */
  kind?: SwatchKind;
  entries: readonly LegendEntry[];
  align?: 'center' | 'flex-start';
};

const Legend = ({ kind, entries, align = 'center' }: Props): ReactElement => {
  const colors = useColors();
  return (
    <View style={[styles.legend, { justifyContent: align }]}>
      {entries.map(({ look, detail, isChosen = false, onToggle }) => {
        const content = (
          <>
            {kind && <Swatch look={look} kind={kind} />}
            <Text style={styles.name}>
              {look.name}
              {detail !== undefined && <Text style={styles.detail}>{` ${detail}`}</Text>}
            </Text>
          </>
        );
        if (!onToggle) {
          return (
            <View key={look.key} style={[styles.entry, styles.plain]}>
              {content}
            </View>
          );
        }
        const paint = isChosen
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.hairline };
        return (
          <Pressable
            key={look.key}
            role="checkbox"
            aria-checked={isChosen}
            onPress={onToggle}
            style={({ pressed }) => [styles.target, pressed && PRESSED]}>
            <View style={[styles.entry, styles.chip, paint]}>{content}</View>
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  plain: { paddingHorizontal: 3, paddingVertical: 3 },
  target: { maxWidth: '100%', minHeight: SIZES.touch, justifyContent: 'center' },
  chip: { minHeight: 32, paddingLeft: 8, paddingRight: 10, borderWidth: 1, borderRadius: 16 },
  name: { ...TYPE.caption, flexShrink: 1 },
  detail: { fontWeight: 'bold' },
});

export default Legend;
