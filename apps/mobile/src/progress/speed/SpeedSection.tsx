// How fast the rider is, always on like terrain.
import { isComparable } from '@terrain/analytics';
import { useMemo, type ReactElement } from 'react';
import { useViewer } from '../../api/useViewer';
import type { ProgressView } from '../controls/useProgressView';
import BikesCard from './BikesCard';
import ComparisonCard from './ComparisonCard';
import LastYearCard from './LastYearCard';
import ScatterCard from './ScatterCard';
import TierLinesCard from './TierLinesCard';

type Props = { view: ProgressView };

const SpeedSection = ({ view }: Props): ReactElement => {
  const rides = useMemo(() => view.inRange.filter(isComparable), [view.inRange]);
  const { hasActions } = useViewer();
  return (
    <>
      <LastYearCard view={view} />
      <ScatterCard view={view} rides={rides} />
      <BikesCard view={view} rides={rides} />
      <TierLinesCard view={view} rides={rides} />
      {hasActions && <ComparisonCard />}
    </>
  );
};

export default SpeedSection;
