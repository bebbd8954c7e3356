import { startTransition, useMemo, useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocalTime } from '../../hooks/useLocalTime';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import {
  buildTimelineRows,
  type UnreadBoundary,
} from '../../services/messaging/timelineView/timelineRows';
import {
  createWindowAround,
  extendWindow,
  isWindowFull,
  type ItemAddress,
  readWindow,
  trimWindow,
  type WindowDemand,
} from '../../services/messaging/timelineView/timelineWindow';

interface PageRequest extends WindowDemand {
  /** The list is waiting for the rows around a scroll target. */
  readonly hasTarget: boolean;
  /** New messages scroll into view. */
  readonly isFollowing: boolean;
}

/** The rows of a window that starts around `initialAddress`. */
export function useTimelineWindow(
  timeline: TimelineRef,
  initialAddress: ItemAddress,
  unreadBoundary: UnreadBoundary | null,
) {
  const session = useSession();
  const [window, setWindow] = useState(() =>
    createWindowAround(session, timeline, initialAddress),
  );
  const content = useLiveQuery(
    services => readWindow(services, timeline, window),
    [timeline, window],
  );
  const { calendar } = useLocalTime();
  const rows = useMemo(
    () => buildTimelineRows(content, unreadBoundary, calendar),
    [calendar, content, unreadBoundary],
  );

  /** Calls between two commits add one page in all. A page that nothing on screen waits for is rendered in time slices. */
  function requestPages({
    hasTarget,
    isFollowing,
    ...demand
  }: PageRequest): void {
    const trimmed = trimWindow(session, timeline, window, content, demand);
    if (trimmed !== window) {
      return setWindow(trimmed);
    }
    const extended = extendWindow(session, timeline, window, content, demand);
    if (extended === window) {
      return;
    }
    if (hasTarget || (isFollowing && isWindowFull(window, content))) {
      setWindow(extended);
    } else {
      // The condition keeps a page from undoing an update that was queued before it.
      startTransition(() =>
        setWindow(current => (current === window ? extended : current)),
      );
    }
  }

  return {
    rows,
    items: content.items,
    hasOlderPage: content.previousEntry !== undefined,
    hasNewerPage: content.nextEntry !== undefined,
    requestPages,
  };
}
