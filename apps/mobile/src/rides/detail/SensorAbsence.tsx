import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyBanner from '../../ui/EmptyBanner';
import type { Sensor } from './sensors';

type Props = { sensor: Sensor; hint?: string };

const ICONS = { power: 'flash-off', hr: 'heart-off-outline', cadence: 'sync-off' };

const SensorAbsence = ({ sensor, hint }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyBanner isInset icon={ICONS[sensor]} title={t(`detail.gap.no-${sensor}`)} hint={hint} />
  );
};

export default SensorAbsence;
