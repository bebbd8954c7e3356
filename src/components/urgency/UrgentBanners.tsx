import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { getOwningCaseId } from '../../services/features/cases/caseStore';
import { getLatestRevisionTime } from '../../services/messaging/model/messageContent';
import { getMessageKey } from '../../services/messaging/model/refs';
import type { MessageEntry } from '../../services/messaging/model/types';
import { createThemedStyles } from '../../theme';
import { AppText } from '../../ui';
import { IncomingUrgentBanner } from './IncomingUrgentBanner';
import { SenderAlertBanner } from './SenderAlertBanner';
import { UrgentBar } from './UrgentBar';
import { useUrgentItems } from './useUrgentItems';

/** Further banners appear as these are acknowledged or dismissed. */
const MAX_BANNER_COUNT = 20;
/**
 * Touches are blocked this long after a change, so that a message that arrives during a tap is not acknowledged unread.
 */
const INPUT_DELAY_MS = 400;

interface UrgentBannersProps {
  /** Without it, every conversation is included. */
  conversationId?: string;
  /** The timeline on screen, if there is one. Incoming messages then share one bar. */
  caseId?: string | null;
  /** Without it, a press opens the message's conversation. */
  onShowMessage?: (messageId: string) => void;
}

/** Urgent messages that the user has yet to acknowledge, and alerts about the user's own, newest first. */
export function UrgentBanners({
  conversationId,
  caseId,
  onShowMessage,
}: UrgentBannersProps) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const hasTimeline = caseId !== undefined;
  const { linkedMessages, banners } = useUrgentItems(
    conversationId,
    hasTimeline,
  );
  const [newestMessage] = linkedMessages;
  const layoutKey = [
    ...linkedMessages,
    ...banners.map(({ message }) => message),
  ]
    .map(message => `${message.messageId}/${getLatestRevisionTime(message)}`)
    .join();
  const isLayoutStable =
    useDebouncedValue(layoutKey, INPUT_DELAY_MS) === layoutKey;

  const isOutsideCase = (message: MessageEntry) =>
    !!caseId && getOwningCaseId(message) !== caseId;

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
    <>
      {newestMessage && (
        <UrgentBar
          message={newestMessage}
          isOutsideCase={isOutsideCase(newestMessage)}
          messageCount={linkedMessages.length}
          onPress={() => showMessage(newestMessage)}
        />
      )}
      {banners.length > 0 && (
        <ScrollView
          role="group"
          aria-label={t('urgency.listLabel')}
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          style={[
            styles.list,
            (!!conversationId || banners.length > 1) && styles.separator,
          ]}
        >
          <View style={hasTimeline ? styles.compactContent : styles.content}>
            {banners.length > 1 && (
              <AppText variant="sectionLabel" tone="warning" align="center">
                {t('urgency.bannerCount', { count: banners.length })}
              </AppText>
            )}
            {banners
              .slice(0, MAX_BANNER_COUNT)
              .map(({ message, alert }) =>
                alert ? (
                  <SenderAlertBanner
                    key={getMessageKey(message)}
                    alert={alert}
                    isCompact={hasTimeline}
                    onPress={() => showMessage(message)}
                  />
                ) : (
                  <IncomingUrgentBanner
                    key={getMessageKey(message)}
                    message={message}
                    onPress={() => showMessage(message)}
                  />
                ),
              )}
            {!isLayoutStable && (
              <View collapsable={false} style={StyleSheet.absoluteFill} />
            )}
          </View>
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  list: { flexGrow: 0, maxHeight: '38%' },
  separator: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  compactContent: { gap: 2 },
  content: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 6 },
}));
