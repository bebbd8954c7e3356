import { prependWriteTime } from '../components/message/writeTime';
import { listPhotos } from '../services/features/photos/photoDefinitions';
import { listAttachmentRefs } from '../services/messaging/attachments/attachmentRef';
import type { MessageEntry } from '../services/messaging/model/types';
import { prependCardPatient } from './caseLabel';
import { getMessagePreview } from './messagePreview';
import { useLiveQuery } from './useLiveQuery';

/** What a quote shows in a bubble and in the reply bar. Null when the original is unavailable. */
export function useQuotePreview(
  conversationId: string,
  { messageId, revision }: NonNullable<MessageEntry['quote']>,
) {
  return useLiveQuery(
    session => {
      const quote = session.timelineReader.resolveQuote(conversationId, {
        messageId,
        revision,
      });
      return (
        quote && {
          isOwnMessage: quote.original.senderId === session.userId,
          authorName: session.names.getPersonName(quote.original.senderId),
          // The preview of a corrected original would show text that was not quoted.
          snippet: prependWriteTime(
            quote.original,
            prependCardPatient(
              quote.original.content,
              quote.snippet ||
                (quote.isEditedSince ? '' : getMessagePreview(quote.original)),
            ),
            revision ?? undefined,
          ),
          isEditedSince: quote.isEditedSince,
          photoRef: listAttachmentRefs(
            quote.original,
            listPhotos(session, quote.original.content),
          )[0],
        }
      );
    },
    [conversationId, messageId, revision],
  );
}
