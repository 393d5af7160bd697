import { sliceStream, type RideStream, type Stretch } from '@terrain/analytics';
import type { RideDetail } from '@terrain/contract';
import { useEffect, useMemo, type ReactElement } from 'react';
import { linesOf } from '../map/geometry';
import RouteMap from '../map/RouteMap';
import PlayerFrame, { HEADER_HEIGHT } from './PlayerFrame';
import { usePlayback } from './usePlayback';

type Props = Partial<Stretch> & { ride: RideDetail; whole: RideStream; onClose: () => void };

const ReplayPlayer = ({ ride, whole, startIdx, endIdx, onClose }: Props): ReactElement => {
  const stream = useMemo(() => {
    if (startIdx === undefined || endIdx === undefined) return whole;
    const stretch = sliceStream(whole, startIdx, endIdx);
    return linesOf(stretch).length > 0 ? stretch : whole;
  }, [whole, startIdx, endIdx]);
  const playback = usePlayback(stream, stream === whole ? 16 : 4);
  const { cursorIdx, autoplay } = playback;
  useEffect(autoplay, [autoplay]);
  return (
    <PlayerFrame
      {...{ ride, stream, playback, onClose }}
      map={<RouteMap stream={stream} cursorIdx={cursorIdx} coveredTop={HEADER_HEIGHT} />}
    />
  );
};

export default ReplayPlayer;
