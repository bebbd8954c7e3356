import type { CaseServices } from './caseServices';
import type { StatusChangeEvent } from './caseStore';
import { isStatusChangeOf } from './statusChanges';

type StatusChangeTrackingDependencies = Pick<
  CaseServices,
  'cases' | 'contacts' | 'outbox' | 'timelines' | 'unread' | 'userId'
>;

/** Announces reopenings and stale changes in the thread, and marks the queued changes that an applied one overtakes. */
export function startStatusChangeTracking({
  cases,
  contacts,
  outbox,
  timelines,
  unread,
  userId,
}: StatusChangeTrackingDependencies): void {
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
