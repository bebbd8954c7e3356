import type { CaseDetails, DraftOf } from '@wardline/protocol';

/** `current` with the `changedFields` of `corrected`. Without `changedFields`, `corrected` itself. */
export function mergeDetails(
  current: CaseDetails | undefined,
  corrected: CaseDetails,
  changedFields: DraftOf<'edit'>['changedFields'],
): CaseDetails {
  return current && changedFields
    ? changedFields.reduce(
        (details, field) => ({ ...details, [field]: corrected[field] }),
        current,
      )
    : corrected;
}
