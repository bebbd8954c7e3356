import type { PayloadOf } from '@wardline/protocol';
import {
  MAX_SHARED_STEP_COUNT,
  type TaskCopy,
} from '@wardline/protocol/payloads/taskSharing';
import type { AuthorizedOrigin } from '../../messaging/model/types';
import { isCaseOwnerUnconfirmed } from '../cases/caseOwner';
import { isBeforePosition } from '../cases/statusChanges';
import { isHandoverMessage } from '../handovers/handoverModel';
import { adoptMessageCopy } from '../sharedState/messageCopies';
import type { TaskServices } from '../tasks/tasks';
import {
  isOpenTask,
  isSameStep,
  isTaskMessage,
  type TaskMessage,
} from '../tasks/taskState';
import { mergeTaskCopy } from './mergeTaskCopy';

type SharedTasks = PayloadOf<'shared_tasks'>;

function addTaskCopy(
  services: TaskServices,
  origin: AuthorizedOrigin,
  copy: TaskCopy,
): void {
  const { text, assigneeId, dueAt, status, initialAssigneeId, steps } = copy;
  const { thread, patientReference } = copy;
  const fields = { kind: 'task', text, assigneeId, dueAt } as const;
  services.payloads.admitContent(origin, {
    ...fields,
    thread,
    patientReference,
  });
  adoptMessageCopy(services, origin, copy, {
    caseId: thread?.caseId ?? null,
    content: { ...fields, status, initialAssigneeId, steps },
    mentionedUserIds: assigneeId ? [assigneeId] : [],
    isUnconfirmedCopy: copy.isOutOfDate,
    ...(copy.isOutOfDate && { unconfirmedAt: origin.sentAt }),
  });
}

function restateTask(
  { userId, gaps, tasks, timelines }: TaskServices,
  { conversationId, senderId, sentAt, position }: AuthorizedOrigin,
  stored: TaskMessage,
  copy: TaskCopy,
): void {
  const content = mergeTaskCopy(stored.content, copy);
  const entryCount = timelines.getLength(stored);
  timelines.replaceMessage({ ...gaps.restateEntry(stored, position), content });
  // No step announces the loss of a task that the user took from an out-of-date copy.
  if (
    stored.content.assigneeId === userId &&
    content.assigneeId !== userId &&
    timelines.getLength(stored) === entryCount
  ) {
    tasks.notices.appendNotice(stored, sentAt, {
      kind: 'task_changed',
      event: 'unassign',
      actorId: copy.steps.at(-1)?.senderId ?? senderId,
      target: { conversationId, messageId: stored.messageId },
    });
  }
}

/**
 * A task that this device has followed without a gap only gains reviewed steps, which a restore of the server can have
 * removed from the log. Returns whether this device has a later step than `copy`.
 */
function adoptTaskCopy(
  services: TaskServices,
  origin: AuthorizedOrigin,
  copy: TaskCopy,
  isReviewed: boolean,
): boolean {
  const { gaps, timelines } = services;
  const { conversationId } = origin;
  const { messageId } = copy;
  const stored = timelines.findMessage(conversationId, messageId);
  if (
    stored?.excerptOf ||
    !timelines.getAppliedMessage({ conversationId, messageId })
  ) {
    addTaskCopy(services, origin, copy);
    return false;
  }
  if (!isTaskMessage(stored) || copy.isOutOfDate) {
    return false;
  }
  const lastSentAt = copy.steps.at(-1)?.sentAt ?? 0;
  const appliedSteps = stored.content.steps.filter(step => !step.isStale);
  const laterSteps = appliedSteps.filter(
    step =>
      step.sentAt >= lastSentAt &&
      !copy.steps.some(other => isSameStep(other, step)),
  );
  const gapEndedAt = Math.max(
    gaps.listGaps(conversationId).at(-1)?.endedAt ?? 0,
    stored.unconfirmedAt ?? 0,
  );
  // A restore has removed that step from the log, so the devices differ until a user confirms the task.
  if (!isReviewed && laterSteps.some(step => step.sentAt <= gapEndedAt)) {
    return true;
  }
  // An earlier copy had only the latest steps, so those between them and a much older `copy` are unknown.
  const isReplaceableCopy =
    (stored.sharedBy ?? stored.restatedAt) &&
    laterSteps.length < MAX_SHARED_STEP_COUNT;
  if (isReplaceableCopy || gaps.isEntryOutOfDate(stored)) {
    restateTask(services, origin, stored, copy);
  } else if (isReviewed && lastSentAt > (appliedSteps.at(-1)?.sentAt ?? 0)) {
    restateTask(
      services,
      origin,
      { ...stored, sharedBy: origin.senderId },
      copy,
    );
  }
  // Strictly later, so that two devices cannot confirm a task in turn without end.
  return laterSteps.some(step => step.sentAt > lastSentAt);
}

