import { ScrollView, StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { urgencyText } from '../../i18n/urgency';
import { getMessageKey } from '../../services/timeline/timelineStore';
import type { MessageEntry } from '../../services/timeline/types';
import { spacing } from '../../theme';
import { AppText } from '../../ui';
import { IncomingUrgentBanner } from './IncomingUrgentBanner';
import { SenderAlertBanner } from './SenderAlertBanner';

/** Of each kind. Further banners appear as these are dealt with. */
const MAX_BANNER_COUNT = 20;

interface UrgentBannersProps {
  /** Without it, every chat is included. */
  conversationId?: string;
  /** Without it, a press opens the message's chat. */
  onShowMessage?: (messageId: string) => void;
}

/** Urgent messages that the user has yet to acknowledge, then alerts about the user's own. */
export function UrgentBanners({
  conversationId,
  onShowMessage,
}: UrgentBannersProps) {
  const navigation = useMainNavigation();
  const { messages, alerts } = useLiveQuery(
    ({ urgency }) => {
      const isIncluded = (message: MessageEntry) =>
        !conversationId || message.conversationId === conversationId;
      return {
        messages: urgency.listUnacknowledged().filter(isIncluded),
        alerts: urgency
          .listSenderAlerts()
          .filter(alert => isIncluded(alert.message)),
      };
    },
    [conversationId],
  );
  const bannerCount = messages.length + alerts.length;
  if (bannerCount === 0) {
    return null;
  }

  function showMessage(message: MessageEntry): void {
    const { caseId, messageId } = message;
    if (onShowMessage) {
      onShowMessage(messageId);
    } else {
      navigation.navigate('Conversation', {
        conversationId: message.conversationId,
        caseId,
        messageId,
      });
    }
  }

  return (
    <ScrollView
      role="group"
      aria-label={urgencyText.listLabel}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {bannerCount > 1 && (
        <AppText variant="sectionLabel" tone="warning" align="center">
          {urgencyText.formatBannerCount(bannerCount)}
        </AppText>
      )}
      {messages.slice(0, MAX_BANNER_COUNT).map(message => (
        <IncomingUrgentBanner
          key={getMessageKey(message)}
          message={message}
          onPress={() => showMessage(message)}
        />
      ))}
      {alerts.slice(0, MAX_BANNER_COUNT).map(alert => (
        <SenderAlertBanner
          key={getMessageKey(alert.message)}
          alert={alert}
          onPress={() => showMessage(alert.message)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '38%' },
  content: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 6 },
});
