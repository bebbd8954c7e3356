import type { TaskChange } from '@wardline/protocol/payloads/tasks';
import type { ConversationState, Origin, Rules } from './conversationState';

/** Of two conflicting changes the first in the log wins. */
function changeTask(
  state: ConversationState,
  taskId: string,
  change: TaskChange,
  origin: Origin,
): void {
  const task = state.findMessage(taskId);
  if (!task || !state.claimValue(task, 'task', origin)) {
    return;
  }
  if (task.status !== 'open') {
    if (change.type === 'reopen' && change.closedBy === task.closedBy) {
      task.status = 'open';
    }
  } else if (change.type === 'complete' || change.type === 'cancel') {
    task.status = change.type === 'complete' ? 'completed' : 'cancelled';
    task.closedBy = origin.senderId;
  } else if (change.type === 'reschedule') {
    task.dueAt = change.dueAt;
  } else if (
    'assigneeId' in change &&
    change.previousAssigneeId === task.assigneeId
  ) {
    task.assigneeId = change.assigneeId;
  }
}

/** Has no effect if another member took the case after `syncedPosition`. */
function takeCase(
  state: ConversationState,
  caseId: string,
  { senderId, position, syncedPosition }: Origin,
): void {
  const record = state.findSubject('case', caseId);
  if (record && !(record.ownerPosition > syncedPosition)) {
    record.ownerId = senderId;
    record.ownerPosition = position;
    record.lostOwnerIds = [];
  }
}

export const taskRules: Rules = {
  task(state, { assigneeId, dueAt }, { messageId }) {
    Object.assign(state.findMessage(messageId)!, {
      status: 'open',
      assigneeId,
      dueAt,
    });
  },

  update_task(state, { targetMessageId, change }, origin) {
    changeTask(state, targetMessageId, change, origin);
  },

  close_handover(state, payload, origin) {
    const { targetMessageId, outcome, cases, tasks } = payload;
    const handover = state.findMessage(targetMessageId);
    if (handover && !handover.outcome && !payload.isStale) {
      handover.outcome = outcome;
    } else if (!payload.mayBeOutOfDate) {
      return;
    }
    cases.forEach(({ id }) => takeCase(state, id, origin));
    for (const { id, ownerId } of tasks) {
      changeTask(
        state,
        id,
        {
          type: 'hand_over',
          assigneeId: origin.senderId,
          previousAssigneeId: ownerId,
        },
        origin,
      );
    }
  },

  take_case(state, { caseId, isStale }, origin) {
    if (!isStale) {
      takeCase(state, caseId, origin);
    }
  },
};
