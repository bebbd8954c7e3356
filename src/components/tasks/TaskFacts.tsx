import { t } from '../../i18n';
import { isolateName } from '../../text/textDirection';
import { AppText } from '../../ui';
import { WarningNote } from '../message/WarningNote';
import type { TaskView } from './useTaskView';

/** "Due 14:05 · Bob Osei" */
export function TaskFacts({ view }: { view: TaskView }) {
  const { dueText: time, isOverdue, ownerText } = view;
  return (
    <AppText variant="subtitle" tone="secondary">
      {time !== null && (
        <>
          <AppText
            variant="subtitle"
            weight="700"
            tone={isOverdue ? 'danger' : 'secondary'}
          >
            {t(isOverdue ? 'tasks.overdueSince' : 'tasks.due', { time })}
          </AppText>
          {' · '}
        </>
      )}
      {isolateName(ownerText)}
    </AppText>
  );
}

/** For a task outside its timeline, where no bubble has these marks. */
export function TaskWarnings({ view }: { view: TaskView }) {
  return [
    view.isCaseDeleted && t('tasks.caseDeleted'),
    view.isOutOfDate && t('gaps.outOfDate'),
    view.sharerName && t('pinnedMessages.sharedBy', { name: view.sharerName }),
    view.unsentText,
  ].map(text => text && <WarningNote key={text} text={text} />);
}
