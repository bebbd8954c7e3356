import {
  countCodePoints,
  MAX_PATIENT_REFERENCE_LENGTH,
} from '@wardline/protocol';
import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import { canWriteInConversation } from '../../services/messaging/conversations/sendRestriction';
import {
  AppText,
  Button,
  Checkbox,
  FormPage,
  InlineError,
  Notice,
  TextField,
} from '../../ui';
import { formatSummaryTitle, type Summary } from '../cases/formatCaseSummary';
import { prependPatient } from '../payloads/messagePreview';
import {
  getPatientReference,
  listSummaryMessages,
  type RecordOptions,
} from './recordContent';

interface RecordOptionsFormProps {
  conversationId: string;
  summary: Summary;
  options: RecordOptions;
  errorText: string | null;
  onChange: (options: RecordOptions) => void;
  onSubmit: () => void;
  onBack: () => void;
}

function findReferenceError(reference: string): string | null {
  if (!reference) {
    return t('recordExport.referenceRequired');
  }
  return countCodePoints(reference) > MAX_PATIENT_REFERENCE_LENGTH
    ? t('common.tooLong', { limit: MAX_PATIENT_REFERENCE_LENGTH })
    : null;
}

export function RecordOptionsForm({
  conversationId,
  summary,
  options,
  errorText,
  onChange,
  onSubmit,
  onBack,
}: RecordOptionsFormProps) {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isAnnounced = useLiveQuery(
    session =>
      conversationId !== NOTES_CONVERSATION_ID &&
      canWriteInConversation(session, conversationId),
    [conversationId],
  );
  const reference = getPatientReference(summary);
  const referenceError = reference
    ? null
    : findReferenceError(options.enteredReference.trim());
  const messages = listSummaryMessages(summary);
  const photos = messages.flatMap(message => message.photos);
  const noConsentCount = photos.filter(
    photo => photo.hasConsent === false,
  ).length;
  const caseIds = new Set(
    messages.flatMap(({ content }) =>
      content.kind === 'case' ? content.caseId : [],
    ),
  );

  function submitForm(): void {
    setHasSubmitted(true);
    if (!referenceError) {
      onSubmit();
    }
  }

  return (
    <FormPage
      headerTitle={t('recordExport.title')}
      onBack={onBack}
      footer={
        <>
          <InlineError text={errorText} />
          <Button label={t('common.continue')} onPress={submitForm} />
        </>
      }
    >
      <AppText role="heading" variant="title">
        {prependPatient(reference, formatSummaryTitle(summary))}
      </AppText>
      <AppText tone="secondary">
        {summary.scope === 'case'
          ? t('recordExport.wholeCase')
          : t('recordExport.selection', { count: messages.length })}
      </AppText>
      <AppText tone="secondary">{t('recordExport.attachmentsOmitted')}</AppText>
      {caseIds.size > 1 && (
        <Notice tone="warning" text={t('recordExport.severalCases')} />
      )}
      {summary.syncStatus && summary.syncStatus.state !== 'synced' && (
        <Notice tone="warning" text={t('recordExport.outdated')} />
      )}
      {!reference && (
        <TextField
          label={t('cases.fields.patientReference')}
          hint={t('recordExport.referenceHint')}
          value={options.enteredReference}
          onChangeText={enteredReference =>
            onChange({ ...options, enteredReference })
          }
          error={hasSubmitted ? referenceError : null}
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {photos.length > 0 && (
        <Checkbox
          label={t('recordExport.includePhotos', { count: photos.length })}
          isChecked={options.hasPhotos}
          onChange={hasPhotos => onChange({ ...options, hasPhotos })}
        />
      )}
      {options.hasPhotos && noConsentCount > 0 && (
        <Notice
          tone="warning"
          text={t('recordExport.noConsent', { count: noConsentCount })}
        />
      )}
      <Notice text={t('recordExport.unencrypted')} />
      {isAnnounced && (
        <AppText variant="secondary" tone="secondary">
          {t('recordExport.announced')}
        </AppText>
      )}
    </FormPage>
  );
}
