import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocalTime } from '../../hooks/useLocalTime';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import {
  buildTimelineRows,
  type UnreadBoundary,
} from '../../services/messaging/timelineView/timelineRows';
import {
  addNewerPage,
  addOlderPage,
  createWindowAround,
  fitWindow,
  readWindow,
} from '../../services/messaging/timelineView/timelineWindow';

interface TimelineWindowOptions {
  timeline: TimelineRef;
  initialIndex: number;
  unreadBoundary: UnreadBoundary | null;
  /** The keys of the rows on screen. */
  displayedKeys: ReadonlySet<string>;
}

/** The rows of a window that starts around `initialIndex` and moves with the rows on screen. */
export function useTimelineWindow({
  timeline,
  initialIndex,
  unreadBoundary,
  displayedKeys,
}: TimelineWindowOptions) {
  const session = useSession();
  const [window, setWindow] = useState(() =>
    createWindowAround(session, timeline, initialIndex),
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

  const fitToKeys = useEffectEvent((keys: ReadonlySet<string>) =>
    // A page that was requested since this render takes precedence.
    setWindow(latest =>
      latest === window ? fitWindow(window, content.items, keys) : latest,
    ),
  );
  useEffect(() => fitToKeys(displayedKeys), [displayedKeys]);

  return {
    rows,
    items: content.items,
    hasNewerPage: content.nextEntry !== undefined,
    loadOlderPage(): void {
      if (content.previousEntry) {
        setWindow(addOlderPage(session, timeline, window));
      }
    },
    loadNewerPage(): void {
      if (content.nextEntry) {
        setWindow(addNewerPage(window));
      }
    },
  };
}
