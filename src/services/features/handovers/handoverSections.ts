import type { MessageEntry, TimelineRef } from '../../messaging/model/types';
import type { CaseRef } from '../cases/caseStore';
import type { TaskServices } from '../tasks/tasks';
import type { HandoverMessage } from './handoverModel';

/** One patient of a handover or, without `caseId`, its tasks outside any case. */
export interface HandoverSection extends TimelineRef {
  /** False when only tasks of the case are handed over. */
  readonly hasCase: boolean;
  readonly taskIds: readonly string[];
  /** Open tasks of the case that the handover does not contain. */
  readonly otherTaskIds: readonly string[];
}

/** The thread's last readable message that is not a task. */
export function findLatestReply(
  {
    payloads,
    timelineReader,
    timelines,
  }: Pick<TaskServices, 'payloads' | 'timelineReader' | 'timelines'>,
  ref: CaseRef,
): MessageEntry | undefined {
  const lastIndex = timelines.getLength(ref) - 1;
  for (const { entry } of timelines.iterateEntries(ref, lastIndex, -1)) {
    if (
      entry.type === 'message' &&
      entry.content.kind !== 'task' &&
      payloads.getPrimaryText(entry.content) !== null &&
      timelineReader.isEntryVisible(entry)
    ) {
      return entry;
    }
  }
  return undefined;
}

/** `missingItemCount` counts the items that this device lacks, or that were deleted. */
export function getHandoverSections(
  { cases, tasks }: Pick<TaskServices, 'cases' | 'tasks'>,
  { conversationId, content }: HandoverMessage,
): { sections: HandoverSection[]; missingItemCount: number } {
  const caseIds = content.cases
    .map(item => item.id)
    .filter(caseId => cases.getCase({ conversationId, caseId }));
  const includedTasks = content.tasks.flatMap(
    ({ id }) => tasks.findTask({ conversationId, messageId: id }) ?? [],
  );
  const otherTasks = tasks
    .listOpenTasks()
    .filter(
      task =>
        task.conversationId === conversationId &&
        task.caseId &&
        !content.tasks.some(({ id }) => id === task.messageId),
    );
  const listIds = (
    candidates: readonly Pick<MessageEntry, 'caseId' | 'messageId'>[],
    caseId: string | null,
  ) =>
    candidates.flatMap(task => (task.caseId === caseId ? task.messageId : []));
  return {
    sections: Array.from(
      new Set([...caseIds, ...includedTasks.map(task => task.caseId)]),
      caseId => ({
        conversationId,
        caseId,
        hasCase: !!caseId && caseIds.includes(caseId),
        taskIds: listIds(includedTasks, caseId),
        otherTaskIds: listIds(otherTasks, caseId),
      }),
    ),
    missingItemCount:
      content.cases.length +
      content.tasks.length -
      caseIds.length -
      includedTasks.length,
  };
}
