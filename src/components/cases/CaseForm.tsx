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
import { containsPatientReference } from '../../services/features/cases/patientReference';
import type { DraftFile } from '../../services/messaging/drafts/draftFiles';
import { getMainTimeline } from '../../services/messaging/model/refs';
import { Button, Notice, Spinner, useConfirmation } from '../../ui';
import { useDraftPhotos } from '../photos/useDraftPhotos';
import { SendFormPage } from '../sendForm/SendFormPage';
import { useSendForm } from '../sendForm/useSendForm';
import { CasePhotosField } from './CasePhotosField';
import { CaseTextField } from './CaseTextField';

interface CaseFormProps {
  conversationId: string;
  /** The copy under review, and the reference that it must not repeat. */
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
  const { media } = useSession();
  const requestConfirmation = useConfirmation();
  const inputs = useRef<Partial<Record<CaseField, TextInputInstance | null>>>(
    {},
  );
  const timeline = getMainTimeline(conversationId);
  const {
    form,
    values: { fields: values, files },
    updateValues,
    submitForm,
  } = useSendForm({
    timeline,
    formName: secondOpinion ? 'secondOpinion' : 'case',
    source: secondOpinion?.source,
    initialValues: {
      fields: secondOpinion?.values ?? EMPTY_CASE_FORM,
      files: undefined as readonly DraftFile[] | undefined,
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
  const chatTitle = useLiveQuery(
    ({ names }) => names.getConversationTitle(conversationId),
    [conversationId],
  );
  const { details, errors } = parseCaseForm(values);
  const hasReference = (text: string) =>
    !!secondOpinion &&
    containsPatientReference(text, secondOpinion.patientReference);

  async function submitCase(): Promise<void> {
    setHasSubmitted(true);
    if (!details) {
      return inputs.current[Object.keys(errors)[0] as CaseField]?.focus();
    }
    if (
      Object.values(values).some(hasReference) &&
      !(await requestConfirmation({
        ...t('secondOpinion.referenceConfirmation', { returnObjects: true }),
        isDestructive: true,
      }))
    ) {
      return;
    }
    await submitForm(sendOptions =>
      media.sendContentWithPhotos(
        timeline,
        {
          kind: 'case',
          details,
          ...(secondOpinion && { isSecondOpinion: true }),
        },
        photoDrafts?.map(draft => draft.photo) ?? [],
        sendOptions,
      ),
    );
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
      description={t('caseForm.recipient', { chatTitle })}
      onBack={onBack}
      form={form}
      validationError={hasSubmitted && !details && t('caseForm.checkFields')}
      submitAction={{
        label: secondOpinion ? t('secondOpinion.submit') : t('caseForm.submit'),
        isDisabled: !photoDrafts,
        onPress: submitCase,
      }}
      testID="case-form"
    >
      {children}
      {renderField('title')}
      {!secondOpinion && renderField('patientReference')}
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
