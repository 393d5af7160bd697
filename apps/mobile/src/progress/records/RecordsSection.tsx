// What the rider has done in all, day by day, and at best.
import type { ReactElement } from 'react';
import type { ProgressView } from '../controls/useProgressView';
import CalendarCard from './CalendarCard';
import LifetimeCard from './LifetimeCard';
import TierRecordsCard from './TierRecordsCard';

type Props = { view: ProgressView };

const RecordsSection = ({ view }: Props): ReactElement => (
  <>
    <LifetimeCard view={view} />
    <CalendarCard view={view} />
    <TierRecordsCard view={view} />
  </>
);

export default RecordsSection;
