// How hard the riding was.
import { useNavigation } from '@react-navigation/native';
import { timeShareWith } from '@terrain/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../api/useViewer';
import { formatPercent } from '../../format/figures';
import ActionButton from '../../ui/ActionButton';
import type { ProgressView } from '../controls/useProgressView';
import QuantityCard from '../parts/QuantityCard';
import FitnessCard from './FitnessCard';
import LastWeekCard from './LastWeekCard';
import ZoneTimeCard from './ZoneTimeCard';

type Props = { view: ProgressView };

const LoadSection = ({ view }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRider } = useViewer();
  const { inRange } = view;
  const lacksFtp = inRange.some((ride) => ride.npW !== null && ride.tss === null);
  const emptyText = t(
    `progress.empty.${inRange.length === 0 ? 'no-rides' : lacksFtp ? 'ftp' : 'load'}`,
  );
  const share = timeShareWith(inRange, 'tss');
  const note = t(share < 1 ? 'progress.load.coverage' : 'progress.load.full-coverage', {
    share: formatPercent(share),
  });
  const setFtp = lacksFtp && isRider && (
    <ActionButton
      mode="contained"
      onPress={() => navigation.navigate('Thresholds', { kind: 'ftpW' })}>
      {t('progress.load.set-ftp')}
    </ActionButton>
  );
  return (
    <>
      <LastWeekCard view={view} />
      <FitnessCard view={view} emptyText={emptyText} emptyAction={setFtp} note={note} />
      <QuantityCard view={view} quantity="tss" emptyText={emptyText} note={note} />
      <ZoneTimeCard view={view} />
    </>
  );
};

export default LoadSection;
