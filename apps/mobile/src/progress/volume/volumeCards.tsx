// Distance, hours and climb for each period, against the rider's goals.
import type { Quantity } from '@terrain/analytics';
import type { ReactElement } from 'react';
import type { ProgressView } from '../controls/useProgressView';
import { useGoals } from '../goals/useGoals';
import QuantityCard from '../parts/QuantityCard';

const cardOf = (quantity: Quantity) =>
  function VolumeCard({ view }: { view: ProgressView }): ReactElement {
    return <QuantityCard view={view} quantity={quantity} goals={useGoals().data?.goals} />;
  };

export const DistanceCard = cardOf('distanceM');
export const HoursCard = cardOf('movingS');
export const ClimbCard = cardOf('climbM');
