import {
  type LibraryEntry,
  MAX_LIBRARY_ENTRY_COUNT,
} from '@wardline/protocol/payloads/teachingLibrary';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getMainTimeline } from '../../messaging/model/refs';
import type { AuthorizedOrigin } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { createLibrarySources, librarySourcesTables } from './librarySources';

/** Per author and group. */
export const MAX_PROPOSAL_COUNT = 10;

type LibraryChange =
  'proposed' | 'accepted' | 'declined' | 'withdrawn' | 'outdated';

declare module '../../messaging/conversations/conversationSettings' {
  interface SharedConversationSettings {
    /** The accepted entries, oldest first. */
    readonly libraryEntries: readonly LibraryEntry[];
  }
}

declare module '../../messaging/model/types' {
  interface NoticeTypes {
    teachingLibrary: {
      readonly kind: 'library_changed';
      readonly actorId: string;
      readonly change: LibraryChange;
    };
  }
}

export const libraryIndexTables = {
  ...librarySourcesTables,
  /** By conversation id: the entries that await an admin, oldest first. */
  libraryProposals: defineTable<readonly LibraryEntry[]>({
    name: 'libraryProposals',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
};

const findEntry = (entries: readonly LibraryEntry[], entryId: string) =>
  entries.find(entry => entry.entryId === entryId);
const omitEntry = (entries: readonly LibraryEntry[], entryId: string) =>
  entries.filter(entry => entry.entryId !== entryId);

/** The keys of each group's teaching cases. The cases themselves are never stored on a device. */
export function createLibraryIndex({
  conversations,
  conversationSettings,
  store,
  timelines,
  userId,
}: Pick<
  MessagingServices,
  'conversations' | 'conversationSettings' | 'store' | 'timelines' | 'userId'
>) {
  const proposals = store.openTable(libraryIndexTables.libraryProposals);
  const sources = createLibrarySources({ store });
  const listAccepted = (conversationId: string) =>
    conversationSettings.getSettings(conversationId).libraryEntries;
  const isAccepted = (conversationId: string, entryId: string) =>
    !!findEntry(listAccepted(conversationId), entryId);
  const isFull = (conversationId: string) =>
    listAccepted(conversationId).length >= MAX_LIBRARY_ENTRY_COUNT;
  const canPropose = (conversationId: string, authorId: string) =>
    proposals.get(conversationId).filter(entry => entry.authorId === authorId)
      .length < MAX_PROPOSAL_COUNT;
  const getEntry = (conversationId: string, entryId: string) =>
    findEntry(listAccepted(conversationId), entryId) ??
    findEntry(proposals.get(conversationId), entryId);
  const canWithdraw = (conversationId: string, { authorId }: LibraryEntry) =>
    authorId === userId || conversations.isGroupAdmin(conversationId, userId);

  /** Undefined unless the sender is the entry's author or an admin. */
  function findChangeableEntry(origin: AuthorizedOrigin, entryId: string) {
    const entry = getEntry(origin.conversationId, entryId);
    return origin.isGroupAdmin || entry?.authorId === origin.senderId
      ? entry
      : undefined;
  }

  function removeProposal(conversationId: string, entryId: string): void {
    proposals.setIfChanged(
      conversationId,
      omitEntry(proposals.get(conversationId), entryId),
    );
  }

  function appendNotice(
    { conversationId, senderId, sentAt }: AuthorizedOrigin,
    change: LibraryChange,
  ): void {
    timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
      kind: 'library_changed',
      actorId: senderId,
      change,
    });
  }

  return {
    sources,
    listAccepted,
    listProposals: proposals.get,
    getEntry,
    isAccepted,
    isFull,
    canPropose,

    applyProposal(
      origin: AuthorizedOrigin,
      entry: LibraryEntry,
      sourceCaseId?: string,
    ): void {
      const { conversationId } = origin;
      if (
        conversations.getConversation(conversationId).kind !== 'group' ||
        getEntry(conversationId, entry.entryId) ||
        !canPropose(conversationId, entry.authorId)
      ) {
        return;
      }
      proposals.set(conversationId, [...proposals.get(conversationId), entry]);
      sources.addSource(conversationId, entry.entryId, sourceCaseId);
      if (canWithdraw(conversationId, entry)) {
        appendNotice(origin, 'proposed');
      }
    },

    applyAcceptance(
      origin: AuthorizedOrigin,
      entry: LibraryEntry,
      sourceCaseId?: string,
    ): void {
      const { conversationId } = origin;
      if (
        !origin.isGroupAdmin ||
        isAccepted(conversationId, entry.entryId) ||
        isFull(conversationId)
      ) {
        return;
      }
      // Keeps an `isOutdated` that the proposal received while this acceptance was in transit.
      const acceptedEntry = {
        ...getEntry(conversationId, entry.entryId),
        ...entry,
      };
      removeProposal(conversationId, entry.entryId);
      conversationSettings.updateSettings(conversationId, {
        libraryEntries: [...listAccepted(conversationId), acceptedEntry],
      });
      sources.addSource(conversationId, entry.entryId, sourceCaseId);
      appendNotice(origin, 'accepted');
    },

    applyOutdatedMark(origin: AuthorizedOrigin, entryId: string): void {
      const { conversationId } = origin;
      const entry = findChangeableEntry(origin, entryId);
      if (!entry) {
        return;
      }
      const markEntry = (other: LibraryEntry): LibraryEntry =>
        other.entryId === entryId ? { ...other, isOutdated: true } : other;
      sources.removeSource(conversationId, entryId);
      if (isAccepted(conversationId, entryId)) {
        conversationSettings.updateSettings(conversationId, {
          libraryEntries: listAccepted(conversationId).map(markEntry),
        });
      } else {
        proposals.set(
          conversationId,
          proposals.get(conversationId).map(markEntry),
        );
      }
      if (!entry.isOutdated && canWithdraw(conversationId, entry)) {
        appendNotice(origin, 'outdated');
      }
    },

    applyWithdrawal(origin: AuthorizedOrigin, entryId: string): void {
      const { conversationId, senderId } = origin;
      const entry = findChangeableEntry(origin, entryId);
      if (!entry) {
        return;
      }
      sources.removeSource(conversationId, entryId);
      removeProposal(conversationId, entryId);
      if (isAccepted(conversationId, entryId)) {
        conversationSettings.updateSettings(conversationId, {
          libraryEntries: omitEntry(listAccepted(conversationId), entryId),
        });
        appendNotice(origin, 'withdrawn');
      } else if (entry.authorId === userId && senderId !== userId) {
        appendNotice(origin, 'declined');
      }
      // Without its key, a copy of the entry in the operator's backup is unreadable.
      store.requestCompaction();
    },
  };
}

export type LibraryIndex = ReturnType<typeof createLibraryIndex>;
