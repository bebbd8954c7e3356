import {
  decodePayload,
  findMember,
  type MessageLogEvent,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { decryptMessage } from '../../infrastructure/e2ee/messageCipher';
import type { LocalStores } from '../stores/messageStores';
import { settleOwnEvent } from './actionOutcome';
import type { PayloadApplier } from './payloadApplier';

/** A sender's counter starts again with each new device, so the epoch of its admission is the more significant part. */
export function computeSenderOrder(
  admittedEpoch: number,
  counter: number,
): number {
  return admittedEpoch * 2 ** 32 + counter;
}

/** Returns the function that deduplicates, decrypts and verifies a message event, and applies its payload. */
export function createMessageApplier(
  context: SessionContext,
  stores: LocalStores,
  payloadApplier: PayloadApplier,
) {
  const { crypto, userId } = context;
  const { conversations, timelines, outbox } = stores;
  return (event: MessageLogEvent): void => {
    const { conversationId, messageId, senderId, sentAt, sequence, epoch } =
      event;
    const generation = conversations.getGeneration(conversationId);
    const origin = {
      conversationId,
      messageId,
      senderId,
      sentAt,
      position: { generation, sequence, epoch },
    };

    const appliedMessage = timelines.getAppliedMessage(event);
    if (appliedMessage) {
      if (appliedMessage.generation < generation) {
        const message = timelines.findAffectedMessage(event);
        timelines.markApplied(origin, appliedMessage.location);
        // A correction that the restored log lacks keeps its old position, and so shows as not delivered.
        if (message?.position && message.position.sequence <= sequence) {
          timelines.replaceMessage({ ...message, position: origin.position });
        }
      }
      return;
    }

    const chain = conversations.chains.get(conversationId);
    if (!chain || !conversations.includesThisDevice(chain)) {
      return;
    }
    const sender = findMember(chain, senderId);
    const epochKey = conversations.epochKeys.get(conversationId);
    const plaintext =
      sender && epochKey?.epoch === epoch
        ? decryptMessage(crypto, sender.identityPublicKey, epochKey, event)
        : null;
    const outboxItem = senderId === userId ? outbox.getItem(event) : undefined;
    const order = computeSenderOrder(
      sender?.admittedEpoch ?? 0,
      (plaintext ?? outboxItem)?.counter ?? 0,
    );
    payloadApplier.applyPayload(
      { ...origin, order },
      plaintext
        ? decodePayload(plaintext.payloadJson)
        : (outboxItem?.payload ?? null),
    );
    if (senderId === userId) {
      settleOwnEvent(context, stores, event);
    }
  };
}
