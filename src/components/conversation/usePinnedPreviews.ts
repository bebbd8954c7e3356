import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import {
  listPinnedMessages,
  listUnavailablePinnedRefs,
} from '../../services/features/pinnedMessages/pinnedMessages';
import { findSharedRevision } from '../../services/features/sharedState/messageCopies';
import { canWriteInConversation } from '../../services/messaging/conversations/sendRestriction';
import { prependWriteTime } from '../message/writeTime';
import {
  formatPreviewLine,
  getMessagePreview,
  prependContentPatient,
} from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';

/** Newest first. For a manager, the pinned messages that this device cannot show follow, so that they can be unpinned. */
export function usePinnedPreviews(conversationId: string) {
  const views = usePayloadViews();
  return useLiveQuery(
    session => {
      const { conversations, gaps, names, userId } = session;
      const canUnpin =
        conversations.canManageConversation(conversationId, userId) &&
        canWriteInConversation(session, conversationId);
      return [
        ...listPinnedMessages(session, conversationId).map(message => {
          const revision = findSharedRevision(message);
          const { sharedBy } = revision ?? message;
          return {
            messageId: message.messageId,
            isAvailable: true,
            isOwn: message.senderId === userId,
            isOutOfDate: revision
              ? !gaps.isAfterLastGap(conversationId, revision.position)
              : gaps.isEntryOutOfDate(message),
            preview: revision
              ? formatPreviewLine(revision.text)
              : prependWriteTime(
                  message,
                  prependContentPatient(
                    views,
                    message,
                    getMessagePreview(views, message),
                  ),
                ),
            labels: [
              (revision ?? message.edit) && t('corrections.edited'),
              sharedBy &&
                t('pinnedMessages.sharedBy', {
                  name: names.getPersonName(sharedBy),
                }),
            ].filter(Boolean),
          };
        }),
        ...(canUnpin
          ? listUnavailablePinnedRefs(session, conversationId)
          : []
        ).map(({ messageId }) => ({
          messageId,
          isAvailable: false,
          isOwn: false,
          isOutOfDate: false,
          preview: t('pinnedMessages.unavailable'),
          labels: [],
        })),
      ];
    },
    [conversationId, views],
  );
}
