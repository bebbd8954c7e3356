import { useMutation } from '@tanstack/react-query';
import {
  MAX_TEXT_LENGTH,
  messageTextSchema,
  trimInput,
} from '@wardline/protocol';
import { MAX_TEACHING_POLL_COUNT } from '@wardline/protocol/payloads/teachingLibrary';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment, useState } from 'react';
import { saveOrShowError, showErrorIfClosed } from '../../hooks/errorToasts';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useIdentifierReview } from '../../hooks/useIdentifierReview';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import {
  parseCaseForm,
  SBAR_FIELDS,
} from '../../services/features/cases/caseForm';
import { containsPatientReference } from '../../services/features/cases/patientReference';
import { listCaseTexts } from '../../services/features/teachingLibrary/teachingCaseText';
import {
  getSourceVersion,
  type TeachingCaseDraft,
} from '../../services/features/teachingLibrary/prepareTeachingCase';
import type { TeachingCaseText } from '../../services/features/teachingLibrary/teachingLibrary';
import { setListMembership } from '../../services/infrastructure/runtime/lists';
import type { DraftFile } from '../../services/messaging/drafts/draftFiles';
import { createThemedStyles } from '../../theme';
import {
  Button,
  Card,
  Checkbox,
  FormPage,
  InlineError,
  Notice,
  Row,
  showToast,
  Spinner,
  TextField,
} from '../../ui';
import { CasePhotosField } from '../cases/CasePhotosField';
import { CaseTextField } from '../cases/CaseTextField';
import { useDraftPhotos } from '../photos/useDraftPhotos';

