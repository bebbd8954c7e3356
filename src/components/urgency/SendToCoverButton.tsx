import { useMutation } from '@tanstack/react-query';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { showErrorToast } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { showConversation } from '../../navigation/routes/showConversation';
import { findCaseName } from '../../services/features/cases/caseName';
import { getMainTimeline } from '../../services/messaging/model/refs';
import type { MessageEntry } from '../../services/messaging/model/types';
import { Button, showToast } from '../../ui';
import { CoverAction } from '../availability/CoverAction';
import { useAvailability } from '../availability/useAvailability';
import { formatCaseLabel } from '../caseLabels/caseLabel';

interface SendToCoverButtonProps {
  message: MessageEntry;
  /** The recipient who has not responded. */
  userId: string;
}

/** Adds the message's text, under its case's name, to the conversation's draft. A repetition adds nothing. */
function appendUrgentDraft(
  session: ScreenSession,
  message: MessageEntry,
  conversationId: string,
): void {
  const timeline = getMainTimeline(conversationId);
  const caseName = findCaseName(session, message);
  const copy = [
    caseName && formatCaseLabel(caseName),
    session.payloads.getPrimaryText(message.content),
  ]
    .filter(Boolean)
    .join('\n');
  const { text } = session.drafts.getDraft(timeline);
  session.drafts.updateDraft(timeline, {
    text: text.includes(copy)
      ? text
      : [text, copy].filter(Boolean).join('\n\n'),
    isUrgent: true,
  });
}

/** Opens an urgent draft to the recipient's cover, which shows how they will be alerted. A stranger is connected first. */
export function SendToCoverButton({ message, userId }: SendToCoverButtonProps) {
  const session = useSession();
  const navigation = useMainNavigation();
  const coverId = useAvailability(userId)?.cover?.userId;
  const isConnection = useLiveQuery(
    ({ contacts }) =>
      !!coverId && contacts.getContact(coverId)?.state === 'accepted',
    [coverId],
  );
  const { mutate, isPending } = useMutation({
    async mutationFn(peerId: string) {
      const conversationId =
        await session.directConversations.openDirectConversation(peerId);
      appendUrgentDraft(session, message, conversationId);
      return conversationId;
    },
    onSuccess(conversationId) {
      if (navigation.isFocused()) {
        showConversation(navigation, conversationId);
      }
      if (session.payloads.listAttachments(message.content).length > 0) {
        showToast({
          tone: 'warning',
          text: t('paging.coverDraftWithoutFiles'),
        });
      }
    },
    onError: showErrorToast,
  });
  if (!coverId || coverId === session.userId) {
    return null;
  }
  return isConnection ? (
    <Button
      variant="inverted"
      size="small"
      label={t('paging.sendToCover')}
      isLoading={isPending}
      onPress={() => mutate(coverId)}
    />
  ) : (
    <CoverAction userId={coverId} />
  );
}
