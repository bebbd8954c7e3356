import ListPlus from 'lucide-react-native/icons/list-plus';
import Siren from 'lucide-react-native/icons/siren';
import { Fragment, type ReactNode, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSendForm } from '../../hooks/useSendForm';
import { useSession } from '../../hooks/useServices';
import { caseFormText, caseText, secondOpinionText } from '../../i18n/cases';
import { urgencyText } from '../../i18n/urgency';
import {
  type CaseField,
  type CaseFormValues,
  EMPTY_CASE_FORM,
  parseCaseForm,
  SBAR_FIELDS,
} from '../../services/cases/caseForm';
import { containsPatientReference } from '../../services/cases/patientReference';
import type { PhotoDraft } from '../../services/media/photoRenderer';
import { getMainTimeline } from '../../services/timeline/timelineStore';
import {
  Button,
  Card,
  FormPage,
  InlineError,
  Notice,
  Row,
  useConfirmation,
} from '../../ui';
import { CasePhotosField } from './CasePhotosField';
import { CaseTextField } from './CaseTextField';

interface CaseFormProps {
  conversationId: string;
  /** The copy under review, and the reference that it must not repeat. */
  secondOpinion?: {
    readonly values: CaseFormValues;
    readonly photoDrafts: readonly PhotoDraft[];
    readonly patientReference: string;
  };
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
  const [values, setValues] = useState(
    secondOpinion?.values ?? EMPTY_CASE_FORM,
  );
  const [photoDrafts, setPhotoDrafts] = useState(
    secondOpinion?.photoDrafts ?? [],
  );
  const [isSbarShown, setIsSbarShown] = useState(
    SBAR_FIELDS.some(field => values[field]),
  );
  const [isUrgent, setIsUrgent] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { chatTitle, canSendUrgent } = useLiveQuery(
    session => ({
      chatTitle: session.names.getChatTitle(conversationId),
      canSendUrgent: session.composer.canSendUrgent(conversationId),
    }),
    [conversationId],
  );
  const timeline = getMainTimeline(conversationId);
  const { isSending, errorText, submitForm } = useSendForm({
    timeline,
    hasInput:
      photoDrafts.length > 0 || Object.values(values).some(text => text.trim()),
    discardConfirmation: caseFormText.discardConfirmation,
    onDidSend,
  });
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
      !(await requestConfirmation(secondOpinionText.referenceConfirmation))
    ) {
      return;
    }
    await submitForm(() =>
      media.sendContentWithPhotos(
        timeline,
        {
          kind: 'case',
          details,
          ...(secondOpinion && { isSecondOpinion: true }),
        },
        photoDrafts.map(draft => draft.photo),
        { isUrgent },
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
          setValues(previous => ({ ...previous, [field]: text }))
        }
      />
      {hasReference(values[field]) && (
        <Notice tone="warning" text={secondOpinionText.referenceWarning} />
      )}
    </Fragment>
  );

  return (
    <FormPage
      headerTitle={secondOpinion ? caseText.secondOpinion : caseFormText.title}
      description={caseFormText.formatRecipient(chatTitle)}
      onBack={onBack}
      footer={
        <>
          <InlineError
            text={
              hasSubmitted && !details ? caseFormText.checkFields : errorText
            }
          />
          <Button
            label={
              secondOpinion ? secondOpinionText.submit : caseFormText.submit
            }
            isLoading={isSending}
            onPress={submitCase}
          />
        </>
      }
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
          label={caseFormText.addSbar}
          onPress={() => setIsSbarShown(true)}
        />
      )}
      <CasePhotosField drafts={photoDrafts} onChange={setPhotoDrafts} />
      {renderField('tags')}
      {(canSendUrgent || isUrgent) && (
        <Card hasMargin={false}>
          <Row
            icon={Siren}
            iconColor="amber"
            title={urgencyText.markUrgent}
            subtitle={
              canSendUrgent
                ? urgencyText.explanation
                : urgencyText.restrictedDraft
            }
            control="switch"
            isChecked={isUrgent}
            onPress={() => setIsUrgent(!isUrgent)}
          />
        </Card>
      )}
    </FormPage>
  );
}
