import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getLatestRevision } from '../../messaging/model/messageContent';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type {
  MessageChange,
  Projection,
} from '../../messaging/timeline/projections';
import type { Cases } from '../cases/cases';
import { getOwningCaseId } from '../cases/caseStore';
import type { SharedState } from '../sharedState/sharedState';
import type { LibraryIndex } from './libraryIndex';

export const libraryMaintenanceTables = {
  /** By conversation id: the accepted entries that another admin's reviewed state lacked. */
  omittedLibraryEntryIds: defineTable<readonly string[]>({
    name: 'omittedLibraryEntryIds',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
};

type MaintenanceServices = Pick<
  MessagingServices,
  'composer' | 'conversations' | 'logSync' | 'outbox' | 'store' | 'userId'
> & { readonly cases: Cases };

/** Expiry and "Delete for me" say nothing about whether the text was right. */
function isCorrectionOrRetraction({ previous, message }: MessageChange) {
  const { content } = message;
  return content.kind === 'deleted'
    ? content.reason === 'author' || content.reason === 'admin'
    : !!previous && getLatestRevision(previous) !== getLatestRevision(message);
}

/** Announces the entries whose original has changed, and accepts again those that a reviewed state has omitted. */
export function startLibraryMaintenance(
  services: MaintenanceServices,
  index: LibraryIndex,
  sharedState: Pick<SharedState, 'onStateAdopted'>,
): Projection {
  const { cases, composer, conversations, logSync, outbox, store, userId } =
    services;
  const omittedIds = store.openTable(
    libraryMaintenanceTables.omittedLibraryEntryIds,
  );

  function announceOutdatedEntries(conversationId: string): void {
    for (const { entryId, hasChanged } of index.sources.listSources(
      conversationId,
    )) {
      const entry = hasChanged && index.getEntry(conversationId, entryId);
      if (
        entry &&
        (entry.authorId === userId ||
          conversations.isGroupAdmin(conversationId, userId)) &&
        !outbox
          .listPayloads(conversationId, 'propose_entry')
          .some(payload => payload.entryId === entryId)
      ) {
        composer.sendAction(conversationId, {
          kind: 'propose_entry',
          entryId,
          contentKey: entry.contentKey,
          isOutdated: true,
        });
      }
    }
  }

  function acceptOmittedEntries(conversationId: string): void {
    for (const entryId of omittedIds.get(conversationId)) {
      const entry = index.getEntry(conversationId, entryId);
      if (entry && conversations.isGroupAdmin(conversationId, userId)) {
        composer.sendAction(conversationId, { kind: 'accept_entry', ...entry });
      }
    }
    omittedIds.setIfChanged(conversationId, []);
  }

  // Only at the head of the log, because a later event can withdraw the entry.
  logSync.onConversationSynced(conversationId => {
    if (
      (omittedIds.get(conversationId).length > 0 ||
        index.sources
          .listSources(conversationId)
          .some(source => source.hasChanged)) &&
      logSync.isSynced(conversationId) &&
      !composer.getSendRestriction(conversationId)
    ) {
      store.runTransaction(() => {
        acceptOmittedEntries(conversationId);
        announceOutdatedEntries(conversationId);
      });
    }
  });

  sharedState.onStateAdopted(({ conversationId, state }) => {
    if (state.isReviewed) {
      const reviewedIds = new Set(
        state.libraryEntries?.map(entry => entry.entryId),
      );
      omittedIds.setIfChanged(
        conversationId,
        index
          .listAccepted(conversationId)
          .map(entry => entry.entryId)
          .filter(entryId => !reviewedIds.has(entryId)),
      );
    }
  });

  cases.onStatusChange(
    ({ origin: { conversationId }, caseId, kind, isStale }) => {
      if (kind === 'reopen_case' && !isStale) {
        index.sources.recordChange({ conversationId, caseId });
      }
    },
  );

  return {
    applyMessageChange(change) {
      const { previous, message } = change;
      const kind = previous?.content.kind;
      const caseId = previous && getOwningCaseId(previous);
      if (
        caseId &&
        (kind === 'case' || kind === 'conclusion') &&
        isCorrectionOrRetraction(change)
      ) {
        const ref = { conversationId: message.conversationId, caseId };
        if (
          [caseId, cases.getCase(ref)?.conclusionMessageId].includes(
            message.messageId,
          )
        ) {
          index.sources.recordChange(ref);
        }
      }
    },
  };
}
