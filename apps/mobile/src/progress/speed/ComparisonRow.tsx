// The rider's percentile in one tier, or why there is none yet.
import { MIN_COMPARED_RIDERS, MIN_COMPARED_RIDES } from '@terrain/analytics';
import type { TierComparison } from '@terrain/contract';
import type { ReactElement } from 'react';
import { formatPercent } from '../../format/figures';
import { useUnits } from '../../format/useUnits';
import { t } from '../../i18n';
import { tierSeriesLook } from '../controls/groups';
import FigureRow from '../parts/FigureRow';
import ShareBar from '../parts/ShareBar';

const ComparisonRow = (props: TierComparison): ReactElement => {
  const { tier, speedMs, riderCount, medianSpeedMs, percentile } = props;
  const { speed } = useUnits();
  const look = tierSeriesLook(tier);
  const riders = t('progress.comparison.riders', { count: riderCount });

  if (percentile === null) {
    const lacking = medianSpeedMs === null ? 'few-riders' : 'few-rides';
    return (
      <FigureRow
        look={look}
        detail={t(`progress.comparison.${lacking}`, {
          riders,
          riderCount,
          needed: MIN_COMPARED_RIDERS,
          rides: MIN_COMPARED_RIDES,
        })}
      />
    );
  }
  const verdict = t('progress.comparison.faster-than', { share: formatPercent(percentile / 100) });
  return (
    <FigureRow
      look={look}
      verdict={verdict}
      detail={t('progress.comparison.speeds', {
        own: speed.text(speedMs),
        median: speed.figure(medianSpeedMs),
        riders,
      })}>
      <ShareBar label={`${look.name}: ${verdict}`} share={percentile / 100} color={look.color} />
    </FigureRow>
  );
};

export default ComparisonRow;
