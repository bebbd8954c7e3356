import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { CONTENT_BY_SEGMENT } from '../../messaging/model/partitioning';
import { getTimelineId } from '../../messaging/model/refs';
import type { TimelineRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';
import { foldText, mayMatchTerms } from './textMatching';

/** Part of the storage format. */
const PAGE_ENTRY_COUNT = 32;

interface TextPage {
  readonly texts: readonly string[];
}

const getPageStart = (index: number) => index - (index % PAGE_ENTRY_COUNT);
const getPageId = (timeline: TimelineRef, index: number) =>
  `${getTimelineId(timeline)}/${getPageStart(index)}`;

export const textPagesTables = {
  textPage: defineTable<TextPage>({
    name: 'textPage',
    version: 1,
    scope: 'derived',
    partitioning: CONTENT_BY_SEGMENT,
  }),
};

/**
 * Copies the folded text of each full page of a timeline into one record, so that a search decrypts one record
 * per page instead of one per entry. A correction or deletion changes the copy in the same transaction.
 */
export function createTextPages({
  store,
  payloads,
  timelines,
}: Pick<MessagingServices, 'payloads' | 'store' | 'timelines'>) {
  const pages = store.openTable(textPagesTables.textPage);

  function getEntryText(timeline: TimelineRef, index: number): string {
    const entry = timelines.getEntry(timeline, index);
    return entry?.type === 'message'
      ? foldText(payloads.getMessageSearchText(entry))
      : '';
  }

  /** A missing page matches everything, and a page without text is of erased entries, which a scan skips anyway. */
  function savePage(pageId: string, texts: readonly string[]): void {
    if (texts.some(Boolean)) {
      pages.set(pageId, { texts });
    } else {
      pages.remove(pageId);
    }
  }

  const projection: Projection = {
    rebuiltTables: [textPagesTables.textPage],

    applyNewEntry(entry, index) {
      const firstIndex = getPageStart(index);
      if (index === firstIndex + PAGE_ENTRY_COUNT - 1) {
        savePage(
          getPageId(entry, index),
          Array.from({ length: PAGE_ENTRY_COUNT }, (_, offset) =>
            getEntryText(entry, firstIndex + offset),
          ),
        );
      }
    },

    applyMessageChange({ previous, message, index }) {
      const page =
        previous &&
        previous.content !== message.content &&
        pages.getUncached(getPageId(message, index));
      if (page) {
        const texts = [...page.texts];
        texts[index % PAGE_ENTRY_COUNT] = getEntryText(message, index);
        savePage(getPageId(message, index), texts);
      }
    },
  };

  return {
    projection,

    /** Moves `index` back over entries that do not match `terms`, at most to the start of its page. */
    skipMismatches(
      timeline: TimelineRef,
      index: number,
      terms: readonly string[],
    ): number {
      const page = pages.getUncached(getPageId(timeline, index));
      if (!page) {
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
