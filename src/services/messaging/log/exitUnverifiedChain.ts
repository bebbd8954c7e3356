import {
  type ControlAction,
  type ConversationKind,
  hasErrorCode,
  ProtocolError,
  signControlEvent,
} from '@wardline/protocol';
import { createId } from '../../infrastructure/runtime/createId';
import type { MessageStores } from '../stores/messageStores';

/** No log reaches it, so the response to a `sync` from it is `log_reset`, which names the chain's head. */
const UNREACHABLE_SEQUENCE = 2 ** 31 - 1;

const EXITS = {
  group: { routeName: 'changeGroupMembers', type: 'leave_group' },
  direct: { routeName: 'appendControlEvents', type: 'close_group' },
} as const;

/** Its author may not have verified the chain, so its signature endorses no earlier event. */
export const isExitAction = (action: ControlAction) =>
  Object.values(EXITS).some(exit => exit.type === action.type);

/**
 * Leaves a group, or closes a direct conversation, whose log this device has stopped applying. The event follows the
 * head that the server reports.
 */
export async function exitUnverifiedChain(
  services: Pick<
    MessageStores,
    'api' | 'conversations' | 'crypto' | 'identity' | 'socket'
  >,
  conversationId: string,
  kind: Extract<ConversationKind, keyof typeof EXITS>,
  rejectedChainLength = 0,
): Promise<void> {
  const { api, conversations, crypto, identity, socket } = services;
  const { routeName, type } = EXITS[kind];
  let length = 0;
  await socket.waitUntilConnected();
  try {
    const response = await socket.sendRequest({
      type: 'sync',
      requestId: createId(crypto),
      conversationId,
      cursor: { sequence: UNREACHABLE_SEQUENCE, eventId: createId(crypto) },
    });
    if (response.type !== 'log_reset') {
      throw new ProtocolError(
        'unavailable',
        `unexpected response to sync: conversationId=${conversationId} type=${response.type}`,
      );
    }
    const headHash = response.chainHeadHash;
    length = response.chainLength;
    if (headHash) {
      await api.callRoute(routeName, {
        conversationId,
        events: [
          signControlEvent(conversationId, { length, headHash }, identity, {
            type,
          }),
        ],
        sealedKeys: [],
      });
    }
  } catch (error) {
    if (hasErrorCode(error, 'stale_chain') && length > rejectedChainLength) {
      return exitUnverifiedChain(services, conversationId, kind, length);
    }
    if (!hasErrorCode(error, 'not_member', 'conversation_closed')) {
      throw error;
    }
  }
  conversations.detachedFlags.set(conversationId, true);
}
