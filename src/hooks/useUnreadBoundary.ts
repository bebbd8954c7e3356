import { useCallback, useState } from 'react';
import type { Session } from '../services/session';
import type { UnreadBoundary } from '../services/timeline/timelineRows';
import type { TimelineRef } from '../services/timeline/types';
import { useIsScreenActive } from './useIsScreenActive';
import { useLiveQuery } from './useLiveQuery';
import { useSession } from './useServices';

function readBoundary(
  { unread }: Session,
  timeline: TimelineRef,
): UnreadBoundary | null {
  const firstIndex = unread.getFirstUnreadIndex(timeline);
  return firstIndex === null
    ? null
    : { firstIndex, unreadCount: unread.getUnreadCount(timeline) };
}

/** The position of the unread divider. It stays while the user reads, and moves to what arrives while the screen is inactive. */
export function useUnreadBoundary(timeline: TimelineRef) {
  const session = useSession();
  const isScreenActive = useIsScreenActive();
  const [unreadBoundary, setUnreadBoundary] = useState(() =>
    readBoundary(session, timeline),
  );
  const inactiveBoundary = useLiveQuery(
    services => (isScreenActive ? null : readBoundary(services, timeline)),
    [isScreenActive, timeline],
  );
  if (
    inactiveBoundary &&
    (inactiveBoundary.firstIndex !== unreadBoundary?.firstIndex ||
      inactiveBoundary.unreadCount !== unreadBoundary.unreadCount)
  ) {
    setUnreadBoundary(inactiveBoundary);
  }
  return {
    unreadBoundary,
    refreshBoundary: useCallback(
      () => setUnreadBoundary(readBoundary(session, timeline)),
      [session, timeline],
    ),
    clearBoundary: useCallback(() => setUnreadBoundary(null), []),
  };
}
