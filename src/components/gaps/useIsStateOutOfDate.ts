import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { TimelineRef } from '../../services/messaging/model/types';

/** For a main timeline, the conversation's settings and pinned messages. For a thread, its case's status. */
export function useIsStateOutOfDate({ conversationId, caseId }: TimelineRef) {
  return useLiveQuery(
    ({ gaps }) => gaps.isStateOutOfDate({ conversationId, caseId }),
    [conversationId, caseId],
  );
}
