import type { DraftOf, PayloadDraft, PayloadOf } from '@wardline/protocol';
import { comparePositions } from '../../messaging/model/comparePositions';
import type { LogPosition, PayloadOrigin } from '../../messaging/model/types';

export type StatusChange = DraftOf<'conclusion' | 'reopen_case'>;

/** The origin of a status change: a conclusion or a reopening. */
export type ChangeOrigin = Pick<PayloadOrigin, 'senderId' | 'position'>;

/** Undefined unless `payload` is a status change. */
export function findChangedCaseId(payload: PayloadDraft): string | undefined {
  if (payload.kind === 'conclusion') {
    return payload.thread?.caseId;
  }
  return payload.kind === 'reopen_case' ? payload.caseId : undefined;
}

export function isStatusChangeOf(
  payload: PayloadDraft,
  caseId: string,
): payload is StatusChange {
  return findChangedCaseId(payload) === caseId;
}

/** True for a change that is replayed or restored after the one at `position`, which follows it in the log. */
export function isBeforePosition(
  change: ChangeOrigin,
  position: LogPosition | null | undefined,
): boolean {
  return (
    !!position &&
    !!change.position &&
    comparePositions(change.position, position) < 0
  );
}

/**
 * Whether `change` was written without knowledge of an earlier change in the log. Its sender reports those up to
 * `syncedSequence`, which a later member cannot see. The rest are in its own epoch, so every recipient has them.
 */
export function isChangeStale(
  {
    isStale = false,
    syncedSequence = Infinity,
  }: PayloadOf<StatusChange['kind']>,
  { senderId, position }: ChangeOrigin,
  lastChange: ChangeOrigin | undefined,
): boolean {
  return (
    isStale ||
    (!!lastChange?.position &&
      lastChange.senderId !== senderId &&
      lastChange.position.generation === position?.generation &&
      lastChange.position.sequence > syncedSequence)
  );
}
