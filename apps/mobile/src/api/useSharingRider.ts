import type { UseQueryResult } from '@tanstack/react-query';
import type { RouteReply } from '@terrain/contract';
import { useSession } from '../stores/session';
import type { ApiError } from './errors';
import { useApiQuery } from './queries';

/** The rider whose share link is open. Other viewers have none. */
export function useSharingRider(): UseQueryResult<RouteReply<'getDashboardOwner'>, ApiError> {
  const enabled = useSession(({ session }) => session.kind === 'link');
  return useApiQuery('getDashboardOwner', {}, { enabled, retryOnMount: false });
}
