import type { MessageAction } from '@wardline/protocol';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { MessageRef } from '../../services/messaging/model/types';

/** A queued action is already applied on screen, although no colleague has received it. */
export function useIsActionQueued(
  { conversationId, messageId }: MessageRef,
  kind: MessageAction['kind'],
): boolean {
  return useLiveQuery(
    ({ outbox }) =>
      outbox
        .listItemsOfMessage({ conversationId, messageId })
        .some(({ payload }) => payload.kind === kind),
    [conversationId, kind, messageId],
  );
}
