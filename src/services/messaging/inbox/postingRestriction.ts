import { type decodePayload, isContentPayload } from '@wardline/protocol';
import { getMainTimeline } from '../model/refs';
import type { LogPosition, PayloadOrigin } from '../model/types';
import type { MessageStores } from '../stores/messageStores';

declare module '../model/types' {
  interface NoticeTypes {
    postingRestriction: {
      readonly kind: 'post_rejected';
      readonly actorId: string;
    };
  }
}

type RestrictionStores = Pick<
  MessageStores,
  'conversations' | 'conversationSettings' | 'gaps'
>;

/** Whether the group accepts content only from admins, and `userId` is not one. A setting from before a gap restricts nobody. */
export function isPostingRestricted(
  { conversations, conversationSettings, gaps }: RestrictionStores,
  conversationId: string,
  userId: string,
): boolean {
  return (
    conversationSettings.getSettings(conversationId).isAnnouncementOnly &&
    !conversations.canManageConversation(conversationId, userId) &&
    !gaps.areSettingsOutOfDate(conversationId)
  );
}

/** Whether a receiver shows a notice instead of another member's `payload`. */
export function isRejectedPost(
  stores: RestrictionStores & Pick<MessageStores, 'payloads'>,
  origin: PayloadOrigin,
  payload: NonNullable<ReturnType<typeof decodePayload>>,
): boolean {
  const envelope =
    payload.kind === 'unsupported'
      ? !payload.isAction && payload.envelope
      : isContentPayload(payload) && payload;
  return (
    !!envelope &&
    isPostingRestricted(stores, origin.conversationId, origin.senderId) &&
    !stores.payloads.isUnrestricted(payload) &&
    !stores.payloads.isAlwaysShown(origin, { ...envelope, kind: payload.kind })
  );
}

/** Stores a notice instead of the content. The receipt excludes it, so that a sender of any release sees it as not delivered. */
export function rejectPost(
  {
    ownWatermarks,
    timelines,
  }: Pick<MessageStores, 'ownWatermarks' | 'timelines'>,
  origin: PayloadOrigin & { readonly position: LogPosition },
): void {
  const { conversationId, senderId, sentAt } = origin;
  const { sequence } = origin.position;
  timelines.markApplied(origin, null);
  ownWatermarks.addMissedRange(conversationId, [sequence, sequence]);
  timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
    kind: 'post_rejected',
    actorId: senderId,
  });
}
