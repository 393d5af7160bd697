// Chooses between speed, power and heart rate.
import { MEASURES, type Measure } from '@terrain/analytics';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceToggle from '../../ui/ChoiceToggle';

type Props = { value: Measure; onChange: (measure: Measure) => void };

const MeasureToggle = (props: Props): ReactElement => {
  const { t } = useTranslation();
  const choices = MEASURES.map((value) => ({ value, label: t(`progress.measure.${value}`) }));
  return <ChoiceToggle label={t('progress.measure.title')} choices={choices} {...props} />;
};

export default memo(MeasureToggle);
