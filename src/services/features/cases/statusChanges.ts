import type { CaseStatusChange, Payload } from '@wardline/protocol';
import type { MessagingServices } from '../../../bootstrap/createSession';
import type { PayloadOrigin } from '../../messaging/model/types';
import type { StatusChangeEvent } from './caseStore';

/** The origin of a status change: a conclusion or a reopening. */
export type ChangeOrigin = Pick<PayloadOrigin, 'senderId' | 'position'>;

export function isStatusChangeOf(
  payload: Payload,
  caseId: string,
): payload is CaseStatusChange {
  return payload.kind === 'conclusion'
    ? payload.thread?.caseId === caseId
    : payload.kind === 'reopen_case' && payload.caseId === caseId;
}

/**
 * Whether `change` was written without knowledge of an earlier change in the log. Its sender reports those up to
 * `syncedSequence`, which a later member cannot see. The rest are in its own epoch, so every recipient has them.
 */
export function isChangeStale(
  { isStale = false, syncedSequence = Infinity }: CaseStatusChange,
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

/** Announces reopenings and stale changes in the thread, and marks the queued changes that an applied one overtakes. */
export function startStatusChangeTracking({
  cases,
  contacts,
  outbox,
  timelines,
  unread,
  userId,
}: MessagingServices): void {
  function markOvertakenItems({ origin, caseId }: StatusChangeEvent): void {
    const appliedCounter = outbox.getItem(origin)?.counter ?? Infinity;
    for (const item of outbox.listItems(origin.conversationId)) {
      const { counter, payload } = item;
      if (counter < appliedCounter && isStatusChangeOf(payload, caseId)) {
        outbox.updateItem(item, { payload: { ...payload, isStale: true } });
      }
    }
  }

  function announceChange(event: StatusChangeEvent): void {
    const { conversationId, senderId, sentAt } = event.origin;
    const { caseId, kind, isStale } = event;
    const isOwn = senderId === userId;
    // A conclusion's bubble announces it, but is never unread for its author.
    if (kind === 'conclusion' && !(isStale && isOwn)) {
      return;
    }
    const thread = { conversationId, caseId };
    const reopeningKind = isStale ? 'stale_reopening' : 'case_reopened';
    const index = timelines.appendNotice(thread, sentAt, {
      kind: kind === 'conclusion' ? 'own_stale_conclusion' : reopeningKind,
      actorId: senderId,
    });
    if (isOwn ? isStale : !contacts.isBlocked(senderId)) {
      unread.addUnreadEntry(thread, index);
    }
  }

  cases.onStatusChange(event => {
    if (!event.isStale) {
      markOvertakenItems(event);
    }
    announceChange(event);
  });
}
