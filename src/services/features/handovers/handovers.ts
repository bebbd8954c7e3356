import { MINUTE_MS, trimInput } from '@wardline/protocol';
import { createId } from '../../infrastructure/runtime/createId';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { createDeadlineTracker } from '../../infrastructure/time/deadlineTracker';
import { isActiveMember } from '../../messaging/conversations/membership';
import { getMainTimeline } from '../../messaging/model/refs';
import type { DroppedAction, MessageRef } from '../../messaging/model/types';
import type { Projection } from '../../messaging/timeline/projections';
import { getCaseOwnerId } from '../cases/caseOwner';
import type { CaseRef } from '../cases/caseStore';
import type { TaskServices } from '../tasks/tasks';
import {
  createHandoverIndex,
  getBatchKey,
  type HandoverBatch,
} from './handoverIndex';
import type { HandoverMessage, HandoverOutcome } from './handoverModel';
import { startHandoverClosure } from './startHandoverClosure';

export const HANDOVER_TIMEOUT_MS = 15 * MINUTE_MS;

const ALERTING_DROPPED_ACTIONS: readonly DroppedAction[] = [
  'handover_accepted',
  'handover_withdrawn',
  'take_case',
];

export interface HandoverInput {
  readonly recipientId: string;
  readonly note?: string;
  readonly cases: readonly CaseRef[];
  readonly tasks: readonly MessageRef[];
}

/** Why a pending handover needs its sender's attention. */
export type HandoverWarning = 'failed' | 'recipient_left' | 'timed_out';

export const handoverTables = {
  handoverNoteDraft: defineTable<string>({
    name: 'handoverNoteDraft',
    version: 1,
    scope: 'device',
    defaultValue: '',
  }),
};

/** Responsibility moves when the acceptance is in the log, and not while it is queued. */
export function createHandovers(services: TaskServices) {
  const { store, userId, composer, conversations, outbox, tasks } = services;
  const index = createHandoverIndex(services);
  const deadlines = createDeadlineTracker(services);
  const noteDraft = store.openRecord(handoverTables.handoverNoteDraft);
  const sends = createEventChannel<{
    conversationId: string;
    input: HandoverInput;
  }>();
  startHandoverClosure(services);

  function setNoteDraft(note: string): void {
    store.runTransaction(() => {
      if (!note && noteDraft.get()) {
        store.requestCompaction();
      }
      noteDraft.set(note);
    });
  }

  /** The pending handovers from or to the user, oldest first. */
  function listPendingBatches(): HandoverBatch[] {
    const batches = new Map<string, HandoverBatch>();
    for (const handover of index.listPendingHandovers()) {
      const key = getBatchKey(handover);
      const batch = batches.get(key);
      if ([handover.senderId, handover.content.recipientId].includes(userId)) {
        batches.set(key, batch ? [...batch, handover] : [handover]);
      }
    }
    return [...batches.values()];
  }

  function findWarning(handover: HandoverMessage): HandoverWarning | null {
    const { conversationId, content, sentAt } = handover;
    if (outbox.getItem(handover)?.failure) {
      return 'failed';
    }
    if (!isActiveMember(conversations, conversationId, content.recipientId)) {
      return 'recipient_left';
    }
    return deadlines.hasPassed(sentAt + HANDOVER_TIMEOUT_MS)
      ? 'timed_out'
      : null;
  }

  function queueHandover(
    conversationId: string,
    batchId: string,
    { recipientId, note = '', ...refs }: HandoverInput,
  ): MessageRef {
    if (!isActiveMember(conversations, conversationId, recipientId)) {
      throw new Error(
        `handover recipient is not a member: conversationId=${conversationId} recipientId=${recipientId}`,
      );
    }
    const isInConversation = (ref: { conversationId: string }) =>
      ref.conversationId === conversationId;
    const input = {
      recipientId,
      cases: refs.cases.filter(isInConversation),
      tasks: refs.tasks.filter(isInConversation),
    };
    sends.emitEvent({ conversationId, input });
    const messageId = composer.sendContent(
      getMainTimeline(conversationId),
      {
        kind: 'handover',
        batchId,
        recipientId,
        note,
        cases: input.cases.map(ref => ({
          id: ref.caseId,
          ownerId: getCaseOwnerId(services, ref),
        })),
        tasks: input.tasks.map(ref => ({
          id: ref.messageId,
          ownerId: tasks.findTask(ref)?.content.assigneeId ?? null,
        })),
      },
      { mentionedUserIds: [recipientId] },
    );
    return { conversationId, messageId };
  }

  const announcementProjection: Projection = {
    applyNewEntry: (entry, entryIndex) =>
      tasks.notices.trackDroppedAction(
        entry,
        entryIndex,
        ALERTING_DROPPED_ACTIONS,
      ),
  };

  return {
    ...index,
    announcementProjection,
    listPendingBatches,
    findWarning,
    /** Fires inside the transaction, before each conversation's message is queued. */
    onWillSend: sends.addListener,
    getNoteDraft: noteDraft.get,
    setNoteDraft,

    /** Queues one message in each conversation that has an item, all or none. */
    sendHandover(input: HandoverInput): MessageRef[] {
      const batchId = createId(services.crypto);
      const conversationIds = new Set(
        [...input.cases, ...input.tasks].map(ref => ref.conversationId),
      );
      return store.runTransaction(() => {
        setNoteDraft('');
        return Array.from(conversationIds, conversationId =>
          queueHandover(conversationId, batchId, input),
        );
      });
    },

    /** Skips the messages of `refs` that are closed already. */
    closeHandover(
      refs: readonly MessageRef[],
      outcome: HandoverOutcome,
      note = '',
    ): void {
      store.runTransaction(() => {
        for (const handover of refs.map(index.findHandover)) {
          if (handover && composer.canApplyAction(handover, 'close_handover')) {
            composer.sendAction(handover.conversationId, {
              kind: 'close_handover',
              targetMessageId: handover.messageId,
              outcome,
              note: trimInput(note),
            });
          }
        }
      });
    },
  };
}

export type Handovers = ReturnType<typeof createHandovers>;
