import type { UseQueryResult } from '@tanstack/react-query';
import { streamFromJson, type RideStream } from '@terrain/analytics';
import type { ApiError } from '../api/errors';
import { useApiQuery } from '../api/queries';

/** Asks for nothing while the ride is unknown. */
export const useRideStream = (id: string | undefined): UseQueryResult<RideStream, ApiError> =>
  useApiQuery(
    'getStream',
    { params: { id: id ?? '' } },
    { enabled: id !== undefined, select: streamFromJson },
  );
