import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../api/api';
import { startRiderSession } from '../stores/session';
import { useAppleSignIn } from './useAppleSignIn';

export function useSignIn(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const askApple = useAppleSignIn();
  return useMutation({
    async mutationFn() {
      const body = await askApple();
      if (body) await startRiderSession(await api.call('signIn', { body }));
    },
  });
}
