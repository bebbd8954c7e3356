import { useMemo, useState } from 'react';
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
  type ItemAddress,
  moveWindow,
  readWindow,
  type WindowDemand,
} from '../../services/messaging/timelineView/timelineWindow';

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

  return {
    rows,
    items: content.items,
    hasOlderPage: content.previousEntry !== undefined,
    hasNewerPage: content.nextEntry !== undefined,
    /** Calls between two renders add one page in all. */
    requestPages: (demand: WindowDemand) =>
      setWindow(moveWindow(session, timeline, window, content, demand)),
  };
}
