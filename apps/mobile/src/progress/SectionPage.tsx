// One section's cards under the overview strip, with what is still importing and whose data it is.
import { useMemo, type ReactElement } from 'react';
import CreditsLine from '../ui/CreditsLine';
import CardColumn from './CardColumn';
import OverviewStrip from './controls/OverviewStrip';
import { useView } from './controls/viewContext';
import HistoryNotices from './HistoryNotices';
import type { Section } from './sections';

type Props = { section: Section };

const SectionPage = ({ section: { cards, standsAlone } }: Props): ReactElement => {
  const view = useView();
  const { rides, pendingRides, credits } = view.history;
  const isEmpty = !standsAlone && rides.length === 0;
  const column = useMemo(
    () => (
      <CardColumn
        cards={isEmpty ? [] : cards}
        header={<HistoryNotices isEmpty={isEmpty} pendingRides={standsAlone ? 0 : pendingRides} />}
        footer={<CreditsLine credits={credits} />}
      />
    ),
    [cards, isEmpty, standsAlone, pendingRides, credits],
  );
  return (
    <>
      {!standsAlone && !isEmpty && <OverviewStrip view={view} />}
      {column}
    </>
  );
};

export default SectionPage;
