import type { SequenceRange } from '@wardline/protocol';
import {
  memo,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import type {
  TimelineRow,
  UnreadBoundary,
} from '../../services/messaging/timelineView/timelineRows';
import { useStableCallback } from '../../ui';
import { getAnchorAddress, type ListAnchor } from './listAnchor';
import {
  CONTENT_END_PADDING,
  createListLayout,
  getVisibleHeight,
  type ListLayout,
  type ViewElement,
} from './listLayout';
import { ScrollToLatestButton } from './ScrollToLatestButton';
import { useDisplayedKeys } from './useDisplayedKeys';
import { useReadReceipts } from './useReadReceipts';
import { useSeenItems } from './useSeenItems';
import { useTimelineScroll } from './useTimelineScroll';
import { useTimelineWindow } from './useTimelineWindow';

const CONTENT_POSITION = { minIndexForVisible: 0 };
/** In list heights beyond each edge of the screen. */
const LOADED_VIEWPORT_COUNT = 1.5;
const RETAINED_VIEWPORT_COUNT = 2;

/** A scroll method returns false, and does nothing, when its target is outside the window. */
export interface WindowedListHandle {
  scrollToMessage(messageId: string): boolean;
  scrollToLatest(): boolean;
}

type RowRenderer = (row: TimelineRow) => ReactNode;

interface WindowedListProps {
  ref: Ref<WindowedListHandle>;
  timeline: TimelineRef;
  /** Read on mount only. */
  anchor: ListAnchor;
  unreadBoundary: UnreadBoundary | null;
  renderRow: RowRenderer;
  /** The range has no end while new messages scroll into view. */
  onDisplayedRangeChange: (range: SequenceRange) => void;
  onUnreadOverflow: (minIndex: number) => void;
  onLatestPress: () => void;
}

const RowCell = memo(function RowCell({
  row,
  layout,
  renderRow,
}: {
  row: TimelineRow;
  layout: ListLayout;
  renderRow: RowRenderer;
}) {
  const setElement = useCallback(
    (element: ViewElement | null) => layout.setRowElement(row.key, element),
    [layout, row.key],
  );
  return <View ref={setElement}>{renderRow(row)}</View>;
});

/**
 * A scroll view of the rows near the screen, in normal layout and reading order. The window grows by one small page
 * at a time, and the platform keeps the visible rows in position.
 */
export function WindowedList({
  ref,
  timeline,
  anchor,
  unreadBoundary,
  renderRow,
  onDisplayedRangeChange,
  onUnreadOverflow,
  onLatestPress,
}: WindowedListProps) {
  const { timelines } = useSession();
  const [layout] = useState(createListLayout);
  const { rows, items, hasOlderPage, hasNewerPage, requestPages } =
    useTimelineWindow(timeline, getAnchorAddress(anchor), unreadBoundary);
  const { scrollViewRef, isPositioned, isFollowing, position, ...scroll } =
    useTimelineScroll({
      timeline,
      anchor,
      layout,
      rows,
      hasOlderPage,
      hasNewerPage,
      onUnreadOverflow,
    });
  const { displayedKeys, updateDisplayedKeys } = useDisplayedKeys();
  const displayedItems = useMemo(
    () => items.filter(item => displayedKeys.includes(item.key)),
    [displayedKeys, items],
  );
  const { seenItems, recordVisibleRanges } = useSeenItems(
    items,
    displayedItems,
  );
  useReadReceipts(timeline, seenItems);

  const displayedIndexes = displayedItems.map(
    item => item.index ?? timelines.getLength(timeline),
  );
  // An entry whose start has not been seen counts as above the screen.
  const firstIndex = seenItems[0]?.index ?? displayedIndexes[0];
  const lastIndex = isFollowing ? Infinity : Math.max(...displayedIndexes);
  useLayoutEffect(() => {
    if (firstIndex !== undefined) {
      onDisplayedRangeChange([firstIndex, lastIndex]);
    }
  }, [firstIndex, lastIndex, onDisplayedRangeChange]);

  /** Rows are dropped only with `isOffsetReported`, because an offset is stale after a scroll command. */
  const inspectViewport = useStableCallback((isOffsetReported: boolean) => {
    scroll.handleLayoutMount();
    const height = layout.getViewportHeight();
    const targetOffset = height > 0 ? scroll.approachTarget() : null;
    const bounds = { top: targetOffset ?? position.getOffset(), height };
    const frames = rows.flatMap(row => layout.getFrame(row.key) ?? []);
    const listFramesWithin = (distance: number) =>
      frames.filter(frame => getVisibleHeight(frame, bounds) > -distance);
    const endDistance =
      layout.getContentHeight(rows.at(-1)?.key) - bounds.top - height;
    requestPages({
      ...scroll.getCurrentState(),
      isNearStart: bounds.top < LOADED_VIEWPORT_COUNT * height,
      isNearEnd: endDistance < LOADED_VIEWPORT_COUNT * height,
      retainedKeys: isOffsetReported
        ? new Set(
            listFramesWithin(RETAINED_VIEWPORT_COUNT * height).map(
              frame => frame.key,
            ),
          )
        : undefined,
    });
    const viewport = { ...bounds, frames: listFramesWithin(0) };
    position.setAnchorFrame(viewport.frames[0]);
    if (targetOffset === null) {
      updateDisplayedKeys(viewport);
      recordVisibleRanges(viewport);
    } else {
      scheduleInspection();
    }
  });

  const frameRequestRef = useRef(0);
  function scheduleInspection(frameCount = position.mountFrameCount): void {
    cancelAnimationFrame(frameRequestRef.current);
    frameRequestRef.current = requestAnimationFrame(() =>
      frameCount > 1
        ? scheduleInspection(frameCount - 1)
        : inspectViewport(false),
    );
  }
  useEffect(() => () => cancelAnimationFrame(frameRequestRef.current), []);

  const handleLayoutChange = useStableCallback(() => {
    scroll.handleLayoutChange();
    scheduleInspection();
  });
  useLayoutEffect(handleLayoutChange, [handleLayoutChange, rows]);

  const handleScroll = useStableCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      scroll.handleScroll(nativeEvent);
      if (scroll.isEventCurrent(nativeEvent)) {
        cancelAnimationFrame(frameRequestRef.current);
        inspectViewport(true);
      } else {
        scheduleInspection();
      }
    },
  );

  useImperativeHandle(ref, () => ({
    scrollToMessage(messageId) {
      const row = rows.find(({ key }) => key === messageId);
      if (row) {
        scroll.setTargetRow(row);
        scheduleInspection();
      }
      return row !== undefined;
    },
    scrollToLatest() {
      if (!hasNewerPage) {
        scroll.scrollToEnd();
      }
      return !hasNewerPage;
    },
  }));

  // The displayed keys change on most frames of a scroll.
  const scrollView = useMemo(
    () => (
      <ScrollView
        ref={scrollViewRef}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onScroll={handleScroll}
        scrollEventThrottle={1}
        onLayout={handleLayoutChange}
        onContentSizeChange={handleLayoutChange}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        contentContainerStyle={[styles.content, !isPositioned && styles.hidden]}
        testID="message-list"
      >
        {rows.map(row => (
          <RowCell
            key={row.key}
            row={row}
            layout={layout}
            renderRow={renderRow}
          />
        ))}
      </ScrollView>
    ),
    [
      handleLayoutChange,
      handleScroll,
      isPositioned,
      layout,
      renderRow,
      rows,
      scrollViewRef,
    ],
  );

  return (
    <View ref={layout.containerRef} style={styles.container}>
      {scrollView}
      {isPositioned && !isFollowing && (
        <ScrollToLatestButton timeline={timeline} onPress={onLatestPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingBottom: CONTENT_END_PADDING,
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
