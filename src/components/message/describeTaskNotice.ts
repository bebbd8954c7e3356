import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import type { NoticeTypes } from '../../services/messaging/model/types';
import { formatPreviewLine } from '../payloads/messagePreview';

export function describeTaskNotice(
  notice: NoticeTypes['tasks' | 'handovers'],
  { userId, names, tasks }: ScreenSession,
): string {
  const actor = names.getPersonName(notice.actorId);
  switch (notice.kind) {
    case 'task_changed': {
      const task = tasks.findTask(notice.target);
      return t(`tasks.notices.${notice.event}`, {
        actor,
        text: task
          ? formatPreviewLine(task.content.text)
          : t('tasks.notices.deletedText'),
      });
    }
    case 'task_deleted':
      return t('tasks.notices.deleted', { actor });
    case 'case_taken':
      return notice.actorId === userId
        ? t('handovers.notices.case_taken.byYou')
        : t('handovers.notices.case_taken.byOther', { actor });
    case 'handover_closed':
      return t(`handovers.notices.${notice.outcome}`, { actor });
    case 'handover_incomplete':
      return t('handovers.notices.incomplete', { count: notice.itemCount });
  }
}
