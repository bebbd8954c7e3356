import { trimInput } from '@wardline/protocol';
import {
  MAX_TASK_NOTE_LENGTH,
  taskNoteSchema,
} from '@wardline/protocol/payloads/tasks';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ThreadLabel } from '../components/cases/ThreadLabel';
import { CardHeading } from '../components/message/CardHeading';
import { TaskWarnings } from '../components/tasks/TaskFacts';
import { TaskSettings } from '../components/tasks/TaskSettings';
import { TaskStatusPill } from '../components/tasks/TaskStatusPill';
import { TaskSteps } from '../components/tasks/TaskSteps';
import { useTaskView } from '../components/tasks/useTaskView';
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
  const { tasks, taskSharing, userId } = useSession();
  const requestConfirmation = useConfirmation();
  const view = useTaskView(ref);
  const [note, setNote] = useState('');
  const hasNote = trimInput(note) !== '';
  const isNoteValid = taskNoteSchema.safeParse(note).success;
  useDiscardGuard(
    hasNote && !!view,
    t('tasks.noteDiscardConfirmation', { returnObjects: true }),
  );

  const pageProps = {
    background: 'grouped',
    headerTitle: t('tasks.task'),
    onBack: navigation.goBack,
    testID: 'task-screen',
  } as const;
  if (!view) {
    return (
      <FormPage {...pageProps}>
        <EmptyState
          icon={ListChecks}
          title={t('tasks.missingTitle')}
          body={t('tasks.missingBody')}
        />
      </FormPage>
    );
  }
  const { task, isOpen, canWrite } = view;

  const closeTask = (saveChange: typeof tasks.completeTask) =>
    saveOrShowError(() => {
      saveChange(ref, note);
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
      onPress={() => saveOrShowError(() => tasks.reopenTask(ref))}
    />
  );

  return (
    <FormPage {...pageProps} footer={canWrite && footerButton}>
      {task.caseId !== null && (
        <ThreadLabel conversationId={ref.conversationId} caseId={task.caseId} />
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
            onPress={() => saveOrShowError(() => taskSharing.confirmTask(ref))}
          />
        )}
        {view.canTake && (
          <Button
            variant="inverted"
            size="medium"
            label={t('tasks.takeTask')}
            onPress={() => saveOrShowError(() => tasks.assignTask(ref, userId))}
          />
        )}
      </Card>
      {((isOpen && canWrite) || hasNote) && (
        <TextField
          label={t('tasks.note')}
          hint={t('tasks.noteHint')}
          error={isOpen ? null : t('tasks.unusedNote')}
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
