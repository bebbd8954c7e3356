import type { PayloadOf } from '@wardline/protocol';
import type { HandoverItem } from '@wardline/protocol/payloads/handovers';
import type { PayloadOrigin } from '../../messaging/model/types';
import {
  getLoggedCaseOwnerId,
  isCaseOwnerUnconfirmed,
} from '../cases/caseOwner';
import { isBeforePosition } from '../cases/statusChanges';
import type { TaskServices } from '../tasks/tasks';
import { applyTaskStep, isTaskMessage } from '../tasks/taskState';
import type { HandoverItems } from './handoverModel';

export type TransferServices = Pick<
  TaskServices,
  'cases' | 'conversations' | 'gaps' | 'tasks' | 'timelines' | 'userId'
>;

/** The open ones of `items`, each with its owner according to the log. */
export function listOpenItems(
  services: TransferServices,
  conversationId: string,
  items: HandoverItems,
) {
  const { cases, timelines } = services;
  return {
    cases: items.cases.flatMap(item => {
      const ref = { conversationId, caseId: item.id };
      return cases.isCaseOpen(ref)
        ? { item, currentOwnerId: getLoggedCaseOwnerId(services, ref) }
        : [];
    }),
    tasks: items.tasks.flatMap(item => {
      const task = timelines.findMessage(conversationId, item.id);
      return isTaskMessage(task) && task.content.status === 'open'
        ? { item, currentOwnerId: task.content.assigneeId }
        : [];
    }),
  };
}

/**
 * Makes the sender the owner, unless another member took the case after `syncedSequence`. The sender has checked the
 * earlier changes, which a later member cannot see. `informedUserId` is told by the notice of the handover instead.
 */
export function transferCase(
  services: TransferServices,
  origin: PayloadOrigin,
  { id: caseId, ownerId: previousOwnerId }: HandoverItem,
  { syncedSequence }: PayloadOf<'take_case' | 'close_handover'>,
  informedUserId?: string,
): void {
  const { userId, cases, tasks, timelines } = services;
  const { conversationId, senderId, sentAt, position } = origin;
  const ref = { conversationId, caseId };
  const record = cases.getCase(ref);
  const lastChange = record?.ownerChange;
  const isOvertaken =
    !!position &&
    isBeforePosition(
      { senderId, position: { ...position, sequence: syncedSequence } },
      lastChange?.position,
    );
  const isRedundant =
    lastChange?.senderId === senderId && !isCaseOwnerUnconfirmed(services, ref);
  if (!record || isOvertaken || isRedundant) {
    return;
  }
  // After a restore, the sender can have had another previous owner than this device.
  const isAlerting =
    [previousOwnerId, getLoggedCaseOwnerId(services, ref)].includes(userId) &&
    ![senderId, informedUserId].includes(userId);
  cases.updateCase(record, { ownerChange: { senderId, position } });
  (isAlerting ? tasks.notices : timelines).appendNotice(record, sentAt, {
    kind: 'case_taken',
    actorId: senderId,
    previousOwnerId,
  });
}

/** Assigns the task to the sender, unless it was closed or reassigned first. */
export function transferTask(
  { userId, tasks, timelines }: TransferServices,
  { conversationId, senderId, order, sentAt }: PayloadOrigin,
  { id, ownerId: previousAssigneeId }: HandoverItem,
  informedUserId?: string,
): void {
  const task = timelines.findMessage(conversationId, id);
  if (!isTaskMessage(task)) {
    return;
  }
  const content = applyTaskStep(task.content, {
    senderId,
    order,
    sentAt,
    change: { type: 'hand_over', assigneeId: senderId, previousAssigneeId },
  });
  if (content === task.content) {
    return;
  }
  timelines.replaceMessage({ ...task, content });
  if (
    task.content.assigneeId === userId &&
    content.assigneeId !== userId &&
    informedUserId !== userId
  ) {
    tasks.notices.appendNotice(task, sentAt, {
      kind: 'task_changed',
      event: 'unassign',
      actorId: senderId,
      target: { conversationId, messageId: id },
    });
  }
}
