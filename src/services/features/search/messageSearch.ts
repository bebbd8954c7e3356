import { isMessageAction } from '@wardline/protocol';
import { getMessageKey } from '../../messaging/model/refs';
import type {
  MessageEntry,
  MessageRef,
  TimelineEntry,
} from '../../messaging/model/types';
import { scanTimelines, type SearchServices } from './scanTimelines';
import { matchesTerms } from './textMatching';

export const SEARCH_PAGE_SIZE = 50;

export interface SearchRequest {
  /** From `parseSearchTerms`. */
  readonly terms: readonly string[];
  /** Limits the search to one conversation and its case threads. */
  readonly conversationId?: string;
}

export interface SearchProgress {
  /** Newest first. Results hold no text, so a later deletion leaves none in them. */
  readonly results: readonly MessageRef[];
  /** `paused`: a page is full, and `loadNextPage` continues the scan. */
  readonly status: 'scanning' | 'paused' | 'complete' | 'failed';
}

/** The message as the conversation shows it now, if it still matches. */
export function findMatchingMessage(
  {
    payloads,
    timelineReader,
  }: Pick<SearchServices, 'payloads' | 'timelineReader'>,
  ref: MessageRef,
  terms: readonly string[],
): MessageEntry | undefined {
  const message = timelineReader.getMessage(ref);
  return message && matchesTerms(payloads.getMessageSearchText(message), terms)
    ? message
    : undefined;
}

/** Unsent messages and corrections, and then the stored entries. */
function* iterateCandidates(
  services: Pick<
    SearchServices,
    | 'conversationActivity'
    | 'outbox'
    | 'textPages'
    | 'threads'
    | 'timelineReader'
    | 'timelines'
  >,
  conversationIds: readonly string[],
  terms: readonly string[],
): Generator<TimelineEntry | null> {
  const { outbox, timelineReader } = services;
  const outboxItems = outbox
    .listConversationIds()
    .filter(conversationId => conversationIds.includes(conversationId))
    .flatMap(outbox.listItems);
  for (const { conversationId, messageId, payload } of outboxItems) {
    yield (
      timelineReader.getMessage({
        conversationId,
        messageId: isMessageAction(payload)
          ? payload.targetMessageId
          : messageId,
      }) ?? null
    );
  }
  yield* scanTimelines(services, conversationIds, terms);
}

type MessageSearchDependencies = Pick<
  SearchServices,
  | 'conversationActivity'
  | 'outbox'
  | 'payloads'
  | 'scheduler'
  | 'textPages'
  | 'threads'
  | 'timelineReader'
  | 'timelines'
>;

/**
 * Decrypts and matches messages in time slices. Nothing about a query is stored.
 * `onProgress` is called asynchronously when the results or the status change, and never after `cancelSearch`.
 */
export function startMessageSearch(
  services: MessageSearchDependencies,
  { terms, conversationId }: SearchRequest,
  onProgress: (progress: SearchProgress) => void,
) {
  const { scheduler, conversationActivity } = services;
  const candidates = iterateCandidates(
    services,
    conversationId
      ? [conversationId]
      : conversationActivity.listConversationIds(),
    terms,
  );
  const results = new Map<string, MessageRef>();
  let status: SearchProgress['status'] = 'paused';
  let isCancelled = false;

  function scanTimeSlice(maxResultCount: number): SearchProgress['status'] {
    const hasTimeLeft = scheduler.startTimeSlice();
    do {
      const step = candidates.next();
      if (step.done || terms.length === 0) {
        return 'complete';
      }
      const entry = step.value;
      if (
        entry?.type === 'message' &&
        matchesTerms(services.payloads.getMessageSearchText(entry), terms) &&
        findMatchingMessage(services, entry, terms)
      ) {
        results.set(getMessageKey(entry), {
          conversationId: entry.conversationId,
          messageId: entry.messageId,
        });
      }
    } while (results.size < maxResultCount && hasTimeLeft());
    return results.size < maxResultCount ? 'scanning' : 'paused';
  }

  async function scanPage(): Promise<void> {
    const maxResultCount = results.size + SEARCH_PAGE_SIZE;
    status = 'scanning';
    for (let isScanning = true; isScanning;) {
      await scheduler.yieldToEventLoop();
      if (isCancelled) {
        return;
      }
      const previousCount = results.size;
      try {
        status = scanTimeSlice(maxResultCount);
      } catch (error) {
        scheduler.reportUnexpectedError(error);
        status = 'failed';
      }
      isScanning = status === 'scanning';
      if (!isScanning || results.size > previousCount) {
        onProgress({ results: [...results.values()], status });
      }
    }
  }

  function loadNextPage(): void {
    if (status === 'paused') {
      scheduler.runInBackground(scanPage);
    }
  }

  loadNextPage();
  return {
    loadNextPage,
    cancelSearch(): void {
      isCancelled = true;
    },
  };
}

export type MessageSearch = ReturnType<typeof startMessageSearch>;
