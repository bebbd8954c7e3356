import { foldSearchText } from '@wardline/protocol';
import { getTimelineId } from '../../messaging/model/refs';
import { matchesTerms, parseSearchTerms } from '../search/textMatching';
import { getCaseOwnerId } from './caseOwner';
import type { CaseServices } from './caseServices';
import { type CaseRef, RECENT_CASE_COUNT } from './caseStore';
import { getCaseView } from './caseView';

/** Fills more than one screen. */
const MIN_ENTRY_COUNT = 10;

export interface LibraryEntry extends CaseRef {
  readonly isResolved: boolean;
  readonly ownerId: string | null;
  readonly lastActivityAt: number;
  readonly tags: readonly string[];
  readonly searchText: string;
}

export interface LibraryFilter {
  readonly query?: string;
  readonly status?: 'open' | 'resolved' | null;
  readonly tag?: string | null;
  readonly conversationId?: string | null;
  readonly ownerId?: string | null;
}

type LibraryDependencies = Pick<
  CaseServices,
  | 'cases'
  | 'conversations'
  | 'names'
  | 'outbox'
  | 'payloads'
  | 'timelineReader'
  | 'timelines'
  | 'userId'
>;

function addQueuedRefs(
  { outbox }: Pick<CaseServices, 'outbox'>,
  storedRefs: readonly CaseRef[],
): CaseRef[] {
  const queuedRefs = outbox
    .listAllItems()
    .flatMap(({ conversationId, messageId, payload }) =>
      payload.kind === 'case' && !payload.sharedCase
        ? { conversationId, caseId: messageId }
        : [],
    );
  const refs = [...storedRefs, ...queuedRefs];
  return [...new Map(refs.map(ref => [getTimelineId(ref), ref])).values()];
}

/** Without deleted cases, by latest activity. No thread is read. */
function readEntries(
  services: LibraryDependencies,
  storedRefs: readonly CaseRef[],
): LibraryEntry[] {
  return addQueuedRefs(services, storedRefs)
    .flatMap(ref => {
      const view = getCaseView(services, ref);
      const { status, title, caseMessage, conclusion, lastActivityAt } = view;
      const caseText = caseMessage
        ? services.payloads.getSearchText(caseMessage.content)
        : title;
      return status === 'deleted'
        ? []
        : {
            ...ref,
            isResolved: status === 'resolved',
            ownerId: getCaseOwnerId(services, ref),
            lastActivityAt,
            tags: caseMessage?.content.details.tags ?? [],
            searchText: [
              caseText,
              view.patientReference,
              conclusion?.text,
              services.names.getConversationTitle(ref.conversationId),
            ].join(' · '),
          };
    })
    .sort((left, right) => right.lastActivityAt - left.lastActivityAt);
}

function* iterateAllCases({
  cases,
}: Pick<CaseServices, 'cases'>): Generator<CaseRef> {
  for (const conversationId of cases.listCaseConversationIds()) {
    yield* cases.listCases(conversationId);
  }
}

/** Fills the record cache in time slices, so that listing the cases of `scope` is not one long task. */
export async function prefetchCases(
  services: Pick<
    CaseServices,
    'cases' | 'outbox' | 'scheduler' | 'timelineReader' | 'timelines' | 'userId'
  >,
  scope: 'recent' | 'all',
): Promise<void> {
  const { cases, scheduler } = services;
  await scheduler.yieldToEventLoop();
  await scheduler.forEachInTimeSlices(
    scope === 'all' ? iterateAllCases(services) : cases.listRecentCases(),
    ref => getCaseView(services, ref),
  );
}

export function listFirstLibraryEntries(
  services: LibraryDependencies,
): LibraryEntry[] {
  return readEntries(
    services,
    services.cases.listRecentCases().slice(0, MIN_ENTRY_COUNT),
  );
}

/** Reads every case of every conversation. */
export function listLibraryEntries(
  services: LibraryDependencies,
): LibraryEntry[] {
  return readEntries(services, [...iterateAllCases(services)]);
}

/** The start of `listLibraryEntries`. It reads older cases only when most recent ones have been deleted. */
export function listRecentLibraryEntries(
  services: LibraryDependencies,
): LibraryEntry[] {
  const refs = services.cases.listRecentCases();
  const entries = readEntries(services, refs);
  return refs.length === RECENT_CASE_COUNT && entries.length < MIN_ENTRY_COUNT
    ? listLibraryEntries(services)
    : entries;
}

/**
 * Every word of `query` must occur in the `case` message, the conclusion or the conversation's title.
 * Cases that have the words in sequence come first, so "Bed 2" precedes "Bed 9, ceftriaxone 2 g".
 */
export function filterLibraryEntries(
  entries: readonly LibraryEntry[],
  { query = '', status, tag, conversationId, ownerId }: LibraryFilter,
): LibraryEntry[] {
  const terms = parseSearchTerms(query.replace(/#/g, ' '));
  const matches = entries.filter(
    entry =>
      (!conversationId || entry.conversationId === conversationId) &&
      (!ownerId || entry.ownerId === ownerId) &&
      (!status || entry.isResolved === (status === 'resolved')) &&
      (!tag || entry.tags.map(foldSearchText).includes(foldSearchText(tag))) &&
      (terms.length === 0 || matchesTerms(entry.searchText, terms)),
  );
  // A hyphen in a term also matches white space.
  const phraseMatches = matches.filter(
    entry =>
      terms.length > 1 && matchesTerms(entry.searchText, [terms.join('-')]),
  );
  return [...new Set([...phraseMatches, ...matches])];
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
