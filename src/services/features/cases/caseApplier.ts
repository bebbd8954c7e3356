import type { PayloadOf } from '@wardline/protocol';
import type { Contacts } from '../../account/contacts/contacts';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { setListMembership } from '../../infrastructure/runtime/lists';
import type {
  AuthorizedOrigin,
  PayloadOrigin,
} from '../../messaging/model/types';
import type {
  MessageChange,
  Projection,
} from '../../messaging/timeline/projections';
import type { TimelineStore } from '../../messaging/timeline/timelineStore';
import type { CasePermissions } from './casePermissions';
import { type CaseRecord, type CaseStore, getOwningCaseId } from './caseStore';
import { isChangeStale, type StatusChange } from './statusChanges';

export interface StatusChangeEvent {
  readonly origin: Omit<PayloadOrigin, 'order'>;
  readonly caseId: string;
  readonly kind: StatusChange['kind'];
  /** A stale change leaves the status and the conclusion as they are. */
  readonly isStale: boolean;
  /** A reopening that is inferred from the deletion of this device's conclusion, which may be out of date. */
  readonly isInferred?: boolean;
}

/** Applies messages, conclusions and reopenings to the record of their case. */
export function createCaseApplier(
  { contacts, timelines }: { contacts: Contacts; timelines: TimelineStore },
  { getCase, updateCase }: CaseStore,
  { canChangeStatus }: CasePermissions,
) {
  const statusChanges = createEventChannel<StatusChangeEvent>();

  /** A blocked sender does not move a case in the library. */
  function getActivityTime(
    { lastActivityAt }: CaseRecord,
    { senderId, sentAt }: Pick<PayloadOrigin, 'senderId' | 'sentAt'>,
  ): number {
    return contacts.isBlocked(senderId)
      ? lastActivityAt
      : Math.max(lastActivityAt, sentAt);
  }

  function applyStatusChange(
    record: CaseRecord,
    change: Omit<StatusChangeEvent, 'caseId'>,
  ): void {
    const { messageId, senderId, position } = change.origin;
    const isConclusion = change.kind === 'conclusion';
    updateCase(record, {
      lastActivityAt: getActivityTime(record, change.origin),
      ...(change.isStale
        ? isConclusion && { staleConclusionMessageId: messageId }
        : {
            isResolved: isConclusion,
            conclusionMessageId: isConclusion ? messageId : null,
            staleConclusionMessageId: null,
            hasAppliedConclusion: isConclusion || record.hasAppliedConclusion,
            lastChange: { senderId, position },
          }),
    });
    timelines.runAfterProjections(() =>
      statusChanges.emitEvent({ ...change, caseId: record.caseId }),
    );
  }

  function applyReopening(
    origin: AuthorizedOrigin,
    payload: PayloadOf<'reopen_case'>,
  ): void {
    const record = getCase({ ...origin, caseId: payload.caseId });
    if (!record || !canChangeStatus(record, origin)) {
      return;
    }
    const { senderId, position } = origin;
    const isStale = isChangeStale(payload, origin, record.lastChange);
    if (record.isResolved) {
      applyStatusChange(record, { origin, kind: payload.kind, isStale });
    } else {
      // Other devices can have had the case as resolved, and all must agree on whether the next change is stale.
      updateCase(record, {
        ignoredReopeningPosition: position,
        ...(!isStale && { lastChange: { senderId, position } }),
      });
    }
  }

  function applyMessageChange({
    previous,
    message,
    isNewContent,
  }: MessageChange): void {
    const { conversationId, messageId, content } = message;
    const isDeleted =
      content.kind === 'deleted' && previous?.content.kind !== 'deleted';
    const caseId = getOwningCaseId(message);
    const record =
      caseId && (isNewContent || isDeleted)
        ? getCase({ conversationId, caseId })
        : undefined;
    if (!record) {
      return;
    }
    const lastActivityAt = getActivityTime(record, message);
    if (!message.caseId) {
      updateCase(record, {
        lastActivityAt,
        claimedTitle: null,
        cardMessageIds: setListMembership(
          record.cardMessageIds,
          messageId,
          isNewContent,
        ),
      });
      return;
    }
    const replyCount =
      record.replyCount + Number(!previous) - Number(isDeleted);
    const updatedRecord = updateCase(record, {
      lastActivityAt,
      replyCount,
      ...(replyCount === 0 && { claimedTitle: null }),
    });
    if (content.kind === 'conclusion') {
      applyStatusChange(updatedRecord, {
        origin: message,
        kind: content.kind,
        isStale: !!content.isStale,
      });
    }
  }

  return {
    projection: { applyMessageChange } satisfies Projection,
    applyStatusChange,
    applyReopening,
    /** Fires inside the transaction of each conclusion or reopening from an authorised sender. */
    onStatusChange: statusChanges.addListener,
  };
}
