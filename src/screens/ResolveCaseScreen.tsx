import {
  MAX_TEXT_LENGTH,
  messageTextSchema,
  trimInput,
} from '@wardline/protocol';
import { useState } from 'react';
import { ThreadLabel } from '../components/cases/ThreadLabel';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSendForm } from '../hooks/useSendForm';
import { useSession } from '../hooks/useServices';
import { caseFormText, caseText, resolveCaseText } from '../i18n/cases';
import type { MainScreenProps } from '../navigation/types';
import { listCaseActions } from '../services/cases/caseView';
import { Button, FormPage, InlineError, TextField } from '../ui';

export function ResolveCaseScreen({
  navigation,
  route: { params: caseRef },
}: MainScreenProps<'ResolveCase'>) {
  const { composer } = useSession();
  const [text, setText] = useState('');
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
  const { isSending, errorText, submitForm } = useSendForm({
    timeline: caseRef,
    hasInput,
    discardConfirmation: resolveCaseText.discardConfirmation,
  });

  function submitConclusion(): void {
    setHasSubmitted(true);
    if (isValid) {
      submitForm(() =>
        composer.sendContent(caseRef, { kind: 'conclusion', text }),
      );
    }
  }

  return (
    <FormPage
      headerTitle={caseText.actions.resolve}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError
            text={
              canResolve || isSending ? errorText : resolveCaseText.notAllowed
            }
          />
          <Button
            label={caseText.actions.resolve}
            isDisabled={!canResolve}
            isLoading={isSending}
            onPress={submitConclusion}
          />
        </>
      }
    >
      <ThreadLabel {...caseRef} />
      <TextField
        label={caseText.conclusion}
        hint={resolveCaseText.hint}
        error={!isValid && (hasInput || hasSubmitted) ? fieldError : null}
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
      />
    </FormPage>
  );
}
