import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { showTimeline } from '../../navigation/routes/showConversation';
import { Button, Card, Row, Sheet } from '../../ui';
import { AssigneeField } from './AssigneeField';
import { DueTimeField } from './DueTimeField';
import type { TaskView } from './useTaskView';

type TaskEdit = { assigneeId: string | null } | { dueAt: number | null };

/** A task's owner and due time, each changed in a sheet, and the link to its message. */
export function TaskSettings({ view }: { view: TaskView }) {
  const { task, ownerId, isOpen, canWrite } = view;
  const { conversationId, caseId, messageId, content } = task;
  const { tasks } = useSession();
  const navigation = useMainNavigation();
  const [edit, setEdit] = useState<TaskEdit | null>(null);
  const isEditable = isOpen && canWrite;

  function saveEdit(values: TaskEdit): void {
    setEdit(null);
    saveOrShowError(() =>
      'dueAt' in values
        ? tasks.rescheduleTask(task, values.dueAt)
        : tasks.assignTask(task, values.assigneeId),
    );
  }

  return (
    <>
      <Card hasMargin={false}>
        <Row
          icon={UserRound}
          iconColor="blue"
          title={t('tasks.owner')}
          subtitle={view.ownerText}
          onPress={
            isEditable ? () => setEdit({ assigneeId: ownerId }) : undefined
          }
        />
        <Row
          icon={Clock}
          iconColor="amber"
          title={t('tasks.dueTime')}
          subtitle={view.dueText ?? t('tasks.noDueTime')}
          onPress={
            isEditable ? () => setEdit({ dueAt: content.dueAt }) : undefined
          }
        />
        <Row
          icon={MessageCircle}
          iconColor="teal"
          title={t('tasks.showInChat')}
          subtitle={view.chatTitle}
          onPress={() =>
            showTimeline(navigation, {
              conversationId,
              caseId,
              messageId,
            })
          }
        />
      </Card>
      <Sheet
        isOpen={isEditable && edit !== null}
        onClose={() => setEdit(null)}
        label={edit && 'dueAt' in edit ? t('tasks.dueTime') : t('tasks.owner')}
        isPadded
      >
        {edit && (
          <>
            {'dueAt' in edit ? (
              <DueTimeField
                dueAt={edit.dueAt}
                onChange={dueAt => setEdit({ dueAt })}
              />
            ) : (
              <AssigneeField
                conversationId={conversationId}
                assigneeId={edit.assigneeId}
                onSelect={assigneeId => setEdit({ assigneeId })}
              />
            )}
            <Button label={t('common.save')} onPress={() => saveEdit(edit)} />
          </>
        )}
      </Sheet>
    </>
  );
}
