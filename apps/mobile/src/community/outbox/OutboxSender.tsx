import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../api/api';
import { useIsOnline } from '../../stores/connection';
import { deliver } from './deliver';
import { openOutbox, type Reaction, useOutbox } from './outbox';

const RETRY_MS = 2000;

type Props = { userId: string };

/** Sends queued smiles and comments in order, one at a time, whenever there is a connection. */
const OutboxSender = ({ userId }: Props): null => {
  const api = useApi();
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const next = useOutbox((outbox) =>
    outbox.userId === userId ? outbox.reactions.find((queued) => queued.pending) : undefined,
  );
  const { mutate, status, submittedAt } = useMutation({
    mutationFn: (reaction: Reaction) => deliver(api, client, reaction),
  });

  useEffect(() => void openOutbox(userId), [userId]);
  useEffect(() => {
    if (!next || !isOnline || status === 'pending') return;
    const timer = setTimeout(() => mutate(next), status === 'error' ? RETRY_MS : 0);
    return () => clearTimeout(timer);
  }, [next, isOnline, status, submittedAt, mutate]);
  return null;
};

export default OutboxSender;
