import type { Session } from '../../src/bootstrap/session';
import {
  listAttachmentRefs,
  listPartRefs,
} from '../../src/services/messaging/attachments/attachmentRef';
import { isLocallyDeleted } from '../../src/services/messaging/model/messageContent';
import {
  getMainTimeline,
  getTimelineId,
} from '../../src/services/messaging/model/refs';
import type {
  MessageEntry,
  TimelineRef,
} from '../../src/services/messaging/model/types';
import type { SimulatedDevice } from './environment/simulatedDevice';
import { FEATURES } from './features/features';
import type {
  DeviceObservation,
  DisplayedConversation,
  DisplayedMessage,
  DisplayedState,
} from './model/observation';
import type { ServerLog } from './model/serverLog';

const FORMS: Record<string, DisplayedMessage['form']> = {
  deleted: 'tombstone',
  undecryptable: 'placeholder',
  unsupported: 'placeholder',
};

function readFiles(
  { attachmentFiles, attachments, payloads }: Session,
  message: MessageEntry,
): Promise<DisplayedMessage['files']> {
  const fileList = payloads.listAttachments(message.content);
  return Promise.all(
    listAttachmentRefs(message, fileList).map(async ref => {
      const [partRef] = listPartRefs(ref, fileList[ref.attachmentIndex]!);
      return (
        (await attachmentFiles.readPlaintext(partRef!, 'full')) ??
        attachments.getDownloadStatus(ref)
      );
    }),
  );
}

async function observeMessage(
  session: Session,
  message: MessageEntry,
  index: number | null,
): Promise<DisplayedMessage> {
  const { delivery, outbox, payloads, userId } = session;
  const { messageId, senderId, content, sharedBy, edit } = message;
  const status =
    senderId === userId || outbox.findUnsentChange(message)
      ? delivery.getDeliveryStatus(message)
      : null;
  const recipients = status ? delivery.listRecipients(message) : [];
  return {
    messageId,
    senderId,
    index,
    form: FORMS[content.kind] ?? 'content',
    isCopy:
      !!sharedBy || !!edit?.earlierRevisions.some(({ text }) => text === null),
    text: payloads.getPrimaryText(content),
    files: await readFiles(session, message),
    isUnsent: status?.state === 'queued' || status?.state === 'failed',
    failure: status?.failure ?? null,
    recipientStates: Object.fromEntries(
      recipients.map(recipient => [recipient.userId, recipient.state]),
    ),
  };
}

function listMessageStates(
  { gaps }: Session,
  message: MessageEntry,
  { form, index, isCopy, text }: DisplayedMessage,
): DisplayedState[] {
  const subject = { subjectType: 'message', subjectId: message.messageId };
  const hasMark = gaps.isEntryOutOfDate(message);
  const precedesGapLine = index! < gaps.getNoticeIndex(message);
  const readValues = (reader: 'readContentValues' | 'readResponseValues') =>
    Object.assign({}, ...FEATURES.map(feature => feature[reader]?.(message)));
  if (form === 'tombstone') {
    return [
      { ...subject, values: { isDeleted: true }, isMarked: precedesGapLine },
    ];
  }
  return [
    {
      ...subject,
      values: { isDeleted: false, text, ...readValues('readContentValues') },
      isMarked: hasMark,
    },
    {
      ...subject,
      values: isCopy ? {} : readValues('readResponseValues'),
      isMarked: hasMark || precedesGapLine,
    },
  ];
}

async function observeConversation(
  session: Session,
  conversationId: string,
): Promise<DisplayedConversation> {
  const { cases, gaps, outbox, timelineReader } = session;
  const states = FEATURES.flatMap(
    feature => feature.listStates?.(session, conversationId) ?? [],
  );
  const droppedActionTargetIds: string[] = [];

  async function observeTimeline(timeline: TimelineRef) {
    const messages: DisplayedMessage[] = [];
    let gapIndex = -1;
    for (const { index, entry } of timelineReader.listItems(timeline, 0)) {
      if (entry.type === 'notice') {
        if (entry.notice.kind === 'action_dropped') {
          droppedActionTargetIds.push(entry.notice.targetMessageId);
        } else if (index === gaps.getNoticeIndex(timeline)) {
          gapIndex = index;
        }
      } else if (!isLocallyDeleted(entry.content)) {
        const message = await observeMessage(session, entry, index);
        messages.push(message);
        if (index !== null && message.form !== 'placeholder') {
          states.push(...listMessageStates(session, entry, message));
        }
      }
    }
    return { timelineId: getTimelineId(timeline), messages, gapIndex };
  }

  const caseIds = new Set([
    ...cases.listCases(conversationId).map(({ caseId }) => caseId),
    ...outbox
      .listItems(conversationId)
      .flatMap(({ payload, messageId }) =>
        payload.kind === 'case' ? messageId : [],
      ),
  ]);
  const timelines = await Array.fromAsync(
    [
      getMainTimeline(conversationId),
      ...caseIds.values().map(caseId => ({ conversationId, caseId })),
    ],
    observeTimeline,
  );
  return { timelines, states, droppedActionTargetIds };
}

/** Reads what the running app shows. */
export async function observeDevice(
  device: SimulatedDevice,
  { branches }: ServerLog,
): Promise<DeviceObservation> {
  const { identityName: name, identity, isReplaced, records } = device;
  const { session } = device.process.app;
  const { conversations, outbox, timelines } = session;
  const displayedConversations = new Map<string, DisplayedConversation>();
  for (const conversationId of conversations.conversationIds.get()) {
    displayedConversations.set(
      conversationId,
      await observeConversation(session, conversationId),
    );
  }
  const placeholderIds = new Set(
    displayedConversations
      .values()
      .flatMap(conversation => conversation.timelines)
      .flatMap(({ messages }) => messages)
      .filter(({ form }) => form === 'placeholder')
      .map(({ messageId }) => messageId),
  );
  const appliedMessageIds = new Set<string>();
  for (const row of new Set(branches.flat())) {
    const applied =
      !row.control &&
      displayedConversations.has(row.conversationId) &&
      !placeholderIds.has(row.messageId) &&
      timelines.getAppliedMessage(row);
    if (applied) {
      appliedMessageIds.add(row.messageId);
      if (applied.location && !applied.sequence) {
        records.copiedMessageIds.add(row.messageId);
      }
    }
  }
  return {
    ...identity!,
    ...records,
    name,
    isReplaced,
    isReadOnly: device.getPhase() === 'replaced',
    appliedMessageIds,
    outboxMessageIds: new Set(
      outbox
        .listConversationIds()
        .flatMap(outbox.listItems)
        .map(item => item.messageId),
    ),
    conversations: displayedConversations,
  };
}
