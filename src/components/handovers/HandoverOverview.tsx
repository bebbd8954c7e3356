import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import type { HandoverBatch } from '../../services/features/handovers/handoverIndex';
import { AppText, StatusPill } from '../../ui';
import { SearchableText } from '../highlighting/SearchableText';
import { CardHeading } from '../message/CardHeading';
import { useIsActionQueued } from '../message/useIsActionQueued';
import { WarningNote } from '../message/WarningNote';
import { describeItems } from './describeItems';

const TONES = {
  pending: 'warning',
  accepted: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
} as const;

interface HandoverOverviewProps {
  batch: HandoverBatch;
  accessibilityProps?: ViewProps;
}

/** The parties, note and status. A queued closure has not moved any responsibility, so the status stays pending. */
export function HandoverOverview({
  batch,
  accessibilityProps,
}: HandoverOverviewProps) {
  const [handover] = batch;
  const { senderId, content } = handover;
  const { recipientId } = content;
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const isClosureQueued = useIsActionQueued(handover, 'close_handover');
  const closure = isClosureQueued ? undefined : content.closure;
  const status = closure?.outcome ?? 'pending';
  const parties = useLiveQuery(
    ({ names }) => ({
      sender: names.getPersonName(senderId),
      recipient: names.getPersonName(recipientId),
    }),
    [recipientId, senderId],
  );
  // A correction changes the note in one conversation only.
  const notes = new Set(batch.map(part => part.content.note).filter(Boolean));
  return (
    <View style={styles.lines}>
      <CardHeading icon={ArrowRightLeft} label={t('handovers.handover')}>
        <StatusPill
          tone={TONES[status]}
          label={t(`handovers.statuses.${status}`)}
        />
      </CardHeading>
      <View {...accessibilityProps}>
        <AppText variant="headline">
          {describeItems(...batch.map(part => part.content))}
        </AppText>
      </View>
      <AppText variant="subtitle" weight="600" tone="secondary">
        {t('handovers.parties', parties)}
      </AppText>
      {Array.from(notes, note => (
        <SearchableText key={note} text={note} />
      ))}
      <AppText variant="subtitle" tone="secondary">
        {closure
          ? t(`handovers.explanations.${closure.outcome}`, {
              ...parties,
              time: dateFormatter.formatDateTime(
                closure.sentAt,
                startOfTodayMs,
              ),
            })
          : t('handovers.explanations.pending', parties)}
      </AppText>
      {closure?.note ? <SearchableText text={closure.note} /> : null}
      {isClosureQueued && <WarningNote text={t('handovers.unsentClosure')} />}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: 6 } });
