// The history of FTP, maximum heart rate or mass, as Settings opens it.
import { thresholdKind } from '@terrain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { todayIso } from '../format/dates';
import type { ScreenProps } from '../shell/routes';
import QueryView from '../ui/QueryView';
import ScrollColumn from '../ui/ScrollColumn';
import SectionCard from '../ui/SectionCard';
import Skeleton from '../ui/Skeleton';
import TopBar from '../ui/TopBar';
import EntryList from './EntryList';
import { useThresholds } from './useThresholds';

const ThresholdsScreen = ({ route }: ScreenProps<'Thresholds'>): ReactElement => {
  const { t } = useTranslation();
  // The kind may come from a typed web address.
  const kind = thresholdKind.catch('ftpW').parse(route.params.kind);
  const query = useThresholds(kind);
  return (
    <>
      <TopBar title={t(`thresholds.${kind}.title`)} isLoading={query.isFetching} />
      <ScrollColumn>
        <QueryView query={query} skeleton={<Skeleton count={1} />}>
          {(history) => (
            <SectionCard>
              <EntryList history={history} newFrom={todayIso()} />
            </SectionCard>
          )}
        </QueryView>
      </ScrollColumn>
    </>
  );
};

export default ThresholdsScreen;
