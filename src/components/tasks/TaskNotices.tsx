import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { showTimeline } from '../../navigation/routes/showConversation';
import { findCaseName } from '../../services/features/cases/caseName';
import { getTimelineId } from '../../services/messaging/model/refs';
import type { Notice } from '../../services/messaging/model/types';
import { formatShortCaseLabel } from '../caseLabels/caseLabel';
import { describeNotice } from '../message/describeNotice';
import { formatPreviewLine } from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { NoticeCard } from './NoticeCard';

const MAX_NOTICE_COUNT = 3;

/** The user's responsibilities are not what the user last chose. */
const isWarning = (notice: Notice) =>
  notice.kind === 'action_dropped' ||
  notice.kind === 'handover_incomplete' ||
  (notice.kind === 'handover_closed' && notice.outcome === 'declined');

/** The unread changes to the user's tasks, cases and handovers, warnings first. Dismissing one shows the next. */
export function TaskNotices({ hasWarningsOnly = false }) {
  const navigation = useMainNavigation();
  const views = usePayloadViews();
  const { notices } = useSession().tasks;
  const cards = useLiveQuery(
    session =>
      session.tasks.notices
        .listUnreadNotices()
        .filter(entry => !hasWarningsOnly || isWarning(entry.notice))
        .reverse()
        .sort(
          (left, right) =>
            Number(isWarning(right.notice)) - Number(isWarning(left.notice)),
        )
        .slice(0, MAX_NOTICE_COUNT)
        .map(entry => {
          const { conversationId, notice } = entry;
          const caseName = findCaseName(session, entry);
          const isDropped = notice.kind === 'action_dropped';
          const task =
            isDropped &&
            session.tasks.findTask({
              conversationId,
              messageId: notice.targetMessageId,
            });
          const subject = [
            caseName
              ? formatShortCaseLabel(caseName)
              : session.names.getConversationTitle(conversationId),
            task && formatPreviewLine(task.content.text),
          ];
          return {
            entry,
            title: describeNotice(entry, session, views),
            text: [
              isDropped && views[`dropReason:${notice.reason}`](),
              subject.filter(Boolean).join(' · '),
            ]
              .filter(Boolean)
              .join('\n'),
          };
        }),
    [hasWarningsOnly, views],
  );
  return cards.map(({ entry, ...texts }) => (
    <NoticeCard
      key={`${getTimelineId(entry)}/${entry.index}`}
      {...texts}
      tone={isWarning(entry.notice) ? 'warning' : 'accent'}
      icon={isWarning(entry.notice) ? TriangleAlert : Info}
      onPress={() =>
        showTimeline(navigation, {
          conversationId: entry.conversationId,
          caseId: entry.caseId,
        })
      }
      onDismiss={() => saveOrShowError(() => notices.dismissNotice(entry))}
    />
  ));
}
