import type { Payload } from '@wardline/protocol';
import type { MessageStores } from '../../messaging/stores/messageStores';

/** Adds what a case's payloads take from the sender's state at send time: `profession` and `syncedSequence`. */
export function completeCasePayload(
  {
    conversations,
    profiles,
  }: Pick<MessageStores, 'conversations' | 'profiles'>,
  conversationId: string,
  payload: Payload,
): Payload {
  const isCaseContent = payload.kind === 'case' || 'thread' in payload;
  const isStatusChange =
    payload.kind === 'conclusion' || payload.kind === 'reopen_case';
  return {
    ...payload,
    ...(isCaseContent && {
      profession: profiles.getAccount()?.profile?.profession,
    }),
    ...(isStatusChange && {
      syncedSequence: conversations.getCursorSequence(conversationId),
    }),
  };
}
