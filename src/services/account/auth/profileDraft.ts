import {
  type Account,
  countCodePoints,
  MAX_PROFILE_FIELD_LENGTH,
  normalizeProfileText,
  type Profession,
  type ProfileInput,
  profileInputSchema,
} from '@wardline/protocol';

/** The profile form's values, as typed. */
export interface ProfileDraft {
  readonly fullName: string;
  readonly profession: Profession | null;
  readonly specialisation: string;
  readonly organisation: string;
  readonly isListed: boolean;
}

type ProfileFieldError = 'required' | 'too_long' | 'invalid';
export type ProfileErrors = Partial<
  Record<keyof ProfileDraft, ProfileFieldError>
>;

export function createProfileDraft(account: Account | null): ProfileDraft {
  const profile = account?.profile ?? account?.suggestedProfile;
  return {
    fullName: profile?.fullName ?? '',
    profession: profile?.profession ?? null,
    specialisation: account?.profile?.specialisation ?? '',
    organisation: profile?.organisation ?? '',
    isListed: account?.isListed ?? false,
  };
}

function getFieldError(value: unknown): ProfileFieldError {
  if (typeof value !== 'string') {
    return 'required';
  }
  return countCodePoints(value) > MAX_PROFILE_FIELD_LENGTH
    ? 'too_long'
    : 'invalid';
}

/** `input` is null when any field has an error. */
export function parseProfileDraft(draft: ProfileDraft): {
  input: ProfileInput | null;
  errors: ProfileErrors;
} {
  const values = {
    ...draft,
    fullName: normalizeProfileText(draft.fullName),
    specialisation: normalizeProfileText(draft.specialisation),
    organisation: normalizeProfileText(draft.organisation),
  };
  const result = profileInputSchema.safeParse(values);
  const errors: ProfileErrors = {};
  for (const issue of result.error?.issues ?? []) {
    const field = issue.path[0] as keyof ProfileDraft;
    errors[field] = getFieldError(values[field]);
  }
  return { input: result.data ?? null, errors };
}
