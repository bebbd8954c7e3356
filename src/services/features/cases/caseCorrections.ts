import type { CaseDetails } from '@wardline/protocol';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { MessageEntry } from '../../messaging/model/types';
import type { CaseField, CaseFormValues } from './caseForm';
import type { CaseServices } from './caseServices';
import type { CaseMessage, CaseRef } from './caseStore';
import { getCaseView } from './caseView';

/** In display order. */
export const CASE_FIELDS = [
  'title',
  'patientReference',
  'question',
  'situation',
  'background',
  'assessment',
  'recommendation',
  'tags',
] as const satisfies CaseField[];

export interface FieldValue {
  readonly field: CaseField;
  readonly value: string;
}

export const getCaseFormValues = (details: CaseDetails): CaseFormValues => ({
  ...details,
  tags: details.tags.join(', '),
});

/** The fields of `details` that differ from any of `others`. An undefined element counts as empty. */
export function listDifferingFields(
  details: CaseDetails,
  others: readonly (CaseDetails | undefined)[],
): FieldValue[] {
  const values = getCaseFormValues(details);
  const otherValues = others.map(other => other && getCaseFormValues(other));
  return CASE_FIELDS.filter(field =>
    otherValues.some(other => (other?.[field] ?? '') !== values[field]),
  ).map(field => ({ field, value: values[field] }));
}

/** Every field that any correction has changed, because the reader may have missed the earlier corrections. */
export const listCorrectedFields = (
  details: CaseDetails,
  edit: MessageEntry['edit'],
) =>
  listDifferingFields(
    details,
    (edit?.earlierRevisions ?? []).map(revision => revision.details),
  );

/** Queues an `edit` of the fields in which `details` differs from the displayed `case` message. */
export function correctCase(
  services: Parameters<typeof getCaseView>[0] & Pick<CaseServices, 'composer'>,
  { conversationId, caseId }: CaseRef,
  details: CaseDetails,
  mentionedUserIds?: readonly string[],
): string {
  const { authorId, caseMessage } = getCaseView(services, {
    conversationId,
    caseId,
  });
  const { content } = assertDefined(caseMessage, `message of caseId=${caseId}`);
  // This `edit` supersedes the queued ones, so it repeats their fields.
  const queuedFields = services.outbox
    .listItemsOfMessage({ conversationId, messageId: caseId })
    .flatMap(
      ({ payload }) => (payload.kind === 'edit' && payload.changedFields) || [],
    );
  const fields = listDifferingFields(details, [content.details]).map(
    ({ field }) => field,
  );
  return services.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: caseId,
    text: details.title,
    details,
    changedFields: [...new Set([...queuedFields, ...fields])],
    mentionedUserIds,
    ...(authorId !== services.userId && { isByMember: true }),
  });
}

export const hasUnsentCaseCorrection = (
  { outbox }: Pick<CaseServices, 'outbox'>,
  { conversationId, content }: CaseMessage,
) =>
  outbox.findUnsentChange({ conversationId, messageId: content.caseId }) ===
  'edit';

/** A device that joined after a case was posted has only the name that replies claim, which must follow a correction too. */
export function startClaimedNameCorrection({
  cases,
  contacts,
  payloadApplier,
}: Pick<CaseServices, 'cases' | 'contacts' | 'payloadApplier'>): void {
  payloadApplier.onMessageAction(({ origin, action }) => {
    if (action.kind !== 'edit' || !action.details) {
      return;
    }
    const record = cases.getCase({ ...origin, caseId: action.targetMessageId });
    if (
      record?.claimedTitle &&
      cases.canCorrectCase(record, origin.senderId, action.isByMember) &&
      !contacts.isBlocked(origin.senderId)
    ) {
      cases.updateCase(record, {
        claimedTitle: action.details.title,
        claimedPatientReference:
          record.claimedPatientReference && action.details.patientReference,
      });
    }
  });
}
