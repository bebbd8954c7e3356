import {
  type ChainState,
  type ControlAction,
  decodeBase64,
  findMember,
  getSendRejection,
  listAllMembers,
  parseInput,
  hasErrorCode,
  ProtocolError,
} from '@wardline/protocol';
import {
  groupTitleSchema,
  normalizeGroupTitle,
} from '../../infrastructure/e2ee/groupTitle';
import {
  computeTitleCommitment,
  createSaltedTitle,
  encryptTitle,
  type SaltedTitle,
} from '../../infrastructure/e2ee/titleCipher';
import { createId } from '../../infrastructure/runtime/createId';
import { exitUnverifiedChain } from '../../messaging/log/exitUnverifiedChain';
import {
  assertDefined,
  runAllSteps,
} from '../../infrastructure/runtime/errors';
import type { LogServices } from '../../messaging/log/logServices';
import { getMainTimeline } from '../../messaging/model/refs';
import type { Composer } from '../../messaging/sending/composer';
import { admitEligibleUsers } from './admitEligibleUsers';

type GroupsDependencies = Pick<
  LogServices,
  | 'api'
  | 'contacts'
  | 'conversations'
  | 'crypto'
  | 'epochKeys'
  | 'identity'
  | 'keyRotation'
  | 'serverClock'
  | 'socket'
  | 'submitControlChange'
  | 'timelines'
  | 'userId'
>;

/**
 * Group management. Each call needs the network, rejects with a `ProtocolError` when it violates a rule,
 * and is safe to repeat after a timeout: it skips whatever the chain already shows.
 */
