import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { SequenceRange } from '@wardline/protocol';
import {
  type Ref,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import type {
  TimelineRow,
  UnreadBoundary,
} from '../../services/messaging/timelineView/timelineRows';
import { spacing } from '../../theme';
import type { ListAnchor } from './listAnchor';
import { ScrollToLatestButton } from './ScrollToLatestButton';
import { useDisplayedKeys } from './useDisplayedKeys';
import { useDrawDistance } from './useDrawDistance';
import { useReadReceipts } from './useReadReceipts';
import { useSeenItems } from './useSeenItems';
import { useTimelineScroll } from './useTimelineScroll';
import { useTimelineWindow } from './useTimelineWindow';

const CONTENT_POSITION = { startRenderingFromBottom: true };
/** In list heights from an edge. */
const PAGE_LOAD_THRESHOLD = 0.75;
/** The headers, bars and composer around the list, plus a short message. Half of the remaining height centres an anchored message. */
const ANCHOR_RESERVED_HEIGHT = 380;

/** A scroll method returns false, and does nothing, when its target is outside the window. */
export interface WindowedListHandle {
  scrollToMessage(messageId: string): boolean;
  scrollToLatest(): boolean;
}

interface WindowedListProps {
  ref: Ref<WindowedListHandle>;
  timeline: TimelineRef;
  /** Read on mount only. */
  anchor: ListAnchor;
  unreadBoundary: UnreadBoundary | null;
  renderRow: ListRenderItem<TimelineRow>;
  /** The range has no end while new messages scroll into view. */
  onDisplayedRangeChange: (range: SequenceRange) => void;
  onUnreadOverflow: (minIndex: number) => void;
  onLatestPress: () => void;
}

const getRowKey = (row: TimelineRow) => row.key;
const getRowType = (row: TimelineRow) =>
  row.type === 'message' ? row.message.content.kind : row.type;

function getInitialScrollProps(
  rows: readonly TimelineRow[],
  anchor: ListAnchor,
  windowHeight: number,
) {
  const isPosition = anchor.kind === 'position';
  const rowIndex = rows.findIndex(row =>
    isPosition ? row.key === anchor.rowKey : row.index === anchor.index,
  );
  const entryOffset =
    anchor.kind === 'message'
      ? Math.min(0, (ANCHOR_RESERVED_HEIGHT - windowHeight) / 2)
      : 0;
  const viewOffset = isPosition ? anchor.rowOffset : entryOffset;
  return rowIndex === -1
    ? {}
    : {
        initialScrollIndex: rowIndex,
        initialScrollIndexParams: { viewOffset },
      };
}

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
  const windowHeight = useWindowDimensions().height;
  const { displayedKeys, viewabilityConfigCallbackPairs } = useDisplayedKeys();
  const { rows, items, hasNewerPage, loadOlderPage, loadNewerPage } =
    useTimelineWindow({
      timeline,
      initialIndex: anchor.index,
      unreadBoundary,
      displayedKeys,
    });
  const { listRef, isFollowing, scrollHandlers, scrollToEnd, scrollToRow } =
    useTimelineScroll({
      timeline,
      anchor,
      rows,
      hasNewerPage,
      onUnreadOverflow,
    });
  const drawDistance = useDrawDistance(listRef, rows);
  const displayedItems = useMemo(
    () => items.filter(item => displayedKeys.has(item.key)),
    [displayedKeys, items],
  );
  const { seenItems, recordVisibleRanges } = useSeenItems(
    listRef,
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

  // FlashList reports changes of viewable indexes, and so misses a new row at an index that was viewable already.
  useEffect(() => listRef.current?.recomputeViewableItems(), [listRef, rows]);

  const [initialScrollProps] = useState(() =>
    getInitialScrollProps(rows, anchor, windowHeight),
  );

  useImperativeHandle(ref, () => ({
    scrollToMessage(messageId) {
      const rowIndex = rows.findIndex(row => row.key === messageId);
      if (rowIndex !== -1) {
        scrollToRow(rowIndex);
      }
      return rowIndex !== -1;
    },
    scrollToLatest() {
      if (!hasNewerPage) {
        scrollToEnd();
      }
      return !hasNewerPage;
    },
  }));

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={CONTENT_POSITION}
        viewabilityConfigCallbackPairs={viewabilityConfigCallbackPairs}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={PAGE_LOAD_THRESHOLD}
        onEndReached={loadNewerPage}
        onEndReachedThreshold={PAGE_LOAD_THRESHOLD}
        drawDistance={drawDistance}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        contentContainerStyle={styles.content}
        testID="message-list"
        {...initialScrollProps}
        {...scrollHandlers}
        onScroll={event => {
          scrollHandlers.onScroll(event);
          recordVisibleRanges();
        }}
        onCommitLayoutEffect={recordVisibleRanges}
      />
      {!isFollowing && (
        <ScrollToLatestButton timeline={timeline} onPress={onLatestPress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.sm } });
