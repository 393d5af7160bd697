import type { Goal } from '@terrain/contract';
import type { Generated } from 'kysely';

export interface GoalsTables {
  goals: Omit<Goal, 'id'> & { id: Generated<string>; userId: string; position: Generated<number> };
}
