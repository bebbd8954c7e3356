import type { ScreenSession } from '../../bootstrap/screenServices';
import { useIdentifierReview } from '../../hooks/useIdentifierReview';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getCaseName } from '../../services/features/cases/caseName';
import { resolveMemberMentions } from '../../services/features/mentions/mentions';
import type { PhotoDraft } from '../../services/features/photos/photoRenderer';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import {
  type Draft,
  EMPTY_DRAFT,
} from '../../services/messaging/drafts/drafts';
import type { TimelineRef } from '../../services/messaging/model/types';
import type { SendOptions } from '../../services/messaging/sending/composer';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { getVaultRef } from './usePhotoDrafts';
import { type PhotoFlowInput, usePhotoFlow } from './usePhotoFlow';

interface PhotoMessageOptions {
  /** The composer's draft. Its text is the caption, and it is cleared only when the message is queued. */
  readonly draft?: Draft;
  readonly onDidSubmit?: () => void;
}

/** Marks the message as forwarded if all its photos are among those that the flow started from, outside "My notes". */
function createForwardOptions(
  { forwarder }: ScreenSession,
  conversationId: string,
  input: PhotoFlowInput,
  photoDrafts: readonly PhotoDraft[],
): SendOptions {
  const inputRefs = 'vaultRefs' in input ? input.vaultRefs : [];
  const [first, ...others] = photoDrafts.flatMap(photoDraft => {
    const ref = inputRefs.find(
      ({ messageId }) => messageId === getVaultRef(photoDraft)?.messageId,
    );
    return ref && ref.conversationId !== NOTES_CONVERSATION_ID
      ? (forwarder.findReadableMessage(ref) ?? [])
      : [];
  });
  return first && others.length === photoDrafts.length - 1
    ? forwarder.createCopyOptions([first, ...others], conversationId, {
        naming: 'title',
        isVerbatim: false,
      })
    : {};
}

/** Returns the function that opens the photo flow and sends its result to `timeline`. */
export function usePhotoMessageFlow() {
  const session = useSession();
  const openPhotoFlow = usePhotoFlow();
  const reviewIdentifiers = useIdentifierReview();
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
      ...(session.conversations.isCommunity(conversationId) && {
        confirmSubmission: caption =>
          reviewIdentifiers(conversationId, [caption]),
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
            ...(!draft &&
              createForwardOptions(
                session,
                conversationId,
                input,
                photoDrafts,
              )),
          },
        ),
      onDidSubmit,
    });
  };
}
