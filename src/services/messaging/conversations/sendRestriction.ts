import {
  findMember,
  getSendRejection,
  type SendRejection,
} from '@wardline/protocol';
import type { AccountServices } from '../../account/services/accountServices';
import type { ChainFault, ConversationStore } from './conversationStore';

/**
 * Under `recipient_unconfirmed` the user can still write, and messages wait. The others make the conversation
 * read-only. `announcements_only` applies to content alone, so only `composer.getContentRestriction` returns it.
 */
export type SendRestriction =
  | SendRejection
  | ChainFault
  | 'announcements_only'
  | 'peer_blocked'
  | 'session_replaced';

export interface RestrictionServices extends Pick<
  AccountServices,
  'userId' | 'getSessionPhase' | 'contacts' | 'pinnedKeys'
> {
  readonly conversations: ConversationStore;
}

export function getSendRestriction(
  {
    userId,
    getSessionPhase,
    conversations,
    contacts,
    pinnedKeys,
  }: RestrictionServices,
  conversationId: string,
): SendRestriction | null {
  const { kind, peerId, fault } = conversations.getConversation(conversationId);
  const chain = conversations.chains.get(conversationId);
  if (getSessionPhase() === 'replaced') {
    return 'session_replaced';
  }
  if (conversations.detachedFlags.get(conversationId)) {
    return 'not_member';
  }
  if (kind === 'notes' || fault) {
    return fault;
  }
  if (!chain || !conversations.includesThisDevice(chain)) {
    return 'not_member';
  }
  if (peerId && contacts.isBlocked(peerId)) {
    return 'peer_blocked';
  }
  const peer = peerId ? findMember(chain, peerId) : undefined;
  const hasUnpinnedPeer =
    peer && peer.identityPublicKey !== pinnedKeys.getPinnedKey(peer.userId);
  return (
    getSendRejection(chain, userId) ??
    (hasUnpinnedPeer ||
    conversations.listExcludedUserIds(conversationId).length > 0
      ? 'recipient_unconfirmed'
      : null)
  );
}

export function getReadOnlyReason(restriction: SendRestriction | null) {
  return restriction === 'recipient_unconfirmed' ? null : restriction;
}

export function canWriteInConversation(
  services: RestrictionServices,
  conversationId: string,
): boolean {
  return !getReadOnlyReason(getSendRestriction(services, conversationId));
}
