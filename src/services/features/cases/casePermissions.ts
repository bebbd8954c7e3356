import type { Contacts } from '../../account/contacts/contacts';
import type { ConversationStore } from '../../messaging/conversations/conversationStore';
import type { AuthorizedOrigin } from '../../messaging/model/types';
import type { CaseRecord, CaseRef, CaseStore } from './caseStore';

/** Who may delete a case and share it again. */
export function canSenderManageCase(
  { authorId }: Pick<CaseRecord, 'authorId'>,
  {
    senderId,
    isGroupAdmin,
  }: Pick<AuthorizedOrigin, 'senderId' | 'isGroupAdmin'>,
): boolean {
  return authorId === senderId || isGroupAdmin;
}

export function createCasePermissions(
  {
    contacts,
    conversations,
  }: { contacts: Contacts; conversations: ConversationStore },
  { getCase }: CaseStore,
) {
  function canManageCase(
    record: Pick<CaseRecord, 'conversationId' | 'authorId'>,
    userId: string,
  ): boolean {
    return canSenderManageCase(record, {
      senderId: userId,
      isGroupAdmin: conversations.isGroupAdmin(record.conversationId, userId),
    });
  }

  /** Any member may resolve and reopen, except in a community, and except the blocked peer of a direct conversation. */
  function canChangeStatus(
    record: Pick<CaseRecord, 'conversationId' | 'authorId'>,
    sender: Pick<AuthorizedOrigin, 'senderId' | 'isGroupAdmin'>,
  ): boolean {
    const { conversationId } = record;
    const isBlockedPeer =
      conversations.getConversation(conversationId).kind === 'direct' &&
      contacts.isBlocked(sender.senderId);
    return (
      canSenderManageCase(record, sender) ||
      !(conversations.isCommunity(conversationId) || isBlockedPeer)
    );
  }

  /** A later member need not know the owner, so outside a community receivers accept any member's correction. */
  function canCorrectCase(
    ref: CaseRef,
    senderId: string,
    isByMember = false,
  ): boolean {
    const authorId = getCase(ref)?.authorId;
    return isByMember
      ? !!authorId && !conversations.isCommunity(ref.conversationId)
      : authorId === senderId;
  }

  return { canManageCase, canChangeStatus, canCorrectCase };
}

export type CasePermissions = ReturnType<typeof createCasePermissions>;
