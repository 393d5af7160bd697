import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../api/mutations';

/** With `onSaved`, the caller is a dialog that shows a failure itself. */
export function useUpdateMe(onSaved?: () => void): ReturnType<typeof useApiMutation<'updateMe'>> {
  const client = useQueryClient();
  return useApiMutation('updateMe', {
    invalidates: ['getMe'],
    showsError: onSaved !== undefined,
    onSuccess(user) {
      client.setQueryData(['getMe', {}], user);
      onSaved?.();
    },
  });
}
