import {
  clearPatientReferences,
  encodePayload,
  type Envelope,
  type ExpiryDays,
  isContentPayload,
  isMessageAction,
  type MessageAction,
  type Payload,
  type UnsupportedPayload,
} from '@wardline/protocol';
import { limitExpiryDays } from '../../account/policy/limitExpiryDays';
import { createMessageEntry } from '../model/messageContent';
import { getMainTimeline } from '../model/refs';
import type {
  AuthorizedOrigin,
  MessageEntry,
  PayloadOrigin,
} from '../model/types';
import type { IncomingContent } from '../payloads/payloadDefinition';
import { findLocalRevision } from '../payloads/revisionHashes';
import type { MessageStores } from '../stores/messageStores';
import type { DeferredPayloads } from './deferredPayloads';
import { createMessageActionApplier } from './messageActionApplier';

type PayloadApplierDependencies = Pick<
  MessageStores,
  | 'contacts'
  | 'conversationSettings'
  | 'conversations'
  | 'crypto'
  | 'gaps'
  | 'getPolicy'
  | 'ownWatermarks'
  | 'payloads'
  | 'store'
  | 'threads'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

/** Applies decrypted payloads to the timelines. The result depends only on their order and the policy. */
export function createPayloadApplier(
  services: PayloadApplierDependencies,
  deferredPayloads: DeferredPayloads,
) {
  const { userId, payloads, contacts, conversations, timelines } = services;
  const { applyMessageAction, onMessageAction } =
    createMessageActionApplier(services);

  /** Null when no revision on this device gives the quote's hash and snippet. */
  function findQuotedRevision(
    conversationId: string,
    quote: NonNullable<Envelope['quote']>,
  ): number | null {
    const original = timelines.findMessage(conversationId, quote.messageId);
    if (!original) {
      return null;
    }
    const revision = findLocalRevision(services, original, quote);
    return revision !== null &&
      payloads.getQuoteSnippet(original, revision) === quote.snippet
      ? revision
      : null;
  }

  function addMessage(message: MessageEntry): void {
    timelines.addMessage({ ...message, isUnread: message.senderId !== userId });
  }

  /** For content that carries no `expiryDays`, whose sender may have missed the setting. */
  function getFallbackExpiryDays({
    conversationId,
    messageId,
    position,
  }: PayloadOrigin): ExpiryDays {
    // The current setting need not hold at the position of a replayed or restored payload.
    if (
      (position?.sequence ?? 0) <=
        conversations.getCursorSequence(conversationId) ||
      position?.generation !== conversations.getGeneration(conversationId)
    ) {
      return timelines.findMessage(conversationId, messageId)?.expiryDays ?? 0;
    }
    return services.gaps.areSettingsOutOfDate(conversationId)
      ? 0
      : (services.conversationSettings.getSettings(conversationId).expiryDays ??
          0);
  }

  function applyContent(
    origin: AuthorizedOrigin,
    payload: IncomingContent,
  ): void {
    const { quote } = payload;
    // The sender's release may not know the policy.
    const expiryDays = limitExpiryDays(
      services.getPolicy(),
      payload.expiryDays || getFallbackExpiryDays(origin),
    );
    const admittedPayload = payloads.admitContent(origin, payload);
    addMessage({
      ...payloads.createEntry(origin, admittedPayload),
      ...(admittedPayload.isUnconfirmedCopy && { isUnconfirmedCopy: true }),
      ...(expiryDays > 0 && { expiryDays }),
      ...(quote && {
        quote: {
          messageId: quote.messageId,
          revision: findQuotedRevision(origin.conversationId, quote),
        },
      }),
    });
  }

  function applyOrDeferAction(
    origin: AuthorizedOrigin,
    action: MessageAction,
  ): void {
    const { kind, targetMessageId } = action;
    const target = timelines.findMessage(
      origin.conversationId,
      targetMessageId,
    );
    // The replay replaces the placeholder, so it needs also the actions that have an effect on the placeholder.
    if (target?.content.kind === 'unsupported' && kind !== 'delete') {
      deferredPayloads.deferAction(
        origin,
        encodePayload(action),
        targetMessageId,
      );
      if (!payloads.canApplyAction(target, kind, origin)) {
        return;
      }
    }
    applyMessageAction(origin, action);
  }

  /** `origin` has the sender's rights at its position in the log, which a replay cannot look up. */
  function applySupportedPayload(
    origin: AuthorizedOrigin,
    receivedPayload: Payload,
  ): void {
    const { conversationId, senderId } = origin;
    const payload = conversations.isCommunity(conversationId)
      ? clearPatientReferences(receivedPayload)
      : receivedPayload;
    if (isContentPayload(payload)) {
      applyContent(origin, payload);
    } else if (isMessageAction(payload)) {
      applyOrDeferAction(origin, payload);
    } else {
      payloads.applyConversationAction(
        origin,
        payload,
        contacts.isBlocked(senderId) &&
          conversations.getConversation(conversationId).kind === 'direct',
      );
    }
  }

  return {
    onMessageAction,
    applySupportedPayload,

    /** Call inside a transaction. A null `payload` failed decryption or validation, and becomes a placeholder. */
    applyPayload(
      logOrigin: PayloadOrigin,
      payload: Payload | UnsupportedPayload | null,
    ): void {
      const { conversationId, senderId } = logOrigin;
      const origin = {
        ...logOrigin,
        ...conversations.getSenderRights(conversationId, senderId),
      };
      timelines.markApplied(origin, null);
      if (!payload) {
        addMessage(createMessageEntry(origin, { kind: 'undecryptable' }));
      } else if (payload.kind !== 'unsupported') {
        const valueKey =
          !isMessageAction(payload) && payloads.getValueKey(payload);
        if (valueKey && origin.isManager) {
          deferredPayloads.recordOverwrite(conversationId, valueKey);
          services.conversationSettings.setChangeTime(
            conversationId,
            origin.sentAt,
          );
        }
        applySupportedPayload(origin, payload);
      } else if (payload.isAction) {
        deferredPayloads.deferAction(
          origin,
          payload.json,
          payload.targetMessageId,
        );
        // The screens show this setting, and would otherwise present its earlier value as current.
        if (
          payload.isKindKnown &&
          !payload.targetMessageId &&
          origin.isManager
        ) {
          timelines.appendNotice(
            getMainTimeline(conversationId),
            origin.sentAt,
            {
              kind: 'unsupported_setting',
              actorId: senderId,
            },
          );
        }
      } else {
        const { kind, json, envelope } = payload;
        deferredPayloads.deferContent(origin);
        applyContent(origin, { ...envelope, kind, json });
      }
    },
  };
}

export type PayloadApplier = ReturnType<typeof createPayloadApplier>;
