import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getGroupStatus } from '../../services/features/groups/groupMembers';

export function useGroupStatus(conversationId: string) {
  return useLiveQuery(
    session => getGroupStatus(session, conversationId),
    [conversationId],
  );
}
