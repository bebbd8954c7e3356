import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { StyleSheet } from 'react-native';
import { HandoverActions } from '../components/handovers/HandoverActions';
import { HandoverOverview } from '../components/handovers/HandoverOverview';
import { HandoverSectionCard } from '../components/handovers/HandoverSectionCard';
import { WarningNote } from '../components/message/WarningNote';
import { listWriteTimeNotes } from '../components/message/writeTime';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useStartOfToday } from '../hooks/useStartOfToday';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { getHandoverSections } from '../services/features/handovers/handoverSections';
import { getTimelineId } from '../services/messaging/model/refs';
import { spacing } from '../theme';
import {
  AppText,
  Card,
  EmptyState,
  Screen,
  StackHeader,
  VirtualList,
} from '../ui';

export function HandoverScreen({
  navigation,
  route: { params: ref },
}: MainScreenProps<'Handover'>) {
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const { batch, parts, isOutOfDate } = useLiveQuery(
    session => {
      const messages = session.handovers.findBatch(ref);
      return {
        batch: messages,
        parts: messages?.map(part => getHandoverSections(session, part)) ?? [],
        isOutOfDate: messages?.some(session.gaps.isEntryOutOfDate),
      };
    },
    [ref],
  );
  const missingItemCount = parts.reduce(
    (sum, part) => sum + part.missingItemCount,
    0,
  );
  const formatTime = (timeMs: number) =>
    dateFormatter.formatDateTime(timeMs, startOfTodayMs);

  return (
    <Screen background="grouped" testID="handover-screen">
      <StackHeader title={t('handovers.handover')} onBack={navigation.goBack} />
      {batch ? (
        <>
          <VirtualList
            data={parts.flatMap(part => part.sections)}
            keyExtractor={getTimelineId}
            renderItem={({ item }) => <HandoverSectionCard {...item} />}
            ListHeaderComponent={
              <Card isPadded style={styles.overview}>
                <HandoverOverview batch={batch} />
                <AppText variant="caption" tone="secondary">
                  {t('handovers.sentAt', { time: formatTime(batch[0].sentAt) })}
                </AppText>
                {[
                  ...listWriteTimeNotes(batch[0], formatTime),
                  isOutOfDate && t('gaps.outOfDate'),
                  missingItemCount > 0 &&
                    t('handovers.missingItems', { count: missingItemCount }),
                ].map(text => text && <WarningNote key={text} text={text} />)}
              </Card>
            }
          />
          <HandoverActions batch={batch} />
        </>
      ) : (
        <EmptyState
          icon={ArrowRightLeft}
          title={t('handovers.missingTitle')}
          body={t('tasks.missingBody')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 6, marginBottom: spacing.md },
});
