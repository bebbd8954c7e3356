import { type ComponentRef, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  Platform,
  type ScrollView,
} from 'react-native';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import type { TimelineRow } from '../../services/messaging/timelineView/timelineRows';
import type { ListAnchor } from './listAnchor';
import type { ListLayout } from './listLayout';
import { createScrollPosition, ROUNDING_TOLERANCE } from './scrollPosition';

/** Within this distance of its end, the list counts as scrolled to the end. */
const END_TOLERANCE = 16;

/** The top of the list is `rowOffset` below the top of the row. Without `rowOffset`, the row is centred. */
interface ScrollTarget {
  readonly rowKey: string | undefined;
  readonly rowOffset?: number;
}

interface TimelineScrollOptions {
  timeline: TimelineRef;
  anchor: ListAnchor;
  layout: ListLayout;
  rows: readonly TimelineRow[];
  hasOlderPage: boolean;
  hasNewerPage: boolean;
  /** Called when more unread messages have arrived from `minIndex` on than fit on screen. */
  onUnreadOverflow: (minIndex: number) => void;
}

function getInitialTarget(
  anchor: ListAnchor,
  rows: readonly TimelineRow[],
): ScrollTarget {
  if (anchor.kind === 'position' || anchor.kind === 'queued') {
    return anchor;
  }
  // An entry's date and unread divider precede its own row.
  const entryRows = rows.filter(({ index }) => index === anchor.index);
  return anchor.kind === 'message'
    ? { rowKey: entryRows.at(-1)?.key }
    : { rowKey: entryRows[0]?.key, rowOffset: 0 };
}

/**
 * Scrolls to `anchor`. Then keeps a list that is at its end there while messages arrive, rows grow or the keyboard
 * opens, but stops before an unread message would leave the top of the screen.
 * No scroll is animated: a page that loads meanwhile would move its destination.
 */
export function useTimelineScroll({
  timeline,
  anchor,
  layout,
  rows,
  hasOlderPage,
  hasNewerPage,
  onUnreadOverflow,
}: TimelineScrollOptions) {
  const { unread, timelines } = useSession();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isPositioned, setIsPositioned] = useState(false);
  const [isFollowing, setIsFollowing] = useState(false);
  const [position] = useState(() =>
    createScrollPosition(Platform.OS, layout, y =>
      scrollViewRef.current?.scrollTo({ y, animated: false }),
    ),
  );
  // Several scroll and layout events can occur between two renders.
  const [state] = useState(() => ({
    isFollowing,
    /** Pending until enough rows are mounted around it. A missing row means the end. */
    target: getInitialTarget(anchor, rows) as ScrollTarget | null,
    contentHeight: 0,
    /** How far the user has scrolled up, summed because a slow drag moves less per event than a rounding error. */
    upwardDistance: 0,
    /** The user has moved past the unread entries before this index, so they do not stop the scrolling. */
    minUnreadIndex: anchor.index,
  }));

  const getContentHeight = () => layout.getContentHeight(rows.at(-1)?.key);
  const getEndOffset = () => getContentHeight() - layout.getViewportHeight();
  /** On iOS and Android, a scroll event can be older than the committed layout. */
  const isEventCurrent = ({
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) =>
    Math.max(
      Math.abs(contentSize.height - getContentHeight()),
      Math.abs(layoutMeasurement.height - layout.getViewportHeight()),
    ) <= ROUNDING_TOLERANCE;

  function updateFollowing(value: boolean): void {
    if (value !== state.isFollowing) {
      state.isFollowing = value;
      state.upwardDistance = 0;
      setIsFollowing(value);
    }
  }

  function startFollowing(): void {
    state.minUnreadIndex = timelines.getLength(timeline);
    updateFollowing(true);
  }

  function getTargetOffset({ rowKey, rowOffset }: ScrollTarget): number {
    const frame = layout.getFrame(rowKey);
    if (!frame) {
      return getEndOffset();
    }
    const freeHeight = Math.max(0, layout.getViewportHeight() - frame.height);
    return frame.top + (rowOffset ?? -freeHeight / 2);
  }

  function followEnd(): void {
    if (!state.isFollowing) {
      return;
    }
    const minIndex =
      unread.getFirstUnreadIndex(timeline, state.minUnreadIndex) ?? Infinity;
    const unreadRow = rows.find(
      ({ index }) => index !== null && index >= minIndex,
    );
    const unreadOffset = layout.getFrame(unreadRow?.key)?.top ?? Infinity;
    if (unreadOffset < getEndOffset() - END_TOLERANCE) {
      position.scrollToOffset(unreadOffset);
      updateFollowing(false);
      onUnreadOverflow(state.minUnreadIndex);
    } else {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return {
    scrollViewRef,
    /** False until the list has scrolled to `anchor`. */
    isPositioned,
    isFollowing,
    isEventCurrent,
    position,
    /** Includes changes that have not been rendered yet. */
    getCurrentState: () => ({
      hasTarget: state.target !== null,
      isFollowing: state.isFollowing,
    }),

    /** Call after each change of the rows, or of their or the list's size. */
    handleLayoutChange(): void {
      position.recordCommit(getEndOffset());
      state.contentHeight = getContentHeight();
      if (!state.target && !hasNewerPage && getEndOffset() <= END_TOLERANCE) {
        updateFollowing(true);
      }
      followEnd();
    },

    /** Call when the scroll view has the committed layout. */
    handleLayoutMount(): void {
      if (position.recordMount()) {
        followEnd();
      }
    },

    handleScroll(event: NativeScrollEvent): void {
      const { contentOffset, contentSize } = event;
      const offset = contentOffset.y;
      const previousOffset = position.getOffset();
      if (!position.recordOffset(offset, isEventCurrent(event))) {
        return;
      }
      const endDistance = getEndOffset() - offset;
      // A row that shrinks above the screen lowers the offset too.
      const shrinkage = Math.max(0, state.contentHeight - contentSize.height);
      state.upwardDistance =
        endDistance < ROUNDING_TOLERANCE
          ? 0
          : Math.max(
              0,
              state.upwardDistance + previousOffset - offset - shrinkage,
            );
      state.contentHeight = contentSize.height;
      if (state.target) {
        return;
      }
      if (endDistance > END_TOLERANCE) {
        updateFollowing(
          state.isFollowing && state.upwardDistance < END_TOLERANCE / 2,
        );
      } else if (!state.isFollowing && !hasNewerPage && isEventCurrent(event)) {
        startFollowing();
      }
    },

    /** Scrolls towards the pending target, and returns its offset. Null without one. */
    approachTarget(): number | null {
      if (!state.target) {
        return null;
      }
      const offset = getTargetOffset(state.target);
      const endOffset = getEndOffset();
      const reachableOffset = Math.min(offset, endOffset);
      position.scrollToOffset(reachableOffset);
      if (
        (reachableOffset > ROUNDING_TOLERANCE || !hasOlderPage) &&
        (offset <= endOffset || !hasNewerPage)
      ) {
        state.target = null;
        updateFollowing(!hasNewerPage && offset >= endOffset - END_TOLERANCE);
        setIsPositioned(true);
      }
      return reachableOffset;
    },

    scrollToEnd(): void {
      state.target &&= { rowKey: undefined };
      const wasFollowing = state.isFollowing;
      startFollowing();
      if (!wasFollowing) {
        followEnd();
      }
    },

    /** Centres the row, or shows its start when it is taller than the list. */
    setTargetRow({ key, index }: TimelineRow): void {
      state.target = { rowKey: key };
      state.minUnreadIndex = index ?? timelines.getLength(timeline);
      updateFollowing(false);
    },
  };
}
