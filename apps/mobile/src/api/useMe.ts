import type { UseQueryResult } from '@tanstack/react-query';
import type { User } from '@terrain/contract';
import { useSession } from '../stores/session';
import type { ApiError } from './errors';
import { useApiQuery } from './queries';

/** The signed-in or sample rider. A share link's viewer has none. */
export function useMe(): UseQueryResult<User, ApiError> {
  const enabled = useSession(({ session }) => session.kind === 'rider' || session.kind === 'demo');
  return useApiQuery('getMe', {}, { enabled, refetchOnMount: false, retryOnMount: false });
}
