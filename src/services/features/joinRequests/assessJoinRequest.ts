import {
  type ChainState,
  findMember,
  isAdmin,
  type JoinRequest,
  type MemberIdentity,
} from '@wardline/protocol';
import { computeJoinRequestMac } from '../../infrastructure/e2ee/groupCodeKeys';
import type { LogServices } from '../../messaging/log/logServices';
import type { GroupCode, GroupCodes } from './groupCodes';

/**
 * - `verified`: the MAC verifies under a code of this device. Only these are approved in bulk.
 * - `open`: a request to a community, which needs no code.
 * - `other_admin`: the server names another admin's code, which this device cannot verify.
 * - `code_revoked`, `repeated`: the MAC verifies, but the code was revoked, or its holder was declined or removed.
 * - `unconfirmed_key`: the account has registered again, and may have another holder.
 * - `invalid`: no honest server lists it. It is never approved.
 */
type JoinRequestStatus =
  | 'verified'
  | 'open'
  | 'other_admin'
  | 'code_revoked'
  | 'repeated'
  | 'unconfirmed_key'
  | 'invalid';

/** `conversationIds` has only the groups to which this device can admit the requester. */
export interface AssessedJoinRequest extends JoinRequest, MemberIdentity {
  readonly status: JoinRequestStatus;
}

export interface AssessmentServices extends Pick<
  LogServices,
  'contacts' | 'conversations' | 'crypto' | 'pinnedKeys' | 'profiles' | 'userId'
> {
  readonly groupCodes: GroupCodes;
}

export const isBulkApprovable = (request: AssessedJoinRequest) =>
  request.status === 'verified';

const macResults = new WeakMap<JoinRequest, boolean>();

function hasValidMac(
  { crypto }: AssessmentServices,
  request: JoinRequest,
  { code }: GroupCode,
): boolean {
  const isValid =
    macResults.get(request) ??
    request.code?.mac ===
      computeJoinRequestMac(crypto, code, {
        userId: request.profile.userId,
        identityPublicKey: request.identityPublicKey,
      });
  macResults.set(request, isValid);
  return isValid;
}

/** Uses this device's own records, so the result does not depend on the server's `isKeyUnconfirmed` alone. */
function hasUnconfirmedKey(
  { contacts, pinnedKeys, profiles }: AssessmentServices,
  { profile: { userId }, identityPublicKey, isKeyUnconfirmed }: JoinRequest,
  chains: readonly ChainState[],
): boolean {
  const isSuspended = chains.some(chain =>
    chain.suspendedMembers.some(member => member.userId === userId),
  );
  const isAwaitingConfirmation =
    isKeyUnconfirmed || profiles.isAwaitingReadmission(userId);
  return (
    isSuspended ||
    contacts.getContact(userId)?.state === 'unconfirmed' ||
    pinnedKeys.differsFromPinnedKey(userId, identityPublicKey) ||
    (isAwaitingConfirmation &&
      !pinnedKeys.isKeyChecked(userId, identityPublicKey))
  );
}

function wasDeclinedOrRemoved(
  { conversations }: AssessmentServices,
  userId: string,
  { declinedUserIds, creationEpochs }: GroupCode,
  chains: readonly ChainState[],
): boolean {
  return (
    declinedUserIds.includes(userId) ||
    chains.some(({ conversationId }) => {
      const epochRanges =
        conversations.memberEpochs.get(conversationId)[userId];
      const lastEpoch = epochRanges?.at(-1)?.[1] ?? -1;
      return lastEpoch >= (creationEpochs[conversationId] ?? 0);
    })
  );
}

function getStatus(
  services: AssessmentServices,
  request: JoinRequest,
  chains: readonly ChainState[],
): JoinRequestStatus {
  const { code, profile } = request;
  const ownCode = code && services.groupCodes.findCode(code.codeId);
  const isCovered = (chain: ChainState) => {
    if (!code) {
      return chain.isCommunity;
    }
    return ownCode
      ? ownCode.conversationIds.includes(chain.conversationId)
      : // This user's own code is unknown here if an earlier device created it.
        !!services.conversations.memberEpochs.get(chain.conversationId)[
          code.creatorId
        ] &&
          (code.creatorId !== services.userId ||
            services.profiles.isReplacementDevice());
  };
  if (
    !chains.every(isCovered) ||
    (ownCode && !hasValidMac(services, request, ownCode))
  ) {
    return 'invalid';
  }
  if (hasUnconfirmedKey(services, request, chains)) {
    return 'unconfirmed_key';
  }
  if (!ownCode) {
    return code ? 'other_admin' : 'open';
  }
  if (ownCode.isRevoked) {
    return 'code_revoked';
  }
  return wasDeclinedOrRemoved(services, profile.userId, ownCode, chains)
    ? 'repeated'
    : 'verified';
}

/** Returns null for a request that this user must not see, or that has no group left to join. */
export function assessJoinRequest(
  services: AssessmentServices,
  request: JoinRequest,
): AssessedJoinRequest | null {
  const { contacts, conversations } = services;
  const { userId } = request.profile;
  const chains = [...new Set(request.conversationIds)]
    .flatMap(conversationId => conversations.chains.get(conversationId) ?? [])
    .filter(
      chain =>
        conversations.includesThisDevice(chain) &&
        isAdmin(chain, services.userId) &&
        !chain.isClosed &&
        !findMember(chain, userId),
    );
  return chains.length === 0 || contacts.isBlocked(userId)
    ? null
    : {
        ...request,
        userId,
        conversationIds: chains.map(chain => chain.conversationId),
        status: getStatus(services, request, chains),
      };
}
