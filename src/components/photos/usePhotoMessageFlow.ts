import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getCaseName } from '../../services/features/cases/caseName';
import { resolveMemberMentions } from '../../services/features/mentions/mentions';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import {
  type Draft,
  EMPTY_DRAFT,
} from '../../services/messaging/drafts/drafts';
import type { TimelineRef } from '../../services/messaging/model/types';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { type PhotoFlowInput, usePhotoFlow } from './usePhotoFlow';

interface PhotoMessageOptions {
  /** The composer's draft. Its text is the caption, and it is cleared only when the message is queued. */
  readonly draft?: Draft;
  readonly onDidSubmit?: () => void;
}

/** Returns the function that opens the photo flow and sends its result to `timeline`. */
export function usePhotoMessageFlow() {
  const session = useSession();
  const openPhotoFlow = usePhotoFlow();
  return (
    timeline: TimelineRef,
    input: PhotoFlowInput,
    { draft, onDidSubmit }: PhotoMessageOptions = {},
  ) => {
    const { text, quote, mentionedUserIds } = draft ?? EMPTY_DRAFT;
    const isNotes = timeline.conversationId === NOTES_CONVERSATION_ID;
    const { conversationId, caseId } = timeline;
    const chatTitle = session.names.getConversationTitle(conversationId);
    const resolveMentions = (caption: string) =>
      resolveMemberMentions(session, conversationId, caption, mentionedUserIds);
    openPhotoFlow({
      input,
      title: caseId
        ? t('photoReview.caseRecipient', {
            caseLabel: formatCaseLabel(
              getCaseName(session, { conversationId, caseId }),
            ),
            chatTitle,
          })
        : t('photoReview.recipient', { chatTitle }),
      submitLabel: isNotes
        ? t('photoReview.saveToVault')
        : t('photoReview.send'),
      initialCaption: text,
      ...(draft && {
        draftTimeline: timeline,
        onCaptionChange: caption =>
          session.scheduler.runInBackground(() =>
            session.drafts.updateDraft(timeline, {
              text: caption,
              mentionedUserIds: resolveMentions(caption),
            }),
          ),
      }),
      onSubmit: (photoDrafts, caption) =>
        session.media.sendContentWithPhotos(
          timeline,
          { kind: 'photo', text: caption },
          photoDrafts.map(({ photo }) => photo),
          {
            quote,
            isUrgent: draft && session.drafts.getDraft(timeline).isUrgent,
            mentionedUserIds: resolveMentions(caption),
            onQueue: () =>
              draft && session.drafts.updateDraft(timeline, EMPTY_DRAFT),
          },
        ),
      onDidSubmit,
    });
  };
}
