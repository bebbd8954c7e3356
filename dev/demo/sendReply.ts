import type { TimelineRef } from '../../src/services/messaging/model/types';
import type { OutgoingContent } from '../../src/services/messaging/payloads/payloadDefinition';
import type { SendOptions } from '../../src/services/messaging/sending/composer';
import type { HeadlessDevice } from '../headless/headlessDevice';

/** Reads `timeline` and then sends, as a user does. Resolves when the message is in the log. */
export async function sendReply(
  device: HeadlessDevice,
  timeline: TimelineRef,
  content: string | OutgoingContent,
  options?: SendOptions,
) {
  const { conversationId, caseId } = timeline;
  await device.syncConversation(conversationId);
  device.readTimeline(conversationId, caseId);
  const messageId = device.session.composer.sendContent(
    timeline,
    typeof content === 'string' ? { kind: 'text', text: content } : content,
    options,
  );
  return device.waitForMessage(conversationId, messageId);
}
