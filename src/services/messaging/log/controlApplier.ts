import {
  type AppliedControlEvent,
  applyControlEvent,
  type ChainState,
  type ControlActionOf,
  type ControlLogEvent,
  decodeBase64,
  encodeBase64,
  findMember,
  isUnsupportedControlEvent,
  MAX_EPOCH_AGE_MS,
  ProtocolError,
} from '@wardline/protocol';
import {
  computeEpochCommitment,
  deriveEpochKey,
} from '../../infrastructure/e2ee/epochSecret';
import {
  computeTitleCommitment,
  decryptTitle,
  type SaltedTitle,
} from '../../infrastructure/e2ee/titleCipher';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { ChainFaultError } from '../conversations/conversationStore';
import { getMainTimeline } from '../model/refs';
import type { MessageStores } from '../stores/messageStores';
import { updateForkState } from './branchAdoption';
import { getControlNotices } from './controlNotices';
import { getInviterTrust, UntrustedInviterError } from './inviterTrust';

type ControlApplierDependencies = Pick<
  MessageStores,
  | 'contacts'
  | 'conversations'
  | 'crypto'
  | 'epochKeys'
  | 'gaps'
  | 'identity'
  | 'pinnedKeys'
  | 'profiles'
  | 'store'
  | 'timelines'
  | 'userId'
>;

