import { HOUR_MS } from '@wardline/protocol';
import type { CaseRef } from '../../src/services/features/cases/caseStore';
import type { DemoDevices } from './clinicians';

/** One task of each state: completed, Amara's, a colleague's and unassigned. */
export async function addCaseTasks(
  { amara, tomas, priya }: DemoDevices,
  thread: CaseRef,
) {
  const { conversationId } = thread;
  const { sendTask } = amara.session.tasks;
  const nextHourMs = new Date(
    amara.session.serverClock.getEstimateMs(),
  ).setMinutes(60, 0, 0);
  const messageId = sendTask(thread, {
    text: 'Lying and standing blood pressure',
    assigneeId: priya.userId,
  });
  sendTask(thread, {
    text: 'Check the repeat troponin',
    assigneeId: amara.userId,
    dueAt: nextHourMs + HOUR_MS,
  });
  sendTask(thread, {
    text: 'Review the telemetry',
    assigneeId: tomas.userId,
    dueAt: nextHourMs + 5 * HOUR_MS,
  });
  sendTask(thread, { text: 'Ask her GP for any earlier echo report' });
  await amara.syncConversation(conversationId);
  priya.session.tasks.completeTask(
    await priya.waitForMessage(conversationId, messageId),
    '132/84 lying, 128/82 standing.',
  );
}
