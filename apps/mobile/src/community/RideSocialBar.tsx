import type { ReactElement } from 'react';
import { useApiQuery } from '../api/queries';
import { useViewer } from '../api/useViewer';
import ReactionPills from './ReactionPills';

const UNKNOWN = { smileCount: 0, hasSmiled: false, commentCount: 0 };

type Props = { rideId: string };

/** Smiles and comments on Ride detail. A share link shows neither. */
const RideSocialBar = ({ rideId }: Props): ReactElement | null => {
  const { hasActions } = useViewer();
  const { data } = useApiQuery('listComments', { params: { id: rideId } }, { enabled: hasActions });
  return hasActions ? <ReactionPills rideId={rideId} reactions={data ?? UNKNOWN} /> : null;
};

export default RideSocialBar;
