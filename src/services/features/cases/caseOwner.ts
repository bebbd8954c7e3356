import { isActiveMember } from '../../messaging/conversations/membership';
import type { LogPosition } from '../../messaging/model/types';
import type { CaseServices } from './caseServices';
import type { CaseRecord, CaseRef } from './caseStore';
import type { ChangeOrigin } from './statusChanges';

declare module './caseStore' {
  interface CaseRecord {
    /** The last `take_case` or accepted handover that took effect. Its sender is the owner. A restated author has sequence 0. */
    readonly ownerChange?: ChangeOrigin & {
      /** Of the `shared_tasks` that stated the change. */
      readonly restatedAt?: LogPosition | null;
    };
    /** From the `shared_case` that supplied the `case` message. It applies while there is no `ownerChange`. */
    readonly mayHaveOtherOwner?: boolean;
  }
}

type CaseOwnerServices = Pick<
  CaseServices,
  'cases' | 'conversations' | 'outbox' | 'userId'
>;

/** The author, until another member takes the case. Null when it was posted before this device joined and no owner has been stated since. */
export function getRecordedOwnerId(
  record: CaseRecord | undefined,
): string | null {
  return (
    record?.ownerChange?.senderId ??
    (record?.cardMessageIds.includes(record.caseId) ? record.authorId : null)
  );
}

export const hasChangedOwner = ({ authorId, ownerChange }: CaseRecord) =>
  !!ownerChange &&
  (ownerChange.senderId !== authorId || ownerChange.position?.sequence !== 0);

/** The member who is responsible for the case according to the log. Null also when that member has left. */
export function getLoggedCaseOwnerId(
  { cases, conversations }: Pick<CaseOwnerServices, 'cases' | 'conversations'>,
  ref: CaseRef,
): string | null {
  const ownerId = getRecordedOwnerId(cases.getCase(ref));
  return ownerId && isActiveMember(conversations, ref.conversationId, ownerId)
    ? ownerId
    : null;
}

/** Whether other devices may have another owner: this one is from before a gap, or a copy may lack a change. */
export function isCaseOwnerUnconfirmed(
  { cases, gaps }: Pick<CaseServices, 'cases' | 'gaps'>,
  ref: CaseRef,
): boolean {
  const record = cases.getCase(ref);
  if (!record?.ownerChange) {
    return !!record?.mayHaveOtherOwner || gaps.getNoticeIndex(ref) >= 0;
  }
  const { position, restatedAt = position } = record.ownerChange;
  return !gaps.isAfterLastGap(ref.conversationId, restatedAt);
}

/** The owner as the screens show it, with a queued `case` or `take_case` applied. */
export function getCaseOwnerId(
  services: CaseOwnerServices,
  ref: CaseRef,
): string | null {
  const ownerId = getLoggedCaseOwnerId(services, ref);
  const isClaimQueued = services.outbox
    .listItems(ref.conversationId)
    .some(({ messageId, payload }) =>
      payload.kind === 'take_case'
        ? payload.caseId === ref.caseId && payload.previousOwnerId === ownerId
        : messageId === ref.caseId,
    );
  return isClaimQueued ? services.userId : ownerId;
}

/** An unconfirmed owner takes the case again to confirm it. */
export const canTakeCase = (
  services: CaseOwnerServices & Pick<CaseServices, 'gaps'>,
  ref: CaseRef,
): boolean =>
  getCaseOwnerId(services, ref) !== services.userId ||
  isCaseOwnerUnconfirmed(services, ref);

export function takeCase(
  services: CaseOwnerServices & Pick<CaseServices, 'composer' | 'gaps'>,
  ref: CaseRef,
): void {
  if (canTakeCase(services, ref)) {
    services.composer.sendAction(ref.conversationId, {
      kind: 'take_case',
      caseId: ref.caseId,
      previousOwnerId: getCaseOwnerId(services, ref),
    });
  }
}
