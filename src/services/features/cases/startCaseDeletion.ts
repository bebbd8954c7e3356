import { isContentPayload } from '@wardline/protocol';
import type { AuthorizedOrigin } from '../../messaging/model/types';
import { listRootExcerpts } from '../../messaging/timeline/rootExcerpts';
import { canSenderManageCase } from './casePermissions';
import type { CaseServices } from './caseServices';

type CaseDeletionDependencies = Pick<
  CaseServices,
  'cases' | 'outbox' | 'payloadApplier' | 'payloads' | 'store' | 'timelines'
>;

/** Deleting an original `case` message also deletes its shared copies, on devices that never had the original too. */
export function startCaseDeletion({
  store,
  payloads,
  timelines,
  payloadApplier,
  cases,
  outbox,
}: CaseDeletionDependencies): void {
  /** Their receivers could not tell which patient they concern. */
  function failQueuedReplies(conversationId: string, caseId: string): void {
    outbox
      .listItems(conversationId)
      .filter(
        ({ payload }) =>
          isContentPayload(payload) && payload.thread?.caseId === caseId,
      )
      .forEach(item => outbox.updateItem(item, { failure: 'case_not_sent' }));
  }

  /** A device without the case cannot know its author, and would otherwise keep the title of a deleted case. */
  function deleteExcerpts(origin: AuthorizedOrigin, caseId: string): void {
    const { conversationId, senderId } = origin;
    const ref = { conversationId, caseId };
    const authorId =
      cases.getCase(ref)?.authorId ??
      timelines.findMessage(conversationId, caseId)?.senderId;
    if (authorId && !canSenderManageCase({ authorId }, origin)) {
      return;
    }
    const reason =
      origin.isGroupAdmin && senderId !== authorId ? 'admin' : 'author';
    for (const excerpt of listRootExcerpts({ store, timelines }, ref)) {
      timelines.replaceMessage(payloads.createTombstone(excerpt, reason));
    }
  }

  outbox.onItemChange(({ item: { conversationId, payload }, change }) => {
    if (change === 'added' && payload.kind === 'delete') {
      failQueuedReplies(conversationId, payload.targetMessageId);
    }
  });

  payloadApplier.onMessageAction(({ origin, action }) => {
    if (action.kind !== 'delete') {
      return;
    }
    const record = cases.getCase({ ...origin, caseId: action.targetMessageId });
    deleteExcerpts(origin, action.targetMessageId);
    if (record && canSenderManageCase(record, origin)) {
      cases.updateCase(record, { claimedTitle: null });
      failQueuedReplies(record.conversationId, record.caseId);
      store.requestCompaction();
      const reason = origin.senderId === record.authorId ? 'author' : 'admin';
      for (
        let caseMessage = cases.findCaseMessage(record);
        caseMessage;
        caseMessage = cases.findCaseMessage(record)
      ) {
        timelines.replaceMessage(payloads.createTombstone(caseMessage, reason));
      }
    }
  });
}
