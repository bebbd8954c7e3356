import { useMutation } from '@tanstack/react-query';
import type { Account, ProfileInput } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import {
  createProfileDraft,
  parseProfileDraft,
  type ProfileDraft,
} from '../../services/account/auth/profileDraft';

/** `account` fills the fields that the user has not edited, whenever it arrives. Field errors appear after the first submission, and then follow each edit. */
export function useProfileForm(
  account: Account | null,
  saveProfile: (input: ProfileInput) => Promise<void>,
) {
  const initialDraft = createProfileDraft(account);
  const [edits, setEdits] = useState<Partial<ProfileDraft>>({});
  const draft = { ...initialDraft, ...edits };
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const mutation = useMutation({ mutationFn: saveProfile });
  const { input, errors } = parseProfileDraft(draft);

  return {
    draft,
    mutation,
    errors: wasSubmitted ? errors : {},
    hasErrors: wasSubmitted && !input,
    isDirty: !isEqual(draft, initialDraft),
    updateDraft: (changes: Partial<ProfileDraft>) =>
      setEdits(current => ({ ...current, ...changes })),
    submitForm(): void {
      setWasSubmitted(true);
      if (input) {
        mutation.mutate(input);
      }
    },
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
