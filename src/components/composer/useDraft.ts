import {
  countCodePoints,
  MAX_TEXT_LENGTH,
  trimInput,
} from '@wardline/protocol';
import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Draft } from '../../services/messaging/drafts/drafts';
import type { TimelineRef } from '../../services/messaging/model/types';

interface StorageFailure {
  readonly errorText: string;
  /** Shown over the stored draft until a write succeeds. */
  readonly unsavedChanges: Partial<Draft>;
}

/** A timeline's draft. Every change is stored at once, so it survives termination. */
export function useDraft(timeline: TimelineRef) {
  const { drafts, composer, scheduler } = useSession();
  const storedDraft = useLiveQuery(
    session => session.drafts.getDraft(timeline),
    [timeline],
  );
  const [failure, setFailure] = useState<StorageFailure | null>(null);
  const draft = { ...storedDraft, ...failure?.unsavedChanges };
  const textLength = countCodePoints(trimInput(draft.text));
  const isTooLong = textLength > MAX_TEXT_LENGTH;

  function tryWrite(
    write: () => void,
    possibleFailure: StorageFailure,
  ): boolean {
    try {
      write();
      setFailure(null);
      return true;
    } catch (error) {
      scheduler.reportUnexpectedError(error);
      setFailure(possibleFailure);
      return false;
    }
  }

  return {
    draft,
    hasText: textLength > 0,
    isTooLong,
    errorText: isTooLong
      ? t('composer.tooLong', {
          count: textLength - MAX_TEXT_LENGTH,
          limit: MAX_TEXT_LENGTH,
        })
      : failure?.errorText,

    /** Call after the draft has been sent as the caption of another kind of message. */
    clearFailure: () => setFailure(null),

    updateDraft(changes: Partial<Draft>): void {
      const unsavedChanges = { ...failure?.unsavedChanges, ...changes };
      tryWrite(() => drafts.updateDraft(timeline, unsavedChanges), {
        errorText: t('composer.draftNotSaved'),
        unsavedChanges,
      });
    },

    /** Returns whether a message was queued. */
    sendDraft(): boolean {
      const unsavedChanges = failure?.unsavedChanges ?? {};
      // Read from the store, so that a second press before the next render finds no text.
      const { text, ...options } = {
        ...drafts.getDraft(timeline),
        ...unsavedChanges,
      };
      return (
        trimInput(text) !== '' &&
        tryWrite(
          () =>
            drafts.submitDraft(timeline, () =>
              composer.sendText(timeline, text, options),
            ),
          { errorText: t('composer.sendFailed'), unsavedChanges },
        )
      );
    },
  };
}
