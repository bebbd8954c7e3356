import { canWriteInChat } from '../services/messaging/sendRestriction';
import { useLiveQuery } from './useLiveQuery';

export function useCanWrite(conversationId: string): boolean {
  return useLiveQuery(
    session => canWriteInChat(session, conversationId),
    [conversationId],
  );
}