function adoptHandoverState(
  { gaps, timelines }: TaskServices,
  { conversationId, senderId, position }: AuthorizedOrigin,
  { messageId, closure }: SharedTasks['handovers'][number],
): void {
  const stored = timelines.findMessage(conversationId, messageId);
  if (!isHandoverMessage(stored)) {
    return;
  }
  // A restatement without the stored closure does not confirm that closure.
  if (stored.content.closure && !closure) {
    return;
  }
  // A device without a gap lacks a closure that a restore has lost. It takes that only from the member who closed it.
  const isClosureLost = !!closure && !stored.content.closure;
  const closerId =
    closure?.outcome === 'withdrawn'
      ? stored.senderId
      : stored.content.recipientId;
  if (
    gaps.isEntryOutOfDate(stored) ||
    (isClosureLost && senderId === closerId)
  ) {
    timelines.replaceMessage({
      ...gaps.restateEntry(stored, position),
      ...(closure && { content: { ...stored.content, closure } }),
    });
  } else if (isClosureLost) {
    timelines.replaceMessage({
      ...stored,
      isUnconfirmedCopy: true,
      restatedAt: undefined,
    });
  }
}

function adoptDeletion(
  { userId, gaps, payloads, tasks, timelines }: TaskServices,
  { conversationId, senderId, sentAt, isManager }: AuthorizedOrigin,
  messageId: string,
  reason: 'admin' | 'expired',
): void {
  const stored = timelines.findMessage(conversationId, messageId);
  const isRestatable =
    (isTaskMessage(stored) || isHandoverMessage(stored)) &&
    gaps.isEntryOutOfDate(stored);
  if (stored && (stored.sharedBy === senderId || (isManager && isRestatable))) {
    timelines.replaceMessage(payloads.createTombstone(stored, reason));
    if (isOpenTask(stored) && stored.content.assigneeId === userId) {
      tasks.notices.appendNotice(stored, sentAt, {
        kind: 'task_deleted',
        actorId: senderId,
      });
    }
  }
}

function adoptCaseOwner(
  services: TaskServices,
  { conversationId, position }: AuthorizedOrigin,
  { caseId, ownerId, sequence }: SharedTasks['caseOwners'][number],
): void {
  const { cases, conversations, gaps, timelines } = services;
  const ref = { conversationId, caseId };
  const record = cases.getCase(ref);
  const storedChange = record?.ownerChange;
  // The sender can be the one who lacks a change that a restore has lost.
  const isConflicting =
    !!storedChange?.position &&
    storedChange.senderId !== ownerId &&
    storedChange.position.generation <
      conversations.getGeneration(conversationId) &&
    isCaseOwnerUnconfirmed(services, ref);
  const hasWholeHistory =
    !!timelines.findMessage(conversationId, caseId)?.position &&
    gaps.listGaps(conversationId).length === 0;
  const ownerChange = {
    senderId: ownerId,
    position: position && {
      ...position,
      sequence: Math.min(sequence, position.sequence),
    },
    restatedAt: position,
  };
  if (
    record &&
    !hasWholeHistory &&
    !isConflicting &&
    !isBeforePosition(ownerChange, storedChange?.position)
  ) {
    cases.updateCase(record, { ownerChange });
  }
}

/** Returns the ids of the tasks of which this device has a later state than the sender. */
export function adoptSharedTasks(
  services: TaskServices,
  origin: AuthorizedOrigin,
  {
    tasks,
    handovers,
    deletedMessageIds,
    expiredMessageIds,
    caseOwners,
    isReviewed = false,
  }: SharedTasks,
): string[] {
  const supersededIds: string[] = [];
  for (const copy of tasks) {
    if (adoptTaskCopy(services, origin, copy, isReviewed)) {
      supersededIds.push(copy.messageId);
    }
  }
  handovers.forEach(state => adoptHandoverState(services, origin, state));
  deletedMessageIds.forEach(id => adoptDeletion(services, origin, id, 'admin'));
  expiredMessageIds.forEach(id =>
    adoptDeletion(services, origin, id, 'expired'),
  );
  caseOwners.forEach(owner => adoptCaseOwner(services, origin, owner));
  return supersededIds;
}
