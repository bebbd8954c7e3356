import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useIdentifierReview } from '../../hooks/useIdentifierReview';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  CASE_FIELDS,
  correctCase,
  getCaseFormValues,
  hasUnsentCaseCorrection,
} from '../../services/features/cases/caseCorrections';
import {
  type CaseField,
  type CaseFormValues,
  parseCaseForm,
} from '../../services/features/cases/caseForm';
import type { CaseMessage } from '../../services/features/cases/caseStore';
import { resolveCorrectionMentions } from '../../services/features/mentions/mentions';
import { Button, FormPage, InlineError, showToast } from '../../ui';
import { EntryGapNote } from '../gaps/EntryGapNote';
import { CaseTextField } from './CaseTextField';

interface CaseCorrectionFormProps {
  caseMessage: CaseMessage;
  /** False once the user can no longer write in the conversation. The input is kept. */
  canSend: boolean;
  onBack: () => void;
}

export function CaseCorrectionForm({
  caseMessage,
  canSend,
  onBack,
}: CaseCorrectionFormProps) {
  const { conversationId, messageId, content } = caseMessage;
  const session = useSession();
  const reviewIdentifiers = useIdentifierReview();
  const inputs = useRef<Partial<Record<CaseField, TextInputInstance | null>>>(
    {},
  );
  const draftRef = {
    conversationId,
    caseId: content.caseId,
    formName: 'correction',
    sourceMessageId: messageId,
  };
  // The draft has only the edited fields, so the others follow a colleague's correction.
  const applyChanges = (fields: Partial<CaseFormValues>) => ({
    ...getCaseFormValues(content.details),
    ...fields,
  });
  const {
    values: changes,
    updateValues,
    hasInput,
    hasSaveFailed,
  } = useFormDraft<Partial<CaseFormValues>>({
    draftRef,
    getInitialValues: stored => stored ?? {},
    listTexts: fields =>
      isEqual(parseCaseForm(applyChanges(fields)).details, content.details)
        ? []
        : Object.values(applyChanges(fields)),
  });
  const values = applyChanges(changes);
  const [phase, setPhase] = useState<'editing' | 'invalid' | 'sent'>('editing');
  const { details, errors } = parseCaseForm(values);
  const isCommunity = session.conversations.isCommunity(conversationId);

  useDiscardGuard(
    hasInput && phase !== 'sent',
    t('cases.correction.discardConfirmation', { returnObjects: true }),
    () =>
      saveOrShowError(() => session.formDrafts.setFormDraft(draftRef, null)),
  );

  // An effect, so that the guard is off when the screen closes.
  const closeScreen = useEffectEvent(onBack);
  useEffect(() => {
    if (phase === 'sent') {
      closeScreen();
    }
  }, [phase]);

  async function submitCorrection(): Promise<void> {
    if (!details) {
      setPhase('invalid');
      return inputs.current[Object.keys(errors)[0] as CaseField]?.focus();
    }
    if (
      isCommunity &&
      !(await reviewIdentifiers(conversationId, Object.values(values)))
    ) {
      return;
    }
    const mentionedUserIds = resolveCorrectionMentions(
      session,
      caseMessage,
      Object.values(values).join('\n'),
    );
    saveOrShowError(() => {
      session.formDrafts.submitFormDraft(draftRef, () =>
        correctCase(session, draftRef, details, mentionedUserIds),
      );
      setPhase('sent');
      if (
        hasUnsentCaseCorrection(session, caseMessage) &&
        !session.connection.isConnected()
      ) {
        showToast({ tone: 'warning', text: t('cases.correction.unsent') });
      }
    });
  }

  return (
    <FormPage
      headerTitle={t('cases.actions.correct')}
      description={t('cases.correction.hint')}
      onBack={onBack}
      footer={
        <>
          <InlineError
            text={
              (!canSend && t('cases.correction.notAllowed')) ||
              (phase === 'invalid' && !details && t('caseForm.checkFields')) ||
              (hasSaveFailed ? t('composer.draftNotSaved') : null)
            }
          />
          <Button
            label={t('corrections.send')}
            isDisabled={!canSend || isEqual(details, content.details)}
            onPress={submitCorrection}
          />
        </>
      }
      testID="case-correction-form"
    >
      <EntryGapNote message={caseMessage} label={t('gaps.detailsOutOfDate')} />
      {CASE_FIELDS.filter(
        field => !(isCommunity && field === 'patientReference'),
      ).map(field => (
        <CaseTextField
          key={field}
          ref={input => {
            inputs.current[field] = input;
          }}
          field={field}
          value={values[field]}
          error={errors[field]}
          onChangeText={text => updateValues({ [field]: text })}
        />
      ))}
    </FormPage>
  );
}
