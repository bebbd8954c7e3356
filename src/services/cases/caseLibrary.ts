import { foldSearchText } from '@wardline/protocol';
import { getSearchableText, parseSearchTerms } from '../search/textMatching';
import type { MessagingServices } from '../session';
import { getTimelineId } from '../timeline/timelineStore';
import type { CaseRef } from './caseStore';
import { getCaseView } from './caseView';

export interface LibraryEntry extends CaseRef {
  readonly isResolved: boolean;
  readonly lastActivityAt: number;
  readonly tags: readonly string[];
  readonly searchText: string;
}

export interface LibraryFilter {
  readonly query?: string;
  readonly status?: 'open' | 'resolved' | null;
  readonly tag?: string | null;
}

function listCaseRefs({ cases, outbox }: MessagingServices): CaseRef[] {
  const queuedRefs = outbox
    .listConversationIds()
    .flatMap(outbox.listItems)
    .flatMap(({ conversationId, messageId, payload }) =>
      payload.kind === 'case' && !payload.sharedCase
        ? { conversationId, caseId: messageId }
        : [],
    );
  const refs = [
    ...cases.listCaseConversationIds().flatMap(cases.listCases),
    ...queuedRefs,
  ];
  return [...new Map(refs.map(ref => [getTimelineId(ref), ref])).values()];
}

/** The cases of every chat, without deleted ones, by latest activity. No thread is read. */
export function listLibraryEntries(
  services: MessagingServices,
): LibraryEntry[] {
  return listCaseRefs(services)
    .flatMap(ref => {
      const { status, title, card, conclusion, lastActivityAt } = getCaseView(
        services,
        ref,
      );
      const cardText = card ? getSearchableText(card.content) : title;
      return status === 'deleted'
        ? []
        : {
            ...ref,
            isResolved: status === 'resolved',
            lastActivityAt,
            tags: card?.content.details.tags ?? [],
            searchText: foldSearchText([cardText, conclusion?.text].join('\n')),
          };
    })
    .sort((left, right) => right.lastActivityAt - left.lastActivityAt);
}

/** Every word of `query` must occur in the card or the conclusion. Case and accents are ignored. */
export function filterLibraryEntries(
  entries: readonly LibraryEntry[],
  { query = '', status, tag }: LibraryFilter,
): LibraryEntry[] {
  const terms = parseSearchTerms(query.replace(/#/g, ' '));
  return entries.filter(
    entry =>
      (!status || entry.isResolved === (status === 'resolved')) &&
      (!tag || entry.tags.map(foldSearchText).includes(foldSearchText(tag))) &&
      terms.every(term => entry.searchText.includes(term)),
  );
}

/** One spelling of each tag, most used first. */
export function listLibraryTags(entries: readonly LibraryEntry[]): string[] {
  const usages = new Map<string, { tag: string; useCount: number }>();
  for (const tag of entries.flatMap(entry => entry.tags)) {
    const usage = usages.get(foldSearchText(tag));
    usages.set(foldSearchText(tag), {
      tag,
      useCount: (usage?.useCount ?? 0) + 1,
    });
  }
  return [...usages.values()]
    .sort(
      (left, right) =>
        right.useCount - left.useCount || left.tag.localeCompare(right.tag),
    )
    .map(usage => usage.tag);
}
