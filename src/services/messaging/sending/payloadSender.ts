import {
  type AlertHint,
  type ClientFrameOf,
  DAY_MS,
  encodePayload,
  isContentPayload,
  type Payload,
  ProtocolError,
} from '@wardline/protocol';
import {
  encryptMessage,
  type EpochKey,
} from '../../infrastructure/e2ee/messageCipher';
import type { OutboxItem } from '../outbox/outboxItem';
import type { MessageStores } from '../stores/messageStores';

/** The pages of an older `edit` have ended, so its repetition after a restore must not start them again. */
const MAX_URGENT_REPETITION_AGE_MS = DAY_MS;

type PayloadSenderDependencies = Pick<
  MessageStores,
  'crypto' | 'identity' | 'payloads' | 'socket' | 'timelines' | 'userId'
>;

/** Returns the function that encrypts an item's completed payload and sends it once, with its alert hint. */
export function createPayloadSender(services: PayloadSenderDependencies) {
  const { crypto, identity, socket, timelines, userId } = services;

  function getAlertHint(item: OutboxItem): AlertHint {
    const { conversationId, payload, createdAt, repeatCount } = item;
    const subjectId = services.payloads.getSubjectMessageId(payload);
    const hint = services.payloads.getAlertHint(
      payload,
      subjectId ? timelines.findMessage(conversationId, subjectId) : undefined,
    );
    const isLateRepetition =
      repeatCount &&
      payload.kind === 'edit' &&
      createdAt - (payload.writtenAt ?? createdAt) >
        MAX_URGENT_REPETITION_AGE_MS;
    return isLateRepetition ? { ...hint, level: 'normal' } : hint;
  }

  function encryptPayload(
    { conversationId, messageId, counter }: OutboxItem,
    payload: Payload,
    epochKey: EpochKey,
  ) {
    const routing = {
      conversationId,
      messageId,
      epoch: epochKey.epoch,
      quotedMessageId:
        (isContentPayload(payload) && payload.quote?.messageId) || null,
    };
    const ciphertext = encryptMessage(
      crypto,
      identity,
      epochKey,
      { ...routing, senderId: userId },
      { counter, payloadJson: encodePayload(payload) },
    );
    return { type: 'send' as const, ...routing, ciphertext };
  }

  /** Resolves to the sequence at which the server has committed the message. */
  async function sendFrame(frame: ClientFrameOf<'send'>): Promise<number> {
    const response = await socket.sendRequest(frame);
    if (
      response.type === 'already_sent' ||
      (response.type === 'message' && response.senderId === userId)
    ) {
      return response.sequence;
    }
    throw new ProtocolError(
      'unavailable',
      `unexpected response to send: messageId=${frame.messageId} type=${response.type}`,
    );
  }

  return (item: OutboxItem, payload: Payload, epochKey: EpochKey) =>
    sendFrame({
      ...encryptPayload(item, payload, epochKey),
      alert: getAlertHint(item),
    });
}
