import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { MessageRef } from '../../services/messaging/model/types';

/** The conversations that must not receive a copy of the message, or of its photos. */
export function useExcludedDestinationIds({
  conversationId,
  messageId,
}: MessageRef): string[] {
  return useLiveQuery(
    ({ conversations, forwarder }) => {
      const message = forwarder.findReadableMessage({
        conversationId,
        messageId,
      });
      return conversations.conversationIds
        .get()
        .filter(id => message && !forwarder.isDestinationAllowed(message, id));
    },
    [conversationId, messageId],
  );
}
