import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { getMessagePreview } from '../../i18n/previews';
import { urgencyText } from '../../i18n/urgency';
import { getLatestRevisionTime } from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';
import { AcknowledgeButton } from './AcknowledgeButton';
import { UrgentBanner } from './UrgentBanner';

interface IncomingUrgentBannerProps {
  message: MessageEntry;
  isOutsideCase: boolean;
  onPress: () => void;
}

export function IncomingUrgentBanner({
  message,
  isOutsideCase,
  onPress,
}: IncomingUrgentBannerProps) {
  const { conversationId, senderId, edit } = message;
  const time = useDateFormatter().formatListTime(
    getLatestRevisionTime(message),
    useStartOfToday(),
  );
  const { senderName, groupTitle } = useLiveQuery(
    session => ({
      senderName: session.names.getPersonName(senderId),
      groupTitle:
        session.conversations.getConversation(conversationId).kind ===
          'group' && session.names.getChatTitle(conversationId),
    }),
    [conversationId, senderId],
  );
  return (
    <UrgentBanner
      message={message}
      tone="warning"
      title={[
        edit ? urgencyText.urgentCorrection : urgencyText.urgent,
        isOutsideCase && urgencyText.outsideCase,
        senderName,
      ]
        .filter(Boolean)
        .join(' · ')}
      text={getMessagePreview(message)}
      detail={[time, groupTitle].filter(Boolean).join(' · ')}
      onPress={onPress}
      testID="urgent-banner"
    >
      <AcknowledgeButton message={message} />
    </UrgentBanner>
  );
}
