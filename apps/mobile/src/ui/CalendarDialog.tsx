import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { formatDateRange, isoDateOf, noonOf } from '../format/dates';
import { TYPE } from '../theme/tokens';
import DialogFrame from './DialogFrame';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

/** Calendar dates, both included. */
export type DateRange = { from: string; to: string };

type Props = {
  /** With `single`, the range begins and ends on the one date chosen. */
  mode: 'single' | 'range';
  title?: string;
  value?: DateRange;
  latest?: string;
  onChoose: (range: DateRange) => void;
  onDismiss: () => void;
};

const CalendarDialog = (props: Props): ReactElement => {
  const { mode, title, value, latest, onChoose, onDismiss } = props;
  const { t } = useTranslation();
  const [{ startDate, endDate }, setDates] = useState<{ startDate?: Date; endDate?: Date }>(
    value ? { startDate: noonOf(value.from), endDate: noonOf(value.to) } : {},
  );
  const range = startDate && { from: isoDateOf(startDate), to: isoDateOf(endDate ?? startDate) };
  const shared = {
    locale: LOCALE,
    startWeekOnMonday: true,
    scrollMode: 'horizontal',
    startYear: 1990,
    endYear: new Date().getFullYear() + 5,
    validRange: { endDate: latest === undefined ? undefined : noonOf(latest) },
  } as const;
  const choose = (): void => {
    onDismiss();
    if (range) onChoose(range);
  };

  return (
    <DialogFrame
      title={title ?? t(mode === 'single' ? 'common.choose-date' : 'common.choose-dates')}
      onDismiss={onDismiss}
      confirm={{ label: t('common.save'), onPress: choose, disabled: !range }}>
      <Text style={TYPE.body}>{range ? formatDateRange(range.from, range.to) : ' '}</Text>
      <View style={styles.calendar}>
        {mode === 'single' ? (
          <Calendar
            {...shared}
            mode="single"
            date={startDate}
            onChange={({ date }) => setDates({ startDate: date })}
          />
        ) : (
          <Calendar
            {...shared}
            mode="range"
            startDate={startDate}
            endDate={endDate}
            onChange={setDates}
          />
        )}
      </View>
    </DialogFrame>
  );
};

const styles = StyleSheet.create({ calendar: { height: 420, marginHorizontal: -20 } });

export default CalendarDialog;