/** Verifies control events and stores their effects. Throws a `ChainFaultError` for one that it rejects. */
export function createControlApplier(services: ControlApplierDependencies) {
  const { crypto, identity, userId, store } = services;
  const { conversations, epochKeys, timelines, pinnedKeys } = services;
  const { chains, controlEvents, includesThisDevice } = conversations;
  const appliedEvents = createEventChannel<AppliedControlEvent>();

  /** Returns null for an event that is already in the local chain and is being fetched again after a restore. */
  function verifyEvent(
    { conversationId, control }: ControlLogEvent,
    chainIndex: number | null,
  ): AppliedControlEvent | null {
    const storedEvent = controlEvents.getUncached(
      `${conversationId}/${chainIndex}`,
    );
    if (storedEvent) {
      if (storedEvent.body !== control.body) {
        throw new ChainFaultError('conflicting_chain', conversationId);
      }
      return null;
    }
    try {
      const applied = applyControlEvent(
        chains.get(conversationId),
        control,
        crypto,
      );
      if (applied.chain.conversationId === conversationId) {
        return applied;
      }
    } catch (error) {
      if (!(error instanceof ProtocolError)) {
        throw error;
      }
    }
    throw new ChainFaultError(
      isUnsupportedControlEvent(control)
        ? 'unsupported_event'
        : 'invalid_chain',
      conversationId,
    );
  }

  function joinConversation({ chain, event }: AppliedControlEvent): void {
    const { conversationId, kind } = chain;
    const author = findMember(chain, event.authorId ?? userId);
    const isEndorsed =
      conversations.endorsedAdmissionHashes.get(conversationId) ===
      chain.headHash;
    if (author && author.userId !== userId && !isEndorsed) {
      const inviter = {
        ...author,
        isGroupApproval:
          kind === 'group' && event.action.type === 'approve_member',
        isRequestedAdmission:
          chain.isCommunity &&
          conversations.hasRequestedAdmission.get(conversationId),
      };
      if (getInviterTrust(services, inviter) !== 'trusted') {
        throw new UntrustedInviterError(inviter, conversationId);
      }
    }
    const peerId =
      (kind === 'direct' &&
        chain.members.find(member => member.userId !== userId)?.userId) ||
      null;
    conversations.updateConversation(conversationId, {
      kind,
      peerId,
      ...(chain.isCommunity && { isCommunity: true }),
    });
    conversations.conversationIds.set(
      setListMembership(
        conversations.conversationIds.get(),
        conversationId,
        true,
      ),
    );
    if (peerId) {
      conversations.directConversationIds.set(peerId, conversationId);
    }
  }

  function storeTitle(
    { conversationId, titleCommitment }: ChainState,
    key: string | undefined,
    encryptedTitle: string | null,
  ): SaltedTitle | null {
    const title =
      key && encryptedTitle
        ? decryptTitle(
            crypto,
            conversationId,
            decodeBase64(key),
            encryptedTitle,
          )
        : null;
    if (
      !title ||
      computeTitleCommitment(crypto, conversationId, title) !== titleCommitment
    ) {
      return null;
    }
    conversations.updateConversation(conversationId, { title });
    return title;
  }

  function storeEpochKey(
    chain: ChainState,
    action: ControlActionOf<'rotate_key'>,
    secret: Uint8Array,
    sentAt: number,
  ): void {
    const { conversationId, epoch } = chain;
    if (
      computeEpochCommitment(crypto, conversationId, epoch, secret) !==
      action.commitment
    ) {
      return;
    }
    const key = encodeBase64(deriveEpochKey(crypto, identity, chain, secret));
    // A rotation without the title expires at once, so that the next sender who has the title includes it.
    const isTitleMissing =
      chain.kind === 'group' && !storeTitle(chain, key, action.encryptedTitle);
    const canSupplyTitle =
      isTitleMissing && conversations.getVerifiedTitle(chain) !== null;
    epochKeys.set(conversationId, {
      epoch,
      key,
      rotationHash: chain.headHash,
      expiresAt: canSupplyTitle ? 0 : sentAt + MAX_EPOCH_AGE_MS,
    });
  }

  /** `chainIndex` is null for a body that does not parse. `secret` is the opened copy of a `group_key` event. */
  function applyControlLogEvent(
    logEvent: ControlLogEvent,
    chainIndex: number | null,
    secret: Uint8Array | null,
  ): void {
    const { conversationId, sentAt } = logEvent;
    const previousChain = chains.get(conversationId);
    const applied = verifyEvent(logEvent, chainIndex);
    if (!applied) {
      return;
    }
    const { chain, event } = applied;
    const { action } = event;
    const wasMember = includesThisDevice(previousChain);
    chains.set(conversationId, chain);
    updateForkState(services, previousChain, applied);
    controlEvents.set(`${conversationId}/${event.index}`, logEvent.control);
    if (!wasMember) {
      if (!includesThisDevice(chain)) {
        return;
      }
      const isReturning = conversations.conversationIds
        .get()
        .includes(conversationId);
      joinConversation(applied);
      if (isReturning) {
        services.gaps.recordGap(
          conversationId,
          sentAt,
          { kind: 'membership_gap' },
          logEvent.sequence,
        );
      }
    }

    if (
      epochKeys.get(conversationId) &&
      (chain.epoch !== previousChain?.epoch || chain.isClosed)
    ) {
      epochKeys.remove(conversationId);
      store.requestCompaction();
    }
    if (action.type !== 'rotate_key') {
      conversations.updateMemberEpochs(chain);
    } else if (secret) {
      storeEpochKey(chain, action, secret, sentAt);
    }

    const title =
      action.type === 'rename_group'
        ? storeTitle(
            chain,
            epochKeys.get(conversationId)?.key,
            action.encryptedTitle,
          )
        : null;
    const notices = getControlNotices(
      previousChain,
      chain,
      event,
      title?.text ?? null,
    );
    const mismatchedUserIds = chain.members
      .filter(
        member =>
          !(
            wasMember &&
            previousChain &&
            findMember(previousChain, member.userId)
          ),
      )
      .filter(member =>
        pinnedKeys.differsFromPinnedKey(
          member.userId,
          member.identityPublicKey,
        ),
      )
      .map(member => member.userId);
    // One notice for each member, because each is erased when its key is confirmed.
    for (const memberId of mismatchedUserIds) {
      notices.push({ kind: 'key_mismatch', userIds: [memberId] });
    }
    notices.forEach(notice =>
      timelines.appendNotice(getMainTimeline(conversationId), sentAt, notice),
    );
    appliedEvents.emitEvent(applied);
  }

  return {
    applyControlLogEvent,
    /** Fires inside the transaction, for events from this device's admission to its removal. */
    onControlEventApplied: appliedEvents.addListener,
  };
}
