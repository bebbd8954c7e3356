import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { findCaseName } from '../../services/features/cases/caseName';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { formatPreviewLine } from '../payloads/messagePreview';

/** Who sent a photo, when, in which case and with which text. Null when its message is deleted or hidden. */
export function usePhotoDetails({ conversationId, messageId }: AttachmentRef) {
  const dateFormatter = useDateFormatter();
  return useLiveQuery(
    session => {
      const ref = { conversationId, messageId };
      const message = session.timelineReader.getMessage(ref);
      if (!message || message.content.kind === 'deleted') {
        return null;
      }
      const { senderId, forwardedFrom } = message;
      const name =
        senderId === session.userId
          ? t('names.you')
          : session.names.getPersonName(senderId);
      const senderName = forwardedFrom
        ? t('forwarding.authorViaSender', {
            author: forwardedFrom.authorName,
            sender: name,
          })
        : name;
      const time = dateFormatter.formatDateTime(
        forwardedFrom?.writtenAt ?? message.sentAt,
        session.serverClock.getEstimateMs(),
      );
      const caption = formatPreviewLine(
        session.payloads.getPrimaryText(message.content) ?? '',
      );
      const caseName = findCaseName(session, message);
      const label = [
        t('photos.vaultLabel', { senderName, time }),
        caseName && formatCaseLabel(caseName),
        caption,
      ]
        .filter(Boolean)
        .join('. ');
      return {
        senderName,
        time,
        caption,
        label,
        caseName,
        caseId: message.caseId,
        isOutOfDate: session.gaps.isEntryOutOfDate(message),
      };
    },
    [conversationId, dateFormatter, messageId],
  );
}
