import { findMember, type PayloadOf } from '@wardline/protocol';
import {
  MAX_REQUESTED_MESSAGE_COUNT,
  MAX_SHARED_CASE_COUNT,
  MAX_SHARED_MESSAGE_COUNT,
} from '@wardline/protocol/payloads/taskSharing';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { MessageRef, PayloadOrigin } from '../../messaging/model/types';
import type { HandoverInput, Handovers } from '../handovers/handovers';
import type { SharedState } from '../sharedState/sharedState';
import type { TaskServices } from '../tasks/tasks';
import { mayLackMessage } from './mayLackMessage';

export const taskSharingTables = {
  /** By conversation, the members whose `request_tasks` has had a response since this device's last `shared_state`. */
  taskRequesterIds: defineTable<readonly string[]>({
    name: 'taskRequesterIds',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
};

/** Decides when this device restates tasks, handovers and case owners for members who joined later or have a gap. */
export function createTaskSharing(
  services: TaskServices & {
    readonly handovers: Handovers;
    readonly sharedState: SharedState;
  },
) {
  const { userId, store, composer, conversations, gaps, timelines } = services;
  const { cases, tasks, handovers, sharedState } = services;
  const requesterIds = store.openTable(taskSharingTables.taskRequesterIds);

  function queueSharedTasks(
    conversationId: string,
    messageIds: readonly string[],
    caseIds: readonly string[] = [],
  ): void {
    const remainingMessageIds = [...messageIds];
    const remainingCaseIds = [...caseIds];
    // The owners are last, because a task can introduce its case.
    while (remainingMessageIds.length + remainingCaseIds.length > 0) {
      composer.sendAction(conversationId, {
        kind: 'shared_tasks',
        messageIds: remainingMessageIds.splice(0, MAX_SHARED_MESSAGE_COUNT),
        caseIds: remainingCaseIds.splice(
          0,
          remainingMessageIds.length > 0 ? 0 : MAX_SHARED_CASE_COUNT,
        ),
      });
    }
  }

  /** The stored tasks and handovers that the log has not closed. */
  const listOpenMessageIds = (conversationId: string) =>
    [
      ...tasks.listLoggedOpenTasks(),
      ...handovers.listPendingHandovers().filter(timelines.findAffectedMessage),
    ].flatMap(ref =>
      ref.conversationId === conversationId ? ref.messageId : [],
    );

  function shareHandoverItems(
    conversationId: string,
    { recipientId, ...items }: HandoverInput,
  ): void {
    const chain = conversations.chains.get(conversationId);
    const recipient = chain ? findMember(chain, recipientId) : undefined;
    const taskMessages = items.tasks.flatMap(
      ref => timelines.findMessage(conversationId, ref.messageId) ?? [],
    );
    const caseIds = [
      ...new Set(
        [...items.cases, ...taskMessages].flatMap(({ caseId }) => caseId ?? []),
      ),
    ].filter(caseId =>
      mayLackMessage(
        recipient,
        cases.findCaseMessage({ conversationId, caseId }),
      ),
    );
    for (const caseId of caseIds) {
      composer.sendAction(conversationId, {
        kind: 'shared_case',
        recipientId,
        caseId,
      });
    }
    queueSharedTasks(
      conversationId,
      taskMessages.flatMap(task =>
        mayLackMessage(recipient, task) ? task.messageId : [],
      ),
      caseIds,
    );
  }

  handovers.onWillSend(({ conversationId, input }) =>
    shareHandoverItems(conversationId, input),
  );

  // The admitting device may not have had the task, or it was closed then.
  tasks.onWillChange(({ conversationId, messageId, change }) => {
    const task = timelines.findMessage(conversationId, messageId);
    const isNeeded = conversations.chains
      .get(conversationId)
      ?.members.some(
        member =>
          (change.type === 'reopen' ||
            (change.type === 'assign' &&
              change.assigneeId === member.userId)) &&
          member.userId !== userId &&
          mayLackMessage(member, task),
      );
    if (isNeeded) {
      queueSharedTasks(conversationId, [messageId]);
    }
  });

  sharedState.onStateQueued(({ conversationId }) => {
    requesterIds.setIfChanged(conversationId, []);
    queueSharedTasks(
      conversationId,
      listOpenMessageIds(conversationId),
      handovers
        .listOpenCases()
        .flatMap(ref =>
          ref.conversationId === conversationId ? ref.caseId : [],
        ),
    );
  });

  sharedState.onStateAdopted(({ conversationId, senderId: responderId }) => {
    if (responderId === userId) {
      return;
    }
    const messageIds = listOpenMessageIds(conversationId)
      .flatMap(id => timelines.findMessage(conversationId, id) ?? [])
      .filter(gaps.isEntryOutOfDate)
      .slice(-MAX_REQUESTED_MESSAGE_COUNT)
      .map(message => message.messageId);
    if (messageIds.length > 0) {
      composer.sendAction(conversationId, {
        kind: 'request_tasks',
        responderId,
        messageIds,
      });
    }
  });

  return {
    queueSharedTasks,

    /** The open messages were sent with `shared_state`, whose rate limit therefore bounds these responses too. */
    respondToRequest(
      { conversationId, senderId }: PayloadOrigin,
      { responderId, messageIds }: PayloadOf<'request_tasks'>,
    ): void {
      const previousIds = requesterIds.get(conversationId);
      if (responderId === userId && !previousIds.includes(senderId)) {
        requesterIds.set(conversationId, [...previousIds, senderId]);
        queueSharedTasks(
          conversationId,
          messageIds.filter(messageId => {
            const message = timelines.findMessage(conversationId, messageId);
            return message && !services.payloads.isInUse(message);
          }),
        );
      }
    },

    /** States a task that no device can confirm, as after a restore of the server, on the user's word. */
    confirmTask: ({ conversationId, messageId }: MessageRef) =>
      composer.sendAction(conversationId, {
        kind: 'shared_tasks',
        messageIds: [messageId],
        caseIds: [],
        isReviewed: true,
      }),
  };
}

export type TaskSharing = ReturnType<typeof createTaskSharing>;
