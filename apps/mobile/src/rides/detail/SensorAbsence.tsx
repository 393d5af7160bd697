import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Absence from './Absence';
import type { Sensor, SensorGap } from './sensors';

type Props = { sensor: Sensor; gap: SensorGap; hint?: string };

const ICONS = { power: 'flash-off', hr: 'heart-off-outline', cadence: 'sync-off' };

const SensorAbsence = ({ sensor, gap, hint }: Props): ReactElement => {
  const { t } = useTranslation();
  if (gap === 'not-recorded') {
    return <Absence icon={ICONS[sensor]} title={t(`detail.gap.no-${sensor}`)} hint={hint} />;
  }
  return (
    <Absence
      icon={gap === 'importing' ? 'progress-download' : 'sigma'}
      title={t(`detail.gap.${gap}`)}
      hint={t(`detail.gap.${gap}-hint`)}
    />
  );
};

export default SensorAbsence;
