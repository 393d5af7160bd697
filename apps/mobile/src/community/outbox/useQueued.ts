import { useShallow } from 'zustand/react/shallow';
import { useViewer } from '../../api/useViewer';
import { type QueuedComment, type QueuedSmile, useOutbox } from './outbox';

/** The rider's reactions that have not reached the server, for one ride or for all. */
export function useQueued(rideId?: string): { smile?: QueuedSmile; comments: QueuedComment[] } {
  const { isRider } = useViewer();
  const queued = useOutbox(
    useShallow(({ reactions }) =>
      reactions.filter((reaction) => isRider && reaction.rideId === (rideId ?? reaction.rideId)),
    ),
  );
  return {
    smile: queued.find((reaction) => reaction.kind === 'smile'),
    comments: queued.filter((reaction) => reaction.kind === 'comment'),
  };
}
