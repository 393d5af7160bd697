import type { UseQueryResult } from '@tanstack/react-query';
import type { FtpSuggestion, Threshold, ThresholdKind } from '@terrain/contract';
import type { ApiError } from '../api/errors';
import { useApiQuery } from '../api/queries';

export interface ThresholdHistory {
  kind: ThresholdKind;
  /** Newest first. */
  entries: Threshold[];
  offers: FtpSuggestion[];
}

export const useThresholds = (kind: ThresholdKind): UseQueryResult<ThresholdHistory, ApiError> =>
  useApiQuery(
    'listThresholds',
    {},
    {
      select: ({ thresholds, ftpSuggestions }) => ({
        kind,
        entries: thresholds.filter((entry) => entry.kind === kind),
        offers: kind === 'ftpW' ? ftpSuggestions : [],
      }),
    },
  );
