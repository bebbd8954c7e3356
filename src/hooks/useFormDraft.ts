import { trimInput } from '@wardline/protocol';
import { useRef, useState } from 'react';
import type { DraftRef } from '../services/messaging/drafts/draftIndex';
import type { FormValues } from '../services/messaging/drafts/formDrafts';
import { useSession } from './useServices';

interface FormDraftOptions<Values> {
  readonly draftRef: DraftRef;
  readonly getInitialValues: (storedValues: Values | undefined) => Values;
  /** What the user has written, the most descriptive text first. */
  readonly listTexts: (values: Values) => readonly string[];
}

/** A form's values. Every change is stored at once, so it survives termination. */
export function useFormDraft<Values extends FormValues>({
  draftRef,
  getInitialValues,
  listTexts,
}: FormDraftOptions<Values>) {
  const { formDrafts, scheduler } = useSession();
  const [storedDraft] = useState(() => formDrafts.getFormDraft(draftRef));
  const [values, setValues] = useState(() =>
    getInitialValues(storedDraft?.values as Values | undefined),
  );
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const latestValues = useRef(values);

  /** Null when the form has no input. */
  function createDraft(formValues: Values) {
    const previewText = listTexts(formValues).find(trimInput) ?? '';
    return previewText || formValues.files?.length
      ? { previewText, values: formValues }
      : null;
  }

  return {
    values,
    hasInput: createDraft(values) !== null,
    isRestored: !!storedDraft,
    hasSaveFailed,

    updateValues(changes: Partial<Values>): void {
      latestValues.current = { ...latestValues.current, ...changes };
      setValues(latestValues.current);
      try {
        formDrafts.setFormDraft(draftRef, createDraft(latestValues.current));
        setHasSaveFailed(false);
      } catch (error) {
        scheduler.reportUnexpectedError(error);
        setHasSaveFailed(true);
      }
    },
  };
}
