import type { TaskChange } from '@wardline/protocol/payloads/tasks';
import { createWriteTimeField } from '../../messaging/model/messageContent';
import type { ByUserId, DropReason } from '../../messaging/model/types';
import { findTargetDropReason } from '../../messaging/payloads/actionRules';
import {
  getEnvelopeAlertHint,
  getSilentAlertHint,
} from '../../messaging/payloads/alertHints';
import type {
  DefinitionsOf,
  EnvelopeRule,
} from '../../messaging/payloads/payloadDefinition';
import type { CaseServices } from '../cases/caseServices';
import { getSharedPatientReference } from './getSharedPatientReference';
import { applyTaskStep, getStepNote, type Task } from './taskState';

declare module '../../messaging/model/types' {
  interface SummaryTypes {
    task: Task & { readonly names: ByUserId<string> };
  }
  interface DroppedActions {
    tasks: `${Exclude<TaskChange['type'], 'hand_over'>}_task`;
  }
  interface DropReasons {
    tasks:
      'task_completed' | 'task_cancelled' | 'task_reassigned' | 'task_changed';
  }
}

type DefinitionServices = Pick<
  CaseServices,
  'cases' | 'contacts' | 'conversations' | 'gaps' | 'names'
>;

const listNamedUserIds = (task: Task): string[] =>
  [
    task.initialAssigneeId,
    task.assigneeId,
    ...task.steps.flatMap(({ senderId, change }) => [
      senderId,
      'assigneeId' in change ? change.assigneeId : null,
    ]),
  ].flatMap(userId => userId ?? []);

function findTaskDropReason(
  { status, assigneeId, steps }: Task,
  change: TaskChange,
): DropReason | null {
  if (!steps.at(-1)?.isStale) {
    return null;
  }
  if (status !== 'open') {
    return change.type === 'cancel' && status === 'cancelled'
      ? null
      : `task_${status}`;
  }
  if ('assigneeId' in change) {
    return change.assigneeId === assigneeId ? null : 'task_reassigned';
  }
  return change.type === 'reopen' ? null : 'task_changed';
}

export const taskDefinitions: DefinitionsOf<
  'task' | 'update_task',
  DefinitionServices
> = {
  task: {
    createContent: ({ kind, text, assigneeId, dueAt }) => ({
      kind,
      text,
      assigneeId,
      dueAt,
      status: 'open',
      initialAssigneeId: assigneeId,
      steps: [],
    }),
    getPrimaryText: content => content.text,
    getSearchText: ({ text, steps }) =>
      [text, ...steps.map(getStepNote)].filter(Boolean).join(' · '),
    summarizeContent: ({ content }, { names }) => ({
      ...content,
      names: Object.fromEntries(
        listNamedUserIds(content).map(id => [id, names.getPersonName(id)]),
      ),
    }),
    attachments: null,
    // A completion refers to the text, so a wrong task is cancelled and written again.
    correctableField: null,
    retention: 'independent',
    isInUse: (_services, { content }) => content.status === 'open',
    restatedBy: 'whole_state',
    getAlertHint: getEnvelopeAlertHint,
    // A copy would be a second task on the devices that have the first.
    getResendContent: () => null,
    getForwardContent: null,
    completeDraft: (services, conversationId, payload) => ({
      ...payload,
      patientReference:
        payload.thread &&
        getSharedPatientReference(services, {
          conversationId,
          ...payload.thread,
        }),
    }),
  },

  update_task: {
    isOverwriting: false,
    isOrderIndependent: false,
    hasWriteTime: true,
    getUserAction: ({ change: { type } }) =>
      `${type === 'hand_over' ? 'assign' : type}_task`,
    getAlertHint: action =>
      action.mentionedUserIds.length > 0
        ? getEnvelopeAlertHint(action)
        : getSilentAlertHint(),
    canApply: ({ content }) => content.kind === 'task',
    findDropReason: (target, { change }) =>
      findTargetDropReason(
        target,
        ({ content }) =>
          content.kind === 'task' ? findTaskDropReason(content, change) : null,
        { isRemoval: change.type === 'cancel' },
      ),
    reduceMessage(message, action, { senderId, order, sentAt }) {
      const content =
        message.content.kind === 'task'
          ? applyTaskStep(message.content, {
              senderId,
              order,
              sentAt,
              ...createWriteTimeField(action, sentAt),
              change: action.change,
            })
          : message.content;
      return content === message.content ? message : { ...message, content };
    },
  },
};

/** Keeps a task's `patientReference` for a case whose `case` message this device lacks. Runs after the rule of cases. */
export const taskEnvelopeRule: EnvelopeRule<DefinitionServices> = {
  admitContent(
    { cases, contacts, conversations, gaps },
    { conversationId, senderId },
    payload,
  ) {
    if (payload.kind === 'task' && payload.thread && payload.patientReference) {
      const record = cases.getCase({ conversationId, ...payload.thread });
      if (
        record?.claimedTitle &&
        // Without a gap this device has applied every correction, and `payload` can have crossed one.
        (!record.claimedPatientReference || gaps.isStateOutOfDate(record)) &&
        !contacts.isBlocked(senderId) &&
        !conversations.isCommunity(conversationId)
      ) {
        cases.updateCase(record, {
          claimedPatientReference: payload.patientReference,
        });
      }
    }
    return payload;
  },
};
