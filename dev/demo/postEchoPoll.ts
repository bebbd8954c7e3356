import { toggleVote } from '../../src/services/features/polls/polls';
import type { TimelineRef } from '../../src/services/messaging/model/types';
import type { DemoDevices } from './clinicians';
import { sendReply } from './sendReply';

export async function postEchoPoll(
  { amara, tomas, priya, yusuf }: DemoDevices,
  thread: TimelineRef,
) {
  const poll = await sendReply(amara, thread, {
    kind: 'poll',
    question: 'Where should she have her echo?',
    options: ['As an inpatient', 'Rapid access clinic'],
    isMultipleChoice: false,
  });
  for (const device of [tomas, priya, yusuf]) {
    await device.waitForMessage(thread.conversationId, poll.messageId);
    toggleVote(device.session, poll, 0);
  }
}
