import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import type { TimelineRow } from '../../services/messaging/timelineView/timelineRows';
import type { ListAnchor } from './listAnchor';

/** Within this distance of its end, the list counts as scrolled to the end. */
const END_TOLERANCE = 16;
const MAX_ANIMATED_VIEWPORT_COUNT = 2;

interface TimelineScrollOptions {
  timeline: TimelineRef;
  anchor: ListAnchor;
  rows: readonly TimelineRow[];
  hasNewerPage: boolean;
  /** Called when more unread messages have arrived from `minIndex` on than fit on screen. */
  onUnreadOverflow: (minIndex: number) => void;
}

/**
 * Keeps a list that is at its end there while messages arrive, rows grow or the keyboard opens.
 * Unlike FlashList's own autoscroll, it stops before an unread message would leave the top of the screen.
 */
export function useTimelineScroll({
  timeline,
  anchor,
  rows,
  hasNewerPage,
  onUnreadOverflow,
}: TimelineScrollOptions) {
  const { unread, timelines } = useSession();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [isFollowing, setIsFollowing] = useState(
    anchor.kind === 'latest' || anchor.kind === 'unread',
  );
  // Several scroll and layout events can occur between two renders.
  const state = useRef({
    isFollowing,
    isPositioning: true,
    /** True from a programmatic scroll or a new last row until the list is at its end. */
    isScrollingToEnd: false,
    lastScroll: { offset: 0, endOffset: 0, contentHeight: 0 },
    /** Whether the last scroll event was a step of a programmatic scroll that has yet to reach the end. */
    isApproachingEnd: false,
    contentHeight: 0,
    viewportHeight: 0,
    /** The user has moved past the unread entries before this index, so they do not stop the scrolling. */
    minUnreadIndex: anchor.index,
  }).current;

  // A scroll event can report the new row's height before `onContentSizeChange` does.
  const lastRowKey = rows.at(-1)?.key;
  useLayoutEffect(() => {
    state.isScrollingToEnd = state.isFollowing;
  }, [lastRowKey, state]);

  function updateFollowing(value: boolean): void {
    state.isFollowing = value;
    setIsFollowing(value);
  }

  function getFirstUnreadOffset(): number {
    const minIndex =
      unread.getFirstUnreadIndex(timeline, state.minUnreadIndex) ?? Infinity;
    const rowIndex = rows.findIndex(
      ({ index }) => index !== null && index >= minIndex,
    );
    return listRef.current?.getLayout(rowIndex)?.y ?? Infinity;
  }

  function followEnd({ isAnimated }: { isAnimated: boolean }): void {
    if (
      state.isPositioning ||
      state.contentHeight === 0 ||
      state.viewportHeight === 0
    ) {
      return;
    }
    const endOffset = Math.max(0, state.contentHeight - state.viewportHeight);
    if (!state.isFollowing && endOffset > END_TOLERANCE) {
      return;
    }
    const unreadOffset = getFirstUnreadOffset();
    const hasUnreadOverflow = unreadOffset < endOffset - END_TOLERANCE;
    const offset = hasUnreadOverflow ? unreadOffset : endOffset;
    const isNear =
      Math.abs(offset - state.lastScroll.offset) <
      MAX_ANIMATED_VIEWPORT_COUNT * state.viewportHeight;
    listRef.current?.scrollToOffset({
      offset,
      animated: isAnimated && isNear && !isMotionReduced,
    });
    state.isScrollingToEnd = !hasUnreadOverflow;
    updateFollowing(!hasUnreadOverflow);
    if (hasUnreadOverflow) {
      onUnreadOverflow(state.minUnreadIndex);
    }
  }

  function startFollowing(): void {
    state.minUnreadIndex = timelines.getLength(timeline);
    updateFollowing(true);
  }

  function finishPositioning(): void {
    state.isPositioning = false;
    followEnd({ isAnimated: false });
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (nativeEvent.layoutMeasurement.height === 0) {
      return;
    }
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const endOffset = contentHeight - nativeEvent.layoutMeasurement.height;
    const offsetChange = offset - state.lastScroll.offset;
    const endOffsetChange = endOffset - state.lastScroll.endOffset;
    const contentHeightChange = contentHeight - state.lastScroll.contentHeight;
    state.lastScroll = { offset, endOffset, contentHeight };
    // A change of size can lower the offset too, as when the composer shrinks after a send.
    // So can FlashList, once, when it measures rows that a programmatic scroll has passed.
    const isUserScrollingUp =
      !state.isApproachingEnd &&
      offsetChange < Math.min(0, endOffsetChange, contentHeightChange) &&
      (endOffsetChange === 0 || !state.isScrollingToEnd);
    const isAtEnd = endOffset - offset <= END_TOLERANCE;
    state.isApproachingEnd =
      state.isScrollingToEnd && offsetChange > 0 && !isAtEnd;
    if (!isAtEnd) {
      updateFollowing(state.isFollowing && !isUserScrollingUp);
      return;
    }
    state.isScrollingToEnd = false;
    if (!state.isFollowing && !hasNewerPage) {
      startFollowing();
    }
  }

  return {
    listRef,
    isFollowing,
    scrollHandlers: {
      onLoad: finishPositioning,
      onScroll: handleScroll,
      onLayout({ nativeEvent }: LayoutChangeEvent): void {
        state.viewportHeight = nativeEvent.layout.height;
        followEnd({ isAnimated: false });
      },
      onContentSizeChange(_width: number, height: number): void {
        state.contentHeight = height;
        followEnd({ isAnimated: true });
      },
    },

    scrollToEnd(): void {
      startFollowing();
      followEnd({ isAnimated: true });
    },

    /** Centres the row, or shows its start when it is taller than the list. */
    async scrollToRow(index: number): Promise<void> {
      // The list is opening at this row already.
      if (state.isPositioning && rows[index]?.index === anchor.index) {
        return;
      }
      const rowHeight = listRef.current?.getLayout(index)?.height ?? 0;
      state.isPositioning = true;
      state.isScrollingToEnd = false;
      await listRef.current?.scrollToIndex({
        index,
        viewPosition: rowHeight > state.viewportHeight ? 0 : 0.5,
        animated: !isMotionReduced,
      });
      finishPositioning();
    },
  };
}
