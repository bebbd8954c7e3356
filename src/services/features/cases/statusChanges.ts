import type { DraftOf, PayloadDraft, PayloadOf } from '@wardline/protocol';
import type { PayloadOrigin } from '../../messaging/model/types';

export type StatusChange = DraftOf<'conclusion' | 'reopen_case'>;

/** The origin of a status change: a conclusion or a reopening. */
export type ChangeOrigin = Pick<PayloadOrigin, 'senderId' | 'position'>;

export function isStatusChangeOf(
  payload: PayloadDraft,
  caseId: string,
): payload is StatusChange {
  return payload.kind === 'conclusion'
    ? payload.thread?.caseId === caseId
    : payload.kind === 'reopen_case' && payload.caseId === caseId;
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
