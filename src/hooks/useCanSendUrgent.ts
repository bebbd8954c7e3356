import { useLiveQuery } from './useLiveQuery';

export function useCanSendUrgent(conversationId: string): boolean {
  return useLiveQuery(
    ({ composer }) => composer.canSendUrgent(conversationId),
    [conversationId],
  );
}
