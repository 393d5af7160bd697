// The top bar's two buttons: range with grouping, and filter.
import { isFiltering } from '@terrain/analytics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BarChip from '../../ui/BarChip';
import FilterDialog from './FilterDialog';
import RangeDialog from './RangeDialog';
import type { ProgressView } from './useProgressView';

type Props = { view: ProgressView };

const ControlChips = ({ view }: Props): ReactElement => {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'range' | 'filter' | null>(null);
  const { range, filter } = view.choices;
  const close = (): void => setOpen(null);
  return (
    <>
      <BarChip
        label={t(`progress.range.${typeof range === 'string' ? range : 'custom'}`)}
        detail={t(`progress.by.${view.periods.unit}`)}
        icon="calendar-range"
        onPress={() => setOpen('range')}
      />
      <BarChip
        label={t('progress.filter.button')}
        detail={
          isFiltering(filter)
            ? `${view.filtered.length}/${view.history.rides.length}`
            : t('progress.filter.off')
        }
        icon="filter-variant"
        isActive={isFiltering(filter)}
        onPress={() => setOpen('filter')}
      />
      {open === 'range' && <RangeDialog view={view} onDismiss={close} />}
      {open === 'filter' && <FilterDialog view={view} onDismiss={close} />}
    </>
  );
};

export default ControlChips;
