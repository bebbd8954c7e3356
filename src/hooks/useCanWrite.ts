import { canWriteInChat } from '../services/messaging/canWriteInChat';
import { useAppSelector } from './useAppSelector';
import { useLiveQuery } from './useLiveQuery';

export function useCanWrite(conversationId: string): boolean {
  // Live queries do not track the phase, which is in Redux.
  const isReplaced = useAppSelector(
    state => state.session.phase === 'replaced',
  );
  return (
    useLiveQuery(
      session => canWriteInChat(session, conversationId),
      [conversationId],
    ) && !isReplaced
  );
}
