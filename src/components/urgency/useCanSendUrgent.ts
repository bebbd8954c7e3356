import { useLiveQuery } from '../../hooks/useLiveQuery';

export function useCanSendUrgent(conversationId: string): boolean {
  return useLiveQuery(
    ({ urgency }) => urgency.canSendUrgent(conversationId),
    [conversationId],
  );
}
