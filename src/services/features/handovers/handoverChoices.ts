import { NOTES_CONVERSATION_ID } from '../../messaging/conversations/conversationStore';
import { getTimelineId } from '../../messaging/model/refs';
import type { TimelineRef } from '../../messaging/model/types';
import { getCaseOwnerId } from '../cases/caseOwner';
import { getCaseView } from '../cases/caseView';
import type { OpenTask } from '../tasks/taskIndex';
import type { TaskServices } from '../tasks/tasks';
import type { HandoverInput, Handovers } from './handovers';

/** An open case or task that a new handover can contain. */
export interface HandoverChoice extends TimelineRef {
  readonly kind: 'case' | 'task';
  /** The `caseId`, or the task's `messageId`. */
  readonly id: string;
  /** The user's case or task, or an unassigned task of the user's case. */
  readonly isOwn: boolean;
  /** A task that follows the choice of its case. */
  readonly isNested: boolean;
}

type ChoiceServices = Pick<
  TaskServices,
  | 'cases'
  | 'composer'
  | 'conversations'
  | 'outbox'
  | 'tasks'
  | 'timelineReader'
  | 'timelines'
  | 'userId'
> & { readonly handovers: Handovers };

/** Grouped by conversation. Each case precedes its tasks. */
export function listHandoverChoices(
  services: ChoiceServices,
): HandoverChoice[] {
  const { userId, tasks, handovers } = services;
  const choicesByTimelineId = new Map<string, HandoverChoice[]>();

  for (const ref of handovers.listOpenCases()) {
    if (['open', 'earlier'].includes(getCaseView(services, ref).status)) {
      const isOwn = getCaseOwnerId(services, ref) === userId;
      choicesByTimelineId.set(getTimelineId(ref), [
        { ...ref, kind: 'case', id: ref.caseId, isOwn, isNested: false },
      ]);
    }
  }

  function addTask(task: OpenTask): void {
    const { conversationId, caseId, messageId: id } = task;
    const choices = choicesByTimelineId.get(getTimelineId(task)) ?? [];
    const caseChoice = choices.find(choice => choice.kind === 'case');
    const ownerId = tasks.getOwnerId(task);
    const isOwn = ownerId ? ownerId === userId : !!caseChoice?.isOwn;
    choicesByTimelineId.set(getTimelineId(task), [
      ...choices,
      {
        conversationId,
        caseId,
        kind: 'task',
        id,
        isOwn,
        isNested: !!caseChoice,
      },
    ]);
  }

  tasks.listOpenTasks().forEach(addTask);
  const choices = [...choicesByTimelineId.values()].flat();
  return [...new Set(choices.map(choice => choice.conversationId))]
    .filter(
      id =>
        id !== NOTES_CONVERSATION_ID &&
        !services.composer.getSendRestriction(id),
    )
    .flatMap(id => choices.filter(choice => choice.conversationId === id));
}

export function getChosenItems(
  choices: readonly HandoverChoice[],
): Pick<HandoverInput, 'cases' | 'tasks'> {
  return {
    cases: choices.flatMap(({ kind, conversationId, id }) =>
      kind === 'case' ? { conversationId, caseId: id } : [],
    ),
    tasks: choices.flatMap(({ kind, conversationId, id }) =>
      kind === 'task' ? { conversationId, messageId: id } : [],
    ),
  };
}
