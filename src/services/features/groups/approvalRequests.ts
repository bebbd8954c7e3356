import {
  isAdmin,
  MAX_GROUP_MEMBER_COUNT,
  type MemberIdentity,
  MINUTE_MS,
  SECOND_MS,
} from '@wardline/protocol';
import type { CancelTimer } from '../../../platform';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { LogServices } from '../../messaging/log/logServices';

const INITIAL_POLL_DELAY_MS = 2 * SECOND_MS;
const MAX_POLL_DELAY_MS = 10 * MINUTE_MS;

interface ReplacementDevice extends MemberIdentity {
  /** The name entered on the new device. */
  readonly claimedFullName: string | null;
}

/** A suspended member whose new device has published `identityPublicKey`. */
export interface ApprovalRequest extends ReplacementDevice {
  /** The groups that this user can approve the return to. */
  readonly conversationIds: readonly string[];
}

export const approvalRequestsTables = {
  approvalConversationIds: defineTable<readonly string[]>({
    name: 'approvalConversationIds',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
  replacementDevices: defineTable<readonly ReplacementDevice[]>({
    name: 'replacementDevices',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
};

type ApprovalRequestsDependencies = Pick<
  LogServices,
  | 'api'
  | 'contacts'
  | 'conversations'
  | 'logApplier'
  | 'logSync'
  | 'scheduler'
  | 'socket'
  | 'store'
  | 'userId'
>;

/** Tracks the suspended members whom this user can approve, and the keys of their new devices. */
export function createApprovalRequests(services: ApprovalRequestsDependencies) {
  const { conversations, contacts, logApplier, logSync } = services;
  const { api, store, socket, scheduler, userId } = services;
  const conversationIds = store.openRecord(
    approvalRequestsTables.approvalConversationIds,
  );
  const replacementDevices = store.openRecord(
    approvalRequestsTables.replacementDevices,
  );
  let pollDelayMs = INITIAL_POLL_DELAY_MS;
  let cancelPoll: CancelTimer | null = null;

  function listSuspensions() {
    return conversationIds.get().flatMap(conversationId => {
      const chain = conversations.chains.get(conversationId);
      return chain?.kind === 'group'
        ? chain.suspendedMembers.map(member => ({ ...member, conversationId }))
        : [];
    });
  }

  /** The groups in which the device `member` would replace a suspended one. */
  function listApprovableGroupIds(member: MemberIdentity): string[] {
    return listSuspensions()
      .filter(
        former =>
          former.userId === member.userId &&
          former.identityPublicKey !== member.identityPublicKey,
      )
      .map(former => former.conversationId);
  }

  /** The claimed profiles are not saved, because they would rename the author of earlier messages. */
  async function fetchReplacementDevices(
    userIds: string[],
  ): Promise<ReplacementDevice[]> {
    const { keys } = await api.callRoute('queryKeys', { userIds });
    const { profiles } = await api.callRoute('queryProfiles', { userIds });
    return keys.map(current => ({
      userId: current.userId,
      identityPublicKey: current.identityPublicKey,
      claimedFullName:
        profiles.find(profile => profile.userId === current.userId)?.fullName ??
        null,
    }));
  }

  // The server announces a new key only to connections, so an admin polls for as long as a member is suspended.
  const pollDevices = createRetryingTask(services, async () => {
    cancelPoll?.();
    const userIds = [
      ...new Set(listSuspensions().map(member => member.userId)),
    ].slice(-MAX_GROUP_MEMBER_COUNT);
    replacementDevices.set(
      userIds.length > 0 ? await fetchReplacementDevices(userIds) : [],
    );
    if (userIds.length > 0) {
      cancelPoll = scheduler.startTimer(pollDevices, pollDelayMs);
      pollDelayMs = Math.min(MAX_POLL_DELAY_MS, pollDelayMs * 1.5);
    }
  });

  function refreshRequests(): void {
    pollDelayMs = INITIAL_POLL_DELAY_MS;
    scheduler.runInBackground(pollDevices);
  }

  logApplier.onControlEventApplied(({ chain, event }) => {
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
    if (canApprove && event.action.type !== 'rotate_key') {
      store.runAfterCommit(refreshRequests);
    }
  });
  logSync.onCompleteSync(refreshRequests);
  socket.onFrame(['contacts_changed'], refreshRequests);

  return {
    /** Direct conversations and groups that have a suspended member whom this user can approve. */
    listConversationIds: conversationIds.get,
    listSuspensions,
    listApprovableGroupIds,
    refreshRequests,

    listRequests: (): ApprovalRequest[] =>
      replacementDevices
        .get()
        .map(device => ({
          ...device,
          claimedFullName:
            contacts.getContact(device.userId)?.claimedFullName ??
            device.claimedFullName,
          conversationIds: listApprovableGroupIds(device),
        }))
        .filter(request => request.conversationIds.length > 0),
  };
}
