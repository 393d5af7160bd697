import type { ThresholdKind } from '@terrain/contract';
import type { Generated } from 'kysely';

export interface ThresholdsTables {
  thresholds: {
    id: Generated<string>;
    userId: string;
    kind: ThresholdKind;
    value: number;
    from: string;
  };
}
