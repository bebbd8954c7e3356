import { assertDefined } from '../../infrastructure/runtime/errors';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { AttachmentFiles } from '../attachments/attachmentFiles';
import { getLatestRevisionTimes, isUrgent } from '../model/messageContent';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getMessageKey } from '../model/refs';
import type { MessageEntry } from '../model/types';
import type { MessageStores } from '../stores/messageStores';
import type { AttachmentSender } from './attachmentSender';
import { readOutgoingFiles } from './readOutgoingFiles';

export const resendMessageTables = {
  isMessageResent: defineTable<boolean>({
    name: 'isMessageResent',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: false,
  }),
};

export function createMessageResender(
  { store, payloads }: Pick<MessageStores, 'payloads' | 'store'>,
  files: AttachmentFiles,
  sendWithAttachments: AttachmentSender,
) {
  const resentFlags = store.openTable(resendMessageTables.isMessageResent);

  const canResendMessage = (message: MessageEntry): boolean =>
    payloads.getResendContent(message) !== null &&
    !resentFlags.get(getMessageKey(message));

  return {
    canResendMessage,

    /** Sends a copy of a message that can no longer be delivered. The original stays as the record of the first attempt. */
    async resendMessage(message: MessageEntry): Promise<void> {
      const { messageId, quote, mentionedUserIds } = message;
      const content = assertDefined(
        payloads.getResendContent(message),
        `resendable content of messageId=${messageId}`,
      );
      const { sentAt, writtenAt = sentAt } = getLatestRevisionTimes(message);
      await sendWithAttachments(
        message,
        content,
        await readOutgoingFiles(payloads, files, message),
        {
          quote:
            quote && quote.revision !== null
              ? { messageId: quote.messageId, revision: quote.revision }
              : null,
          isUrgent: isUrgent(message),
          mentionedUserIds,
          writtenAt,
          forwardedFrom: message.forwardedFrom,
          onQueue() {
            if (!canResendMessage(message)) {
              throw new Error(
                `message cannot be sent again: messageId=${messageId}`,
              );
            }
            resentFlags.set(getMessageKey(message), true);
          },
        },
      );
    },
  };
}
