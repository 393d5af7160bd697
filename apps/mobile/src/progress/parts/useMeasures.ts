import type { Measure as RideMeasure, Quantity } from '@terrain/analytics';
import { formatFigure } from '../../format/figures';
import type { Measure } from '../../format/measures';
import { useUnits } from '../../format/useUnits';
import { t } from '../../i18n';

const unit = t('progress.tss');

export const TSS: Measure = {
  unit,
  convert: (stored) => stored,
  toStored: (shown) => shown,
  figure: (stored) => formatFigure(stored, 0),
  text: (stored) => `${formatFigure(stored, 0)} ${unit}`,
};

export function useQuantityMeasure(quantity: Quantity): Measure {
  const { distance, hours, climb } = useUnits();
  return { distanceM: distance, movingS: hours, climbM: climb, tss: TSS }[quantity];
}

export function useRideMeasure(measure: RideMeasure): Measure {
  const { speed, power, heartRate } = useUnits();
  return { speed, power, hr: heartRate }[measure];
}
