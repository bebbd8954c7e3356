import { getGroupStatus } from '../services/features/groups/groupMembers';
import { useLiveQuery } from './useLiveQuery';

export function useGroupStatus(conversationId: string) {
  return useLiveQuery(
    session => getGroupStatus(session, conversationId),
    [conversationId],
  );
}
