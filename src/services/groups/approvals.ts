import {
  isAdmin,
  MAX_GROUP_MEMBER_COUNT,
  type MemberIdentity,
} from '@wardline/protocol';
import type { ConversationServices } from '../conversations/conversationLog';
import type { DirectChats } from '../conversations/directChats';
import { setListMembership } from '../runtime/lists';
import type { SessionContext } from '../sessionContext';

/** A suspended member whose new device has published `identityPublicKey`. */
export interface ApprovalRequest extends MemberIdentity {
  /** The groups that this user can approve the return to. */
  readonly conversationIds: readonly string[];
}

/** Lets a re-registered colleague back into chats and groups, once the user has confirmed the new key. */
export function createApprovals(
  { api, store, scheduler, userId }: SessionContext,
  {
    conversations,
    contacts,
    pinnedKeys,
    profiles,
    logApplier,
    logSync,
    submitControlChange,
  }: ConversationServices,
  directChats: DirectChats,
) {
  /** Conversations that have a suspended member whom this user can approve. */
  const conversationIds = store.openRecord<readonly string[]>(
    'approvalConversationIds',
    [],
  );

  function listSuspensions() {
    return conversationIds.get().flatMap(conversationId => {
      const chain = conversations.chains.get(conversationId);
      return chain?.kind === 'group'
        ? chain.suspendedMembers.map(member => ({ ...member, conversationId }))
        : [];
    });
  }

  logApplier.onControlEventApplied(({ chain }) => {
    const canApprove =
      chain.suspendedMembers.length > 0 &&
      !chain.isClosed &&
      (chain.kind === 'direct' || isAdmin(chain, userId));
    conversationIds.set(
      setListMembership(
        conversationIds.get(),
        chain.conversationId,
        canApprove,
      ),
    );
  });

  // Completes a confirmation that was interrupted between the connection and the direct chat.
  logSync.onCompleteSync(() => {
    const directChatIds = conversationIds
      .get()
      .filter(
        conversationId =>
          conversations.getConversation(conversationId).kind === 'direct',
      );
    directChatIds.forEach(conversationId =>
      scheduler.runInBackground(() => directChats.restorePeer(conversationId)),
    );
  });

  return {
    /** The suspended members of the groups that this user administers. */
    listSuspensions,

    /** Asks the server which suspended members have a new device. */
    async loadApprovalRequests(): Promise<ApprovalRequest[]> {
      const suspensions = listSuspensions();
      const userIds = [
        ...new Set(suspensions.map(suspension => suspension.userId)),
      ].slice(0, MAX_GROUP_MEMBER_COUNT);
      const { keys } =
        userIds.length > 0
          ? await api.callRoute('queryKeys', { userIds })
          : { keys: [] };
      return keys
        .map(current => ({
          userId: current.userId,
          identityPublicKey: current.identityPublicKey,
          conversationIds: suspensions
            .filter(
              former =>
                former.userId === current.userId &&
                former.identityPublicKey !== current.identityPublicKey,
            )
            .map(former => former.conversationId),
        }))
        .filter(request => request.conversationIds.length > 0);
    },

    /** Restores the connection, the direct chat, and the role in each group that this user administers. */
    async confirmColleague({
      userId: colleagueId,
      identityPublicKey,
    }: MemberIdentity): Promise<void> {
      if (
        contacts.getContact(colleagueId) ||
        pinnedKeys.getPinnedKey(colleagueId)
      ) {
        await contacts.confirmIdentityKey(colleagueId, identityPublicKey);
      }
      const directChatId = directChats.findDirectChat(colleagueId);
      if (directChatId) {
        await directChats.restorePeer(directChatId);
      }
      const findSuspensions = () =>
        listSuspensions().filter(
          former =>
            former.userId === colleagueId &&
            former.identityPublicKey !== identityPublicKey,
        );
      for (const { conversationId } of findSuspensions()) {
        await submitControlChange(conversationId, () =>
          findSuspensions().some(
            former => former.conversationId === conversationId,
          )
            ? {
                action: {
                  type: 'approve_member',
                  userId: colleagueId,
                  identityPublicKey,
                },
              }
            : null,
        );
      }
      scheduler.runInBackground(() => profiles.refreshProfiles([colleagueId]));
    },
  };
}
