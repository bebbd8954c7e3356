import {
  normalizeProfileText,
  type OnCallDetails,
  onCallDetailsSchema,
} from '@wardline/protocol';

export const EMPTY_ON_CALL_DRAFT = onCallDetailsSchema.parse({});

export function parseOnCallDraft(draft: OnCallDetails) {
  return onCallDetailsSchema.safeParse({
    ...draft,
    role: normalizeProfileText(draft.role ?? ''),
    bleep: normalizeProfileText(draft.bleep ?? ''),
  });
}
