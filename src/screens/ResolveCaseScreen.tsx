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
import { t } from '../i18n';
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
    discardConfirmation: t('cases.resolution.discardConfirmation', {
      returnObjects: true,
    }),
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const canResolve = useLiveQuery(
    session => listCaseActions(session, caseRef).includes('resolve'),
    [caseRef],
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
          caseRef,
          { kind: 'conclusion', text },
          sendOptions,
        ),
      );
    }
  }

  return (
    <SendFormPage
      headerTitle={t('cases.actions.resolve')}
      onBack={navigation.goBack}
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
      <ThreadLabel {...caseRef} />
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
