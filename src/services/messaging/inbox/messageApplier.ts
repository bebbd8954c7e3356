import {
  decodePayload,
  isContentPayload,
  isMessageAction,
  type MessageAction,
  type MessageLogEvent,
  type Payload,
} from '@wardline/protocol';
import { getSenderOrder } from '../model/senderOrder';
import type { LogPosition } from '../model/types';
import { completePayload } from '../outbox/completePayload';
import type { MessageStores } from '../stores/messageStores';
import { settleOwnEvent } from './actionOutcome';
import { createEventDecryptor } from './eventDecryptor';
import type { PayloadApplier } from './payloadApplier';
import { isRejectedPost, rejectPost } from './postingRestriction';

type MessageApplierDependencies = Pick<
  MessageStores,
  | 'conversationSettings'
  | 'conversations'
  | 'crypto'
  | 'epochKeys'
  | 'gaps'
  | 'getPolicy'
  | 'outbox'
  | 'ownWatermarks'
  | 'payloads'
  | 'scheduler'
  | 'serverClock'
  | 'store'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

/** Deduplicates, decrypts and verifies message events, and applies their payloads. Call inside a transaction. */
export function createMessageApplier(
  services: MessageApplierDependencies,
  payloadApplier: PayloadApplier,
) {
  const { userId, conversations, epochKeys, timelines, outbox } = services;
  const { decryptAhead, decryptEvent } = createEventDecryptor(services);

  const getPosition = ({
    conversationId,
    sequence,
    epoch,
  }: MessageLogEvent): LogPosition => ({
    generation: conversations.getGeneration(conversationId),
    sequence,
    epoch,
  });

  /** `payload` is null when the event fails decryption or validation. */
  function openEvent(event: MessageLogEvent) {
    const { conversationId, messageId, senderId, sentAt } = event;
    const plaintext = decryptEvent(event);
    const outboxItem = senderId === userId ? outbox.getItem(event) : undefined;
    const order = getSenderOrder(
      conversations.chains.get(conversationId),
      senderId,
      (plaintext ?? outboxItem)?.counter ?? 0,
    );
    return {
      origin: {
        conversationId,
        messageId,
        senderId,
        sentAt,
        position: getPosition(event),
        order,
      },
      payload: plaintext
        ? decodePayload(plaintext.payloadJson)
        : ((outboxItem && completePayload(services, outboxItem)) ?? null),
    };
  }

  /** For an event that the restored log has kept, or that was sent again. An entry follows only its latest revision. */
  function moveToRestoredLog(
    event: MessageLogEvent,
    {
      generation,
      sequence = event.sequence,
    }: Pick<LogPosition, 'generation'> & Partial<LogPosition>,
  ): void {
    const position = getPosition(event);
    const message = timelines.findAffectedMessage(event);
    timelines.updatePosition(event, position);
    services.ownWatermarks.copyExclusions(
      event.conversationId,
      { generation, sequence },
      event.sequence,
    );
    if (
      message?.position?.generation === generation &&
      message.position.sequence === sequence
    ) {
      timelines.replaceMessage({ ...message, position });
    }
    if (event.senderId === userId) {
      outbox.removeItem(event);
    } else if (!message && sequence !== event.sequence) {
      reapplyConversationAction(event);
    }
  }

  /**
   * A sender that missed the commit of a lost action sends it again. It then follows changes that this device has
   * applied after it, so it must apply again. An `announce_export` only adds a notice.
   */
  function reapplyConversationAction(event: MessageLogEvent): void {
    const { origin, payload } = openEvent(event);
    if (
      payload &&
      payload.kind !== 'unsupported' &&
      payload.kind !== 'announce_export' &&
      !isContentPayload(payload) &&
      !isMessageAction(payload)
    ) {
      payloadApplier.applyPayload(origin, payload);
    }
  }

  function isKnownCorrection(
    { conversationId, sequence }: MessageLogEvent,
    action: MessageAction,
  ): boolean {
    const target = timelines.findMessage(
      conversationId,
      action.targetMessageId,
    );
    return (
      action.kind === 'edit' &&
      (target?.position?.sequence ?? Infinity) >= sequence
    );
  }

  /**
   * A message that fails under a key that this device holds is no gap, because no other member has applied it either.
   * They may have applied an excluded sender's.
   */
  function recordMissingKey(event: MessageLogEvent): void {
    const { conversationId, senderId, sentAt, sequence, epoch } = event;
    const chain = conversations.chains.get(conversationId);
    if (
      chain?.rotationHash &&
      chain.epoch === epoch &&
      !chain.isClosed &&
      (!epochKeys.get(conversationId) ||
        conversations.listExcludedUserIds(conversationId).includes(senderId))
    ) {
      services.gaps.recordGap(
        conversationId,
        sentAt,
        { kind: 'key_missing' },
        sequence,
      );
    }
  }

  function recordUnmatchedAction(
    { conversationId, sequence }: MessageLogEvent,
    payload: Payload,
  ): void {
    const messageId = services.payloads.getSubjectMessageId(payload);
    if (
      messageId &&
      !timelines.getAppliedMessage({ conversationId, messageId })
    ) {
      conversations.logStates.set(conversationId, {
        ...conversations.logStates.get(conversationId),
        unmatchedActionSequence: sequence,
      });
    }
  }

  /** A purged entry is missing too, and its index is erased. */
  function isEntryLost(event: MessageLogEvent): boolean {
    const location = timelines.getAppliedMessage(event)?.location;
    return (
      !!location &&
      !timelines.findAffectedMessage(event) &&
      !timelines.isErased({ ...event, caseId: location.caseId }, location.index)
    );
  }

  return {
    decryptAhead,

    /** For an event after the cursor. */
    applyMessageEvent(event: MessageLogEvent): void {
      const { conversationId, senderId, sequence } = event;
      const applied = timelines.getAppliedMessage(event);
      if (
        applied &&
        applied.generation < conversations.getGeneration(conversationId)
      ) {
        return moveToRestoredLog(event, applied);
      }
      // A record of this very event means that a power failure dropped its transaction from the main store.
      if (applied && applied.sequence !== sequence) {
        return;
      }
      // A restored log can have a message before a removal that this device has applied.
      if (!conversations.isMember(conversationId)) {
        return services.ownWatermarks.addMissedRange(conversationId, [
          sequence,
          sequence,
        ]);
      }
      const { origin, payload } = openEvent(event);
      if (!payload) {
        recordMissingKey(event);
      } else if (payload.kind !== 'unsupported') {
        recordUnmatchedAction(event, payload);
      }
      if (
        payload &&
        senderId !== userId &&
        isRejectedPost(services, origin, payload)
      ) {
        return rejectPost(services, origin);
      }
      payloadApplier.applyPayload(origin, payload);
      if (senderId === userId) {
        settleOwnEvent(services, event);
      }
    },

    /** For an event up to the cursor, whose effect on history a power failure may have dropped. */
    restoreMessageEvent(event: MessageLogEvent): void {
      const applied = timelines.getAppliedMessage(event);
      if (applied && applied.sequence !== event.sequence) {
        return;
      }
      const { origin, payload } = openEvent(event);
      if (!payload) {
        return;
      }
      if (payload.kind === 'unsupported' || isContentPayload(payload)) {
        if (!applied || isEntryLost(event)) {
          payloadApplier.applyPayload(origin, payload);
        }
        return;
      }
      // Other message actions are idempotent. A conversation action changes the main store, which has the cursor too.
      timelines.markApplied(origin, applied?.location);
      if (isMessageAction(payload) && !isKnownCorrection(event, payload)) {
        const rights = conversations.getSenderRights(
          origin.conversationId,
          origin.senderId,
        );
        payloadApplier.applySupportedPayload({ ...origin, ...rights }, payload);
      }
    },
  };
}

export type MessageApplier = ReturnType<typeof createMessageApplier>;
