import { useLiveQuery } from './useLiveQuery';

export function useIsCommunity(conversationId: string): boolean {
  return useLiveQuery(
    ({ conversations }) => conversations.isCommunity(conversationId),
    [conversationId],
  );
}
