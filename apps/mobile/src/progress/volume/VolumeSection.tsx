// How much the rider has ridden.
import type { ReactElement } from 'react';
import type { ProgressView } from '../controls/useProgressView';
import { useGoals } from '../goals/useGoals';
import QuantityCard from '../parts/QuantityCard';
import YearsCard, { VOLUMES } from './YearsCard';

type Props = { view: ProgressView };

const VolumeSection = ({ view }: Props): ReactElement => {
  const goals = useGoals().data?.goals;
  const [first, ...others] = VOLUMES.map((quantity) => (
    <QuantityCard key={quantity} view={view} quantity={quantity} goals={goals} />
  ));
  return (
    <>
      {first}
      <YearsCard view={view} />
      {others}
    </>
  );
};

export default VolumeSection;
