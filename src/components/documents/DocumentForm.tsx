import {
  countCodePoints,
  MAX_DOCUMENT_BYTES,
  MAX_TEXT_LENGTH,
} from '@wardline/protocol';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatFileSize';
import type { PhotoDraft } from '../../services/features/photos/photoRenderer';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import { spacing } from '../../theme';
import { AppText, Button, Card, InlineError, TextField } from '../../ui';
import { ThreadLabel } from '../cases/ThreadLabel';
import type { ContentFormProps } from '../payloads/contentForm';
import { usePhotoMessageFlow } from '../photos/usePhotoMessageFlow';
import { SendFormPage } from '../sendForm/SendFormPage';
import { useSendForm } from '../sendForm/useSendForm';
import { DocumentLabel } from './DocumentLabel';
import { useDocumentSelection } from './useDocumentSelection';

export function DocumentForm({ timeline, onBack }: ContentFormProps) {
  const { conversationId, caseId } = timeline;
  const { documents, drafts } = useSession();
  const openPhotoMessageFlow = usePhotoMessageFlow();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const {
    form,
    values: { caption },
    updateValues,
    submitForm,
  } = useSendForm({
    timeline,
    formName: 'document',
    initialValues: { caption: '' },
    listTexts: values => [values.caption],
    discardConfirmation: t('documents.form.discardConfirmation', {
      returnObjects: true,
    }),
  });
  const { selection, errorText, isPicking, pickFile, retainFile } =
    useDocumentSelection(photoDraft =>
      saveOrShowError(() => openPhotoReview(photoDraft)),
    );
  const isNotes = conversationId === NOTES_CONVERSATION_ID;
  const isCaptionTooLong = countCodePoints(caption) > MAX_TEXT_LENGTH;

  /** The photo review edits the composer's draft, so the form's caption and urgency move there. */
  function openPhotoReview(photoDraft: PhotoDraft): void {
    drafts.updateDraft(timeline, {
      text: [drafts.getDraft(timeline).text, caption]
        .filter(Boolean)
        .join('\n'),
      isUrgent: form.isUrgent,
    });
    updateValues({ caption: '' });
    openPhotoMessageFlow(
      timeline,
      { drafts: [photoDraft] },
      { draft: drafts.getDraft(timeline), onDidSubmit: onBack },
    );
  }

  function submitDocument(): void {
    setHasSubmitted(true);
    if (selection && !isCaptionTooLong) {
      const { file, fileName } = selection;
      submitForm(
        sendOptions =>
          retainFile(
            documents.sendDocument(
              timeline,
              file,
              { fileName, text: caption },
              sendOptions,
            ),
          ),
        [fileName],
      );
    }
  }

  return (
    <SendFormPage
      testID="document-form-screen"
      headerTitle={t(
        isNotes ? 'documents.form.notesTitle' : 'documents.form.title',
      )}
      onBack={onBack}
      form={form}
      validationError={
        hasSubmitted && !selection && t('documents.form.fileRequired')
      }
      submitAction={{
        label: t(isNotes ? 'photoReview.saveToVault' : 'photoReview.send'),
        isDisabled: isPicking,
        onPress: submitDocument,
      }}
    >
      {caseId !== null && (
        <ThreadLabel conversationId={conversationId} caseId={caseId} />
      )}
      <Card hasMargin={false}>
        <View style={styles.file}>
          {selection ? (
            <DocumentLabel
              fileName={selection.fileName}
              statusText={t('documents.states.stored', {
                size: formatFileSize(selection.file.byteCount),
              })}
            />
          ) : (
            <AppText variant="secondary">
              {t('documents.form.explanation', {
                limit: formatFileSize(MAX_DOCUMENT_BYTES),
              })}
            </AppText>
          )}
          <InlineError text={errorText} />
          <Button
            variant="secondary"
            size="medium"
            icon={FilePlus}
            label={t(
              selection || errorText
                ? 'documents.form.chooseAnother'
                : 'documents.form.choose',
            )}
            isLoading={isPicking}
            isDisabled={form.isSending}
            onPress={pickFile}
          />
        </View>
      </Card>
      <TextField
        label={t('documents.form.caption')}
        error={
          isCaptionTooLong
            ? t('documents.form.captionTooLong', { limit: MAX_TEXT_LENGTH })
            : null
        }
        multiline
        value={caption}
        onChangeText={text => updateValues({ caption: text })}
        inputStyle={styles.captionInput}
      />
    </SendFormPage>
  );
}

const styles = StyleSheet.create({
  file: { gap: spacing.md, padding: spacing.lg },
  captionInput: { minHeight: 74 },
});
