import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import { getLatestRevisionTime } from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';
import { getMessagePreview } from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { AcknowledgeButton } from './AcknowledgeButton';
import { SilenceButton } from './SilenceButton';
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
  const views = usePayloadViews();
  const time = useDateFormatter().formatListTime(
    getLatestRevisionTime(message),
    useStartOfToday(),
  );
  const { senderName, groupTitle } = useLiveQuery(
    session => ({
      senderName: session.names.getPersonName(senderId),
      groupTitle:
        session.conversations.getConversation(conversationId).kind ===
          'group' && session.names.getConversationTitle(conversationId),
    }),
    [conversationId, senderId],
  );
  return (
    <UrgentBanner
      message={message}
      tone="warning"
      title={[
        edit ? t('urgency.urgentCorrection') : t('urgency.urgent'),
        isOutsideCase && t('urgency.outsideCase'),
        senderName,
      ]
        .filter(Boolean)
        .join(' · ')}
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