export function createGroups(services: GroupsDependencies, composer: Composer) {
  const { crypto, identity, serverClock, userId, conversations } = services;
  const { contacts, timelines, keyRotation, submitControlChange } = services;

  function changeGroup(
    conversationId: string,
    buildAction: (chain: ChainState) => ControlAction | false,
  ): Promise<void> {
    return submitControlChange(conversationId, chain => {
      const action = buildAction(
        assertDefined(chain, `chain of conversationId=${conversationId}`),
      );
      return action ? { action } : null;
    });
  }

  function parseTitle(text: string): SaltedTitle {
    return createSaltedTitle(
      crypto,
      parseInput(groupTitleSchema, normalizeGroupTitle(text)),
    );
  }

  /** False when a change of members has ended the epoch and no rotation has followed. */
  function buildRename(
    chain: ChainState,
    title: SaltedTitle,
  ): ControlAction | false {
    const { conversationId } = chain;
    if (
      !chain.rotationHash &&
      !chain.isClosed &&
      conversations.includesThisDevice(chain)
    ) {
      return false;
    }
    const epochKey = keyRotation.getSendingKey(conversationId);
    if (!epochKey) {
      throw new ProtocolError(
        getSendRejection(chain, userId) ?? 'stale_epoch',
        `no epoch key: conversationId=${conversationId} epoch=${chain.epoch}`,
      );
    }
    return {
      type: 'rename_group',
      titleCommitment: computeTitleCommitment(crypto, conversationId, title),
      encryptedTitle: encryptTitle(
        crypto,
        conversationId,
        decodeBase64(epochKey.key),
        title,
      ),
    };
  }

  /** An attempt that timed out may have been committed, and the user may have changed the form before the retry. */
  async function reconcileGroup(
    conversationId: string,
    titleText: string,
    memberIds: readonly string[],
  ): Promise<void> {
    const deselectedIds = (
      conversations.chains.get(conversationId)?.members ?? []
    )
      .map(member => member.userId)
      .filter(memberId => memberId !== userId && !memberIds.includes(memberId));
    await groups.removeMembers(conversationId, deselectedIds);
    if (
      conversations.getConversation(conversationId).title?.text !== titleText
    ) {
      await groups.renameGroup(conversationId, titleText);
    }
    await groups.addMembers(conversationId, memberIds);
  }

  async function submitCreation(
    conversationId: string,
    title: SaltedTitle,
    memberIds: readonly string[],
    kind: 'group' | 'community',
  ): Promise<void> {
    const members = [
      { userId, identityPublicKey: identity.identityPublicKey },
      ...memberIds.map(contacts.getTrustedIdentity),
    ];
    const titleCommitment = computeTitleCommitment(
      crypto,
      conversationId,
      title,
    );
    await submitControlChange(conversationId, chain =>
      chain
        ? null
        : {
            action: {
              type: 'create_conversation',
              kind,
              members,
              titleCommitment,
            },
            title,
          },
    );
    if (
      conversations.chains.get(conversationId)?.titleCommitment !==
      titleCommitment
    ) {
      await reconcileGroup(conversationId, title.text, memberIds);
    }
  }

  /** The notice exists only on this device and gives no reason, so that it does not disclose a block. */
  async function admitMembers(
    conversationId: string,
    userIds: readonly string[],
    admitUsers: (eligibleIds: readonly string[]) => Promise<void>,
  ): Promise<string[]> {
    const rejectedIds = await admitEligibleUsers(userIds, admitUsers);
    if (rejectedIds.length > 0) {
      timelines.appendNotice(
        getMainTimeline(conversationId),
        serverClock.getEstimateMs(),
        { kind: 'members_not_added', userIds: rejectedIds },
      );
    }
    return rejectedIds;
  }

  const groups = {
    /** A form takes one id and passes it to every attempt of `createGroup`. */
    createGroupId: () => createId(crypto),

    /** Resolves to those of `memberIds` who could not be added. */
    async createGroup(
      conversationId: string,
      titleText: string,
      memberIds: readonly string[],
      kind: 'group' | 'community' = 'group',
    ): Promise<string[]> {
      const title = parseTitle(titleText);
      const rejectedIds = await admitMembers(
        conversationId,
        memberIds,
        eligibleIds => submitCreation(conversationId, title, eligibleIds, kind),
      );
      composer.applyDefaultExpiry(conversationId);
      return rejectedIds;
    },

    /** Resolves to those of `userIds` who could not be added. */
    addMembers: (conversationId: string, userIds: readonly string[]) =>
      admitMembers(conversationId, userIds, eligibleIds =>
        changeGroup(conversationId, chain => {
          const members = eligibleIds
            .filter(memberId => !findMember(chain, memberId))
            .map(contacts.getTrustedIdentity);
          return members.length > 0 && { type: 'add_members', members };
        }),
      ),

    /** Also rejects the return of suspended members. */
    removeMembers: (conversationId: string, memberIds: readonly string[]) =>
      changeGroup(conversationId, chain => {
        const userIds = listAllMembers(chain)
          .map(member => member.userId)
          .filter(memberId => memberIds.includes(memberId));
        return userIds.length > 0 && { type: 'remove_members', userIds };
      }),

    /** A group that rejects its removal does not prevent the others. */
    removeFromGroups: (
      removals: readonly {
        conversationId: string;
        userIds: readonly string[];
      }[],
    ): Promise<void> =>
      runAllSteps(
        removals.map(
          ({ conversationId, userIds }) =>
            () =>
              groups.removeMembers(conversationId, userIds),
        ),
      ),

    demoteMember: (conversationId: string, memberId: string) =>
      changeGroup(
        conversationId,
        chain =>
          findMember(chain, memberId)?.role !== 'member' && {
            type: 'demote_member',
            userId: memberId,
          },
      ),

    promoteMember: (conversationId: string, memberId: string) =>
      changeGroup(
        conversationId,
        chain =>
          findMember(chain, memberId)?.role !== 'admin' && {
            type: 'promote_member',
            userId: memberId,
          },
      ),

    leaveGroup: (conversationId: string) =>
      conversations.getConversation(conversationId).fault
        ? exitUnverifiedChain(services, conversationId, 'group')
        : changeGroup(
            conversationId,
            chain =>
              conversations.includesThisDevice(chain) && {
                type: 'leave_group',
              },
          ),

    closeGroup: (conversationId: string) =>
      changeGroup(
        conversationId,
        chain => !chain.isClosed && { type: 'close_group' },
      ),

    /** Repeats when a change of members ends the epoch, and when the server rejects the epoch key. */
    async renameGroup(
      conversationId: string,
      titleText: string,
    ): Promise<void> {
      for (;;) {
        const title = parseTitle(titleText);
        await keyRotation.supplyEpochKey(conversationId);
        let hasAction = false;
        try {
          await changeGroup(conversationId, chain => {
            // Reset first, because `buildRename` can throw after a conflict.
            hasAction = false;
            const action = buildRename(chain, title);
            hasAction = action !== false;
            return action;
          });
          if (hasAction) {
            return;
          }
        } catch (error) {
          if (!hasAction || !hasErrorCode(error, 'stale_epoch')) {
            throw error;
          }
          await keyRotation.rotateKey(conversationId);
        }
      }
    },
  };
  return groups;
}
