import {
  hasErrorCode,
  listAllMembers,
  type MemberIdentity,
  ProtocolError,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import { createId } from '../../infrastructure/runtime/createId';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import { exitUnverifiedChain } from '../../messaging/log/exitUnverifiedChain';
import type { LogServices } from '../../messaging/log/logServices';

type DirectConversationsDependencies = Pick<
  LogServices,
  | 'api'
  | 'contacts'
  | 'conversations'
  | 'crypto'
  | 'identity'
  | 'logSync'
  | 'scheduler'
  | 'socket'
  | 'submitControlChange'
>;

export function createDirectConversations(
  services: DirectConversationsDependencies,
) {
  const { conversations, contacts, logSync, submitControlChange } = services;
  const { crypto, identity, scheduler } = services;
  const runExclusively = pLimit(1);

  /** An update of the app ends `unsupported_event`. */
  function hasPermanentFault(conversationId: string): boolean {
    const { fault } = conversations.getConversation(conversationId);
    return fault !== null && fault !== 'unsupported_event';
  }

  /** False for a conversation that the deletion of the peer's account has closed. */
  function needsReplacement(conversationId: string): boolean {
    const chain = conversations.chains.get(conversationId);
    return (
      hasPermanentFault(conversationId) ||
      conversations.detachedFlags.get(conversationId) ||
      (!!chain?.isClosed && listAllMembers(chain).length === 2)
    );
  }

  function findDirectConversation(peerId: string): string | null {
    const conversationId = conversations.directConversationIds.get(peerId);
    return conversationId && !needsReplacement(conversationId)
      ? conversationId
      : null;
  }

  async function createDirectConversation(
    peer: MemberIdentity,
    closedIds: readonly string[] = [],
  ): Promise<string> {
    const conversationId = createId(crypto);
    const members = [
      {
        userId: identity.userId,
        identityPublicKey: identity.identityPublicKey,
      },
      peer,
    ];
    try {
      await submitControlChange(conversationId, () => ({
        action: {
          type: 'create_conversation',
          kind: 'direct',
          members,
          titleCommitment: null,
        },
      }));
      return conversationId;
    } catch (error) {
      // The peer created the conversation first, or an earlier attempt was committed without a response.
      const existingId =
        error instanceof ProtocolError && error.details.conversationId;
      if (existingId) {
        await logSync.syncConversation(existingId);
        if (hasPermanentFault(existingId) && !closedIds.includes(existingId)) {
          await exitUnverifiedChain(services, existingId, 'direct');
          return createDirectConversation(peer, [...closedIds, existingId]);
        }
      }
      return findDirectConversation(peer.userId) ?? Promise.reject(error);
    }
  }

  /**
   * Signs `approve_member` when the user has confirmed the new key of a suspended peer.
   * It retries by itself, because the request is no longer shown once the connection is confirmed.
   */
  const restorePeer = createKeyedRetryingTask(
    services,
    async conversationId => {
      const getApproval = () => {
        const [suspendedPeer] =
          conversations.chains.get(conversationId)?.suspendedMembers ?? [];
        if (
          !suspendedPeer ||
          contacts.getContact(suspendedPeer.userId)?.state !== 'accepted'
        ) {
          return null;
        }
        const peer = contacts.getTrustedIdentity(suspendedPeer.userId);
        return peer.identityPublicKey === suspendedPeer.identityPublicKey
          ? null
          : { action: { type: 'approve_member', ...peer } as const };
      };
      if (getApproval()) {
        await submitControlChange(conversationId, getApproval);
      }
    },
  );

  /**
   * Resolves to the conversation id. Needs the network only when the conversation does not exist yet.
   * Rejects with `conversation_exists` until the peer has approved this device in an earlier device's conversation.
   */
  async function openDirectConversation(peerId: string): Promise<string> {
    return (
      findDirectConversation(peerId) ??
      runExclusively(
        () =>
          findDirectConversation(peerId) ??
          createDirectConversation(contacts.getTrustedIdentity(peerId)),
      )
    );
  }

  /**
   * A conversation from a colleague's earlier device, whose key was never pinned, is unlisted and keeps the colleague's
   * new device from creating another. Opening it replaces it.
   */
  function replaceUntrustedConversations(): void {
    logSync
      .listUntrustedInviterIds()
      .filter(userId => contacts.getContact(userId)?.state === 'accepted')
      .forEach(userId =>
        scheduler.runInBackground(() => openDirectConversation(userId)),
      );
  }

  logSync.onCompleteSync(replaceUntrustedConversations);
  contacts.onContactsChange(replaceUntrustedConversations);
  // The conversation is created with the connection, so that the first message can be written offline.
  contacts.onConnectionAccepted(({ userId }) =>
    scheduler.runInBackground(async () =>
      restorePeer(await openDirectConversation(userId)),
    ),
  );

  return {
    findDirectConversation,
    openDirectConversation,
    restorePeer,
    needsPeerConfirmation: (peerId: string) =>
      openDirectConversation(peerId).then(
        () => false,
        (error: unknown) => hasErrorCode(error, 'conversation_exists'),
      ),
  };
}

export type DirectConversations = ReturnType<typeof createDirectConversations>;
