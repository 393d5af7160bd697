import { MEASURES } from '@terrain/analytics';
import { t } from '../../i18n';

export const MEASURE_CHOICES = MEASURES.map((value) => ({
  value,
  label: t(`progress.measure.${value}`),
}));
