// One section's cards under the overview strip, with what is still importing and whose data it is.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnpackedHistory } from '../api/useHistory';
import { useViewer } from '../api/useViewer';
import CreditsLine from '../ui/CreditsLine';
import EmptyBanner from '../ui/EmptyBanner';
import ScrollColumn from '../ui/ScrollColumn';
import OverviewStrip from './controls/OverviewStrip';
import type { ProgressView } from './controls/useProgressView';
import GoalsSection from './goals/GoalsSection';
import LoadSection from './load/LoadSection';
import RecordsSection from './records/RecordsSection';
import SpeedSection from './speed/SpeedSection';
import VolumeSection from './volume/VolumeSection';

export const SECTIONS = [
  { name: 'volume', icon: 'chart-bar' },
  { name: 'speed', icon: 'speedometer' },
  { name: 'load', icon: 'lightning-bolt' },
  { name: 'records', icon: 'trophy-outline' },
  { name: 'goals', icon: 'flag-checkered' },
] as const;

const CHARTS = {
  volume: VolumeSection,
  speed: SpeedSection,
  load: LoadSection,
  records: RecordsSection,
};

type Props = {
  name: (typeof SECTIONS)[number]['name'];
  history: UnpackedHistory;
  view: ProgressView;
};

const SectionPage = ({ name, history, view }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRider } = useViewer();
  const { rides, pendingRides, credits } = history;
  const Charts = name !== 'goals' && rides.length > 0 && CHARTS[name];
  const link = {
    label: t('progress.no-history.link'),
    onPress: () => navigation.navigate('Connect'),
  };

  return (
    <>
      {Charts && <OverviewStrip view={view} />}
      <ScrollColumn>
        {pendingRides > 0 && (
          <EmptyBanner
            icon="progress-download"
            title={t('progress.importing.title')}
            hint={t('progress.importing.hint', { count: pendingRides })}
          />
        )}
        {Charts && <Charts view={view} />}
        {name === 'goals' && <GoalsSection rides={rides} today={view.today} />}
        {name !== 'goals' && !Charts && (
          <EmptyBanner
            icon="chart-bar"
            title={t('progress.no-history.title')}
            hint={t('progress.no-history.hint')}
            action={isRider ? link : undefined}
          />
        )}
        <CreditsLine credits={credits} />
      </ScrollColumn>
    </>
  );
};

export default memo(SectionPage);
