import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getGroupSettings } from '../../services/features/groups/getGroupSettings';

export function useGroupSettings(conversationId: string) {
  return useLiveQuery(
    session => getGroupSettings(session, conversationId),
    [conversationId],
  );
}
