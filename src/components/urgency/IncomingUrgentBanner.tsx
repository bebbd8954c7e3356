import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { getLatestRevisionTime } from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';
import { getMessagePreview } from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { AcknowledgeButton } from './AcknowledgeButton';
import { SilenceButton } from './SilenceButton';
import { UrgentBanner } from './UrgentBanner';
import { useUrgentTitle } from './useUrgentTitle';

interface IncomingUrgentBannerProps {
  message: MessageEntry;
  onPress: () => void;
}

export function IncomingUrgentBanner({
  message,
  onPress,
}: IncomingUrgentBannerProps) {
  const { conversationId } = message;
  const views = usePayloadViews();
  const time = useDateFormatter().formatListTime(
    getLatestRevisionTime(message),
    useStartOfToday(),
  );
  const title = useUrgentTitle(message, false);
  const groupTitle = useLiveQuery(
    ({ conversations, names }) =>
      conversations.getConversation(conversationId).kind === 'group' &&
      names.getConversationTitle(conversationId),
    [conversationId],
  );
  return (
    <UrgentBanner
      message={message}
      tone="warning"
      title={title}
      text={getMessagePreview(views, message)}
      detail={[time, groupTitle].filter(Boolean).join(' · ')}
      onPress={onPress}
      testID="urgent-banner"
    >
      <SilenceButton message={message} />
      <AcknowledgeButton message={message} />
    </UrgentBanner>
  );
}
