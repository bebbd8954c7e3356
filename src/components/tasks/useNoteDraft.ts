import { useFormDraft } from '../../hooks/useFormDraft';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';

/** The unsent note of an action on a message. It survives termination, and is deleted with the message. */
export function useNoteDraft(
  formName: 'taskNote' | 'declineReason',
  { conversationId, caseId, messageId: sourceMessageId }: MessageEntry,
) {
  const { values, hasInput, hasSaveFailed, updateValues } = useFormDraft<{
    note: string;
  }>({
    draftRef: { conversationId, caseId, formName, sourceMessageId },
    getInitialValues: storedValues => storedValues ?? { note: '' },
    listTexts: ({ note }) => [note],
  });
  return {
    note: values.note,
    hasNote: hasInput,
    saveErrorText: hasSaveFailed ? t('composer.draftNotSaved') : null,
    setNote: (note: string) => updateValues({ note }),
  };
}
