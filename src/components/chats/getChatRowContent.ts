import type { ScreenSession } from '../../bootstrap/screenServices';
import { formatReplyPreview, prependCardPatient } from '../../hooks/caseLabel';
import {
  formatPreviewLine,
  formatPreviewWithSender,
  getMessagePreview,
} from '../../hooks/messagePreview';
import { t } from '../../i18n';
import type { ChatSummary } from '../../services/messaging/conversationList/chatList';
import type { PreviewedEntry } from '../../services/messaging/conversationList/conversationPreviews';
import { getMainTimeline } from '../../services/messaging/model/refs';
import type { DeliveryState } from '../../services/messaging/receipts/delivery';
import { listDraftSummaries } from '../composer/listDraftSummaries';
import { describeNotice } from '../conversation/describeNotice';
import { getWriteTimePrefix } from '../message/writeTime';

export interface ChatPreview {
  readonly text: string;
  /** Emphasised words before `text`. Only a failure has colour, because the accent is close to red. */
  readonly prefix?: {
    readonly label: string;
    readonly tone: 'danger' | 'primary';
  };
  readonly deliveryState?: DeliveryState;
  readonly isPhoto?: boolean;
}

function prependCaseName(
  { entry, threadLabel }: PreviewedEntry,
  text: string,
): string {
  if (threadLabel) {
    return formatReplyPreview(threadLabel, text);
  }
  return entry.type === 'message'
    ? prependCardPatient(entry.content, text)
    : text;
}

function getEntryPreview(
  session: ScreenSession,
  { preview, deliveryState, kind }: ChatSummary,
): ChatPreview {
  if (!preview) {
    return { text: t('chats.noMessages') };
  }
  const { correctedMessage } = preview;
  const entry = correctedMessage ?? preview.entry;
  if (entry.type === 'notice') {
    return {
      text: prependCaseName(preview, describeNotice(entry.notice, session)),
    };
  }
  const { senderId, content } = entry;
  const messagePreview = getMessagePreview(entry);
  const unsentChange = session.outbox.findUnsentChange(entry);
  if (deliveryState === 'failed') {
    return createFailurePreview(
      unsentChange
        ? t(`delivery.failedChangePrefixes.${unsentChange}`)
        : t('chats.notSent'),
      prependCaseName(preview, messagePreview),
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
      preview,
      hasSenderName
        ? formatPreviewWithSender(session.names.getPersonName(senderId), text)
        : text,
    ),
    ...(writeTimePrefix && {
      prefix: { label: writeTimePrefix, tone: 'primary' },
    }),
    deliveryState,
    isPhoto: content.kind === 'photo',
  };
}

function createFailurePreview(label: string, text = ''): ChatPreview {
  return { prefix: { label, tone: 'danger' }, text };
}

/** The composer's draft, or else the newest other one. */
function findDraftPreview(
  session: ScreenSession,
  conversationId: string,
): ChatPreview | undefined {
  const text = formatPreviewLine(
    session.drafts.getDraft(getMainTimeline(conversationId)).text,
  );
  const draft = text
    ? { label: t('chats.draft'), text }
    : listDraftSummaries(session, conversationId)[0];
  return (
    draft && {
      prefix: { label: draft.label, tone: 'primary' },
      text: draft.text,
    }
  );
}

/** A failure takes precedence over a draft and over later messages, so that neither hides it. */
function getChatPreview(
  session: ScreenSession,
  summary: ChatSummary,
): ChatPreview {
  const preview = getEntryPreview(session, summary);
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
        undeliveredPreview,
        getMessagePreview(undeliveredPreview.entry),
      ),
    );
  }
  if (summary.hasFailedMessage) {
    return createFailurePreview(t('chats.earlierNotSent'));
  }
  // An unread message matters more than the user's own draft.
  return (
    (summary.unreadCount === 0 &&
      findDraftPreview(session, summary.conversationId)) ||
    preview
  );
}

export function getChatRowContent(
  session: ScreenSession,
  conversationId: string,
) {
  const summary = session.chatList.getChatSummary(conversationId);
  const { lastActivityAt, unreadCount, mentionCount, isMuted, flags } = summary;
  return {
    title: session.names.getChatTitle(conversationId),
    hasNameDetail: session.names.hasNameDetail(summary.peerId),
    preview: getChatPreview(session, summary),
    lastActivityAt,
    unreadCount,
    mentionCount,
    isMuted,
    flags,
  };
}
