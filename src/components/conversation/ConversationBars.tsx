import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TimelineRef } from '../../services/messaging/model/types';
import { sizes } from '../../theme';
import { LinkedCases } from '../cases/LinkedCases';
import { UnreadThreadsBar } from '../cases/UnreadThreadsBar';
import { ConnectionStatus } from '../chats/ConnectionStatus';
import { UrgentBanners } from '../urgency/UrgentBanners';
import { useUrgentItems } from '../urgency/useUrgentItems';
import { CollapsedBarsButton } from './CollapsedBarsButton';
import { PinnedBar } from './PinnedBar';

// Typical heights. Measured ones would resize the list a frame after it has opened.
const BAR_HEIGHT = 46;
const BANNER_HEIGHT = 110;
const COMPOSER_HEIGHT = 60;

interface ConversationBarsProps {
  timeline: TimelineRef;
  onShowMessage: (messageId: string) => void;
}

/** The bars above the messages. The pinned message and unread threads collapse while urgent ones need their height. */
export function ConversationBars({
  timeline: { conversationId, caseId },
  onShowMessage,
}: ConversationBarsProps) {
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  // Half of the window is the list's.
  const maxHeight =
    useWindowDimensions().height / 2 -
    (insets.top + sizes.conversationHeader + COMPOSER_HEIGHT + insets.bottom);
  const { linkedMessages, banners } = useUrgentItems(conversationId, true);
  const urgentHeight =
    (linkedMessages.length > 0 ? BAR_HEIGHT : 0) +
    banners.length * BANNER_HEIGHT;
  const isCollapsed =
    !isExpanded &&
    urgentHeight > 0 &&
    urgentHeight + 2 * BAR_HEIGHT > maxHeight;

  return (
    <>
      <UrgentBanners
        conversationId={conversationId}
        caseId={caseId}
        onShowMessage={onShowMessage}
      />
      <ConnectionStatus />
      {caseId !== null ? (
        <LinkedCases conversationId={conversationId} caseId={caseId} />
      ) : isCollapsed ? (
        <CollapsedBarsButton
          conversationId={conversationId}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <>
          <PinnedBar
            conversationId={conversationId}
            onShowMessage={onShowMessage}
          />
          <UnreadThreadsBar conversationId={conversationId} />
        </>
      )}
    </>
  );
}
