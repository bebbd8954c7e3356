import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLiveQuery } from '../../hooks/useLiveQuery';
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

/** Further banners appear as these are acknowledged or dismissed. */
const MAX_BANNER_COUNT = 20;
/**
 * Touches are blocked this long after a change, so that a message that arrives during a tap is not acknowledged unread.
 */
const INPUT_DELAY_MS = 400;

interface UrgentBannersProps {
  /** Without it, every conversation is included. */
  conversationId?: string;
  /** The thread on screen. A message from elsewhere says so, because it may be about another patient. */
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
  const banners = useLiveQuery(
    ({ urgency }) =>
      [
        ...urgency
          .listUnacknowledged()
          .map(message => ({ message, alert: null })),
        ...urgency
          .listSenderAlerts()
          .map(alert => ({ message: alert.message, alert })),
      ]
        .filter(
          ({ message }) =>
            !conversationId || message.conversationId === conversationId,
        )
        .sort(
          (left, right) =>
            getLatestRevisionTime(right.message) -
            getLatestRevisionTime(left.message),
        ),
    [conversationId],
  );
  const layoutKey = banners
    .map(
      ({ message }) => `${message.messageId}/${getLatestRevisionTime(message)}`,
    )
    .join();
  const isLayoutStable =
    useDebouncedValue(layoutKey, INPUT_DELAY_MS) === layoutKey;
  if (banners.length === 0) {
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
      aria-label={t('urgency.listLabel')}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={[
        styles.list,
        (!!conversationId || banners.length > 1) && styles.separator,
      ]}
    >
      <View style={styles.content}>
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
                onPress={() => showMessage(message)}
              />
            ) : (
              <IncomingUrgentBanner
                isOutsideCase={!!caseId && getOwningCaseId(message) !== caseId}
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
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  list: { flexGrow: 0, maxHeight: '38%' },
  separator: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  content: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 6 },
}));
