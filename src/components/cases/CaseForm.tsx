import ListPlus from 'lucide-react-native/icons/list-plus';
import { Fragment, type ReactNode, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  type CaseField,
  EMPTY_CASE_FORM,
  parseCaseForm,
  SBAR_FIELDS,
} from '../../services/features/cases/caseForm';
import type { SecondOpinion } from '../../services/features/cases/caseSharing';
import { getCaseView } from '../../services/features/cases/caseView';
import { containsPatientReference } from '../../services/features/cases/patientReference';
import {
  listFileMessages,
  sendReferral,
} from '../../services/features/cases/referrals';
import type { DraftFile } from '../../services/messaging/drafts/draftFiles';
import { getLatestRevision } from '../../services/messaging/model/messageContent';
import { getMainTimeline } from '../../services/messaging/model/refs';
import { Button, Notice, Spinner, useConfirmation } from '../../ui';
import { useDraftPhotos } from '../photos/useDraftPhotos';
import { SendFormPage } from '../sendForm/SendFormPage';
import { useSendForm } from '../sendForm/useSendForm';
import { CasePhotosField } from './CasePhotosField';
import { CaseTextField } from './CaseTextField';
import { DEFAULT_REFERRAL_CHOICES, ReferralOptions } from './ReferralOptions';

interface CaseFormProps {
  conversationId: string;
  /** The copy under review. */
  secondOpinion?: SecondOpinion;
  onBack: () => void;
  onDidSend?: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function CaseForm({
  conversationId,
  secondOpinion,
  onBack,
  onDidSend,
  children,
}: CaseFormProps) {
  const session = useSession();
  const isCommunity = session.conversations.isCommunity(conversationId);
  const original = useLiveQuery(
    services => {
      const view = secondOpinion && getCaseView(services, secondOpinion.source);
      if (!view?.caseMessage) {
        return null;
      }
      const fileMessages = listFileMessages(services, view);
      return {
        message: view.caseMessage,
        revision: getLatestRevision(view.caseMessage),
        patientReference: view.patientReference,
        fileMessages,
        missingFileIds: fileMessages.flatMap(message =>
          services.forwarder.hasStoredAttachments(message)
            ? []
            : message.messageId,
        ),
      };
    },
    [secondOpinion],
  );
  const requestConfirmation = useConfirmation();
  const inputs = useRef<Partial<Record<CaseField, TextInputInstance | null>>>(
    {},
  );
  const timeline = getMainTimeline(conversationId);
  const {
    form,
    values: { fields: values, files, referralChoices, sourceRevision },
    updateValues,
    submitForm,
  } = useSendForm({
    timeline,
    formName: secondOpinion ? 'secondOpinion' : 'case',
    source: secondOpinion?.source,
    initialValues: {
      fields: secondOpinion?.values ?? EMPTY_CASE_FORM,
      files: undefined as readonly DraftFile[] | undefined,
      referralChoices: DEFAULT_REFERRAL_CHOICES,
      sourceRevision: original?.revision,
    },
    listTexts: ({ fields }) => Object.values(fields),
    discardConfirmation: t('caseForm.discardConfirmation', {
      returnObjects: true,
    }),
    onDidSend,
  });
  const { photoDrafts, savePhotoDrafts } = useDraftPhotos(
    files,
    newFiles => updateValues({ files: newFiles }),
    secondOpinion?.photoDrafts,
  );
  const [isSbarShown, setIsSbarShown] = useState(
    SBAR_FIELDS.some(field => values[field]),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { details, errors } = parseCaseForm(values);
  // A restored draft can have been started for another recipient.
  const { isReferenceKept, fileMessageIds } = isCommunity
    ? DEFAULT_REFERRAL_CHOICES
    : referralChoices;
  const fileMessages = (original?.fileMessages ?? []).filter(message =>
    fileMessageIds?.includes(message.messageId),
  );
  const hasMissingFile = fileMessages.some(({ messageId }) =>
    original?.missingFileIds.includes(messageId),
  );
  const hasReference = (text: string) =>
    !!original &&
    !isReferenceKept &&
    containsPatientReference(text, original.patientReference);

  async function submitCase(): Promise<void> {
    setHasSubmitted(true);
    if (!details) {
      return inputs.current[Object.keys(errors)[0] as CaseField]?.focus();
    }
    if (
      Object.values(values)
        .concat(
          fileMessages.map(({ content }) =>
            session.payloads.getSearchText(content),
          ),
        )
        .some(hasReference) &&
      !(await requestConfirmation({
        ...t('secondOpinion.referenceConfirmation', { returnObjects: true }),
        isDestructive: true,
      }))
    ) {
      return;
    }
    const photos = photoDrafts?.map(draft => draft.photo) ?? [];
    await submitForm(async sendOptions => {
      if (!original) {
        return session.media.sendContentWithPhotos(
          timeline,
          { kind: 'case', details },
          photos,
          sendOptions,
        );
      }
      const patientReference = isReferenceKept ? original.patientReference : '';
      const { caseId } = await sendReferral(
        session,
        {
          source: original.message,
          conversationId,
          details: { ...details, patientReference },
          photos,
          fileMessages,
        },
        sendOptions,
      );
      return caseId;
    });
  }

  const renderField = (field: CaseField) => (
    <Fragment key={field}>
      <CaseTextField
        ref={input => {
          inputs.current[field] = input;
        }}
        field={field}
        value={values[field]}
        error={
          hasSubmitted || errors[field] !== 'required'
            ? errors[field]
            : undefined
        }
        onChangeText={text =>
          updateValues({ fields: { ...values, [field]: text } })
        }
      />
      {hasReference(values[field]) && (
        <Notice tone="warning" text={t('secondOpinion.referenceWarning')} />
      )}
    </Fragment>
  );

  return (
    <SendFormPage
      headerTitle={
        secondOpinion ? t('cases.secondOpinion') : t('caseForm.title')
      }
      onBack={onBack}
      form={form}
      validationError={
        secondOpinion && !original
          ? t('secondOpinion.unavailableTitle')
          : (hasMissingFile && t('secondOpinion.missingFile')) ||
            (hasSubmitted && !details && t('caseForm.checkFields'))
      }
      submitAction={{
        label: secondOpinion ? t('secondOpinion.submit') : t('caseForm.submit'),
        isDisabled:
          !photoDrafts || hasMissingFile || (!!secondOpinion && !original),
        onPress: submitCase,
      }}
      testID="case-form"
    >
      {children}
      {original && original.revision !== sourceRevision && (
        <Notice tone="warning" text={t('secondOpinion.sourceCorrected')} />
      )}
      {original && !isCommunity && (
        <ReferralOptions
          patientReference={original.patientReference}
          fileMessages={original.fileMessages}
          choices={referralChoices}
          onChange={choices => updateValues({ referralChoices: choices })}
        />
      )}
      {renderField('title')}
      {!secondOpinion && !isCommunity && renderField('patientReference')}
      {renderField('question')}
      {isSbarShown ? (
        SBAR_FIELDS.map(renderField)
      ) : (
        <Button
          variant="secondary"
          size="medium"
          icon={ListPlus}
          label={t('caseForm.addSbar')}
          onPress={() => setIsSbarShown(true)}
        />
      )}
      {photoDrafts ? (
        <CasePhotosField drafts={photoDrafts} onChange={savePhotoDrafts} />
      ) : (
        <Spinner />
      )}
      {renderField('tags')}
    </SendFormPage>
  );
}
