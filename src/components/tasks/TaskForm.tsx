import { trimInput } from '@wardline/protocol';
import {
  MAX_TASK_TEXT_LENGTH,
  type TaskFields,
  taskSchema,
} from '@wardline/protocol/payloads/tasks';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import { TextField } from '../../ui';
import { ThreadLabel } from '../cases/ThreadLabel';
import type { ContentFormProps } from '../payloads/contentForm';
import { SendFormPage } from '../sendForm/SendFormPage';
import { useSendForm } from '../sendForm/useSendForm';
import { AssigneeField } from './AssigneeField';
import { DueTimeField } from './DueTimeField';

export function TaskForm({ timeline, onBack }: ContentFormProps) {
  const { conversationId, caseId } = timeline;
  const { tasks, userId } = useSession();
  const navigation = useMainNavigation();
  const previousRoute = navigation.getState().routes.at(-2);
  const isPersonal = conversationId === NOTES_CONVERSATION_ID;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { form, values, updateValues, submitForm } = useSendForm<TaskFields>({
    timeline,
    formName: 'task',
    initialValues: {
      text: '',
      assigneeId: isPersonal ? userId : null,
      dueAt: null,
    },
    onDidSend:
      previousRoute?.name === 'Tasks'
        ? () => navigation.popTo('Tasks', { filter: 'all' })
        : undefined,
    listTexts: ({ text }) => [text],
    discardConfirmation: t('tasks.form.discardConfirmation', {
      returnObjects: true,
    }),
  });
  const text = trimInput(values.text);
  const task = taskSchema.safeParse({ ...values, text }).data;

  function submitTask(): void {
    setHasSubmitted(true);
    if (task) {
      submitForm(sendOptions => tasks.sendTask(timeline, task, sendOptions));
    }
  }

  return (
    <SendFormPage
      headerTitle={t('tasks.form.title')}
      onBack={onBack}
      form={form}
      validationError={hasSubmitted && !task && t('caseForm.checkFields')}
      submitAction={{ label: t('tasks.form.submit'), onPress: submitTask }}
    >
      {caseId !== null && (
        <ThreadLabel conversationId={conversationId} caseId={caseId} />
      )}
      <TextField
        label={t('tasks.form.text')}
        error={hasSubmitted && !text ? t('tasks.form.textRequired') : null}
        characterLimit={MAX_TASK_TEXT_LENGTH}
        multiline
        value={values.text}
        onChangeText={newText => updateValues({ text: newText })}
        inputStyle={styles.textInput}
      />
      {!isPersonal && (
        <AssigneeField
          conversationId={conversationId}
          assigneeId={values.assigneeId}
          onSelect={assigneeId => updateValues({ assigneeId })}
        />
      )}
      <DueTimeField
        dueAt={values.dueAt}
        onChange={dueAt => updateValues({ dueAt })}
      />
    </SendFormPage>
  );
}

const styles = StyleSheet.create({ textInput: { minHeight: 72 } });
