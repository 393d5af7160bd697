import { z } from 'zod';
import { user } from './accounts.ts';
import { defineRoutes } from './route.ts';

/** A phone begins its `state` with this, so that the relay returns to the app and not the web. */
export const PHONE_SIGN_IN_STATE = 'phone.';

export const signInRoutes = defineRoutes({
  signIn: {
    method: 'POST',
    path: '/auth/apple',
    summary: 'Trade an Apple identity token for a session',
    access: 'public',
    body: z.object({
      identityToken: z.string().min(1).max(8000),
      /** The secret whose SHA-256 was the nonce of the authorization. */
      nonceSecret: z.string().max(200).optional(),
    }),
    reply: z.object({ token: z.string(), user }),
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    summary: 'End this session',
    access: 'rider',
  },
});
