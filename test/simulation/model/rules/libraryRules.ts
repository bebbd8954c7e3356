import type { LibraryEntry } from '@wardline/protocol/payloads/teachingLibrary';
import type { Rules, Subject } from './conversationState';

/** `isListed` is null for an entry on which devices may differ. */
function setEntry(
  settings: Subject,
  entryId: string,
  isListed: boolean | null,
): void {
  const entries: Map<string, boolean | null> = (settings.entries ??= new Map());
  entries.set(entryId, isListed);
  settings.libraryEntryIds = (actualIds: string[]) =>
    [...entries.keys()]
      .filter(id => entries.get(id) ?? actualIds.includes(id))
      .sort();
}

export const libraryRules: Rules = {
  accept_entry({ settings }, { entryId }, { isAdmin }) {
    if (isAdmin) {
      setEntry(settings, entryId, true);
    }
  },

  withdraw_entry({ settings }, { entryId }) {
    setEntry(settings, entryId, false);
  },

  /** A review is merged with each device's own entries, so they may differ where it differs from the log. */
  shared_state({ settings }, { isReviewed, libraryEntries = [] }) {
    const reviewedIds = libraryEntries.map(
      ({ entryId }: LibraryEntry) => entryId,
    );
    for (const entryId of isReviewed
      ? [
          ...reviewedIds,
          ...(settings.entries?.keys() ?? []),
          ...(settings.lostEntryIds ?? []),
        ]
      : []) {
      if (!settings.entries?.get(entryId) || !reviewedIds.includes(entryId)) {
        setEntry(settings, entryId, null);
      }
    }
  },
};
