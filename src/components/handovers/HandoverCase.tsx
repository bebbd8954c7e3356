import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import { showTimeline } from '../../navigation/routes/showConversation';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { findLatestReply } from '../../services/features/handovers/handoverSections';
import { pressScales, sizes, spacing, useTheme } from '../../theme';
import { AppText, PressableScale } from '../../ui';
import { formatShortCaseLabel } from '../caseLabels/caseLabel';
import { CaseStatusPill } from '../cases/CaseStatusPill';
import { useCaseName, useCaseView } from '../cases/useCaseView';
import { WarningNote } from '../message/WarningNote';
import { prependWriteTime } from '../message/writeTime';
import { getContentText } from '../payloads/payloadText';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { describeCaseOwner } from '../cases/describeCaseOwner';

function LabelledText({ label, text }: { label: string; text: string }) {
  return (
    <View>
      <AppText variant="sectionLabel" tone="secondary">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

/** A patient's current recommendation and latest reply. Neither is truncated. */
export function HandoverCase({
  isIncluded,
  ...caseRef
}: CaseRef & { isIncluded: boolean }) {
  const { conversationId, caseId } = caseRef;
  const { colors } = useTheme();
  const views = usePayloadViews();
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const navigation = useMainNavigation();
  const caseName = useCaseName(caseRef);
  const { status, caseMessage } = useCaseView(caseRef);
  const { ownerText, isOutOfDate, sharerName, reply } = useLiveQuery(
    session => {
      const ref = { conversationId, caseId };
      const message = findLatestReply(session, ref);
      const shownMessages = [
        session.cases.findCaseMessage(ref),
        message,
      ].flatMap(shown => shown ?? []);
      const sharerId = shownMessages.find(shown => shown.sharedBy)?.sharedBy;
      return {
        ownerText: describeCaseOwner(session, ref),
        isOutOfDate:
          session.gaps.isStateOutOfDate(ref) ||
          shownMessages.some(session.gaps.isEntryOutOfDate),
        sharerName: sharerId && session.names.getPersonName(sharerId),
        reply: message && {
          label: t('handovers.latestReply', {
            name: session.names.getPersonName(message.senderId),
            time: dateFormatter.formatDateTime(message.sentAt, startOfTodayMs),
          }),
          text: prependWriteTime(
            message,
            getContentText(views, message.content.kind).getPreview(
              message.content,
            ),
          ),
        },
      };
    },
    [caseId, conversationId, dateFormatter, startOfTodayMs, views],
  );
  return (
    <>
      <PressableScale
        role="button"
        pressedScale={pressScales.card}
        onPress={() => showTimeline(navigation, caseRef)}
        style={styles.heading}
      >
        <View style={styles.fill}>
          <AppText variant="headline">{formatShortCaseLabel(caseName)}</AppText>
          <AppText variant="subtitle" tone="secondary">
            {isIncluded
              ? ownerText
              : `${t('handovers.tasksOnly')} · ${ownerText}`}
          </AppText>
        </View>
        {status === 'resolved' && <CaseStatusPill status={status} />}
        <ChevronRight size={18} color={colors.iconMuted} />
      </PressableScale>
      {isOutOfDate && <WarningNote text={t('gaps.outOfDate')} />}
      <LabelledText
        label={t('cases.fields.recommendation')}
        text={
          caseMessage
            ? caseMessage.content.details.recommendation ||
              t('handovers.noRecommendation')
            : t('handovers.cardUnavailable')
        }
      />
      {reply && <LabelledText {...reply} />}
      {sharerName ? (
        <WarningNote
          text={t('pinnedMessages.sharedBy', { name: sharerName })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fill: { flex: 1 },
});
