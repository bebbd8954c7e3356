import {
  type AppliedControlEvent,
  applyControlEvent,
  type ChainState,
  type ControlLogEvent,
  findMember,
} from '@wardline/protocol';
import { ChainFaultError } from '../conversations/conversationStore';
import type { MessageStores } from '../stores/messageStores';

/** The end of the local chain that the server's chain does not have. */
export interface LocalBranch {
  /** The state after the last event that both chains have. */
  readonly commonChain: ChainState;
  readonly head: ChainState;
  /** The identity keys that the branch removed or suspended, and did not admit again. */
  readonly endedKeys: readonly string[];
  readonly hasOnlyRotations: boolean;
}

const listActiveKeys = (chain: ChainState | null) =>
  chain?.members.map(member => member.identityPublicKey) ?? [];

/** Rejects with `conflicting_chain` when the chains have no event in common, or a local one is missing. */
export async function readLocalBranch(
  {
    conversations,
    crypto,
    scheduler,
  }: Pick<MessageStores, 'conversations' | 'crypto' | 'scheduler'>,
  conversationId: string,
  firstIndex: number,
): Promise<LocalBranch> {
  const head = conversations.chains.get(conversationId);
  const seenKeys = new Set<string>();
  let commonChain = null as ChainState | null;
  let previousChain: ChainState | null = null;
  let hasOnlyRotations = true;
  await scheduler.forEachInTimeSlices(
    Array(head?.length ?? 0).keys(),
    index => {
      const signedEvent = conversations.controlEvents.getUncached(
        `${conversationId}/${index}`,
      );
      if (!signedEvent) {
        throw new ChainFaultError('conflicting_chain', conversationId);
      }
      const { chain, event } = applyControlEvent(
        previousChain,
        signedEvent,
        crypto,
      );
      if (index < firstIndex) {
        commonChain = chain;
      } else {
        listActiveKeys(previousChain).forEach(key => seenKeys.add(key));
        hasOnlyRotations &&= event.action.type === 'rotate_key';
      }
      previousChain = chain;
    },
  );
  if (!head || !commonChain) {
    throw new ChainFaultError('conflicting_chain', conversationId);
  }
  listActiveKeys(head).forEach(key => seenKeys.delete(key));
  return { commonChain, head, endedKeys: [...seenKeys], hasOnlyRotations };
}

/** Whether `logEvent`, of a log that is being replayed, differs from the local event at `chainIndex`. */
export function isForkEvent(
  { conversations }: Pick<MessageStores, 'conversations'>,
  { conversationId, control }: ControlLogEvent,
  chainIndex: number,
): boolean {
  const localEvent =
    conversations.logStates.get(conversationId).isReplaying &&
    conversations.controlEvents.getUncached(`${conversationId}/${chainIndex}`);
  return !!localEvent && localEvent.body !== control.body;
}

/** Call inside a transaction. Resets the local chain to the start of `branch`, so that the server's events follow it. */
export function abandonBranch(
  {
    conversations,
    epochKeys,
    gaps,
    identity,
    serverClock,
    store,
  }: Pick<
    MessageStores,
    | 'conversations'
    | 'epochKeys'
    | 'gaps'
    | 'identity'
    | 'serverClock'
    | 'store'
  >,
  { commonChain, head, endedKeys, hasOnlyRotations }: LocalBranch,
): void {
  const { conversationId } = head;
  const { excludedKeys } = conversations.forkStates.get(conversationId);
  for (let index = commonChain.length; index < head.length; index++) {
    conversations.controlEvents.remove(`${conversationId}/${index}`);
  }
  conversations.chains.set(conversationId, commonChain);
  conversations.archiveMemberEpochs(conversationId);
  conversations.updateMemberEpochs(commonChain);
  conversations.forkStates.set(conversationId, {
    // An inactive key stays excluded, because the server can present its abandoned admission again.
    excludedKeys: [...new Set([...excludedKeys, ...endedKeys])].filter(
      key =>
        key !== identity.identityPublicKey ||
        conversations.includesThisDevice(commonChain),
    ),
    dueRotation: 'own',
  });
  if (head.rotationHash !== commonChain.rotationHash) {
    epochKeys.remove(conversationId);
    store.requestCompaction();
  }
  if (!hasOnlyRotations) {
    gaps.recordGap(conversationId, serverClock.getEstimateMs(), {
      kind: 'branch_adopted',
    });
  }
}

/**
 * Call for every new control event. An exclusion extends to those whom its key admits. It ends with that key's
 * membership, or at an admission that was signed after the fork: this device's, or one that follows its rotation.
 */
export function updateForkState(
  { conversations, userId }: Pick<MessageStores, 'conversations' | 'userId'>,
  previousChain: ChainState | null,
  { chain, event: { conversationId, authorId, action } }: AppliedControlEvent,
): void {
  const { excludedKeys, dueRotation } =
    conversations.forkStates.get(conversationId);
  const isNewOwnEvent =
    authorId === userId &&
    !conversations.logStates.get(conversationId).isReplaying;
  if (action.type === 'rotate_key') {
    if (dueRotation === 'any' || (dueRotation && isNewOwnEvent)) {
      conversations.updateForkState(conversationId, { dueRotation: null });
    }
  } else if (previousChain && excludedKeys.length > 0) {
    const previousKeys = new Set(listActiveKeys(previousChain));
    const activeKeys = listActiveKeys(chain);
    const author = authorId && findMember(previousChain, authorId);
    const admittedKeys = activeKeys.filter(key => !previousKeys.has(key));
    const keys = new Set(excludedKeys);
    if (author && keys.has(author.identityPublicKey)) {
      admittedKeys.forEach(key => keys.add(key));
    } else if (isNewOwnEvent || dueRotation !== 'own') {
      admittedKeys.forEach(key => keys.delete(key));
    }
    conversations.updateForkState(conversationId, {
      excludedKeys: [...keys].filter(
        key => activeKeys.includes(key) || !previousKeys.has(key),
      ),
    });
  }
}
