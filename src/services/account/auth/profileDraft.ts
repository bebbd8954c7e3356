import {
  type Account,
  countCodePoints,
  MAX_PROFILE_FIELD_LENGTH,
  type Profession,
  type ProfileInput,
  profileInputSchema,
  trimInput,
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
  const profile = account?.profile;
  return {
    fullName: profile?.fullName ?? '',
    profession: profile?.profession ?? null,
    specialisation: profile?.specialisation ?? '',
    organisation: profile?.organisation ?? '',
    isListed: account?.isListed ?? false,
  };
}

/** Removes what pasting adds: line breaks, repeated spaces and direction marks. Text with nothing visible becomes null. */
function normalizeLine(text: string): string | null {
  const line = text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return trimInput(line) || null;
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
    fullName: normalizeLine(draft.fullName),
    specialisation: normalizeLine(draft.specialisation),
    organisation: normalizeLine(draft.organisation),
  };
  const result = profileInputSchema.safeParse(values);
  const errors: ProfileErrors = {};
  for (const issue of result.error?.issues ?? []) {
    const field = issue.path[0] as keyof ProfileDraft;
    errors[field] = getFieldError(values[field]);
  }
  return { input: result.data ?? null, errors };
}
