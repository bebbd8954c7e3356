import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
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
import { CaseCopyNotice } from '../cases/CaseCopyNotice';
import { CaseStatusPill } from '../cases/CaseStatusPill';
import { describeCaseOwner } from '../cases/describeCaseOwner';
import { useCaseName, useCaseView } from '../cases/useCaseView';
import { ForwardLabel } from '../forwarding/ForwardLabel';
import { WarningNote } from '../message/WarningNote';
import { prependWriteTime } from '../message/writeTime';
import { getContentText } from '../payloads/payloadText';
import { usePayloadViews } from '../payloads/usePayloadViews';

interface LabelledTextProps {
  label: string;
  text: string;
  /** Shown between `label` and `text`. */
  children?: ReactNode;
}

function LabelledText({ label, text, children }: LabelledTextProps) {
  return (
    <View>
      <AppText variant="sectionLabel" tone="secondary">
        {label}
      </AppText>
      {children}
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
  const { ownerText, isOutOfDate, reply } = useLiveQuery(
    session => {
      const ref = { conversationId, caseId };
      const message = findLatestReply(session, ref);
      const shownMessages = [
        session.cases.findCaseMessage(ref),
        message,
      ].flatMap(shown => shown ?? []);
      return {
        ownerText: describeCaseOwner(session, ref),
        isOutOfDate:
          session.gaps.isStateOutOfDate(ref) ||
          shownMessages.some(session.gaps.isEntryOutOfDate),
        reply: message && {
          origin: message.forwardedFrom,
          sharerName:
            message.sharedBy && session.names.getPersonName(message.sharedBy),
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
      {reply && (
        <LabelledText label={reply.label} text={reply.text}>
          {reply.sharerName ? (
            <WarningNote
              text={t('pinnedMessages.sharedBy', { name: reply.sharerName })}
            />
          ) : null}
          {reply.origin && <ForwardLabel origin={reply.origin} />}
        </LabelledText>
      )}
      {caseMessage?.sharedBy !== undefined && (
        <CaseCopyNotice sharedBy={caseMessage.sharedBy} />
      )}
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