/** The author's review of the copy of a resolved case that goes into the library. */
export function TeachingCaseForm({ draft }: { draft: TeachingCaseDraft }) {
  const { conversationId, caseId } = draft.source;
  const { formDrafts, teachingLibrary } = useSession();
  const styles = useStyles();
  const navigation = useMainNavigation();
  const reviewIdentifiers = useIdentifierReview();
  const [hasConsent, setHasConsent] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { chatTitle, isAdmin } = useLiveQuery(
    ({ conversations, names, userId }) => ({
      chatTitle: names.getConversationTitle(conversationId),
      isAdmin: conversations.isGroupAdmin(conversationId, userId),
    }),
    [conversationId],
  );
  const sourceVersion = useLiveQuery(
    session => getSourceVersion(session, { conversationId, caseId }),
    [conversationId, caseId],
  );
  const draftRef = { ...draft.source, formName: 'teachingCase' };
  const { values, updateValues, isRestored, hasSaveFailed } = useFormDraft<{
    fields: TeachingCaseDraft['values'];
    conclusion: string;
    omittedQuestions: readonly string[];
    /** Of the original that the author has compared this copy with. */
    sourceVersion: string;
    files?: readonly DraftFile[];
  }>({
    draftRef,
    getInitialValues: storedValues =>
      storedValues ?? {
        fields: draft.values,
        conclusion: draft.conclusion,
        omittedQuestions: [],
        sourceVersion: draft.sourceVersion,
      },
    listTexts: ({ fields, conclusion }) => [fields.title, conclusion],
  });
  const { fields, omittedQuestions } = values;
  const { photoDrafts, savePhotoDrafts } = useDraftPhotos(
    values.files,
    files => updateValues({ files }),
    draft.photoDrafts,
  );
  const removeDraft = () =>
    saveOrShowError(() => formDrafts.setFormDraft(draftRef, null));
  const { mutate, isPending, error } = useMutation({
    mutationFn: (text: TeachingCaseText) =>
      teachingLibrary.submitCase(
        conversationId,
        text,
        photoDrafts?.map(({ photo }) => photo) ?? [],
        caseId,
      ),
    onSuccess() {
      removeDraft();
      showToast({
        tone: 'success',
        text: isAdmin
          ? t('teachingLibrary.accepted')
          : t('teachingLibrary.form.submitted'),
      });
      if (navigation.isFocused()) {
        navigation.replace('TeachingLibrary', { conversationId });
      }
    },
    onError: failure => showErrorIfClosed(navigation, failure),
  });

  const { details, errors } = parseCaseForm(fields);
  const conclusion = messageTextSchema.safeParse(
    trimInput(values.conclusion),
  ).data;
  const polls = draft.polls.filter(
    ({ question }) => !omittedQuestions.includes(question),
  );
  const hasReference = (text: string) =>
    containsPatientReference(text, draft.patientReference);
  const hasSourceChanged = values.sourceVersion !== sourceVersion;
  const validationError =
    (hasSourceChanged && t('teachingLibrary.form.compareFirst')) ||
    (!(details && conclusion) && t('caseForm.checkFields')) ||
    (polls.length > MAX_TEACHING_POLL_COUNT &&
      t('teachingLibrary.form.tooManyPolls', {
        limit: MAX_TEACHING_POLL_COUNT,
      })) ||
    (!hasConsent && t('teachingLibrary.form.consentRequired'));

  async function submitCase(): Promise<void> {
    setHasSubmitted(true);
    if (details && conclusion && !validationError) {
      const text = { details, conclusion, polls };
      const texts = listCaseTexts(text);
      if (
        await reviewIdentifiers(conversationId, texts, {
          hasReference: texts.some(hasReference),
        })
      ) {
        mutate(text);
      }
    }
  }

  const renderWarning = (text: string) =>
    hasReference(text) && (
      <Notice tone="warning" text={t('secondOpinion.referenceWarning')} />
    );

  return (
    <FormPage
      headerTitle={t('cases.actions.addToLibrary')}
      description={t('teachingLibrary.form.explanation', { chatTitle })}
      onBack={navigation.goBack}
      footer={
        <>
          <Checkbox
            label={t('teachingLibrary.form.consent')}
            isChecked={hasConsent}
            onChange={setHasConsent}
          />
          <InlineError
            text={
              (hasSubmitted && validationError) ||
              (error && getErrorText(error)) ||
              (hasSaveFailed ? t('composer.draftNotSaved') : null)
            }
          />
          <Button
            label={
              isAdmin
                ? t('teachingLibrary.form.submitAsAdmin')
                : t('teachingLibrary.form.submit')
            }
            isDisabled={!photoDrafts}
            isLoading={isPending}
            onPress={submitCase}
          />
        </>
      }
      testID="teaching-case-form"
    >
      {hasSourceChanged && (
        <Notice
          tone="warning"
          text={t('teachingLibrary.form.sourceChanged')}
          action={{
            label: t('teachingLibrary.form.compared'),
            onPress: () => updateValues({ sourceVersion }),
          }}
        />
      )}
      {isRestored && (
        <Notice
          icon={PenLine}
          text={t('drafts.restored')}
          action={{
            label: t('drafts.discard'),
            onPress() {
              removeDraft();
              navigation.goBack();
            },
          }}
        />
      )}
      <Notice icon={ShieldCheck} text={t('secondOpinion.explanation')} />
      {draft.isOutOfDate && (
        <Notice tone="warning" text={t('teachingLibrary.form.outOfDate')} />
      )}
      {draft.missingCount > 0 && (
        <Notice
          tone="warning"
          text={t('secondOpinion.missingPhotos', { count: draft.missingCount })}
        />
      )}
      {(
        [
          'title',
          'question',
          ...SBAR_FIELDS.filter(field => draft.values[field] || fields[field]),
          'tags',
        ] as const
      ).map(field => (
        <Fragment key={field}>
          <CaseTextField
            field={field}
            value={fields[field]}
            error={errors[field]}
            hasHint={field === 'tags'}
            onChangeText={text =>
              updateValues({ fields: { ...fields, [field]: text } })
            }
          />
          {renderWarning(fields[field])}
        </Fragment>
      ))}
      <TextField
        label={t('cases.conclusion')}
        value={values.conclusion}
        error={
          conclusion
            ? null
            : trimInput(values.conclusion)
              ? t('common.tooLong', { limit: MAX_TEXT_LENGTH })
              : t('teachingLibrary.form.conclusionRequired')
        }
        multiline
        onChangeText={text => updateValues({ conclusion: text })}
        inputStyle={styles.multilineInput}
      />
      {renderWarning(values.conclusion)}
      {photoDrafts ? (
        <CasePhotosField drafts={photoDrafts} onChange={savePhotoDrafts} />
      ) : (
        <Spinner />
      )}
      {draft.polls.map(({ question, options }, pollIndex) => {
        const text = [question, ...options.map(option => option.text)].join(
          ' · ',
        );
        const isIncluded = !omittedQuestions.includes(question);
        return (
          <Fragment key={pollIndex}>
            <Card hasMargin={false}>
              <Row
                title={t('teachingLibrary.form.includePoll')}
                subtitle={text}
                control="switch"
                isChecked={isIncluded}
                onPress={() =>
                  updateValues({
                    omittedQuestions: setListMembership(
                      omittedQuestions,
                      question,
                      isIncluded,
                    ),
                  })
                }
              />
            </Card>
            {isIncluded && renderWarning(text)}
          </Fragment>
        );
      })}
    </FormPage>
  );
}

const useStyles = createThemedStyles(() => ({
  multilineInput: { minHeight: 74, fieldSizing: 'content' },
}));
