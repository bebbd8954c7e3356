import type { SequenceRange } from '@wardline/protocol';
import {
  memo,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import {
  INTRO_ROW_KEY,
  type TimelineRow,
} from '../../services/messaging/timelineView/timelineRows';
import { useStableCallback } from '../../ui';
import {
  SearchMatchScope,
  type SearchTarget,
} from '../highlighting/SearchMatchScope';
import { MessageGestureArea } from '../message/MessageGestureArea';
import type { MessageHandlers } from '../message/messageHandlers';
import {
  getDefaultAnchor,
  getLatestAnchor,
  getMessageAnchor,
  type ListAnchor,
} from './listAnchor';
import { TimelineRowView } from './TimelineRowView';
import { UnreadBar } from './UnreadBar';
import { useUnreadBoundary } from './useUnreadBoundary';
import { WindowedList, type WindowedListHandle } from './WindowedList';

const HIGHLIGHT_DURATION_MS = 2500;

export interface MessageListHandle {
  /** Scrolls to a message of this timeline and highlights it. */
  showMessage(messageId: string): void;
  /** Call after sending. Scrolls to the end and removes the unread divider. */
  showSentMessage(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  timeline: TimelineRef;
  /** Without it, the list opens at the first unread message or at the end. */
  initialMessageId: string | undefined;
  /** Each new object scrolls to its first match. */
  searchTarget: SearchTarget | undefined;
  /** The message whose bubble the menu is drawing. */
  menuMessageId: string | undefined;
  handlers: MessageHandlers;
}

/** A jump beyond the loaded window mounts a new window at the target, so its cost does not depend on the distance. */
export const MessageList = memo(function MessageList({
  ref,
  timeline,
  initialMessageId,
  searchTarget,
  menuMessageId,
  handlers,
}: MessageListProps) {
  const session = useSession();
  const windowRef = useRef<WindowedListHandle>(null);
  const [displayedRange, setDisplayedRange] = useState<SequenceRange>();
  const firstDisplayedIndex = displayedRange?.[0] ?? 0;
  const { unreadBoundary, refreshBoundary, clearBoundary } = useUnreadBoundary(
    timeline,
    firstDisplayedIndex,
  );
  const [highlight, setHighlight] = useState<{ messageId: string } | null>(
    null,
  );
  const listHeightRef = useRef(0);
  const [measuredTarget, setMeasuredTarget] = useState<SearchTarget>();
  const [windowKey, setWindowKey] = useState(0);
  const [anchor, setAnchor] = useState((): ListAnchor => {
    if (searchTarget?.rowKey === INTRO_ROW_KEY) {
      return {
        kind: 'position',
        index: 0,
        rowKey: INTRO_ROW_KEY,
        rowOffset: 0,
      };
    }
    return initialMessageId
      ? getMessageAnchor(session, timeline, initialMessageId)
      : getDefaultAnchor(session, timeline);
  });

  function openWindow(newAnchor: ListAnchor): void {
    setAnchor(newAnchor);
    setWindowKey(key => key + 1);
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    listHeightRef.current = nativeEvent.layout.height;
  }

  function scrollToLatest(): void {
    if (!windowRef.current?.scrollToLatest()) {
      openWindow(getLatestAnchor(session, timeline));
    }
  }

  function showMessage(messageId: string): void {
    setHighlight({ messageId });
    if (!windowRef.current?.scrollToMessage(messageId)) {
      openWindow(getMessageAnchor(session, timeline, messageId));
    }
  }

  function showEntry(index: number): void {
    const entry = session.timelines.getEntry(timeline, index);
    if (entry?.type === 'message') {
      showMessage(entry.messageId);
    } else {
      openWindow({ kind: 'message', index });
    }
  }

  function showFirstUnread(): void {
    refreshBoundary(0);
    openWindow(getDefaultAnchor(session, timeline));
  }

  useImperativeHandle(ref, () => ({
    showMessage,
    showSentMessage() {
      clearBoundary();
      scrollToLatest();
    },
  }));

  useEffect(() => {
    if (!highlight) {
      return undefined;
    }
    const timer = setTimeout(() => setHighlight(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlight]);

  /** Centres a match that lies far below the top of its message. */
  const showMatch = useStableCallback((matchOffset: number) => {
    setMeasuredTarget(searchTarget);
    const rowOffset = matchOffset - listHeightRef.current / 2;
    if (searchTarget && rowOffset > 0) {
      const { rowKey } = searchTarget;
      const index =
        rowKey === INTRO_ROW_KEY
          ? 0
          : getMessageAnchor(session, timeline, rowKey).index;
      openWindow({ kind: 'position', index, rowKey, rowOffset });
    }
  });
  const onMatchMeasured =
    measuredTarget === searchTarget ? undefined : showMatch;

  const renderRow = useCallback(
    (row: TimelineRow) => {
      const rowView = (
        <TimelineRowView
          row={row}
          timeline={timeline}
          handlers={handlers}
          isHighlighted={row.key === highlight?.messageId}
          isBubbleHidden={row.key === menuMessageId}
        />
      );
      return row.key === searchTarget?.rowKey ? (
        <SearchMatchScope
          terms={searchTarget.terms}
          onMatchMeasured={onMatchMeasured}
        >
          {rowView}
        </SearchMatchScope>
      ) : (
        rowView
      );
    },
    [
      handlers,
      highlight,
      menuMessageId,
      onMatchMeasured,
      searchTarget,
      timeline,
    ],
  );

  return (
    <>
      <View style={styles.container} onLayout={handleLayout}>
        <MessageGestureArea>
          <WindowedList
            key={windowKey}
            ref={windowRef}
            timeline={timeline}
            anchor={anchor}
            unreadBoundary={unreadBoundary}
            renderRow={renderRow}
            onDisplayedRangeChange={setDisplayedRange}
            onUnreadOverflow={refreshBoundary}
            onLatestPress={scrollToLatest}
          />
        </MessageGestureArea>
      </View>
      {displayedRange && (
        <UnreadBar
          timeline={timeline}
          displayedRange={displayedRange}
          onShowEntry={showEntry}
          onShowFirstUnread={showFirstUnread}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ container: { flex: 1 } });
