import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../hooks/useServices';

/** Each `mutate()` creates a new code, because a code is redeemed once. */
export function useInviteMutation() {
  const { contacts } = useSession();
  return useMutation({ mutationFn: () => contacts.createInvite() });
}

export type InviteMutation = ReturnType<typeof useInviteMutation>;
