// The ride's best powers. Tapping one selects its stretch.
import type { BestPower, Stretch } from '@terrain/analytics';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatDuration } from '../../../format/durations';
import { useUnits } from '../../../format/useUnits';
import { PRESSED, TYPE, useColors } from '../../../theme/tokens';
import Part from '../Part';

type Props = {
  bestPowers: BestPower[];
  selection: Stretch | null;
  onSelect: (stretch: Stretch | null) => void;
};

const BestPowersSection = ({ bestPowers, selection, onSelect }: Props): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  const { power } = useUnits();
  return (
    <Part title={t('detail.best.title')} subtitle={t('detail.best.hint')}>
      <View style={styles.grid}>
        {bestPowers.map(({ durationS, powerW, startIdx, endIdx }) => {
          const isSelected = selection?.startIdx === startIdx && selection.endIdx === endIdx;
          const [duration, watts] = [formatDuration(durationS), power.text(powerW)];
          const paint = isSelected
            ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.hairline };
          return (
            <Pressable
              key={durationS}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`${duration}, ${watts}`}
              onPress={() => onSelect(isSelected ? null : { startIdx, endIdx })}
              style={({ pressed }) => [styles.cell, pressed && PRESSED]}>
              <View style={[styles.face, paint]}>
                <Text style={TYPE.caption}>{duration}</Text>
                <Text style={styles.watts}>{watts}</Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Part>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '25%', padding: 3 },
  face: { flexGrow: 1, alignItems: 'center', paddingVertical: 7, borderWidth: 1, borderRadius: 10 },
  watts: { ...TYPE.body, fontWeight: 'bold', textAlign: 'center' },
});

export default memo(BestPowersSection);
