import { useCallback, useState } from 'react';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import type { UnreadBoundary } from '../../services/messaging/timelineView/timelineRows';

function readBoundary(
  { unread }: ScreenSession,
  timeline: TimelineRef,
  minIndex: number,
): UnreadBoundary | null {
  const firstIndex = unread.getFirstUnreadIndex(timeline, minIndex);
  return firstIndex === null
    ? null
    : { firstIndex, unreadCount: unread.countUnreadFrom(timeline, minIndex) };
}

/**
 * The position of the unread divider. It stays while the user reads. While the screen is inactive,
 * it moves to the first unread entry from `firstDisplayedIndex` on.
 */
export function useUnreadBoundary(
  timeline: TimelineRef,
  firstDisplayedIndex: number,
) {
  const session = useSession();
  const isScreenActive = useIsScreenActive();
  const [unreadBoundary, setUnreadBoundary] = useState(() =>
    readBoundary(session, timeline, 0),
  );
  const inactiveBoundary = useLiveQuery(
    services =>
      isScreenActive
        ? null
        : readBoundary(services, timeline, firstDisplayedIndex),
    [firstDisplayedIndex, isScreenActive, timeline],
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
      (minIndex: number) =>
        setUnreadBoundary(readBoundary(session, timeline, minIndex)),
      [session, timeline],
    ),
    clearBoundary: useCallback(() => setUnreadBoundary(null), []),
  };
}
