import {
  addRange,
  type ChainState,
  containsSequence,
  type ConversationKind,
  type Cursor,
  findMember,
  isAdmin,
  removeRange,
  type SequenceRange,
  type SignedControlEvent,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import {
  computeTitleCommitment,
  type SaltedTitle,
} from '../../infrastructure/e2ee/titleCipher';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import type { LogPosition, SenderRights } from '../model/types';
import { createForkStore } from './forkStore';

/** "My notes" exists only on this device and has no log. */
export const NOTES_CONVERSATION_ID = 'notes';

/** Why this device has stopped applying a conversation's log and sending in it. */
export type ChainFault =
  | 'invalid_chain'
  | 'conflicting_chain'
  | 'untrusted_inviter'
  // A control event of a later release. It is fetched again at each connection, so an update resumes the log.
  | 'unsupported_event';

export class ChainFaultError extends Error {
  override readonly name = 'ChainFaultError';
  readonly fault: ChainFault;

  constructor(fault: ChainFault, conversationId: string) {
    super(
      `control chain rejected: conversationId=${conversationId} fault=${fault}`,
    );
    this.fault = fault;
  }
}

/** What a conversation row needs, so that the list never loads a member list. */
export interface Conversation {
  readonly kind: ConversationKind | 'notes';
  readonly isCommunity?: true;
  readonly peerId: string | null;
  readonly title: SaltedTitle | null;
  readonly fault: ChainFault | null;
}

export interface LogState {
  /** The last applied position. It is committed in one transaction with that event's effects. */
  readonly cursor: Cursor | null;
  /** Counts restores of the server's database. Sequences are comparable only within one generation. */
  readonly generation: number;
  /** True while the log is being fetched again after a restore. */
  readonly isReplaying: boolean;
  /** The number of control events that the replay has passed. */
  readonly replayedChainLength?: number;
  /** Of the latest action on a message that this device lacks. A copy that was built before it may lack its effect. */
  readonly unmatchedActionSequence?: number;
  /** The replay has applied a message that no gap follows. */
  readonly hasNewMessage?: boolean;
}

/** For each user, the epochs in which it was an active member. */
type MemberEpochs = Readonly<Record<string, readonly SequenceRange[]>>;

const UNKNOWN_CONVERSATION: Conversation = {
  kind: 'group',
  peerId: null,
  title: null,
  fault: null,
};
const NOTES_CONVERSATION: Conversation = {
  ...UNKNOWN_CONVERSATION,
  kind: 'notes',
};

export const conversationTables = {
  conversation: defineTable<Conversation>({
    name: 'conversation',
    version: 1,
    scope: 'history',
    defaultValue: UNKNOWN_CONVERSATION,
  }),
  chain: defineTable<ChainState | null>({
    name: 'chain',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: null,
  }),
  logState: defineTable<LogState>({
    name: 'logState',
    version: 1,
    scope: 'device',
    defaultValue: {
      cursor: null,
      generation: 0,
      isReplaying: false,
    },
  }),
  conversationIds: defineTable<readonly string[]>({
    name: 'conversationIds',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
  directConversationId: defineTable<string>({
    name: 'directConversationId',
    version: 1,
    scope: 'history',
  }),
  controlEvent: defineTable<SignedControlEvent>({
    name: 'controlEvent',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
  }),
  hasRequestedAdmission: defineTable<boolean>({
    name: 'hasRequestedAdmission',
    version: 1,
    scope: 'history',
    defaultValue: false,
  }),
  endorsedAdmissionHash: defineTable<string>({
    name: 'endorsedAdmissionHash',
    version: 1,
    scope: 'history',
  }),
  memberEpochs: defineTable<MemberEpochs>({
    name: 'memberEpochs',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: {},
  }),
  /** Oldest first. `generation` is the one in which the branch was abandoned. */
  abandonedBranches: defineTable<
    readonly { generation: number; memberEpochs: MemberEpochs }[]
  >({
    name: 'abandonedBranches',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
};

export function createConversationStore({
  store,
  identity,
  crypto,
}: Pick<SessionContext, 'crypto' | 'identity' | 'store'>) {
  const conversations = store.openTable(conversationTables.conversation);
  const chains = store.openTable(conversationTables.chain);
  const logStates = store.openTable(conversationTables.logState);
  const memberEpochs = store.openTable(conversationTables.memberEpochs);
  const abandonedBranches = store.openTable(
    conversationTables.abandonedBranches,
  );
  const forkStore = createForkStore(store, chains.get);

  function getConversation(conversationId: string): Conversation {
    return conversationId === NOTES_CONVERSATION_ID
      ? NOTES_CONVERSATION
      : conversations.get(conversationId);
  }

  /** After re-registration the chain lists this user under an earlier key, which is not this device. */
  function includesThisDevice(chain: ChainState | null): boolean {
    return (
      !!chain &&
      findMember(chain, identity.userId)?.identityPublicKey ===
        identity.identityPublicKey &&
      !forkStore.detachedFlags.get(chain.conversationId)
    );
  }

  function isGroupAdmin(conversationId: string, userId: string): boolean {
    const chain = chains.get(conversationId);
    return !!chain && isAdmin(chain, userId);
  }

  /** Who may change what all members share: either member in a direct conversation, an admin in a group. */
  const canManageConversation = (conversationId: string, userId: string) =>
    getConversation(conversationId).kind !== 'group' ||
    isGroupAdmin(conversationId, userId);

  return {
    /** Every conversation that has ever admitted this device. */
    conversationIds: store.openRecord(conversationTables.conversationIds),
    /** Keyed by the peer's user id. */
    directConversationIds: store.openTable(
      conversationTables.directConversationId,
    ),
    chains,
    /** Keyed by `<conversationId>/<index>`. */
    controlEvents: store.openTable(conversationTables.controlEvent),
    /** The hash of an admission whose author is not trusted, but after which a connection has signed the chain. */
    endorsedAdmissionHashes: store.openTable(
      conversationTables.endorsedAdmissionHash,
    ),
    /** By community. It stays set after a withdrawal, which can cross an admin's approval. */
    hasRequestedAdmission: store.openTable(
      conversationTables.hasRequestedAdmission,
    ),
    memberEpochs,
    logStates,
    ...forkStore,

    getConversation,
    includesThisDevice,
    isGroupAdmin,
    canManageConversation,
    isCommunity: (conversationId: string) =>
      !!conversations.get(conversationId).isCommunity,
    isMember: (conversationId: string) =>
      includesThisDevice(chains.get(conversationId)),
    getGeneration: (conversationId: string) =>
      logStates.get(conversationId).generation,
    getCursorSequence: (conversationId: string) =>
      logStates.get(conversationId).cursor?.sequence ?? 0,

    /** Null when this device has missed the latest title. */
    getVerifiedTitle({
      conversationId,
      titleCommitment,
    }: ChainState): SaltedTitle | null {
      const { title } = conversations.get(conversationId);
      return title &&
        computeTitleCommitment(crypto, conversationId, title) ===
          titleCommitment
        ? title
        : null;
    },

    getSenderRights: (
      conversationId: string,
      userId: string,
    ): SenderRights => ({
      isGroupAdmin: isGroupAdmin(conversationId, userId),
      isManager: canManageConversation(conversationId, userId),
    }),

    /** The active members at `position`, on the branch that this device had then. */
    listMemberIdsAt(
      conversationId: string,
      { generation, epoch }: LogPosition,
    ): string[] {
      const branch = abandonedBranches
        .get(conversationId)
        .find(abandoned => abandoned.generation > generation);
      return Object.entries(
        branch?.memberEpochs ?? memberEpochs.get(conversationId),
      )
        .filter(([, epochs]) => containsSequence(epochs, epoch))
        .map(([memberId]) => memberId);
    },

    /** Call before a branch is abandoned, because the adopted one reuses its epoch numbers. */
    archiveMemberEpochs(conversationId: string): void {
      abandonedBranches.set(conversationId, [
        ...abandonedBranches.get(conversationId),
        {
          generation: logStates.get(conversationId).generation,
          memberEpochs: memberEpochs.get(conversationId),
        },
      ]);
    },

    updateMemberEpochs({ conversationId, epoch, members }: ChainState): void {
      const futureEpochs = [epoch, Number.MAX_SAFE_INTEGER] as const;
      const epochsByUserId = Object.fromEntries(
        Object.entries(memberEpochs.get(conversationId)).map(
          ([memberId, ranges]) => [memberId, removeRange(ranges, futureEpochs)],
        ),
      );
      for (const member of members) {
        epochsByUserId[member.userId] = addRange(
          epochsByUserId[member.userId] ?? [],
          futureEpochs,
        );
      }
      memberEpochs.set(conversationId, epochsByUserId);
    },

    updateConversation(
      conversationId: string,
      changes: Partial<Conversation>,
    ): void {
      conversations.setIfChanged(conversationId, {
        ...conversations.get(conversationId),
        ...changes,
      });
    },
  };
}

export type ConversationStore = ReturnType<typeof createConversationStore>;
