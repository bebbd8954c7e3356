import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import type { ChatSummary } from '../../services/messaging/conversationList/chatList';
import type { PreviewedEntry } from '../../services/messaging/conversationList/conversationPreviews';
import { canWriteInConversation } from '../../services/messaging/conversations/sendRestriction';
import { getMainTimeline } from '../../services/messaging/model/refs';
import type { DeliveryState } from '../../services/messaging/receipts/delivery';
import { formatReplyPreview } from '../caseLabels/caseLabel';
import { describeNotice } from '../message/describeNotice';
import { getWriteTimePrefix } from '../message/writeTime';
import {
  formatPreviewLine,
  formatPreviewWithSender,
  getMessagePreview,
  prependContentPatient,
} from '../payloads/messagePreview';
import type { PayloadTexts, StoredKind } from '../payloads/payloadText';
import { listDraftSummaries } from './listDraftSummaries';

export interface ChatPreview {
  readonly text: string;
  /** Emphasised words before `text`. Only a failure has colour, because the accent is close to red. */
  readonly prefix?: {
    readonly label: string;
    readonly tone: 'danger' | 'primary';
  };
  readonly deliveryState?: DeliveryState;
  readonly contentKind?: StoredKind;
}

function prependCaseName(
  texts: PayloadTexts,
  { entry, correctedMessage, threadLabel }: PreviewedEntry,
  text: string,
): string {
  if (threadLabel) {
    return formatReplyPreview(threadLabel, text);
  }
  const shownEntry = correctedMessage ?? entry;
  return shownEntry.type === 'message'
    ? prependContentPatient(texts, shownEntry, text)
    : text;
}

function getEntryPreview(
  session: ScreenSession,
  texts: PayloadTexts,
  { preview, deliveryState, kind }: ChatSummary,
): ChatPreview {
  if (!preview) {
    return { text: t('chats.noMessages') };
  }
  const { correctedMessage } = preview;
  const entry = correctedMessage ?? preview.entry;
  if (entry.type === 'notice') {
    return {
      text: prependCaseName(
        texts,
        preview,
        describeNotice(entry, session, texts),
      ),
    };
  }
  const { senderId, content } = entry;
  const messagePreview = getMessagePreview(texts, entry);
  const unsentChange = session.outbox.findUnsentChange(entry);
  if (deliveryState === 'failed') {
    return createFailurePreview(
      unsentChange
        ? t(`delivery.failedChangePrefixes.${unsentChange}`)
        : t('chats.notSent'),
      prependCaseName(texts, preview, messagePreview),
    );
  }
  const writeTimePrefix = getWriteTimePrefix(entry);
  const text = correctedMessage
    ? t('corrections.preview', { preview: messagePreview })
    : messagePreview;
  // The delivery mark identifies the user's own message.
  const hasSenderName = kind === 'group' && senderId !== session.userId;
  return {
    text: prependCaseName(
      texts,
      preview,
      hasSenderName
        ? formatPreviewWithSender(session.names.getPersonName(senderId), text)
        : text,
    ),
    ...(writeTimePrefix && {
      prefix: { label: writeTimePrefix, tone: 'primary' },
    }),
    deliveryState,
    contentKind: content.kind,
  };
}

function createFailurePreview(label: string, text = ''): ChatPreview {
  return { prefix: { label, tone: 'danger' }, text };
}

/** The composer's draft, or else the newest other one. In a read-only conversation it would hide the reason. */
function findDraftPreview(
  session: ScreenSession,
  texts: PayloadTexts,
  conversationId: string,
): ChatPreview | undefined {
  const text = formatPreviewLine(
    session.drafts.getDraft(getMainTimeline(conversationId)).text,
  );
  const draft = text
    ? { label: t('chats.draft'), text }
    : listDraftSummaries(session, texts, conversationId)[0];
  return draft && canWriteInConversation(session, conversationId)
    ? { prefix: { label: draft.label, tone: 'primary' }, text: draft.text }
    : undefined;
}

/** A failure takes precedence over a draft and over later messages, so that neither hides it. */
function getChatPreview(
  session: ScreenSession,
  texts: PayloadTexts,
  summary: ChatSummary,
): ChatPreview {
  const preview = getEntryPreview(session, texts, summary);
  if (summary.fault) {
    return createFailurePreview(
      summary.fault === 'unsupported_event'
        ? t('chats.updateRequired')
        : t('chats.chainFault'),
    );
  }
  if (preview.prefix?.tone === 'danger') {
    return preview;
  }
  if (preview.deliveryState === 'not_delivered') {
    return createFailurePreview(t('chats.notDelivered'), preview.text);
  }
  const { undeliveredPreview } = summary;
  if (undeliveredPreview?.entry.type === 'message') {
    return createFailurePreview(
      t('chats.notDelivered'),
      prependCaseName(
        texts,
        undeliveredPreview,
        getMessagePreview(texts, undeliveredPreview.entry),
      ),
    );
  }
  if (summary.hasFailedMessage) {
    return createFailurePreview(t('chats.earlierNotSent'));
  }
  // An unread message takes precedence over the user's own draft.
  return (
    (summary.unreadCount === 0 &&
      findDraftPreview(session, texts, summary.conversationId)) ||
    preview
  );
}

export function getChatRowContent(
  session: ScreenSession,
  texts: PayloadTexts,
  conversationId: string,
) {
  const summary = session.chatList.getChatSummary(conversationId);
  const { lastActivityAt, unreadCount, mentionCount, isMuted, flags } = summary;
  return {
    title: session.names.getConversationTitle(conversationId),
    hasNameDetail: session.names.hasNameDetail(summary.peerId),
    preview: getChatPreview(session, texts, summary),
    lastActivityAt,
    unreadCount,
    mentionCount,
    isMuted,
    flags,
  };
}
