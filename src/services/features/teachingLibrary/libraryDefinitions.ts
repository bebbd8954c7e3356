import { getSilentAlertHint } from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import type { LibraryIndex } from './libraryIndex';

declare module '../../messaging/model/types' {
  interface DroppedActions {
    teachingLibrary: 'add_library_entry';
  }
  interface DropReasons {
    teachingLibrary: 'library_full' | 'too_many_proposals';
  }
}

const COMMON_RULES = {
  isOverwriting: false,
  getAlertHint: getSilentAlertHint,
  getSubjectMessageId: () => null,
};

export const libraryDefinitions: DefinitionsOf<
  'propose_entry' | 'accept_entry' | 'withdraw_entry',
  { readonly teachingLibrary: { readonly index: LibraryIndex } }
> = {
  propose_entry: {
    ...COMMON_RULES,
    isManagerOnly: false,
    isOrderIndependent: false,
    getUserAction: ({ isOutdated }) =>
      isOutdated ? null : 'add_library_entry',
    applyAction: (
      { teachingLibrary: { index } },
      origin,
      { entryId, contentKey, isOutdated, sourceCaseId },
    ) =>
      isOutdated
        ? index.applyOutdatedMark(origin, entryId)
        : index.applyProposal(
            origin,
            { entryId, authorId: origin.senderId, contentKey },
            sourceCaseId,
          ),
    findDropReason: ({ teachingLibrary }, conversationId, { entryId }) =>
      teachingLibrary.index.getEntry(conversationId, entryId)
        ? null
        : 'too_many_proposals',
  },

  accept_entry: {
    ...COMMON_RULES,
    isManagerOnly: true,
    isOrderIndependent: false,
    getUserAction: () => 'add_library_entry',
    applyAction: (
      { teachingLibrary },
      origin,
      { entryId, authorId, contentKey, isOutdated, sourceCaseId },
    ) =>
      teachingLibrary.index.applyAcceptance(
        origin,
        { entryId, authorId, contentKey, ...(isOutdated && { isOutdated }) },
        sourceCaseId,
      ),
    findDropReason(
      { teachingLibrary: { index } },
      conversationId,
      { entryId },
    ) {
      if (index.isAccepted(conversationId, entryId)) {
        return null;
      }
      return index.isFull(conversationId) ? 'library_full' : 'not_allowed';
    },
  },

  withdraw_entry: {
    ...COMMON_RULES,
    isManagerOnly: false,
    isOrderIndependent: true,
    // The server has deleted the entry by then, so the withdrawal holds without this payload.
    getUserAction: () => null,
    applyAction: ({ teachingLibrary }, origin, { entryId }) =>
      teachingLibrary.index.applyWithdrawal(origin, entryId),
    findDropReason: () => null,
  },
};
