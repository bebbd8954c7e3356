import type { DraftOf, ExpiryDays, PayloadOf } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { getSilentAlertHint } from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import { adoptSharedState, type SharedStateServices } from './adoptSharedState';

declare module '../../messaging/model/types' {
  interface MessageEntry {
    /** The admin who shared this pinned message from before the join. Its author is that admin's claim. */
    readonly sharedBy?: string;
  }
  interface NoticeTypes {
    sharedState: {
      readonly kind: 'state_shared';
      readonly actorId: string;
      readonly expiryDays: ExpiryDays;
    };
  }
}

function completeSharedState(
  { payloads, timelines, conversationSettings }: SharedStateServices,
  conversationId: string,
  { kind, recipientIds }: DraftOf<'shared_state'>,
): PayloadOf<'shared_state'> {
  const { expiryDays, pinnedMessageIds, ...settings } =
    conversationSettings.getSettings(conversationId);
  const pinnedMessages = pinnedMessageIds.flatMap(messageId => {
    const message = timelines.findMessage(conversationId, messageId);
    const text = message && payloads.getPrimaryText(message.content);
    return text
      ? {
          messageId,
          senderId: message.senderId,
          sentAt: message.sentAt,
          text,
          expiryDays: message.expiryDays ?? 0,
        }
      : [];
  });
  return {
    kind,
    recipientIds,
    expiryDays: expiryDays ?? 0,
    ...settings,
    pinnedMessages,
  };
}

export const sharedStateDefinitions: DefinitionsOf<
  'shared_state',
  SharedStateServices
> = {
  shared_state: {
    isOverwriting: false,
    isOrderIndependent: false,
    isManagerOnly: true,
    getUserAction: () => null,
    getAlertHint: getSilentAlertHint,
    getSubjectMessageId: () => null,
    findDropReason: () => null,
    completeDraft: completeSharedState,

    applyAction(services, origin, state) {
      const { userId, contacts, composer } = services;
      const { conversationId, senderId } = origin;
      if (senderId === userId) {
        // A correction, deletion or setting can enter the log between the encryption of `state` and its commit.
        if (
          !isEqual(state, completeSharedState(services, conversationId, state))
        ) {
          composer.sendAction(conversationId, state);
        }
      } else if (state.recipientIds.includes(userId)) {
        // A shared copy is its sender's text under another author's name.
        adoptSharedState(
          services,
          origin,
          contacts.isBlocked(senderId)
            ? { ...state, pinnedMessages: [] }
            : state,
        );
      }
    },
  },
};
