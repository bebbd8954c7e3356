import { assertDefined } from '../runtime/errors';
import type { MessagingServices } from '../session';
import { isUrgent } from '../timeline/messageContent';
import { getMessageKey } from '../timeline/timelineStore';
import type { MessageEntry } from '../timeline/types';
import type { OutgoingContent } from './composer';

type ResendServices = Pick<MessagingServices, 'store' | 'composer'>;

function openResentFlags({ store }: ResendServices) {
  return store.openTable('isMessageResent', false);
}

/** Null for content that a copy would not reproduce: uploads, votes and case state belong to one message id. */
function getResendableContent({
  content,
}: MessageEntry): OutgoingContent | null {
  return content.kind === 'text' ? { kind: 'text', text: content.text } : null;
}

export function canResendMessage(
  services: ResendServices,
  message: MessageEntry,
): boolean {
  return (
    getResendableContent(message) !== null &&
    !openResentFlags(services).get(getMessageKey(message))
  );
}

/** Sends a copy of a message that can no longer be delivered. The original stays as the record of the first attempt. */
export function resendMessage(
  services: ResendServices,
  message: MessageEntry,
): void {
  const { messageId, quote, mentionedUserIds } = message;
  const content = assertDefined(
    getResendableContent(message),
    `resendable content of messageId=${messageId}`,
  );
  services.store.runTransaction(() => {
    services.composer.sendContent(message, content, {
      quote:
        quote && quote.revision !== null
          ? { messageId: quote.messageId, revision: quote.revision }
          : null,
      isUrgent: isUrgent(message),
      mentionedUserIds,
    });
    openResentFlags(services).set(getMessageKey(message), true);
  });
}
