import type { ListRenderItem } from '@shopify/flash-list';
import {
  memo,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useServices';
import { useUnreadBoundary } from '../../hooks/useUnreadBoundary';
import type { Session } from '../../services/session';
import type { TimelineRow } from '../../services/timeline/timelineRows';
import type { TimelineRef } from '../../services/timeline/types';
import type { MessageHandlers } from '../message/messageHandlers';
import { TimelineRowView } from './TimelineRowView';
import type { ListAnchor } from './useTimelineScroll';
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
  /** The message whose bubble the menu is drawing. */
  menuMessageId: string | undefined;
  handlers: MessageHandlers;
}

function getLatestAnchor(
  { timelines }: Session,
  timeline: TimelineRef,
): ListAnchor {
  return { kind: 'latest', index: timelines.getLength(timeline) };
}

/** A message that is not stored is in the outbox, at the end of the list. */
function getMessageAnchor(
  session: Session,
  timeline: TimelineRef,
  messageId: string,
): ListAnchor {
  const message = session.timelines.findMessage(
    timeline.conversationId,
    messageId,
  );
  return message?.caseId === timeline.caseId
    ? { kind: 'message', index: session.timelines.getMessageIndex(message) }
    : getLatestAnchor(session, timeline);
}

/** A jump beyond the loaded window mounts a new window at the target, so its cost does not depend on the distance. */
export const MessageList = memo(function MessageList({
  ref,
  timeline,
  initialMessageId,
  menuMessageId,
  handlers,
}: MessageListProps) {
  const session = useSession();
  const windowRef = useRef<WindowedListHandle>(null);
  const { unreadBoundary, refreshBoundary, clearBoundary } =
    useUnreadBoundary(timeline);
  const [highlight, setHighlight] = useState<{ messageId: string } | null>(
    null,
  );
  const [windowKey, setWindowKey] = useState(0);
  const [anchor, setAnchor] = useState((): ListAnchor => {
    if (initialMessageId) {
      return getMessageAnchor(session, timeline, initialMessageId);
    }
    return unreadBoundary
      ? { kind: 'unread', index: unreadBoundary.firstIndex }
      : getLatestAnchor(session, timeline);
  });

  function openWindow(newAnchor: ListAnchor): void {
    setAnchor(newAnchor);
    setWindowKey(key => key + 1);
  }

  function scrollToLatest(): void {
    if (!windowRef.current?.scrollToLatest()) {
      openWindow(getLatestAnchor(session, timeline));
    }
  }

  useImperativeHandle(ref, () => ({
    showMessage(messageId) {
      setHighlight({ messageId });
      if (!windowRef.current?.scrollToMessage(messageId)) {
        openWindow(getMessageAnchor(session, timeline, messageId));
      }
    },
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

  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item }) => (
      <TimelineRowView
        row={item}
        timeline={timeline}
        handlers={handlers}
        isHighlighted={item.key === highlight?.messageId}
        isBubbleHidden={item.key === menuMessageId}
      />
    ),
    [handlers, highlight, menuMessageId, timeline],
  );

  return (
    <View style={styles.container}>
      <WindowedList
        key={windowKey}
        ref={windowRef}
        timeline={timeline}
        anchor={anchor}
        unreadBoundary={unreadBoundary}
        renderRow={renderRow}
        onUnreadOverflow={refreshBoundary}
        onLatestPress={scrollToLatest}
      />
    </View>
  );
});

const styles = StyleSheet.create({ container: { flex: 1 } });
