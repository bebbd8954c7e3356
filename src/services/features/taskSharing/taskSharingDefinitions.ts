import isEqual from 'fast-deep-equal';
import { AUTOMATIC_ACTION } from '../../messaging/payloads/actionRules';
import type { PayloadOrigin } from '../../messaging/model/types';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import type { TaskServices } from '../tasks/tasks';
import { adoptSharedTasks } from './adoptSharedTasks';
import { completeSharedTasks } from './completeSharedTasks';
import { adoptSharedCase, completeSharedCase } from './sharedCase';
import type { TaskSharing } from './taskSharing';

/** A copy is its sender's text under another author's name, and a community holds no patient reference. */
const canAdoptCopies = (
  { contacts, conversations, gaps }: TaskServices,
  { conversationId, senderId, position }: PayloadOrigin,
) =>
  !contacts.isBlocked(senderId) &&
  !conversations.isCommunity(conversationId) &&
  gaps.isAfterLastGap(conversationId, position);

// A change can enter the log between the encryption of a copy and its commit. The sender then sends it again.
export const taskSharingDefinitions: DefinitionsOf<
  'shared_tasks' | 'request_tasks' | 'shared_case',
  TaskServices & { readonly taskSharing: TaskSharing }
> = {
  shared_tasks: {
    ...AUTOMATIC_ACTION,
    isManagerOnly: false,
    completeDraft: completeSharedTasks,

    applyAction(services, origin, action) {
      const { conversationId, senderId } = origin;
      const { confirmTask, queueSharedTasks } = services.taskSharing;
      const isOwn = senderId === services.userId;
      if (
        isOwn &&
        !isEqual(action, completeSharedTasks(services, conversationId, action))
      ) {
        queueSharedTasks(conversationId, action.messageIds, action.caseIds);
      }
      if ((!isOwn || action.isReviewed) && canAdoptCopies(services, origin)) {
        const supersededIds = adoptSharedTasks(services, origin, action);
        if (action.isReviewed && !isOwn) {
          supersededIds.forEach(messageId =>
            confirmTask({ conversationId, messageId }),
          );
        }
      }
    },
  },

  request_tasks: {
    ...AUTOMATIC_ACTION,
    isManagerOnly: false,
    applyAction: ({ taskSharing }, origin, action) =>
      taskSharing.respondToRequest(origin, action),
  },

  shared_case: {
    ...AUTOMATIC_ACTION,
    isManagerOnly: false,
    completeDraft: completeSharedCase,

    applyAction(services, origin, action) {
      const { userId, composer, taskSharing } = services;
      const { conversationId, senderId } = origin;
      if (senderId !== userId) {
        if (action.recipientId === userId && canAdoptCopies(services, origin)) {
          adoptSharedCase(services, origin, action);
        }
      } else if (
        !isEqual(action, completeSharedCase(services, conversationId, action))
      ) {
        composer.sendAction(conversationId, action);
        taskSharing.queueSharedTasks(
          conversationId,
          [action.card, action.latestReply].flatMap(
            copy => copy?.messageId ?? [],
          ),
          [action.caseId],
        );
      }
    },
  },
};
