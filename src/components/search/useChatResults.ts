import { startTransition, useEffect, useMemo, useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { matchesTerms } from '../../services/features/search/textMatching';
import type { ChatResult } from './SearchResultRows';

/**
 * The conversations whose title matches `terms`. Undefined until every title has been read, in time slices, into the
 * record cache.
 */
export function useChatResults(
  terms: readonly string[],
): readonly ChatResult[] | undefined {
  const session = useSession();
  const [areTitlesCached, setAreTitlesCached] = useState(false);
  useEffect(() => {
    const { scheduler, conversationActivity } = session;
    scheduler.runInBackground(() =>
      scheduler
        .forEachInTimeSlices(
          conversationActivity.listConversationIds(),
          conversationId => session.names.getConversationTitle(conversationId),
        )
        .finally(() => startTransition(() => setAreTitlesCached(true))),
    );
  }, [session]);

  const chats = useLiveQuery(
    services =>
      areTitlesCached
        ? services.conversationActivity
            .listConversationIds()
            .map((conversationId): ChatResult => ({
              type: 'chat',
              conversationId,
              title: services.names.getConversationTitle(conversationId),
            }))
        : undefined,
    [areTitlesCached],
  );
  return useMemo(
    () => chats?.filter(({ title }) => matchesTerms(title, terms)),
    [chats, terms],
  );
}
