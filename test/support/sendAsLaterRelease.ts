import type { Payload } from '@wardline/protocol';
import type { HeadlessDevice } from '../../dev/headless/headlessDevice';

/** Sends `payload` unchanged, as a later release could. */
export async function sendAsLaterRelease(
  device: HeadlessDevice,
  conversationId: string,
  payload: object,
): Promise<string> {
  const { payloads } = device.session;
  const { completeDraft } = payloads;
  payloads.completeDraft = () => payload as Payload;
  const messageId = device.queueText(conversationId, 'Replaced');
  await device.syncConversation(conversationId);
  payloads.completeDraft = completeDraft;
  return messageId;
}
