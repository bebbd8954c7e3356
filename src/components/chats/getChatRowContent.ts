import type { Session } from '../../bootstrap/createSession';
import { formatReplyPreview, prependCardPatient } from '../../i18n/caseLabel';
import { chatsText } from '../../i18n/chats';
import { deliveryText } from '../../i18n/delivery';
import { correctionText } from '../../i18n/messageActions';
import { describeNotice } from '../../i18n/notices';
import { formatPreviewLine, getMessagePreview } from '../../i18n/previews';
import { getWriteTimePrefix } from '../../i18n/writeTime';
import { findCaseName } from '../../services/features/cases/caseName';
import type { ChatSummary } from '../../services/messaging/conversationList/chatList';
import type {
  MessageEntry,
  TimelineEntry,
} from '../../services/messaging/model/types';
import type { DeliveryState } from '../../services/messaging/receipts/delivery';
import { getMainTimeline } from '../../services/messaging/timeline/timelineStore';
import { listDraftSummaries } from '../composer/listDraftSummaries';

/** One message and the notices of a sign-out, a new phone and its confirmation. */
const RECENT_ENTRY_COUNT = 4;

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
  session: Session,
  entry: TimelineEntry,
  text: string,
): string {
  if (entry.type === 'message' && !entry.caseId) {
    return prependCardPatient(entry.content, text);
  }
  const caseName = findCaseName(session, entry);
  return caseName ? formatReplyPreview(caseName, text) : text;
}

function getEntryPreview(
  session: Session,
  { previewEntry, kind }: ChatSummary,
): ChatPreview {
  const corrected =
    previewEntry && session.timelineReader.findCorrectedMessage(previewEntry);
  const entry = corrected ?? previewEntry;
  if (entry?.type !== 'message') {
    return {
      text: entry
        ? prependCaseName(session, entry, describeNotice(entry.notice, session))
        : chatsText.noMessages,
    };
  }
  const { senderId, content } = entry;
  const preview = getMessagePreview(entry);
  const deliveryState = session.delivery.getDeliveryStatus(entry)?.state;
  const unsentChange = session.outbox.findUnsentChange(entry);
  if (deliveryState === 'failed') {
    return createFailurePreview(
      unsentChange
        ? deliveryText.failedChangePrefixes[unsentChange]
        : chatsText.notSent,
      prependCaseName(session, entry, preview),
    );
  }
  const writeTimePrefix = getWriteTimePrefix(entry);
  const text = corrected ? correctionText.formatPreview(preview) : preview;
  // The delivery mark identifies the user's own message.
  const hasSenderName = kind === 'group' && senderId !== session.userId;
  return {
    text: prependCaseName(
      session,
      entry,
      hasSenderName
        ? chatsText.formatPreviewWithSender(
            session.names.getPersonName(senderId),
            text,
          )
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

/** A change of phone makes a message undeliverable and then appends notices, which would hide it. */
function findUndeliveredMessage(
  { timelines, timelineReader, delivery }: Session,
  { lastEntry, kind }: ChatSummary,
): MessageEntry | undefined {
  if (kind !== 'direct' || lastEntry?.type !== 'notice') {
    return undefined;
  }
  const firstIndex = timelineReader.findPageStart(
    lastEntry,
    timelines.getLength(lastEntry),
    RECENT_ENTRY_COUNT,
  );
  const message = timelineReader
    .listItems(lastEntry, firstIndex)
    .flatMap(({ entry }) => (entry.type === 'message' ? entry : []))
    .at(-1);
  return message &&
    delivery.getDeliveryStatus(message)?.state === 'not_delivered'
    ? message
    : undefined;
}

/** The composer's draft, or else the newest other one. */
function findDraftPreview(
  session: Session,
  conversationId: string,
): ChatPreview | undefined {
  const text = formatPreviewLine(
    session.drafts.getDraft(getMainTimeline(conversationId)).text,
  );
  const draft = text
    ? { label: chatsText.draft, text }
    : listDraftSummaries(session, conversationId)[0];
  return (
    draft && {
      prefix: { label: draft.label, tone: 'primary' },
      text: draft.text,
    }
  );
}

/** A failure takes precedence over a draft and over later messages, so that neither hides it. */
function getChatPreview(session: Session, summary: ChatSummary): ChatPreview {
  const preview = getEntryPreview(session, summary);
  if (summary.fault) {
    return createFailurePreview(chatsText.chainFault);
  }
  if (preview.prefix?.tone === 'danger') {
    return preview;
  }
  if (preview.deliveryState === 'not_delivered') {
    return createFailurePreview(chatsText.notDelivered, preview.text);
  }
  const undeliveredMessage = findUndeliveredMessage(session, summary);
  if (undeliveredMessage) {
    return createFailurePreview(
      chatsText.notDelivered,
      prependCaseName(
        session,
        undeliveredMessage,
        getMessagePreview(undeliveredMessage),
      ),
    );
  }
  if (summary.hasFailedMessage) {
    return createFailurePreview(chatsText.earlierNotSent);
  }
  // An unread message matters more than the user's own draft.
  return (
    (summary.unreadCount === 0 &&
      findDraftPreview(session, summary.conversationId)) ||
    preview
  );
}

export function getChatRowContent(session: Session, conversationId: string) {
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
