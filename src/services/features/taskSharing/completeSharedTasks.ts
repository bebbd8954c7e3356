import type { DraftOf, PayloadOf } from '@wardline/protocol';
import {
  MAX_SHARED_STEP_COUNT,
  type TaskCopy,
} from '@wardline/protocol/payloads/taskSharing';
import type { DeletionReason } from '../../messaging/model/types';
import { getRecordedOwnerId, isCaseOwnerUnconfirmed } from '../cases/caseOwner';
import { isHandoverMessage } from '../handovers/handoverModel';
import { getSharedPatientReference } from '../tasks/getSharedPatientReference';
import type { TaskServices } from '../tasks/tasks';
import { isTaskMessage, type TaskMessage } from '../tasks/taskState';

type CompletionServices = Pick<
  TaskServices,
  'cases' | 'conversations' | 'gaps' | 'timelines'
>;

function createTaskCopy(
  services: CompletionServices,
  task: TaskMessage,
  isOutOfDate: boolean,
): TaskCopy {
  const { cases } = services;
  const { conversationId, caseId, messageId, senderId, sentAt } = task;
  const { kind: _kind, steps, ...fields } = task.content;
  const record = caseId && cases.getCase({ conversationId, caseId });
  return {
    ...fields,
    messageId,
    senderId,
    sentAt,
    isOutOfDate,
    expiryDays: task.expiryDays ?? 0,
    steps: steps.filter(step => !step.isStale).slice(-MAX_SHARED_STEP_COUNT),
    ...(record && {
      thread: {
        caseId,
        authorId: record.authorId,
        title: cases.getCaseTitle(record) ?? '',
      },
      patientReference: getSharedPatientReference(services, record) ?? '',
    }),
  };
}

/** A message that this device lacks is left out, because only its deletion is evidence that it has ended. */
export function completeSharedTasks(
  services: CompletionServices,
  conversationId: string,
  { kind, messageIds, caseIds, isReviewed = false }: DraftOf<'shared_tasks'>,
): PayloadOf<'shared_tasks'> {
  const { cases, conversations, gaps, timelines } = services;
  const generation = conversations.getGeneration(conversationId);
  const messages = messageIds.flatMap(
    messageId => timelines.findMessage(conversationId, messageId) ?? [],
  );
  const listErasedIds = (...reasons: DeletionReason[]) =>
    messages.flatMap(({ messageId, content }) =>
      content.kind === 'deleted' && reasons.includes(content.reason)
        ? messageId
        : [],
    );
  return {
    kind,
    messageIds,
    caseIds,
    isReviewed,
    tasks: messages
      .filter(isTaskMessage)
      .map(task =>
        createTaskCopy(
          services,
          task,
          !isReviewed && gaps.isEntryOutOfDate(task),
        ),
      ),
    handovers: messages
      .filter(isHandoverMessage)
      .filter(
        handover =>
          handover.content.closure || !gaps.isEntryOutOfDate(handover),
      )
      .map(({ messageId, content: { closure } }) => ({
        messageId,
        ...(closure && { closure }),
      })),
    deletedMessageIds: listErasedIds('author', 'admin'),
    expiredMessageIds: listErasedIds('expired'),
    caseOwners: caseIds.flatMap(caseId => {
      const ref = { conversationId, caseId };
      const record = cases.getCase(ref);
      const ownerId = getRecordedOwnerId(record);
      const position = record?.ownerChange?.position;
      const sequence =
        position?.generation === generation ? position.sequence : 0;
      return ownerId && !isCaseOwnerUnconfirmed(services, ref)
        ? { caseId, ownerId, sequence }
        : [];
    }),
  };
}
