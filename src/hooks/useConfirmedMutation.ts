import { useMutation } from '@tanstack/react-query';
import { type ConfirmationOptions, showToast, useConfirmation } from '../ui';
import { showErrorToast } from './errorToasts';

interface ConfirmedChange {
  /** Identifies the control that shows progress. */
  readonly key: string;
  readonly confirmation: ConfirmationOptions;
  readonly submitChange: () => Promise<void>;
  readonly successText: string;
}

/** Asks for confirmation, submits the change, and reports its result in a toast, which outlives the control. */
export function useConfirmedMutation() {
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (change: ConfirmedChange) => change.submitChange(),
    onSuccess: (_result, change) =>
      showToast({ tone: 'success', text: change.successText }),
    onError: showErrorToast,
  });
  return {
    pendingKey: isPending ? variables.key : null,
    async requestChange(change: ConfirmedChange): Promise<void> {
      if (await requestConfirmation(change.confirmation)) {
        mutate(change);
      }
    },
  };
}
