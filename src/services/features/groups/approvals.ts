import { findMember, type MemberIdentity } from '@wardline/protocol';
import {
  ignoreErrorCode,
  runAllSteps,
} from '../../infrastructure/runtime/errors';
import type { ControlChangeBuilder } from '../../messaging/log/controlSubmitter';
import type { LogServices } from '../../messaging/log/logServices';
import type { DirectConversations } from '../directConversations/directConversations';
import { createApprovalRequests } from './approvalRequests';
import { createDemotionOffers } from './demotionOffers';

type ApprovalsDependencies = Pick<
  LogServices,
  | 'api'
  | 'contacts'
  | 'conversations'
  | 'logApplier'
  | 'logSync'
  | 'pinnedKeys'
  | 'profiles'
  | 'scheduler'
  | 'socket'
  | 'store'
  | 'submitControlChange'
  | 'userId'
>;

/** Readmits a re-registered colleague to direct conversations and groups, once the user has confirmed the new key. */
export function createApprovals(
  services: ApprovalsDependencies,
  directConversations: DirectConversations,
) {
  const { scheduler, socket } = services;
  const {
    conversations,
    contacts,
    pinnedKeys,
    profiles,
    logApplier,
    logSync,
    submitControlChange,
  } = services;
  const requests = createApprovalRequests(services);

  /** The changed connection and each suspension arrive separately, and a decision must cover all of them. */
  async function syncColleague(userId: string): Promise<void> {
    await socket.waitUntilConnected();
    const conversationIds = conversations.conversationIds
      .get()
      .filter(conversationId => {
        const chain = conversations.chains.get(conversationId);
        return (
          chain &&
          findMember(chain, userId) &&
          conversations.canManageConversation(conversationId, services.userId)
        );
      });
    await Promise.all([
      contacts.refreshContacts(),
      ...conversationIds.map(logSync.syncConversation),
      // An admission signed with a key that was never pinned is rejected once the new key is.
      ...logSync
        .listUnsyncedIds()
        .filter(conversationId => !conversations.isMember(conversationId))
        .map(logSync.waitUntilSynced),
    ]);
  }

  /** A group that rejects the change, such as a full one, does not prevent it in the others. */
  async function changeGroups(
    conversationIds: readonly string[],
    buildChange: ControlChangeBuilder,
  ): Promise<void> {
    try {
      await runAllSteps(
        conversationIds.map(
          conversationId => () =>
            submitControlChange(conversationId, buildChange),
        ),
      );
    } catch (error) {
      requests.refreshRequests();
      throw error;
    }
  }

  /** Completes a confirmation that was interrupted between the connection and the direct conversation. */
  function restoreDirectConversations(): void {
    requests
      .listConversationIds()
      .filter(
        conversationId =>
          conversations.getConversation(conversationId).kind === 'direct',
      )
      .forEach(conversationId =>
        scheduler.runInBackground(() =>
          directConversations.restorePeer(conversationId),
        ),
      );
  }

  // A peer that was replaced before its key was pinned would otherwise have its next key pinned and approved without
  // confirmation.
  logApplier.onControlEventApplied(({ chain: { kind, suspendedMembers } }) => {
    const [peer] = kind === 'direct' ? suspendedMembers : [];
    if (peer && !pinnedKeys.getPinnedKey(peer.userId)) {
      pinnedKeys.setPinnedKey(peer.userId, peer.identityPublicKey);
    }
  });
  logApplier.onControlEventApplied(({ event: { conversationId, action } }) => {
    if (action.type === 'suspend_membership' && !action.isLostRemoval) {
      profiles.recordSuspension(action.userId, conversationId);
    } else if (action.type === 'approve_member') {
      profiles.recordAdmission(action.userId, conversationId);
    } else if ('members' in action) {
      action.members.forEach(({ userId }) =>
        profiles.recordAdmission(userId, conversationId),
      );
    }
  });
  logSync.onCompleteSync(restoreDirectConversations);
  contacts.onContactsChange(restoreDirectConversations);

  return {
    demotionOffers: createDemotionOffers(services),
    listRequests: requests.listRequests,
    isAwaitingConfirmation: (userId: string) =>
      contacts.getContact(userId)?.state === 'unconfirmed' ||
      requests.listRequests().some(request => request.userId === userId),

    /** Omits the people whose connection awaits confirmation, because that request covers their groups. */
    listGroupOnlyRequests: () =>
      requests
        .listRequests()
        .filter(
          ({ userId }) => contacts.getContact(userId)?.state !== 'unconfirmed',
        ),

    /** Restores the connection, the direct conversation, and the role in each group that this user administers. */
    async confirmColleague({
      userId,
      identityPublicKey,
    }: MemberIdentity): Promise<void> {
      await syncColleague(userId);
      if (
        contacts.getContact(userId)?.state === 'unconfirmed' ||
        pinnedKeys.getPinnedKey(userId)
      ) {
        await contacts.confirmIdentityKey(userId, identityPublicKey);
      }
      const directConversationId =
        directConversations.findDirectConversation(userId);
      if (directConversationId) {
        // `not_connected` means that the colleague has blocked this user, who is not notified.
        await directConversations
          .restorePeer(directConversationId)
          .catch(ignoreErrorCode('not_connected'));
      }
      const member = { userId, identityPublicKey };
      await changeGroups(requests.listApprovableGroupIds(member), chain =>
        chain &&
        requests.listApprovableGroupIds(member).includes(chain.conversationId)
          ? { action: { type: 'approve_member', ...member } }
          : null,
      );
    },

    /** Ends the connection, and the suspended membership in each group that this user administers. */
    async rejectColleague(userId: string): Promise<void> {
      await syncColleague(userId);
      await changeGroups(
        requests
          .listSuspensions()
          .filter(member => member.userId === userId)
          .map(member => member.conversationId),
        chain =>
          chain?.suspendedMembers.some(member => member.userId === userId)
            ? { action: { type: 'remove_members', userIds: [userId] } }
            : null,
      );
      if (contacts.getContact(userId)?.state === 'unconfirmed') {
        await contacts.rejectIdentityKey(userId);
      }
    },
  };
}
