import { canWriteInConversation } from '../services/messaging/conversations/sendRestriction';
import { useLiveQuery } from './useLiveQuery';

export function useCanWrite(conversationId: string): boolean {
  return useLiveQuery(
    session => canWriteInConversation(session, conversationId),
    [conversationId],
  );
}
