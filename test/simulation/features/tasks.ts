import { findMember, HOUR_MS } from '@wardline/protocol';
import {
  getCaseOwnerId,
  isCaseOwnerUnconfirmed,
  takeCase,
} from '../../../src/services/features/cases/caseOwner';
import {
  getChosenItems,
  listHandoverChoices,
} from '../../../src/services/features/handovers/handoverChoices';
import { isTaskMessage } from '../../../src/services/features/tasks/taskState';
import { mayLackMessage } from '../../../src/services/features/taskSharing/mayLackMessage';
import type { MessageRef } from '../../../src/services/messaging/model/types';
import { createLabel } from '../model/history';
import { type Actor, defineUserOperation } from '../schedule/simulation';
import {
  listActionTargets,
  listCaseChoices,
  listTimelineChoices,
} from './choices';
import type { Feature } from './feature';
import { requestPayload } from './requests';

const listMemberIds = ({ session }: Actor, conversationId: string) =>
  session.conversations.chains
    .get(conversationId)!
    .members.map(({ userId }) => userId);

const hasJoinedAfter = (
  { session: { conversations, timelines } }: Actor,
  userId: string,
  { conversationId, messageId }: MessageRef,
) =>
  mayLackMessage(
    findMember(conversations.chains.get(conversationId)!, userId),
    timelines.findMessage(conversationId, messageId),
  );

const sendTask = defineUserOperation(
  context =>
    listTimelineChoices(context).filter(
      ({ conversationId }) =>
        !context.session.conversations.isCommunity(conversationId),
    ),
  (context, timeline) => {
    const { session, random } = context;
    const label = createLabel();
    const assigneeId = random.pickItem([
      null,
      ...listMemberIds(context, timeline.conversationId),
    ]);
    return requestPayload(context, { ...timeline, kind: 'task', label }, () =>
      session.tasks.sendTask(timeline, { text: label, assigneeId }),
    );
  },
);

const updateTask = defineUserOperation(
  context =>
    listActionTargets(context, 'update_task', ['task']).filter(isTaskMessage),
  (context, task) => {
    const {
      simulation,
      session: { tasks },
      random,
    } = context;
    const assigneeId = random.pickItem(
      [null, ...listMemberIds(context, task.conversationId)].filter(
        userId => userId !== task.content.assigneeId,
      ),
    );
    const changeOpenTask = random.pickItem([
      () => tasks.assignTask(task, assigneeId!),
      () => tasks.assignTask(task, assigneeId!),
      () =>
        tasks.rescheduleTask(
          task,
          simulation.cluster.getWallTimeMs() + HOUR_MS,
        ),
      () => tasks.completeTask(task),
      () => tasks.cancelTask(task),
    ])!;
    return requestPayload(
      context,
      { ...task, kind: 'update_task' },
      task.content.status === 'open'
        ? changeOpenTask
        : () => tasks.reopenTask(task),
    );
  },
);

const defineHandover = (isToNewcomer: boolean) =>
  defineUserOperation(
    context =>
      [
        ...Map.groupBy(
          listHandoverChoices(context.session),
          choice => choice.conversationId,
        ),
      ].flatMap(([conversationId, choices]) =>
        listMemberIds(context, conversationId)
          .filter(userId => userId !== context.session.userId)
          .filter(
            userId =>
              !isToNewcomer ||
              choices.some(
                ({ kind, id }) =>
                  kind === 'case' &&
                  hasJoinedAfter(context, userId, {
                    conversationId,
                    messageId: id,
                  }),
              ),
          )
          .map(recipientId => ({
            conversationId,
            recipientId,
            ...getChosenItems(choices),
          })),
      ),
    (context, { conversationId, ...input }) => {
      const label = createLabel();
      return requestPayload(
        context,
        { conversationId, kind: 'handover', label },
        () => context.session.handovers.sendHandover({ ...input, note: label }),
      );
    },
  );

const closeHandover = defineUserOperation(
  context => listActionTargets(context, 'close_handover', ['handover']),
  (context, handover) => {
    const { session, random } = context;
    const response = random.getBoolean(0.8) ? 'accepted' : 'declined';
    return requestPayload(
      context,
      { ...handover, kind: 'close_handover' },
      () =>
        session.handovers.closeHandover(
          [handover],
          handover.senderId === session.userId ? 'withdrawn' : response,
        ),
    );
  },
);

const takeOverCase = defineUserOperation(
  context =>
    listCaseChoices(context, 'resolve').filter(
      ref =>
        !context.session.conversations.isCommunity(ref.conversationId) &&
        getCaseOwnerId(context.session, ref) !== context.session.userId,
    ),
  (context, ref) =>
    requestPayload(context, { ...ref, kind: 'take_case' }, () =>
      takeCase(context.session, ref),
    ),
);

export const tasks: Feature = {
  generators: {
    task: [6, sendTask, [0, 0.8]],
    update_task: [14, updateTask],
    handover: [4, defineHandover(false)],
    close_handover: [5, closeHandover],
    take_case: [4, takeOverCase],
    shared_tasks: { causedBy: 'add_member' },
    request_tasks: { causedBy: 'end_absence' },
    shared_case: { causedBy: 'handover_to_newcomer' },
  },
  operations: { handover_to_newcomer: [3, defineHandover(true)] },

  readContentValues({ content }) {
    if (content.kind === 'task') {
      const { status, assigneeId, dueAt } = content;
      return { status, assigneeId, dueAt };
    }
    return content.kind === 'handover'
      ? { outcome: content.closure?.outcome }
      : {};
  },

  listStates: (session, conversationId) =>
    session.cases
      .listCases(conversationId)
      .filter(
        ref => session.cases.isCaseOpen(ref) && getCaseOwnerId(session, ref),
      )
      .map(ref => ({
        subjectType: 'case',
        subjectId: ref.caseId,
        values: { ownerId: getCaseOwnerId(session, ref) },
        isMarked: isCaseOwnerUnconfirmed(session, ref),
      })),
};
