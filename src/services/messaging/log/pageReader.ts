import { type Cursor, hasErrorCode } from '@wardline/protocol';
import { createId } from '../../infrastructure/runtime/createId';
import type { MessageStores } from '../stores/messageStores';
import type { LogApplier } from './logApplier';

/** While a page is applied, the thread pool verifies the next one and the server loads the one after it. */
const PREFETCHED_PAGE_COUNT = 2;

/**
 * Returns the function that resolves to each response to `sync` in turn. After a page with `hasMore`, it continues from
 * that page's end, so the caller must apply every page or stop. After any other response, it uses the stored cursor.
 */
export function createPageReader(
  {
    conversations,
    crypto,
    scheduler,
    socket,
  }: Pick<MessageStores, 'conversations' | 'crypto' | 'scheduler' | 'socket'>,
  logApplier: Pick<LogApplier, 'decryptAhead'>,
  conversationId: string,
) {
  /** `pageCursor` is the end of a page that has yet to be applied. */
  async function requestPage(pageCursor?: Cursor) {
    const { cursor, isReplaying } = conversations.logStates.get(conversationId);
    try {
      return await socket.sendRequest({
        type: 'sync',
        requestId: createId(crypto),
        conversationId,
        cursor: pageCursor ?? cursor,
        chainHeadHash:
          pageCursor || isReplaying
            ? undefined
            : conversations.chains.get(conversationId)?.headHash,
      });
    } catch (error) {
      // The server lets former members sync, so this rejection means that it has lost this device's admission.
      if (hasErrorCode(error, 'not_member')) {
        return {
          type: 'log_reset',
          chainLength: 0,
          chainHeadHash: null,
        } as const;
      }
      throw error;
    }
  }

  type SyncResponse = Awaited<ReturnType<typeof requestPage>>;

  /** In order. Each resolves once its signatures are verified, or to null if the previous response was the last. */
  const verifiedResponses: Promise<SyncResponse | null>[] = [];
  let lastResponse: Promise<SyncResponse | null>;

  async function requestFollowingPage(previous: SyncResponse | null) {
    return previous?.type === 'sync_page' && previous.hasMore
      ? requestPage(previous.cursor)
      : null;
  }

  async function verifyResponse(response: SyncResponse | null) {
    if (response?.type === 'sync_page') {
      await logApplier.decryptAhead(response.events);
    }
    return response;
  }

  function prefetchPages(): void {
    while (verifiedResponses.length < PREFETCHED_PAGE_COUNT) {
      lastResponse = lastResponse.then(requestFollowingPage);
      const verifiedResponse = lastResponse.then(verifyResponse);
      // The call that reaches this page rejects with the error.
      verifiedResponse.catch(() => {});
      verifiedResponses.push(verifiedResponse);
    }
  }

  return async (): Promise<SyncResponse> => {
    const prefetchedResponse =
      verifiedResponses.length > 0 && (await verifiedResponses.shift());
    if (prefetchedResponse) {
      prefetchPages();
      // Otherwise all the verified pages would be applied in one task.
      await scheduler.yieldToEventLoop();
      return prefetchedResponse;
    }
    const response = await requestPage();
    verifiedResponses.length = 0;
    lastResponse = Promise.resolve(response);
    prefetchPages();
    return response;
  };
}
