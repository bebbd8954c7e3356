import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import { StyleSheet, View } from 'react-native';
import { useCanWrite } from '../../hooks/useCanWrite';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getMessageKey } from '../../services/messaging/model/refs';
import type { MessageEntry } from '../../services/messaging/model/types';
import { sizes, spacing, useTheme } from '../../theme';
import { AppText, PressableScale, StatusPill } from '../../ui';
import { useIsActionQueued } from '../message/useIsActionQueued';
import { AcknowledgeButton } from './AcknowledgeButton';
import { useAlertProgress } from './useAlertProgress';

function describeProgress(
  acknowledgedCount: number,
  recipientCount: number,
): string {
  if (recipientCount > 1) {
    return t('urgency.groupProgress', {
      count: acknowledgedCount,
      recipientCount,
    });
  }
  return acknowledgedCount > 0
    ? t('urgency.acknowledged')
    : t('urgency.notAcknowledged');
}

interface UrgencyStripProps {
  message: MessageEntry;
}

function SenderStatus({ message }: UrgencyStripProps) {
  const { conversationId, messageId } = message;
  const { colors } = useTheme();
  const navigation = useMainNavigation();
  const describeAlerts = useAlertProgress();
  const { recipientCount, onlyRecipient } = useLiveQuery(
    ({ urgency }) => {
      const recipients = urgency.listAcknowledgements(message);
      return {
        recipientCount: recipients.length,
        onlyRecipient: recipients.length === 1 ? recipients[0] : undefined,
      };
    },
    [message],
  );
  const acknowledgedCount = Object.keys(
    message.urgency?.acknowledgedAt ?? {},
  ).length;
  const isComplete =
    acknowledgedCount > 0 && acknowledgedCount >= recipientCount;
  const progress = onlyRecipient && describeAlerts(onlyRecipient);
  return (
    <View style={styles.senderStatus}>
      <PressableScale
        onPress={() =>
          navigation.navigate('Acknowledgements', { conversationId, messageId })
        }
        style={styles.link}
      >
        <StatusPill
          tone={isComplete ? 'success' : 'warning'}
          icon={isComplete ? Check : Siren}
          label={describeProgress(acknowledgedCount, recipientCount)}
          style={styles.pill}
        />
        <ChevronRight size={16} color={colors.iconMuted} />
      </PressableScale>
      {progress ? (
        <AppText
          variant="caption"
          tone="secondary"
          align="right"
          style={styles.progress}
        >
          {progress}
        </AppText>
      ) : null}
    </View>
  );
}

function RecipientStatus({ message }: UrgencyStripProps) {
  const { userId } = useSession();
  const canWrite = useCanWrite(message.conversationId);
  // In a read-only conversation the button only dismisses, once.
  const isPending = useLiveQuery(
    ({ urgency }) =>
      urgency
        .listUnacknowledged()
        .some(other => getMessageKey(other) === getMessageKey(message)),
    [message],
  );
  if (useIsActionQueued(message, 'acknowledge')) {
    return (
      <StatusPill
        tone="warning"
        icon={Clock}
        label={t('urgency.acknowledgementQueued')}
      />
    );
  }
  return message.urgency?.acknowledgedAt[userId] === undefined ? (
    <>
      <StatusPill tone="warning" icon={Siren} label={t('urgency.urgent')} />
      {(canWrite || isPending) && <AcknowledgeButton message={message} />}
    </>
  ) : (
    <StatusPill
      tone="success"
      icon={Check}
      label={t('urgency.acknowledgedByYou')}
    />
  );
}

/** The state of an urgent message, under its bubble. */
export function UrgencyStrip({ message }: UrgencyStripProps) {
  const Status =
    message.senderId === useSession().userId ? SenderStatus : RecipientStatus;
  return message.urgency ? (
    <View style={styles.strip} testID="urgency-strip">
      {message.urgency.isWithdrawn ? (
        <StatusPill label={t('urgency.withdrawn')} />
      ) : (
        <Status message={message} />
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  strip: {
    maxWidth: '100%',
    minHeight: 30,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  senderStatus: { maxWidth: '100%', alignItems: 'flex-end' },
  progress: { marginBottom: spacing.xs },
  link: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  pill: { flexShrink: 1 },
});
