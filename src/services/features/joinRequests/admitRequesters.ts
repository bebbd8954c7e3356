import {
  type ChainState,
  findMember,
  MAX_GROUP_MEMBER_COUNT,
} from '@wardline/protocol';
import { runAllSteps } from '../../infrastructure/runtime/errors';
import type { LogServices } from '../../messaging/log/logServices';
import {
  admitEligibleUsers,
  getRejectedUserIds,
} from '../groups/admitEligibleUsers';
import type { AssessedJoinRequest } from './assessJoinRequest';

export interface ApprovalOutcome {
  /** The requesters who are now in every group that they asked for. */
  readonly admittedCount: number;
  /** The requesters who still lack a group. Their requests remain. */
  readonly pendingCount: number;
  readonly fullConversationIds: readonly string[];
}

export type AdmissionServices = Pick<
  LogServices,
  'api' | 'conversations' | 'pinnedKeys' | 'store' | 'submitControlChange'
>;

/** One request for each user who asked for `chain` and is not in it, up to its capacity. */
function selectAdmissible(
  chain: ChainState | null,
  requests: readonly AssessedJoinRequest[],
): AssessedJoinRequest[] {
  if (!chain) {
    return [];
  }
  const requestsByUserId = new Map(
    requests
      .filter(
        ({ userId, conversationIds }) =>
          conversationIds.includes(chain.conversationId) &&
          !findMember(chain, userId),
      )
      .map(request => [request.userId, request]),
  );
  return [...requestsByUserId.values()].slice(
    0,
    MAX_GROUP_MEMBER_COUNT - chain.members.length,
  );
}

/** Pins each key first, so that the server cannot substitute another in the contact list. */
async function connectRequesters(
  { api, pinnedKeys, store }: AdmissionServices,
  requests: readonly AssessedJoinRequest[],
): Promise<void> {
  if (requests.length === 0) {
    return;
  }
  store.runTransaction(() =>
    requests
      .filter(({ userId }) => !pinnedKeys.getPinnedKey(userId))
      .forEach(({ userId, identityPublicKey }) =>
        pinnedKeys.setPinnedKey(userId, identityPublicKey),
      ),
  );
  await api.callRoute('connectJoinRequesters', {
    requestIds: requests.map(request => request.requestId),
  });
}

async function admitToGroup(
  { conversations, submitControlChange }: AdmissionServices,
  conversationId: string,
  requests: readonly AssessedJoinRequest[],
): Promise<void> {
  const candidates = selectAdmissible(
    conversations.chains.get(conversationId),
    requests,
  );
  try {
    await admitEligibleUsers(
      candidates.map(request => request.userId),
      userIds => {
        const eligibleIds = new Set(userIds);
        return submitControlChange(conversationId, chain => {
          const members = selectAdmissible(
            chain,
            candidates.filter(request => eligibleIds.has(request.userId)),
          ).map(({ userId, identityPublicKey }) => ({
            userId,
            identityPublicKey,
          }));
          return members.length > 0
            ? { action: { type: 'add_members', members } }
            : null;
        });
      },
    );
  } catch (error) {
    // Rejected users count towards `pendingCount`.
    if (getRejectedUserIds(error).length === 0) {
      throw error;
    }
  }
}

/** Connects with the requesters who used a code, then signs one `add_members` per group. Safe to repeat. */
export async function admitRequesters(
  services: AdmissionServices,
  requests: readonly AssessedJoinRequest[],
): Promise<ApprovalOutcome> {
  const { chains } = services.conversations;
  const conversationIds = [
    ...new Set(requests.flatMap(request => request.conversationIds)),
  ];
  const admissibleRequests = new Set(
    conversationIds.flatMap(id => selectAdmissible(chains.get(id), requests)),
  );
  await connectRequesters(
    services,
    [...admissibleRequests].filter(request => request.code),
  );
  await runAllSteps(
    conversationIds.map(id => () => admitToGroup(services, id, requests)),
  );

  const missingChains = requests.map(request =>
    request.conversationIds
      .flatMap(id => chains.get(id) ?? [])
      .filter(chain => !findMember(chain, request.userId)),
  );
  const pendingCount = missingChains.filter(list => list.length > 0).length;
  return {
    admittedCount: requests.length - pendingCount,
    pendingCount,
    fullConversationIds: [...new Set(missingChains.flat())]
      .filter(chain => chain.members.length >= MAX_GROUP_MEMBER_COUNT)
      .map(chain => chain.conversationId),
  };
}
