import {
  addRange,
  encodeBase64,
  encodeUtf8,
  type SequenceRange,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { assertDefined } from '../../infrastructure/runtime/errors';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { getRevisionText, isLocallyDeleted } from '../model/messageContent';
import type {
  MessageEntry,
  MessageRef,
  Notice,
  PayloadOrigin,
  TimelineEntry,
  TimelineRef,
} from '../model/types';

/** Kept forever for every applied message id, so that a repeat is rejected also after deletion. */
interface AppliedMessage {
  readonly generation: number;
  /** The message's entry or, for a correction, the entry that it changed. Null for other actions. */
  readonly location: {
    readonly caseId: string | null;
    readonly index: number;
  } | null;
}

export interface MessageChange {
  /** Null for a new message. */
  readonly previous: MessageEntry | null;
  readonly message: MessageEntry;
  readonly index: number;
}

export function getMainTimeline(conversationId: string): TimelineRef {
  return { conversationId, caseId: null };
}

export function getTimelineId({ conversationId, caseId }: TimelineRef): string {
  return caseId ? `${conversationId}/${caseId}` : conversationId;
}

export function getMessageKey({
  conversationId,
  messageId,
}: MessageRef): string {
  return `${conversationId}/${messageId}`;
}

export function parseMessageKey(messageKey: string): MessageRef {
  const [conversationId = '', messageId = ''] = messageKey.split('/');
  return { conversationId, messageId };
}

/**
 * Append-only timelines with one record per entry, so that no read or write grows with history.
 * The index is local: it follows the order in which events were applied and survives a restore of the server.
 * Listeners run inside the transaction that makes the change.
 */
export function createTimelineStore({ store, crypto }: SessionContext) {
  const lengths = store.openTable('timelineLength', 0);
  const entries = store.openTable<TimelineEntry>('entry');
  const appliedMessages = store.openTable<AppliedMessage>('appliedMessage');
  /** Indexes of entries that are never shown, so that readers skip months of expired messages at once. */
  const erasedRanges = store.openTable<readonly SequenceRange[]>(
    'erasedRanges',
    [],
  );
  const appendedEntries = createEventChannel<TimelineEntry>();
  const messageChanges = createEventChannel<MessageChange>();

  const getEntryId = (timeline: TimelineRef, index: number) =>
    `${getTimelineId(timeline)}/${index}`;
  const getLength = (timeline: TimelineRef) =>
    lengths.get(getTimelineId(timeline));
  const getAppliedMessage = (ref: MessageRef) =>
    appliedMessages.get(getMessageKey(ref));

  function appendEntry(entry: TimelineEntry): number {
    const index = getLength(entry);
    entries.set(getEntryId(entry, index), entry);
    lengths.set(getTimelineId(entry), index + 1);
    appendedEntries.emitEvent(entry);
    return index;
  }

  function markApplied(
    origin: Pick<PayloadOrigin, keyof MessageRef | 'position'>,
    location: AppliedMessage['location'],
  ): void {
    appliedMessages.set(getMessageKey(origin), {
      generation: origin.position?.generation ?? 0,
      location,
    });
  }

  /** The entry that the message `ref` created or corrected. */
  function findAffectedMessage(ref: MessageRef): MessageEntry | undefined {
    const location = getAppliedMessage(ref)?.location;
    const entry =
      location &&
      entries.get(
        getEntryId(
          { conversationId: ref.conversationId, caseId: location.caseId },
          location.index,
        ),
      );
    return entry?.type === 'message' ? entry : undefined;
  }

  function getMessageIndex(ref: MessageRef): number {
    return assertDefined(
      getAppliedMessage(ref)?.location,
      `location of messageId=${ref.messageId}`,
    ).index;
  }

  /** Readers skip the entry from then on. */
  function markErased(timeline: TimelineRef, index: number): void {
    const timelineId = getTimelineId(timeline);
    erasedRanges.set(
      timelineId,
      addRange(erasedRanges.get(timelineId), [index, index]),
    );
  }

  return {
    getLength,
    getEntry: (timeline: TimelineRef, index: number) =>
      entries.get(getEntryId(timeline, index)),
    getEntryUncached: (timeline: TimelineRef, index: number) =>
      entries.getUncached(getEntryId(timeline, index)),
    getAppliedMessage,
    getMessageIndex,
    findAffectedMessage,
    markApplied,
    markErased,
    onEntryAppended: appendedEntries.addListener,
    onMessageChange: messageChanges.addListener,

    findMessage(
      conversationId: string,
      messageId: string,
    ): MessageEntry | undefined {
      const message = findAffectedMessage({ conversationId, messageId });
      return message?.messageId === messageId ? message : undefined;
    },

    /**
     * Identifies a revision to devices that number it differently. Undefined when this device lacks its text.
     * Excludes the first line's indentation, which a 1.0.0 device does not store.
     */
    hashRevision(message: MessageEntry, revision: number): string | undefined {
      const text = getRevisionText(message, revision);
      return text === null
        ? undefined
        : encodeBase64(crypto.computeSha256(encodeUtf8(text.trim())));
    },

    /** The first index from `index` in the direction `step` that is not in an erased run. */
    skipErasedEntries(
      timeline: TimelineRef,
      index: number,
      step: 1 | -1,
    ): number {
      const range = erasedRanges
        .get(getTimelineId(timeline))
        .find(([first, last]) => first <= index && index <= last);
      return range ? range[step === 1 ? 1 : 0] + step : index;
    },

    appendNotice(
      { conversationId, caseId }: TimelineRef,
      sentAt: number,
      notice: Notice,
    ): number {
      return appendEntry({
        type: 'notice',
        conversationId,
        caseId,
        sentAt,
        notice,
      });
    },

    appendMessage(message: MessageEntry): void {
      const index = appendEntry(message);
      markApplied(message, { caseId: message.caseId, index });
      messageChanges.emitEvent({ previous: null, message, index });
    },

    replaceMessage(message: MessageEntry): void {
      store.runTransaction(() => {
        const previous = assertDefined(
          findAffectedMessage(message),
          `entry of messageId=${message.messageId}`,
        );
        const index = getMessageIndex(message);
        entries.set(getEntryId(message, index), message);
        if (isLocallyDeleted(message.content) && !message.content.caseId) {
          markErased(message, index);
        }
        messageChanges.emitEvent({ previous, message, index });
      });
    },
  };
}

export type TimelineStore = ReturnType<typeof createTimelineStore>;
