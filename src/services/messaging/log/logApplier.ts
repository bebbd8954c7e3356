import {
  controlEventSchema,
  type ControlLogEvent,
  countSequences,
  type Cursor,
  type LogEvent,
  parseJson,
  removeRange,
  type SequenceRange,
} from '@wardline/protocol';
import { openEpochSecret } from '../../infrastructure/e2ee/epochSecret';
import type { MessageApplier } from '../inbox/messageApplier';
import type { MessageStores } from '../stores/messageStores';
import { abandonBranch, isForkEvent, readLocalBranch } from './branchAdoption';
import { createControlApplier } from './controlApplier';
import {
  recordReplayedEvent,
  recordReplayedMessage,
  recordSkippedRange,
} from './logRecovery';

type LogApplierDependencies = Pick<
  MessageStores,
  | 'contacts'
  | 'conversations'
  | 'crypto'
  | 'epochKeys'
  | 'gaps'
  | 'identity'
  | 'ownWatermarks'
  | 'pinnedKeys'
  | 'prekeys'
  | 'profiles'
  | 'scheduler'
  | 'serverClock'
  | 'store'
  | 'timelines'
  | 'userId'
>;

/**
 * Applies log events in sequence order. An event's effects and the cursor commit in one transaction,
 * so a crash or a storage error never skips an event or applies it twice.
 */
export function createLogApplier(
  services: LogApplierDependencies,
  { applyMessageEvent, decryptAhead }: MessageApplier,
) {
  const { store, scheduler, crypto, userId, serverClock } = services;
  const { conversations, gaps, ownWatermarks, contacts, pinnedKeys, prekeys } =
    services;
  const { applyControlLogEvent, onControlEventApplied } =
    createControlApplier(services);

  /** While this device is a member, a sequence that the server skips has expired, unless it is in `withheldRanges`. */
  function recordMissedMessages(
    conversationId: string,
    lastSequence: number,
    sentAt: number,
    withheldRanges: readonly SequenceRange[],
  ): void {
    const firstSequence = conversations.getCursorSequence(conversationId) + 1;
    if (firstSequence > lastSequence) {
      return;
    }
    const range = [firstSequence, lastSequence] as const;
    if (conversations.logStates.get(conversationId).isReplaying) {
      recordSkippedRange(services, conversationId, range, sentAt);
    } else if (conversations.isMember(conversationId)) {
      const messageCount = countSequences(
        withheldRanges.reduce(removeRange, [range]),
      );
      ownWatermarks.addMissedRange(conversationId, range);
      gaps.recordGap(
        conversationId,
        sentAt,
        messageCount > 0
          ? { kind: 'messages_missed', messageCount }
          : { kind: 'membership_gap' },
        lastSequence,
      );
    }
  }

  function advanceCursor(
    conversationId: string,
    { sequence, eventId }: Cursor,
  ): void {
    conversations.logStates.set(conversationId, {
      ...conversations.logStates.get(conversationId),
      cursor: { sequence, eventId },
    });
  }

  function applyOnce(
    event: LogEvent,
    withheldRanges: readonly SequenceRange[],
    applyEffects: () => void,
  ): void {
    if (
      event.sequence > conversations.getCursorSequence(event.conversationId)
    ) {
      conversations.detachedFlags.setIfChanged(event.conversationId, false);
      recordMissedMessages(
        event.conversationId,
        event.sequence - 1,
        event.sentAt,
        withheldRanges,
      );
      applyEffects();
      advanceCursor(event.conversationId, event);
    }
  }

  async function applyControl(
    logEvent: ControlLogEvent,
    withheldRanges: readonly SequenceRange[],
  ): Promise<void> {
    const { conversationId, control } = logEvent;
    const event = controlEventSchema.safeParse(parseJson(control.body)).data;
    const authorId = event?.authorId ?? userId;
    // An admission can arrive before the connection that permits it has been fetched and its key pinned.
    if (
      authorId !== userId &&
      !conversations.isMember(conversationId) &&
      control.body.includes(userId) &&
      !pinnedKeys.getPinnedKey(authorId)
    ) {
      await contacts.refreshContacts();
    }
    let secret: Uint8Array | null = null;
    if (
      logEvent.type === 'group_key' &&
      logEvent.sealedKey &&
      event?.action.type === 'rotate_key'
    ) {
      const privateKey = await prekeys.findPrivateKey(
        logEvent.sealedKey.prekeyId,
      );
      secret =
        privateKey &&
        (await openEpochSecret(
          crypto,
          { conversationId, epoch: event.action.epoch, userId },
          privateKey,
          logEvent.sealedKey,
        ));
    }
    const localBranch =
      event &&
      isForkEvent(services, logEvent, event.index) &&
      (await readLocalBranch(services, conversationId, event.index));
    // An invalid event also rolls back the change of branch.
    store.runTransaction(() =>
      applyOnce(logEvent, withheldRanges, () => {
        if (localBranch) {
          abandonBranch(services, localBranch);
        }
        applyControlLogEvent(logEvent, event?.index ?? null, secret);
        if (event) {
          recordReplayedEvent(services, logEvent, event);
        }
      }),
    );
  }

  /** Applies consecutive messages from `firstIndex` in one transaction, and returns the index that follows them. */
  function applyMessages(
    events: readonly LogEvent[],
    withheldRanges: readonly SequenceRange[],
    firstIndex: number,
    hasTimeLeft: () => boolean,
  ): number {
    return store.runTransaction(() => {
      let index = firstIndex;
      do {
        const event = events[index];
        if (event?.type !== 'message') {
          break;
        }
        applyOnce(event, withheldRanges, () => {
          recordReplayedMessage(services, event);
          applyMessageEvent(event);
        });
        index += 1;
      } while (hasTimeLeft());
      return index;
    });
  }

  return {
    onControlEventApplied,
    decryptAhead,

    async applyEvents(
      events: readonly LogEvent[],
      withheldRanges: readonly SequenceRange[] = [],
    ): Promise<void> {
      let hasTimeLeft = scheduler.startTimeSlice();
      let index = 0;
      for (let event = events[0]; event; event = events[index]) {
        const decryption = decryptAhead(events, index);
        if (decryption) {
          await decryption;
        }
        if (!hasTimeLeft()) {
          await scheduler.yieldToEventLoop();
          hasTimeLeft = scheduler.startTimeSlice();
        }
        if (event.type === 'message') {
          index = applyMessages(events, withheldRanges, index, hasTimeLeft);
        } else {
          await applyControl(event, withheldRanges);
          index += 1;
        }
      }
    },

    /** Moves the cursor over deleted and withheld messages at the end of a page. */
    skipToCursor(
      conversationId: string,
      cursor: Cursor,
      withheldRanges: readonly SequenceRange[] = [],
    ): void {
      if (cursor.sequence > conversations.getCursorSequence(conversationId)) {
        store.runTransaction(() => {
          recordMissedMessages(
            conversationId,
            cursor.sequence,
            serverClock.getEstimateMs(),
            withheldRanges,
          );
          advanceCursor(conversationId, cursor);
        });
      }
    },
  };
}

export type LogApplier = ReturnType<typeof createLogApplier>;
