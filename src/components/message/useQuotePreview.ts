import type { ScreenSession } from '../../bootstrap/screenServices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { listAttachmentRefs } from '../../services/messaging/attachments/attachmentRef';
import type { MessageEntry } from '../../services/messaging/model/types';
import {
  getMessagePreview,
  prependContentPatient,
} from '../payloads/messagePreview';
import type { PayloadViews } from '../payloads/payloadView';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { prependWriteTime } from './writeTime';

function findThumbnail(
  { payloads }: ScreenSession,
  views: PayloadViews,
  message: MessageEntry,
) {
  const { kind } = message.content;
  const [attachmentRef] = listAttachmentRefs(
    message,
    payloads.listAttachments(message.content),
  );
  return attachmentRef && views[kind].Thumbnail && { kind, attachmentRef };
}

/** What a quote shows in a bubble and in the reply bar. Null when the original is unavailable. */
export function useQuotePreview(
  conversationId: string,
  { messageId, revision }: NonNullable<MessageEntry['quote']>,
) {
  const views = usePayloadViews();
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
            prependContentPatient(
              views,
              quote.original,
              quote.snippet ||
                (quote.isEditedSince
                  ? ''
                  : getMessagePreview(views, quote.original)),
            ),
            revision ?? undefined,
          ),
          isEditedSince: quote.isEditedSince,
          isOutOfDate: session.gaps.isEntryOutOfDate(quote.original),
          thumbnail: findThumbnail(session, views, quote.original),
        }
      );
    },
    [conversationId, messageId, revision, views],
  );
}
