import {
  countCodePoints,
  MAX_TEXT_LENGTH,
  trimInput,
} from '@wardline/protocol';
import { useEffect, useRef, useState } from 'react';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useTextReview } from '../../hooks/useIdentifierReview';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { resolveCorrectionMentions } from '../../services/features/mentions/mentions';
import type { DraftRef } from '../../services/messaging/drafts/draftIndex';
import type { MessageEntry } from '../../services/messaging/model/types';
import { Button, Sheet, TextField, useConfirmation } from '../../ui';

function getDraftRef({
  conversationId,
  caseId,
  messageId,
}: MessageEntry): DraftRef {
  return {
    conversationId,
    caseId,
    formName: 'correction',
    sourceMessageId: messageId,
  };
}

interface CorrectionFormProps {
  message: MessageEntry;
  onDirtyChange: (isDirty: boolean) => void;
  onDidSend: () => void;
}

function CorrectionForm({
  message,
  onDirtyChange,
  onDidSend,
}: CorrectionFormProps) {
  const session = useSession();
  const currentText = session.payloads.getPrimaryText(message.content) ?? '';
  const {
    values: { text },
    hasInput,
    hasSaveFailed,
    updateValues,
  } = useFormDraft<{ text: string }>({
    draftRef: getDraftRef(message),
    getInitialValues: storedValues => storedValues ?? { text: currentText },
    listTexts: values =>
      trimInput(values.text) === currentText ? [] : [values.text],
  });
  const [submitError, setSubmitError] = useState<string | null>(null);
  const reviewText = useTextReview(message.conversationId);
  const trimmedText = trimInput(text);
  const excessCount = countCodePoints(trimmedText) - MAX_TEXT_LENGTH;

  useEffect(() => onDirtyChange(hasInput), [hasInput, onDirtyChange]);

  function handleChange(newText: string): void {
    updateValues({ text: newText });
    setSubmitError(null);
  }

  function sendCorrection(): void {
    if (trimmedText === '') {
      return setSubmitError(t('corrections.empty'));
    }
    try {
      session.formDrafts.submitFormDraft(getDraftRef(message), () => {
        session.composer.sendAction(message.conversationId, {
          kind: 'edit',
          targetMessageId: message.messageId,
          text,
          mentionedUserIds: resolveCorrectionMentions(session, message, text),
        });
      });
      onDidSend();
    } catch {
      setSubmitError(t('composer.sendFailed'));
    }
  }

  return (
    <>
      <TextField
        label={t('corrections.field')}
        value={text}
        onChangeText={handleChange}
        error={
          excessCount > 0
            ? t('composer.tooLong', {
                count: excessCount,
                limit: MAX_TEXT_LENGTH,
              })
            : (submitError ??
              (hasSaveFailed ? t('composer.draftNotSaved') : null))
        }
        hint={t('corrections.hint')}
        multiline
        autoFocus
      />
      <Button
        label={t('corrections.send')}
        isDisabled={trimmedText === currentText || excessCount > 0}
        onPress={() => reviewText(text, sendCorrection)}
      />
    </>
  );
}

interface CorrectionSheetProps {
  /** Undefined closes the sheet. */
  message: MessageEntry | undefined;
  onClose: () => void;
}

/** Has its own field, so the composer's draft is not touched. */
export function CorrectionSheet({ message, onClose }: CorrectionSheetProps) {
  const { formDrafts } = useSession();
  const requestConfirmation = useConfirmation();
  const isDirtyRef = useRef(false);

  function setIsDirty(isDirty: boolean): void {
    isDirtyRef.current = isDirty;
  }

  async function closeIfConfirmed(): Promise<void> {
    if (
      !isDirtyRef.current ||
      (await requestConfirmation({
        title: t('corrections.discardTitle'),
        body: t('corrections.discardBody'),
        confirmLabel: t('corrections.discard'),
        cancelLabel: t('corrections.keepEditing'),
        isDestructive: true,
      }))
    ) {
      if (message && isDirtyRef.current) {
        saveOrShowError(() =>
          formDrafts.setFormDraft(getDraftRef(message), null),
        );
      }
      onClose();
    }
  }

  return (
    <Sheet
      isOpen={!!message}
      onClose={closeIfConfirmed}
      onDidClose={() => setIsDirty(false)}
      label={t('corrections.title')}
      title={t('corrections.title')}
      isPadded
    >
      {message && (
        <CorrectionForm
          message={message}
          onDirtyChange={setIsDirty}
          onDidSend={onClose}
        />
      )}
    </Sheet>
  );
}
