import type { SessionContext } from '../../infrastructure/context/sessionContext';
import type { TimelineRef } from '../../messaging/model/types';
import {
  getTimelineId,
  type TimelineStore,
} from '../../messaging/timeline/timelineStore';
import {
  FOLDING_VERSION,
  foldText,
  getSearchableText,
  mayMatchTerms,
} from './textMatching';

/** Part of the storage format. */
const PAGE_ENTRY_COUNT = 32;

interface TextPage {
  readonly foldingVersion: number;
  readonly texts: readonly string[];
}

const getPageStart = (index: number) => index - (index % PAGE_ENTRY_COUNT);
const getPageId = (timeline: TimelineRef, index: number) =>
  `${getTimelineId(timeline)}/${getPageStart(index)}`;

/**
 * Copies the folded text of each full page of a timeline into one record, so that a search decrypts one record
 * per page instead of one per entry. A correction or deletion changes the copy in the same transaction.
 */
export function createTextPages(
  { store }: SessionContext,
  { timelines }: { timelines: TimelineStore },
) {
  const pages = store.openTable<TextPage>('textPage');

  function getEntryText(timeline: TimelineRef, index: number): string {
    const entry = timelines.getEntry(timeline, index);
    return entry?.type === 'message'
      ? foldText(getSearchableText(entry.content))
      : '';
  }

  timelines.onEntryAppended(entry => {
    const length = timelines.getLength(entry);
    if (length % PAGE_ENTRY_COUNT === 0) {
      const firstIndex = length - PAGE_ENTRY_COUNT;
      pages.set(getPageId(entry, firstIndex), {
        foldingVersion: FOLDING_VERSION,
        texts: Array.from({ length: PAGE_ENTRY_COUNT }, (_, offset) =>
          getEntryText(entry, firstIndex + offset),
        ),
      });
    }
  });

  timelines.onMessageChange(({ previous, message, index }) => {
    const page =
      previous &&
      previous.content !== message.content &&
      pages.getUncached(getPageId(message, index));
    if (page) {
      const texts = [...page.texts];
      texts[index % PAGE_ENTRY_COUNT] = getEntryText(message, index);
      pages.set(getPageId(message, index), { ...page, texts });
    }
  });

  return {
    /** Moves `index` back over entries that do not match `terms`, at most to the start of its page. */
    skipMismatches(
      timeline: TimelineRef,
      index: number,
      terms: readonly string[],
    ): number {
      const page = pages.getUncached(getPageId(timeline, index));
      if (page?.foldingVersion !== FOLDING_VERSION) {
        return index;
      }
      let offset = index % PAGE_ENTRY_COUNT;
      while (offset > 0 && !mayMatchTerms(page.texts[offset] ?? '', terms)) {
        offset -= 1;
      }
      return getPageStart(index) + offset;
    },
  };
}
