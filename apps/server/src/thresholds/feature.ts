import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import {
  changeThresholds,
  correctThreshold,
  listThresholds,
  putThreshold,
  removeThreshold,
} from './entries.ts';
import { suggestFtps } from './ftpSuggestions.ts';

export const thresholdsFeature = ({ db }: Services): Feature => ({
  handlers: {
    async listThresholds({ viewer: { userId } }) {
      const thresholds = await listThresholds(db, userId);
      return { thresholds, ftpSuggestions: await suggestFtps(db, userId, thresholds) };
    },
    addThreshold: ({ viewer: { userId }, body }) =>
      changeThresholds(db, userId, (trx) => putThreshold(trx, userId, body)),
    correctThreshold: ({ viewer: { userId }, params, body }) =>
      changeThresholds(db, userId, (trx) => correctThreshold(trx, userId, params.id, body)),
    async deleteThreshold({ viewer: { userId }, params }) {
      await changeThresholds(db, userId, (trx) => removeThreshold(trx, userId, params.id));
    },
  },
});
