import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import { deleteAccount, deleteRideData } from './deletion.ts';
import { changeUser, readUser } from './profile.ts';
import { closeSession, identifyRider } from './sessions.ts';

export const accountsFeature = (services: Services): Feature => ({
  identify: { Bearer: (token) => identifyRider(services, token) },
  handlers: {
    signOut: ({ viewer }) => closeSession(services.db, viewer.sessionId),
    getMe: ({ viewer }) => readUser(services, viewer.userId),
    async updateMe({ viewer, body }) {
      await changeUser(services, viewer.userId, body);
      return readUser(services, viewer.userId);
    },
    deleteRideData: ({ viewer }) => deleteRideData(services, viewer.userId),
    deleteAccount: ({ viewer }) => deleteAccount(services, viewer.userId),
  },
});
