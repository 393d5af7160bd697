// One section's cards under the overview strip, with what is still importing and whose data it is.
import { createContext, useContext, type ReactElement } from 'react';
import CreditsLine from '../ui/CreditsLine';
import CardColumn from './CardColumn';
import OverviewStrip from './controls/OverviewStrip';
import type { ProgressView } from './controls/useProgressView';
import HistoryNotices from './HistoryNotices';
import type { Section } from './sections';

/** Carries the view past the sub-tabs, so that a new range does not draw them again. */
export const ViewContext = createContext<ProgressView | null>(null);

type Props = { section: Section };

const SectionPage = ({ section: { cards, standsAlone } }: Props): ReactElement | null => {
  const view = useContext(ViewContext);
  if (!view) return null;
  const { rides, pendingRides, credits } = view.history;
  const isEmpty = !standsAlone && rides.length === 0;
  return (
    <>
      {!standsAlone && !isEmpty && <OverviewStrip view={view} />}
      <CardColumn
        cards={isEmpty ? [] : cards}
        view={view}
        header={<HistoryNotices isEmpty={isEmpty} pendingRides={standsAlone ? 0 : pendingRides} />}
        footer={<CreditsLine credits={credits} />}
      />
    </>
  );
};

export default SectionPage;
