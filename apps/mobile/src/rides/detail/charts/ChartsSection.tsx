// Power, heart rate, cadence and speed over moving time, on one cursor.
import type { RideDetail } from '@terrain/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lighting } from '../../../plots/trace/LitStretches';
import TracePlot from '../../../plots/trace/TracePlot';
import type { Scrub } from '../../../plots/trace/useScrub';
import Part from '../Part';
import type { Samples } from '../samples';
import SensorAbsence from '../SensorAbsence';
import { useTimeCharts } from './useTraces';

type Props = { ride: RideDetail; samples: Samples; scrub: Scrub; lighting: Lighting | null };

const ChartsSection = ({ ride, samples, scrub, lighting }: Props): ReactElement => {
  const { t } = useTranslation();
  const { course, charts } = useTimeCharts(ride, samples);
  const hasChart = charts.some((chart) => chart.trace);
  return (
    <Part
      title={t('detail.charts.title')}
      subtitle={hasChart ? t('detail.charts.hint') : undefined}>
      {charts.map(({ sensor, trace }) =>
        trace ? (
          <TracePlot key={sensor} {...{ trace, course, scrub, lighting }} />
        ) : (
          sensor !== 'speed' && <SensorAbsence key={sensor} sensor={sensor} gap="not-recorded" />
        ),
      )}
    </Part>
  );
};

export default memo(ChartsSection);
