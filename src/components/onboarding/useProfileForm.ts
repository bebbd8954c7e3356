import { useMutation } from '@tanstack/react-query';
import type { Account, ProfileInput } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import {
  createProfileDraft,
  parseProfileDraft,
  type ProfileDraft,
} from '../../services/account/auth/profileDraft';

/** Field errors appear after the first submission, and then follow each edit. */
export function useProfileForm(
  account: Account | null,
  saveProfile: (input: ProfileInput) => Promise<void>,
) {
  const [initialDraft] = useState(() => createProfileDraft(account));
  const [draft, setDraft] = useState(initialDraft);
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
      setDraft(current => ({ ...current, ...changes })),
    submitForm(): void {
      setWasSubmitted(true);
      if (input) {
        mutation.mutate(input);
      }
    },
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
