import {
  MAX_TEXT_LENGTH,
  messageTextSchema,
  trimInput,
} from '@wardline/protocol';
import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { listCaseActions } from '../../services/features/cases/caseView';
import { assertDefined } from '../../services/infrastructure/runtime/errors';
import { TextField } from '../../ui';
import type { ContentFormProps } from '../payloads/contentForm';
import { SendFormPage } from '../sendForm/SendFormPage';
import { useSendForm } from '../sendForm/useSendForm';
import { ThreadLabel } from './ThreadLabel';

export function ConclusionForm({ timeline, onBack }: ContentFormProps) {
  const { conversationId } = timeline;
  const caseId = assertDefined(timeline.caseId, 'timeline.caseId');
  const { composer } = useSession();
  const {
    form,
    values: { text },
    updateValues,
    submitForm,
  } = useSendForm({
    timeline,
    formName: 'conclusion',
    initialValues: { text: '' },
    listTexts: values => [values.text],
    discardConfirmation: t('cases.resolution.discardConfirmation', {
      returnObjects: true,
    }),
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const canResolve = useLiveQuery(
    session =>
      listCaseActions(session, { conversationId, caseId }).includes('resolve'),
    [caseId, conversationId],
  );
  const hasInput = trimInput(text) !== '';
  const isValid = messageTextSchema.safeParse(text).success;
  const fieldError = hasInput
    ? t('common.tooLong', { limit: MAX_TEXT_LENGTH })
    : t('cases.resolution.required');

  function submitConclusion(): void {
    setHasSubmitted(true);
    if (isValid) {
      submitForm(sendOptions =>
        composer.sendContent(
          timeline,
          { kind: 'conclusion', text },
          sendOptions,
        ),
      );
    }
  }

  return (
    <SendFormPage
      headerTitle={t('cases.actions.resolve')}
      onBack={onBack}
      form={form}
      validationError={
        !canResolve && !form.isSending && t('cases.resolution.notAllowed')
      }
      submitAction={{
        label: t('cases.actions.resolve'),
        isDisabled: !canResolve,
        onPress: submitConclusion,
      }}
    >
      <ThreadLabel conversationId={conversationId} caseId={caseId} />
      <TextField
        label={t('cases.conclusion')}
        hint={t('cases.resolution.hint')}
        error={!isValid && (hasInput || hasSubmitted) ? fieldError : null}
        multiline
        autoFocus
        value={text}
        onChangeText={newText => updateValues({ text: newText })}
      />
    </SendFormPage>
  );
}
