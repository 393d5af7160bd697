import type { RideStream } from '@terrain/analytics';
import type { RideDetail } from '@terrain/contract';
import { useMemo, type ReactElement } from 'react';
import RouteMap from '../map/RouteMap';
import { cameraPathOf } from './cameraPath';
import PlayerFrame, { HEADER_HEIGHT } from './PlayerFrame';
import TerrainNotice from './TerrainNotice';
import { usePlayback } from './usePlayback';
import WindReadout from './WindReadout';

type Props = { ride: RideDetail; stream: RideStream; onClose: () => void };

const FlyoverPlayer = ({ ride, stream, onClose }: Props): ReactElement => {
  const playback = usePlayback(stream, 16);
  const cameraAt = useMemo(() => cameraPathOf(stream), [stream]);
  const { cursorIdx, autoplay } = playback;
  return (
    <PlayerFrame
      {...{ ride, stream, playback, onClose }}
      extraReadout={<WindReadout rideId={ride.id} times={stream.t} {...{ cursorIdx, cameraAt }} />}
      map={
        <RouteMap
          {...{ stream, cursorIdx, cameraAt }}
          coveredTop={HEADER_HEIGHT}
          overlay={(state, retry) => (
            <TerrainNotice state={state} onRetry={retry} onSettled={autoplay} />
          )}
        />
      }
    />
  );
};

export default FlyoverPlayer;
