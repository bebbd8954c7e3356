import type { SessionContext } from '../sessionContext';
import { getTimelineId, type TimelineStore } from '../timeline/timelineStore';
import type { TimelineRef } from '../timeline/types';
import { getSearchableText, matchesTerms } from './textMatching';

/** Part of the storage format. */
const PAGE_ENTRY_COUNT = 32;

const getPageStart = (index: number) => index - (index % PAGE_ENTRY_COUNT);
const getPageId = (timeline: TimelineRef, index: number) =>
  `${getTimelineId(timeline)}/${getPageStart(index)}`;

/**
 * Copies the searchable text of each full page of a timeline into one record, so that a search decrypts one record
 * per page instead of one per entry. A correction or deletion changes the copy in the same transaction.
 */
export function createTextPages(
  { store }: SessionContext,
  { timelines }: { timelines: TimelineStore },
) {
  const pages = store.openTable<readonly string[]>('textPage');

  function getEntryText(timeline: TimelineRef, index: number): string {
    const entry = timelines.getEntry(timeline, index);
    return entry?.type === 'message' ? getSearchableText(entry.content) : '';
  }

  timelines.onEntryAppended(entry => {
    const length = timelines.getLength(entry);
    if (length % PAGE_ENTRY_COUNT === 0) {
      const firstIndex = length - PAGE_ENTRY_COUNT;
      pages.set(
        getPageId(entry, firstIndex),
        Array.from({ length: PAGE_ENTRY_COUNT }, (_, offset) =>
          getEntryText(entry, firstIndex + offset),
        ),
      );
    }
  });

  timelines.onMessageChange(({ previous, message, index }) => {
    const texts =
      previous &&
      previous.content !== message.content &&
      pages.getUncached(getPageId(message, index))?.slice();
    if (texts) {
      texts[index % PAGE_ENTRY_COUNT] = getEntryText(message, index);
      pages.set(getPageId(message, index), texts);
    }
  });

  return {
    /** Moves `index` back over entries that do not match `terms`, at most to the start of its page. */
    skipMismatches(
      timeline: TimelineRef,
      index: number,
      terms: readonly string[],
    ): number {
      const texts = pages.getUncached(getPageId(timeline, index));
      let offset = index % PAGE_ENTRY_COUNT;
      while (texts && offset > 0 && !matchesTerms(texts[offset] ?? '', terms)) {
        offset -= 1;
      }
      return getPageStart(index) + offset;
    },
  };
}
