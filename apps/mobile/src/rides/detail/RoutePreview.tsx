// The outline of a ride whose samples are not in, and why it has no charts.
import type { RideDetail } from '@terrain/contract';
import type { ReactElement } from 'react';
import RouteSketch from '../../map/RouteSketch';
import SensorAbsence from './SensorAbsence';

type Props = { ride: RideDetail; height: number };

const RoutePreview = ({ ride, height }: Props): ReactElement => (
  <>
    {ride.polyline !== null && (
      <RouteSketch
        polyline={ride.polyline}
        style={{ height, borderRadius: 10, overflow: 'hidden' }}
      />
    )}
    <SensorAbsence
      sensor="power"
      gap={ride.streamState === 'pending' ? 'importing' : 'totals-only'}
    />
  </>
);

export default RoutePreview;
