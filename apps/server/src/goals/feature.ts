import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import { addGoal, changeGoal, deleteGoal, listGoals } from './goals.ts';

export const goalsFeature = (services: Services): Feature => ({
  handlers: {
    listGoals: async ({ viewer }) => ({ goals: await listGoals(services.db, viewer.userId) }),
    addGoal: ({ viewer, body }) => addGoal(services, viewer, body),
    changeGoal: ({ viewer, params, body }) =>
      changeGoal(services.db, viewer.userId, params.id, body),
    deleteGoal: ({ viewer, params }) => deleteGoal(services.db, viewer.userId, params.id),
  },
});
