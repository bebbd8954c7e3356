import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@wardline/protocol';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { listGroupMembers } from '../../services/features/groups/groupMembers';

/** Also refreshes the members' profiles, because the server announces changes only to connections. */
export function useGroupMembers(conversationId: string) {
  const { profiles } = useSession();
  const members = useLiveQuery(
    session => listGroupMembers(session, conversationId),
    [conversationId],
  );
  useQuery({
    queryKey: ['memberProfileRefresh', conversationId],
    async queryFn() {
      // The profile of a suspended member was entered on an unconfirmed device.
      await profiles.refreshProfiles(
        members
          .filter(member => member.status !== 'suspended')
          .map(member => member.userId),
      );
      return null;
    },
    staleTime: 5 * MINUTE_MS,
  });
  return members;
}
