import type { ExpiryDays } from '@wardline/protocol';
import { limitExpiryDays } from '../../account/policy/limitExpiryDays';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getMainTimeline } from '../model/refs';
import { getSilentAlertHint } from '../payloads/alertHints';
import type { DefinitionsOf } from '../payloads/payloadDefinition';
import type { Composer } from '../sending/composer';
import type { MessageStores } from '../stores/messageStores';

declare module '../model/types' {
  interface NoticeTypes {
    retention: {
      readonly kind: 'expiry_changed';
      readonly actorId: string;
      readonly expiryDays: ExpiryDays;
    };
  }
  interface DroppedActions {
    retention: 'set_expiry';
  }
}

export const expirySettingTables = {
  /** The `expiryDays` that a blocked peer has set, and that this device has not applied. */
  discardedExpiryDays: defineTable<ExpiryDays>({
    name: 'discardedExpiryDays',
    version: 1,
    scope: 'history',
  }),
};

export const retentionDefinitions: DefinitionsOf<
  'set_expiry',
  Pick<
    MessageStores,
    'store' | 'conversationSettings' | 'getPolicy' | 'timelines'
  >
> = {
  set_expiry: {
    isOverwriting: true,
    isOrderIndependent: false,
    isManagerOnly: true,
    getUserAction: () => 'set_expiry',
    getAlertHint: getSilentAlertHint,
    getSubjectMessageId: () => null,
    findDropReason: (
      { conversationSettings },
      conversationId,
      { expiryDays },
    ) =>
      conversationSettings.getSettings(conversationId).expiryDays === expiryDays
        ? null
        : 'not_allowed',
    applyAction(
      { conversationSettings, getPolicy, timelines },
      { conversationId, senderId, sentAt, position },
      { expiryDays },
    ) {
      conversationSettings.setEarlierExpiries(conversationId, [
        ...conversationSettings.getEarlierExpiries(conversationId),
        {
          expiryDays:
            conversationSettings.getSettings(conversationId).expiryDays ?? 0,
          endedAt: sentAt,
          endSequence: position?.sequence ?? 0,
        },
      ]);
      conversationSettings.updateSettings(conversationId, { expiryDays });
      timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
        kind: 'expiry_changed',
        actorId: senderId,
        expiryDays: limitExpiryDays(getPolicy(), expiryDays),
      });
    },
    recordBlockedAction: ({ store }, { conversationId }, { expiryDays }) =>
      store
        .openTable(expirySettingTables.discardedExpiryDays)
        .set(conversationId, expiryDays),
  },
};

/** The `expiryDays` that the user's next message will carry, which includes a queued change. */
export function getNextExpiryDays(
  {
    conversationSettings,
    getPolicy,
    outbox,
  }: Pick<MessageStores, 'conversationSettings' | 'getPolicy' | 'outbox'>,
  conversationId: string,
): ExpiryDays {
  return limitExpiryDays(
    getPolicy(),
    (
      outbox.listPayloads(conversationId, 'set_expiry').at(-1) ??
      conversationSettings.getSettings(conversationId)
    ).expiryDays ?? 0,
  );
}

/** A blocked peer's device has applied its own `set_expiry`, so unblocking restates this device's `expiryDays`. */
export function startExpiryRestatement(
  {
    store,
    contacts,
    conversations,
    conversationSettings,
  }: Pick<
    MessageStores,
    'conversationSettings' | 'contacts' | 'conversations' | 'store'
  >,
  composer: Composer,
): void {
  const discardedExpiryDays = store.openTable(
    expirySettingTables.discardedExpiryDays,
  );

  contacts.onBlockChange(({ userId, isBlocked }) => {
    const conversationId = conversations.directConversationIds.get(userId);
    // A block also ends with the peer's account, and then no contact remains.
    if (!conversationId || isBlocked || !contacts.getContact(userId)) {
      return;
    }
    const peerExpiryDays = discardedExpiryDays.get(conversationId);
    const expiryDays =
      conversationSettings.getSettings(conversationId).expiryDays ?? 0;
    discardedExpiryDays.remove(conversationId);
    if (peerExpiryDays !== undefined && peerExpiryDays !== expiryDays) {
      composer.sendAction(conversationId, { kind: 'set_expiry', expiryDays });
    }
  });
}
