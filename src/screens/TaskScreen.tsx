import {
  MAX_TASK_NOTE_LENGTH,
  taskNoteSchema,
} from '@wardline/protocol/payloads/tasks';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet } from 'react-native';
import { ThreadLabel } from '../components/cases/ThreadLabel';
import { CardHeading } from '../components/message/CardHeading';
import { TaskWarnings } from '../components/tasks/TaskFacts';
import { TaskSettings } from '../components/tasks/TaskSettings';
import { TaskStatusPill } from '../components/tasks/TaskStatusPill';
import { TaskSteps } from '../components/tasks/TaskSteps';
import { useNoteDraft } from '../components/tasks/useNoteDraft';
import { type TaskView, useTaskView } from '../components/tasks/useTaskView';
import { saveOrShowError } from '../hooks/errorToasts';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  FormPage,
  TextField,
  useConfirmation,
} from '../ui';

export function TaskScreen({
  navigation,
  route: { params: ref },
}: MainScreenProps<'Task'>) {
  const view = useTaskView(ref);
  return view ? (
    <TaskDetails view={view} onBack={navigation.goBack} />
  ) : (
    <FormPage {...getPageProps(navigation.goBack)}>
      <EmptyState
        icon={ListChecks}
        title={t('tasks.missingTitle')}
        body={t('tasks.missingBody')}
      />
    </FormPage>
  );
}

function getPageProps(onBack: () => void) {
  return {
    background: 'grouped',
    headerTitle: t('tasks.task'),
    onBack,
    testID: 'task-screen',
  } as const;
}

function TaskDetails({ view, onBack }: { view: TaskView; onBack: () => void }) {
  const { task, isOpen, canWrite } = view;
  const { tasks, taskSharing, userId } = useSession();
  const requestConfirmation = useConfirmation();
  const { note, hasNote, saveErrorText, setNote } = useNoteDraft(
    'taskNote',
    task,
  );
  const isNoteValid = taskNoteSchema.safeParse(note).success;
  useDiscardGuard(
    hasNote,
    t('tasks.noteDiscardConfirmation', { returnObjects: true }),
    () => setNote(''),
  );

  const closeTask = (saveChange: typeof tasks.completeTask) =>
    saveOrShowError(() => {
      saveChange(task, note);
      setNote('');
    });

  async function cancelTask(): Promise<void> {
    if (
      await requestConfirmation({
        ...t('tasks.cancelConfirmation', { returnObjects: true }),
        isDestructive: true,
      })
    ) {
      closeTask(tasks.cancelTask);
    }
  }

  const footerButton = isOpen ? (
    <Button
      label={t('tasks.complete')}
      isDisabled={!isNoteValid}
      onPress={() => closeTask(tasks.completeTask)}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('tasks.reopen')}
      onPress={() => saveOrShowError(() => tasks.reopenTask(task))}
    />
  );

  return (
    <FormPage {...getPageProps(onBack)} footer={canWrite && footerButton}>
      {task.caseId !== null && (
        <ThreadLabel
          conversationId={task.conversationId}
          caseId={task.caseId}
        />
      )}
      <Card isPadded hasMargin={false} style={styles.card}>
        <CardHeading icon={ListChecks} label={t('tasks.task')}>
          <TaskStatusPill view={view} />
        </CardHeading>
        <AppText variant="headline">{task.content.text}</AppText>
        <TaskWarnings view={view} />
        <TaskSteps task={task} />
        {view.isOutOfDate && canWrite && (
          <Button
            variant="secondary"
            size="medium"
            label={t('tasks.confirm')}
            onPress={() => saveOrShowError(() => taskSharing.confirmTask(task))}
          />
        )}
        {view.canTake && (
          <Button
            variant="inverted"
            size="medium"
            label={t('tasks.takeTask')}
            onPress={() =>
              saveOrShowError(() => tasks.assignTask(task, userId))
            }
          />
        )}
      </Card>
      {((isOpen && canWrite) || hasNote) && (
        <TextField
          label={t('tasks.note')}
          hint={t('tasks.noteHint')}
          error={isOpen ? saveErrorText : t('tasks.unusedNote')}
          characterLimit={MAX_TASK_NOTE_LENGTH}
          multiline
          value={note}
          onChangeText={setNote}
          inputStyle={styles.noteInput}
        />
      )}
      <TaskSettings view={view} />
      {isOpen && canWrite && (
        <Button
          variant="dangerSecondary"
          label={t('tasks.cancel')}
          isDisabled={!isNoteValid}
          onPress={cancelTask}
        />
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  noteInput: { minHeight: 0 },
});
