// Chooses the dates that every chart covers, and the periods that they are grouped into.
import { dayOfIso, isoOfDay, PERIOD_UNITS } from '@terrain/analytics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { TYPE } from '../../theme/tokens';
import CalendarDialog from '../../ui/CalendarDialog';
import ChoiceRow from '../../ui/ChoiceRow';
import ChoiceToggle from '../../ui/ChoiceToggle';
import DialogFrame from '../../ui/DialogFrame';
import { RANGE_PRESETS } from './choices';
import type { ProgressView } from './useProgressView';

type Props = { view: ProgressView; onDismiss: () => void };

const GROUPINGS = ['auto', ...PERIOD_UNITS] as const;

const RangeDialog = ({ view, onDismiss }: Props): ReactElement => {
  const { t } = useTranslation();
  const { choices, choose, range, rangeLabel, span } = view;
  const [isPickingDates, setPickingDates] = useState(false);
  const isCustom = typeof choices.range !== 'string';

  if (isPickingDates) {
    return (
      <CalendarDialog
        mode="range"
        value={isCustom ? { from: isoOfDay(range.from), to: isoOfDay(range.to) } : undefined}
        latest={isoOfDay(span.to)}
        onChoose={({ from, to }) => choose({ range: { from: dayOfIso(from), to: dayOfIso(to) } })}
        onDismiss={() => setPickingDates(false)}
      />
    );
  }
  return (
    <DialogFrame
      isSheet
      title={t('progress.range.title')}
      dismissLabel={t('progress.done')}
      onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={t('progress.range.title')}>
        {RANGE_PRESETS.map((preset) => (
          <ChoiceRow
            key={preset}
            role="radio"
            label={t(`progress.range.${preset}`)}
            isChecked={choices.range === preset}
            onPress={() => choose({ range: preset })}
          />
        ))}
        <ChoiceRow
          role="radio"
          label={t('progress.range.custom')}
          hint={isCustom ? rangeLabel : t('progress.range.custom-hint')}
          isChecked={isCustom}
          onPress={() => setPickingDates(true)}
        />
      </View>
      <Text style={TYPE.title}>{t('progress.grouping.title')}</Text>
      <ChoiceToggle
        label={t('progress.grouping.title')}
        value={choices.grouping}
        choices={GROUPINGS.map((value) => ({ value, label: t(`progress.grouping.${value}`) }))}
        onChange={(grouping) => choose({ grouping })}
      />
    </DialogFrame>
  );
};

export default RangeDialog;
