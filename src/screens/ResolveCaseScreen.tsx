import {
  MAX_TEXT_LENGTH,
  messageTextSchema,
  trimInput,
} from '@wardline/protocol';
import { useState } from 'react';
import { ThreadLabel } from '../components/cases/ThreadLabel';
import { SendFormPage } from '../components/composer/SendFormPage';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSendForm } from '../hooks/useSendForm';
import { useSession } from '../hooks/useServices';
import { caseFormText, caseText, resolveCaseText } from '../i18n/cases';
import type { MainScreenProps } from '../navigation/types';
import { listCaseActions } from '../services/features/cases/caseView';
import { TextField } from '../ui';

export function ResolveCaseScreen({
  navigation,
  route: { params: caseRef },
}: MainScreenProps<'ResolveCase'>) {
  const { composer } = useSession();
  const {
    form,
    values: { text },
    updateValues,
    submitForm,
  } = useSendForm({
    timeline: caseRef,
    formName: 'conclusion',
    initialValues: { text: '' },
    listTexts: values => [values.text],
    discardConfirmation: resolveCaseText.discardConfirmation,
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const canResolve = useLiveQuery(
    session => listCaseActions(session, caseRef).includes('resolve'),
    [caseRef],
  );
  const hasInput = trimInput(text) !== '';
  const isValid = messageTextSchema.safeParse(text).success;
  const fieldError = hasInput
    ? caseFormText.formatTooLong(MAX_TEXT_LENGTH)
    : resolveCaseText.required;

  function submitConclusion(): void {
    setHasSubmitted(true);
    if (isValid) {
      submitForm(sendOptions =>
        composer.sendContent(
          caseRef,
          { kind: 'conclusion', text },
          sendOptions,
        ),
      );
    }
  }

  return (
    <SendFormPage
      headerTitle={caseText.actions.resolve}
      onBack={navigation.goBack}
      form={form}
      validationError={
        !canResolve && !form.isSending && resolveCaseText.notAllowed
      }
      submitAction={{
        label: caseText.actions.resolve,
        isDisabled: !canResolve,
        onPress: submitConclusion,
      }}
    >
      <ThreadLabel {...caseRef} />
      <TextField
        label={caseText.conclusion}
        hint={resolveCaseText.hint}
        error={!isValid && (hasInput || hasSubmitted) ? fieldError : null}
        multiline
        autoFocus
        value={text}
        onChangeText={newText => updateValues({ text: newText })}
      />
    </SendFormPage>
  );
}
