// Names the series of a plot. An entry with `onToggle` is a chip that filters.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LegendChip from './LegendChip';
import LegendFace from './LegendFace';
import type { SeriesLook } from './series';
import type { SwatchKind } from './Swatch';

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

const Legend = ({ kind, entries, align = 'center' }: Props): ReactElement => (
  <View style={[styles.legend, { justifyContent: align }]}>
    {entries.map(({ look, detail, isChosen = false, onToggle }) =>
      onToggle ? (
        <LegendChip key={look.key} {...{ look, kind, detail, isChosen, onToggle }} />
      ) : (
        <LegendFace key={look.key} look={look} kind={kind} detail={detail} />
      ),
    )}
  </View>
);

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

export default Legend;
