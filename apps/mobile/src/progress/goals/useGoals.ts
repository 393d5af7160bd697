import type { UseQueryResult } from '@tanstack/react-query';
import type { RouteReply } from '@terrain/contract';
import type { ApiError } from '../../api/errors';
import { useApiQuery } from '../../api/queries';

export const useGoals = (): UseQueryResult<RouteReply<'listGoals'>, ApiError> =>
  useApiQuery('listGoals', {});
