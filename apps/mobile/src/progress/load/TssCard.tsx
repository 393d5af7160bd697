// TSS for each period.
import type { ReactElement } from 'react';
import type { ProgressView } from '../controls/useProgressView';
import QuantityCard from '../parts/QuantityCard';
import { coverageText, noLoadText } from './loadTexts';

type Props = { view: ProgressView };

const TssCard = ({ view }: Props): ReactElement => (
  <QuantityCard
    view={view}
    quantity="tss"
    emptyText={noLoadText(view.inRange)}
    note={coverageText(view.inRange)}
  />
);

export default TssCard;
