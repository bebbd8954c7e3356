import {
  hasErrorCode,
  type MemberIdentity,
  ProtocolError,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import { createId } from '../../infrastructure/runtime/createId';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import type { LogServices } from '../../messaging/log/logServices';

type DirectConversationsDependencies = Pick<
  LogServices,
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

  function findDirectConversation(peerId: string): string | null {
    return conversations.directConversationIds.get(peerId) ?? null;
  }

  async function createDirectConversation(
    peer: MemberIdentity,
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
      if (error instanceof ProtocolError && error.details.conversationId) {
        await logSync.syncConversation(error.details.conversationId);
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
