import type { CaseServices } from './caseServices';
import { canSenderManageCase } from './caseStore';

type CaseDeletionDependencies = Pick<
  CaseServices,
  'cases' | 'payloadApplier' | 'payloads' | 'store' | 'timelines'
>;

/** Deleting a case's original card also deletes its shared copies, on devices that never had the original too. */
export function startCaseDeletion({
  store,
  payloads,
  timelines,
  payloadApplier,
  cases,
}: CaseDeletionDependencies): void {
  payloadApplier.onMessageAction(({ origin, action }) => {
    const record =
      action.kind === 'delete' &&
      cases.getCase({
        conversationId: origin.conversationId,
        caseId: action.targetMessageId,
      });
    if (record && canSenderManageCase(record, origin)) {
      cases.updateCase(record, { claimedTitle: null });
      store.requestCompaction();
      const reason = origin.senderId === record.authorId ? 'author' : 'admin';
      for (
        let card = cases.findCard(record);
        card;
        card = cases.findCard(record)
      ) {
        timelines.replaceMessage(payloads.createTombstone(card, reason));
      }
    }
  });
}
