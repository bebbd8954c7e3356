import { findMember } from '@wardline/protocol';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getMainTimeline } from '../../messaging/model/refs';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';

interface NoticeLocation {
  readonly conversationId: string;
  readonly index: number;
  /** The key that the notice warns of. */
  readonly identityPublicKey: string;
}

export const keyMismatchNoticesTables = {
  keyMismatchNotices: defineTable<readonly NoticeLocation[]>({
    name: 'keyMismatchNotices',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
};

/** Erases the warning about a member's key when the user confirms that key. */
export function startKeyMismatchTracking({
  store,
  conversations,
  conversationPreviews,
  pinnedKeys,
  timelines,
}: Pick<
  MessagingServices,
  | 'conversationPreviews'
  | 'conversations'
  | 'pinnedKeys'
  | 'store'
  | 'timelines'
>): Projection {
  const locationsByUserId = store.openTable(
    keyMismatchNoticesTables.keyMismatchNotices,
  );

  pinnedKeys.onKeyPinned(userId => {
    for (const location of locationsByUserId.get(userId)) {
      if (location.identityPublicKey === pinnedKeys.getPinnedKey(userId)) {
        timelines.markErased(
          getMainTimeline(location.conversationId),
          location.index,
        );
        conversationPreviews.scheduleRefresh(location);
        locationsByUserId.set(
          userId,
          locationsByUserId
            .get(userId)
            .filter(
              other => other.identityPublicKey !== location.identityPublicKey,
            ),
        );
      }
    }
  });

  return {
    applyNewEntry(entry, index) {
      if (entry.type !== 'notice' || entry.notice.kind !== 'key_mismatch') {
        return;
      }
      const { conversationId } = entry;
      const chain = conversations.chains.get(conversationId);
      const member = chain && findMember(chain, entry.notice.userIds[0] ?? '');
      if (member) {
        const { userId, identityPublicKey } = member;
        locationsByUserId.set(userId, [
          ...locationsByUserId.get(userId),
          { conversationId, index, identityPublicKey },
        ]);
      }
    },
  };
}
