import type { MessageRef } from '../../messaging/model/types';
import type { CaseServices } from './caseServices';

/** Deleting the current conclusion for everyone reopens its case. */
export function startConclusionDeletion({
  cases,
  composer,
  outbox,
  payloadApplier,
  timelines,
}: Pick<
  CaseServices,
  'cases' | 'composer' | 'outbox' | 'payloadApplier' | 'timelines'
>): void {
  /** The conclusion can be a tombstone already. */
  function findResolvedCase({ conversationId, messageId }: MessageRef) {
    const conclusion = timelines.findMessage(conversationId, messageId);
    const record =
      conclusion?.caseId &&
      cases.getCase({ conversationId, caseId: conclusion.caseId });
    return record && record.conclusionMessageId === messageId
      ? { record, conclusion }
      : undefined;
  }

  payloadApplier.onMessageAction(({ origin, action }) => {
    const resolved =
      action.kind === 'delete' &&
      findResolvedCase({ ...origin, messageId: action.targetMessageId });
    if (
      resolved &&
      (resolved.conclusion.senderId === origin.senderId || origin.isGroupAdmin)
    ) {
      cases.applyStatusChange(resolved.record, {
        origin,
        kind: 'reopen_case',
        isStale: false,
        isInferred: true,
      });
    }
  });

  // For devices that cannot infer the reopening: those that never had the conclusion, and those of release 1.0.0.
  outbox.onItemChange(({ item: { conversationId, payload }, change }) => {
    const resolved =
      change === 'added' &&
      payload.kind === 'delete' &&
      findResolvedCase({ conversationId, messageId: payload.targetMessageId });
    if (resolved) {
      composer.sendAction(conversationId, {
        kind: 'reopen_case',
        caseId: resolved.record.caseId,
      });
    }
  });
}
