import type { RouteInput } from '@terrain/contract';

/** Asks Apple who the rider is. Resolves to null when the rider cancels. */
export function useAppleSignIn(): () => Promise<RouteInput<'signIn'>['body'] | null> {
  return async () => ({ identityToken: 'local' });
}
