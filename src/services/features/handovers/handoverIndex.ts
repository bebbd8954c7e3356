import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { isConversationActive } from '../../messaging/conversations/membership';
import {
  getMessageKey,
  getTimelineId,
  parseMessageKey,
} from '../../messaging/model/refs';
import type { MessageRef } from '../../messaging/model/types';
import type { Projection } from '../../messaging/timeline/projections';
import type { CaseServices } from '../cases/caseServices';
import { type CaseRef, getOwningCaseId } from '../cases/caseStore';
import { type HandoverMessage, isHandoverMessage } from './handoverModel';

export const handoverIndexTables = {
  pendingHandoverKeys: defineTable<readonly string[]>({
    name: 'pendingHandoverKeys',
    version: 1,
    scope: 'derived',
    defaultValue: [],
  }),
  /** By batch key. */
  handoverBatchMessageKeys: defineTable<readonly string[]>({
    name: 'handoverBatchMessageKeys',
    version: 1,
    scope: 'derived',
    partitioning: { family: 'index', getPartitionKey: () => 'handovers' },
    defaultValue: [],
  }),
  openCaseTimelineIds: defineTable<readonly string[]>({
    name: 'openCaseTimelineIds',
    version: 1,
    scope: 'derived',
    isIncremental: true,
    defaultValue: [],
  }),
};

/** The messages of one handover, one for each conversation. */
export type HandoverBatch = readonly [HandoverMessage, ...HandoverMessage[]];

/** Includes both parties, so that no other member can add a message to a batch. */
export const getBatchKey = ({ senderId, content }: HandoverMessage) =>
  `${senderId}/${content.recipientId}/${content.batchId}`;

/** The pending handovers, and the open cases that a new one can contain. */
export function createHandoverIndex({
  store,
  cases,
  conversations,
  outbox,
  timelineReader,
}: Pick<
  CaseServices,
  'cases' | 'conversations' | 'outbox' | 'store' | 'timelineReader'
>) {
  const pendingKeys = store.openRecord(handoverIndexTables.pendingHandoverKeys);
  const batchMessageKeys = store.openTable(
    handoverIndexTables.handoverBatchMessageKeys,
  );
  const openCaseIds = store.openRecord(handoverIndexTables.openCaseTimelineIds);

  const isActive = ({ conversationId }: { conversationId: string }) =>
    isConversationActive(conversations, conversationId);

  /** A stored or queued handover with a queued closure applied, unless it is hidden. */
  function findHandover(ref: MessageRef): HandoverMessage | undefined {
    const message = timelineReader.getMessage(ref);
    return isHandoverMessage(message) ? message : undefined;
  }

  const listQueuedRefs = (): MessageRef[] =>
    outbox.listAllItems().filter(({ payload }) => payload.kind === 'handover');

  function updateOpenCase(conversationId: string, caseId: string | null): void {
    if (caseId) {
      const ref = { conversationId, caseId };
      openCaseIds.set(
        setListMembership(
          openCaseIds.get(),
          getTimelineId(ref),
          cases.isCaseOpen(ref),
        ),
      );
    }
  }

  const projection: Projection = {
    rebuiltTables: Object.values(handoverIndexTables),

    // A reopening changes no message.
    applyNewEntry(entry) {
      if (entry.type === 'notice') {
        updateOpenCase(entry.conversationId, entry.caseId);
      }
    },

    applyMessageChange({ previous, message }) {
      if (previous?.content === message.content) {
        return;
      }
      updateOpenCase(message.conversationId, getOwningCaseId(message));
      if (isHandoverMessage(message)) {
        const batchKey = getBatchKey(message);
        batchMessageKeys.setIfChanged(
          batchKey,
          setListMembership(
            batchMessageKeys.get(batchKey),
            getMessageKey(message),
            true,
          ),
        );
      }
      if (isHandoverMessage(previous) || isHandoverMessage(message)) {
        pendingKeys.set(
          setListMembership(
            pendingKeys.get(),
            getMessageKey(message),
            isHandoverMessage(message) && !message.content.closure,
          ),
        );
      }
    },
  };

  return {
    projection,
    findHandover,

    /** Those that the log has not closed, queued ones included. One with a `closure` has it in the outbox. */
    listPendingHandovers: (): HandoverMessage[] =>
      [...pendingKeys.get().map(parseMessageKey), ...listQueuedRefs()]
        .filter(isActive)
        .flatMap(ref => findHandover(ref) ?? []),

    /** The handover `ref`, followed by the other messages of its batch that have the same outcome. */
    findBatch(ref: MessageRef): HandoverBatch | undefined {
      const handover = findHandover(ref);
      if (!handover) {
        return undefined;
      }
      const batchKey = getBatchKey(handover);
      const otherParts = batchMessageKeys
        .get(batchKey)
        .map(parseMessageKey)
        .concat(listQueuedRefs())
        .flatMap(otherRef => findHandover(otherRef) ?? [])
        .filter(
          other =>
            getMessageKey(other) !== getMessageKey(ref) &&
            getBatchKey(other) === batchKey &&
            other.content.closure?.outcome ===
              handover.content.closure?.outcome,
        );
      return [handover, ...otherParts];
    },

    /** Oldest first, without those of communities, which name no patient. No case is read. */
    listOpenCases: (): CaseRef[] =>
      openCaseIds
        .get()
        .map(parseMessageKey)
        .filter(
          ref =>
            isActive(ref) && !conversations.isCommunity(ref.conversationId),
        )
        .map(({ conversationId, messageId }) => ({
          conversationId,
          caseId: messageId,
        })),
  };
}
