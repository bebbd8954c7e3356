import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { t } from '../../i18n';
import type { DeliveryStatus } from '../../services/messaging/receipts/delivery';
import type { MessageRowData } from '../../services/messaging/timelineView/timelineRows';
import { COMPACT_MAX_FONT_SCALE, spacing, useTheme } from '../../theme';
import { AppText, Avatar } from '../../ui';
import { GAP_ICON } from '../gaps/OutOfDateMark';
import { DeliveryMark } from './DeliveryMark';
import { FailurePrompt } from './FailurePrompt';
import type { MessageHandlers } from './messageHandlers';
import { useMessageFooter } from './useMessageFooter';
import { WarningNote } from './WarningNote';
import { listWriteTimeNotes } from './writeTime';

const TEXT_PROPS = {
  variant: 'timestamp',
  tone: 'secondary',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

/** "Read by 212 of 299". Null until a recipient has the message. */
function describeReceiptCounts({
  readCount,
  deliveredCount,
  recipientCount,
}: DeliveryStatus): string | null {
  if (readCount > 0) {
    return t('delivery.readBy', { readCount, recipientCount });
  }
  return deliveredCount > 0
    ? t('delivery.deliveredTo', { deliveredCount, recipientCount })
    : null;
}

interface MessageFooterProps {
  row: MessageRowData;
  handlers: MessageHandlers;
  isGroup: boolean;
}

/** The time and delivery state under a bubble. A receipt renders only this part of a row. */
export function MessageFooter({ row, handlers, isGroup }: MessageFooterProps) {
  const { message } = row;
  const { colors, tones } = useTheme();
  const dateFormatter = useDateFormatter();
  const footer = useMessageFooter(row);
  if (!footer) {
    return null;
  }
  const { status, readers, unsentNote, hasOutOfDateMark } = footer;
  const receiptCounts =
    isGroup && status ? describeReceiptCounts(status) : null;

  function renderMark() {
    if (
      !status ||
      status.state === 'failed' ||
      status.state === 'not_delivered'
    ) {
      return null;
    }
    return isGroup && readers.length > 0 ? (
      <View style={styles.readers}>
        {readers.map(({ userId, name }) => (
          <View key={userId} style={styles.reader}>
            <Avatar id={userId} name={name} size={15} />
          </View>
        ))}
      </View>
    ) : (
      <DeliveryMark state={status.state} reader={readers[0]} />
    );
  }

  return (
    <>
      {[
        ...listWriteTimeNotes(message, dateFormatter.formatTime),
        unsentNote,
      ].map((note, index) => (
        <WarningNote key={index} text={note} style={styles.note} />
      ))}
      {!status?.failure && (
        <View style={styles.footer}>
          {message.expiryDays ? (
            <View
              accessible
              role="img"
              aria-label={t('expiry.mark', { count: message.expiryDays })}
              style={styles.expiryMark}
            >
              <Timer size={12} color={colors.textSecondary} />
              <AppText {...TEXT_PROPS}>
                {t('expiry.shortDays', { expiryDays: message.expiryDays })}
              </AppText>
            </View>
          ) : null}
          <AppText {...TEXT_PROPS} aria-hidden>
            {dateFormatter.formatTime(message.sentAt)}
          </AppText>
          {renderMark()}
          {receiptCounts !== null && (
            <AppText {...TEXT_PROPS}>{receiptCounts}</AppText>
          )}
          {hasOutOfDateMark && (
            <View aria-hidden style={styles.outOfDateMark}>
              <GAP_ICON size={11} color={tones.warning.text} />
              <AppText {...TEXT_PROPS}>{t('gaps.outOfDate')}</AppText>
            </View>
          )}
        </View>
      )}
      {status && (status.failure !== null || status.notDeliveredCount > 0) && (
        <FailurePrompt message={message} status={status} handlers={handlers} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { maxWidth: '100%', marginTop: 3, paddingHorizontal: spacing.xs },
  footer: {
    minHeight: 15,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
    marginTop: 3,
    paddingHorizontal: spacing.xs,
  },
  expiryMark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    marginEnd: 2,
  },
  outOfDateMark: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  readers: { flexDirection: 'row', paddingStart: 4 },
  reader: { marginStart: -4 },
});
