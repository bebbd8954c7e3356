import type { PayloadDraft } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import {
  CONTENT_BY_SEGMENT,
  INDEX_BY_CONVERSATION,
} from '../model/partitioning';
import { getMessageKey } from '../model/refs';
import type { DroppedAction, MessageRef } from '../model/types';
import { isRevisionPayload } from '../outbox/outboxItem';

/** For each conversation. */
const MAX_SENT_ACTION_COUNT = 500;

export interface SentAction extends MessageRef {
  /** The message that it acts on, or its own id. */
  readonly subjectMessageId: string;
  readonly epoch: number;
  readonly valueKey: string | null;
  readonly userAction: DroppedAction | null;
  /** Only an order-independent action has it. */
  readonly repetition?: {
    readonly payload: PayloadDraft;
    readonly counter: number;
    readonly repeatCount: number;
  };
}

export const sentActionsTables = {
  /** Keyed by `<conversationId>/<index>`, in log order. */
  sentAction: defineTable<SentAction>({
    name: 'sentAction',
    version: 1,
    scope: 'history',
    partitioning: CONTENT_BY_SEGMENT,
  }),
  sentActionCount: defineTable<number>({
    name: 'sentActionCount',
    version: 1,
    scope: 'history',
    defaultValue: 0,
  }),
  /** For each message, the indexes of the actions that are erased with it. */
  sentActionIndexes: defineTable<readonly number[]>({
    name: 'sentActionIndexes',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
};

const getSubjectKey = ({ conversationId, subjectMessageId }: SentAction) =>
  getMessageKey({ conversationId, messageId: subjectMessageId });

/** The user's latest actions that have been in the log. Change it only inside a transaction. */
export function createSentActions({ store }: Pick<SessionContext, 'store'>) {
  const actions = store.openTable(sentActionsTables.sentAction);
  const counts = store.openTable(sentActionsTables.sentActionCount);
  const subjectIndexes = store.openTable(sentActionsTables.sentActionIndexes);

  function removeAction(conversationId: string, index: number): void {
    const action = actions.getUncached(`${conversationId}/${index}`);
    if (!action) {
      return;
    }
    actions.remove(`${conversationId}/${index}`);
    const subjectKey = getSubjectKey(action);
    const otherIndexes = subjectIndexes
      .get(subjectKey)
      .filter(otherIndex => otherIndex !== index);
    if (otherIndexes.length > 0) {
      subjectIndexes.set(subjectKey, otherIndexes);
    } else {
      subjectIndexes.remove(subjectKey);
    }
    if (action.repetition && isRevisionPayload(action.repetition.payload)) {
      store.requestCompaction();
    }
  }

  return {
    removeAction,

    removeActionsOn: (subject: MessageRef) =>
      subjectIndexes
        .getUncached(getMessageKey(subject))
        .forEach(index => removeAction(subject.conversationId, index)),

    addAction(action: SentAction): void {
      const { conversationId, repetition } = action;
      const index = counts.get(conversationId);
      actions.set(`${conversationId}/${index}`, action);
      counts.set(conversationId, index + 1);
      if (repetition && repetition.payload.kind !== 'delete') {
        const subjectKey = getSubjectKey(action);
        subjectIndexes.set(subjectKey, [
          ...subjectIndexes.get(subjectKey),
          index,
        ]);
      }
      if (index >= MAX_SENT_ACTION_COUNT) {
        removeAction(conversationId, index - MAX_SENT_ACTION_COUNT);
      }
    },

    /** Newest first. */
    *iterateActions(
      conversationId: string,
    ): Generator<{ index: number; action: SentAction }> {
      const count = counts.get(conversationId);
      const firstIndex = Math.max(0, count - MAX_SENT_ACTION_COUNT);
      for (let index = count - 1; index >= firstIndex; index--) {
        const action = actions.getUncached(`${conversationId}/${index}`);
        if (action) {
          yield { index, action };
        }
      }
    },
  };
}
