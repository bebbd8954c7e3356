import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { findLatestReply } from '../../services/features/handovers/handoverSections';
import { spacing } from '../../theme';
import { AppText, StatusPill } from '../../ui';
import { OutOfDateMark } from '../gaps/OutOfDateMark';
import { prependWriteTime } from '../message/writeTime';
import {
  formatPreviewLine,
  formatPreviewWithSender,
  getMessagePreview,
} from '../payloads/messagePreview';
import type { PayloadTexts } from '../payloads/payloadText';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { CaseListCard } from './CaseListCard';
import { CaseStatusPill } from './CaseStatusPill';
import { CaseTags } from './CaseTags';
import { describeCaseOwner } from './describeCaseOwner';
import { ThreadBadges } from './ThreadBadges';
import { useCaseUnreadCounts, useCaseView } from './useCaseView';

/** Null without a reply, and when the latest one is the current conclusion, which has its own line. */
function describeLatestReply(
  session: ScreenSession,
  texts: PayloadTexts,
  ref: CaseRef,
): string | null {
  const { cases, names, userId } = session;
  const reply = findLatestReply(session, ref);
  if (!reply || reply.messageId === cases.getCase(ref)?.conclusionMessageId) {
    return null;
  }
  return formatPreviewWithSender(
    reply.senderId === userId
      ? t('names.you')
      : names.getPersonName(reply.senderId),
    prependWriteTime(reply, getMessagePreview(texts, reply)),
  );
}

/** A confirmed status says nothing about the details or the latest reply. */
function isRowOutOfDate(session: ScreenSession, ref: CaseRef): boolean {
  const { cases, gaps } = session;
  return (
    gaps.isStateOutOfDate(ref) ||
    [cases.findCaseMessage(ref), findLatestReply(session, ref)].some(
      message => !!message && gaps.isEntryOutOfDate(message),
    )
  );
}

export const CaseLibraryRow = memo(function CaseLibraryRow({
  startOfTodayMs,
  ...caseRef
}: CaseRef & { startOfTodayMs: number }) {
  const { conversationId, caseId } = caseRef;
  const views = usePayloadViews();
  const navigation = useMainNavigation();
  const dateFormatter = useDateFormatter();
  const view = useCaseView(caseRef);
  const { status, title, caseMessage, conclusion, lastActivityAt } = view;
  const isOutOfDate = useLiveQuery(
    session => isRowOutOfDate(session, { conversationId, caseId }),
    [caseId, conversationId],
  );
  const counts = useCaseUnreadCounts(caseRef);
  const { chatTitle, latestReply, ownerText, openTaskCount } = useLiveQuery(
    session => {
      const ref = { conversationId, caseId };
      return {
        chatTitle: session.names.getConversationTitle(conversationId),
        ownerText: describeCaseOwner(session, ref),
        openTaskCount: session.tasks.countOpenTasks(ref),
        latestReply: describeLatestReply(session, views, ref),
      };
    },
    [caseId, conversationId, views],
  );
  const details = caseMessage?.content.details;
  const summary =
    conclusion?.text ||
    (!latestReply && (details?.question || details?.situation));
  return (
    <CaseListCard
      onPress={() => navigation.navigate('Conversation', caseRef)}
      testID="case-library-row"
    >
      <View style={styles.line}>
        <AppText variant="chatTitle" numberOfLines={2} style={styles.fill}>
          {title}
        </AppText>
        {caseMessage?.edit && caseMessage.isUnread && (
          <StatusPill
            icon={Pencil}
            tone="warning"
            label={t('notifications.corrected')}
          />
        )}
        <ThreadBadges {...counts} />
      </View>
      <AppText
        variant="subtitle"
        weight="600"
        tone="secondary"
        numberOfLines={1}
      >
        {[
          caseMessage?.content.isSecondOpinion && t('cases.secondOpinion'),
          view.patientReference,
          chatTitle,
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      {summary ? (
        <AppText variant="secondary" numberOfLines={2}>
          {formatPreviewLine(summary)}
        </AppText>
      ) : null}
      {latestReply ? (
        <AppText variant="secondary" numberOfLines={2}>
          {latestReply}
        </AppText>
      ) : null}
      <CaseTags tags={details?.tags} numberOfLines={1} />
      <View style={styles.line}>
        <View style={[styles.line, styles.fill, styles.wrapping]}>
          <CaseStatusPill status={status} />
          {openTaskCount > 0 && (
            <StatusPill
              icon={ListChecks}
              label={t('cases.library.openTaskCount', { count: openTaskCount })}
            />
          )}
          <AppText variant="caption" weight="600" tone="secondary">
            {ownerText}
          </AppText>
        </View>
        <AppText variant="caption" tone="secondary">
          {dateFormatter.formatListTime(lastActivityAt, startOfTodayMs)}
        </AppText>
      </View>
      {isOutOfDate && <OutOfDateMark />}
    </CaseListCard>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
});
