// The sheet for the range or the filter. Its contents read the view, so a choice leaves the frame alone.
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import DialogFrame from '../../ui/DialogFrame';
import { memoControl } from '../../ui/memoControl';
import FilterChoices from './FilterChoices';
import RangeChoices from './RangeChoices';

type Props = { topic: 'range' | 'filter'; onPickDates: () => void; onDismiss: () => void };

const ChoicesSheet = ({ topic, onPickDates, onDismiss }: Props): ReactElement => (
  <DialogFrame
    isSheet
    title={t(`progress.${topic}.title`)}
    dismissLabel={t('progress.done')}
    onDismiss={onDismiss}>
    {topic === 'range' ? <RangeChoices onPickDates={onPickDates} /> : <FilterChoices />}
  </DialogFrame>
);

export default memoControl(ChoicesSheet);
