import type { StatusChangeEvent } from './caseApplier';
import type { CaseServices } from './caseServices';
import { findChangedCaseId, isStatusChangeOf } from './statusChanges';

type StatusChangeTrackingDependencies = Pick<
  CaseServices,
  'cases' | 'contacts' | 'gaps' | 'outbox' | 'timelines' | 'unread' | 'userId'
>;

/**
 * Announces reopenings and stale changes in the thread, and marks the queued changes that an applied one overtakes,
 * or that one inside a gap may have overtaken.
 */
export function startStatusChangeTracking({
  cases,
  contacts,
  gaps,
  outbox,
  timelines,
  unread,
  userId,
}: StatusChangeTrackingDependencies): void {
  function markOvertakenItems(
    conversationId: string,
    isOvertaken: (caseId: string, counter: number) => boolean,
  ): void {
    for (const item of outbox.listItems(conversationId)) {
      const { counter, payload } = item;
      const caseId = findChangedCaseId(payload);
      if (
        caseId &&
        isStatusChangeOf(payload, caseId) &&
        isOvertaken(caseId, counter)
      ) {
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
    const { origin } = event;
    if (!event.isStale) {
      const appliedCounter = outbox.getItem(origin)?.counter ?? Infinity;
      markOvertakenItems(
        origin.conversationId,
        (caseId, counter) =>
          caseId === event.caseId && counter < appliedCounter,
      );
    }
    announceChange(event);
  });

  gaps.onGapRecorded(({ conversationId, reason }) => {
    // A change that a restore has lost is not in the log, so it overtakes nothing.
    if (reason !== 'log_restored' && reason !== 'branch_adopted') {
      markOvertakenItems(conversationId, caseId =>
        gaps.isStateOutOfDate({ conversationId, caseId }),
      );
    }
  });
}
