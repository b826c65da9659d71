import { useMutation, useQueryClient } from '@tanstack/react-query';
import { toast } from 'react-hot-toast/headless';

/**
 * A mutation that then reloads the visible queries, also after a refusal, which often means that
 * they are stale. `successMessage` is a string or `(result, variables) => string`.
 *
 * Dialogs call `mutateAsync` and show the error themselves. Buttons call `run`, which shows it as
 * a toast.
 */
export function useAction(mutationFn, { successMessage } = {}) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onSuccess: (result, variables) => {
      if (!successMessage) return;
      toast.success(
        typeof successMessage === 'string' ? successMessage : successMessage(result, variables),
      );
    },
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
  const run = (variables) =>
    mutation.mutateAsync(variables).catch(({ message }) => {
      toast.error(message);
    });
  return { ...mutation, run };
}
