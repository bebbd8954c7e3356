import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { CaseRef } from '../cases/caseStore';

interface LibrarySource {
  readonly entryId: string;
  readonly caseId: string;
  readonly hasChanged?: true;
}

export const librarySourcesTables = {
  /** By conversation id. */
  librarySources: defineTable<readonly LibrarySource[]>({
    name: 'librarySources',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
};

/** The original case of each entry whose proposal or acceptance this device has applied, until it is outdated. */
export function createLibrarySources({
  store,
}: Pick<MessagingServices, 'store'>) {
  const sources = store.openTable(librarySourcesTables.librarySources);
  const findSource = (conversationId: string, entryId: string) =>
    sources.get(conversationId).find(source => source.entryId === entryId);

  return {
    listSources: sources.get,
    findSource,

    addSource(conversationId: string, entryId: string, caseId?: string): void {
      if (caseId && !findSource(conversationId, entryId)) {
        sources.set(conversationId, [
          ...sources.get(conversationId),
          { entryId, caseId },
        ]);
      }
    },

    removeSource: (conversationId: string, entryId: string) =>
      sources.setIfChanged(
        conversationId,
        sources
          .get(conversationId)
          .filter(source => source.entryId !== entryId),
      ),

    recordChange: ({ conversationId, caseId }: CaseRef) =>
      sources.setIfChanged(
        conversationId,
        sources
          .get(conversationId)
          .map(source =>
            source.caseId === caseId ? { ...source, hasChanged: true } : source,
          ),
      ),
  };
}
