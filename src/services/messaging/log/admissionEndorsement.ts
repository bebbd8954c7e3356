import {
  applyControlEvent,
  type ChainState,
  type Cursor,
  findMember,
  type MemberIdentity,
  ProtocolError,
  type SignedControlEvent,
} from '@wardline/protocol';
import { createId } from '../../infrastructure/runtime/createId';
import { ignoreErrorCode } from '../../infrastructure/runtime/errors';
import type { MessageStores } from '../stores/messageStores';
import { isExitAction } from './exitUnverifiedChain';
import { getInviterTrust } from './inviterTrust';

/** The part of a log that has been verified but not applied. Kept so that each search fetches only new events. */
interface Lookahead {
  readonly startCursor: Cursor | null;
  cursor: Cursor | null;
  chain: ChainState | null;
  admissionHash: string | null;
  /** The authors of the control events after the admission. */
  readonly authors: Set<MemberIdentity>;
}

type EndorsementSearchDependencies = Pick<
  MessageStores,
  'contacts' | 'conversations' | 'crypto' | 'pinnedKeys' | 'profiles' | 'socket'
>;

/**
 * An inviter's key may never be pinned, for example after the deletion of its account. A signature covers every
 * earlier event through `previousHash`, so a connection that has signed a later event endorses the admission.
 * Returns the function that searches for one, and resolves to whether it has stored a new endorsement.
 */
export function createEndorsementSearch(
  services: EndorsementSearchDependencies,
) {
  const { socket, crypto } = services;
  const { chains, logStates, endorsedAdmissionHashes, includesThisDevice } =
    services.conversations;
  const lookaheads = new Map<string, Lookahead>();

  function takeLookahead(conversationId: string): Lookahead {
    const { cursor } = logStates.get(conversationId);
    const lookahead = lookaheads.get(conversationId);
    lookaheads.delete(conversationId);
    return lookahead && lookahead.startCursor?.eventId === cursor?.eventId
      ? lookahead
      : {
          startCursor: cursor,
          cursor,
          chain: chains.get(conversationId),
          admissionHash: null,
          authors: new Set(),
        };
  }

  /** Returns false for an invalid event. */
  function extendChain(
    lookahead: Lookahead,
    control: SignedControlEvent,
  ): boolean {
    try {
      const { chain, event } = applyControlEvent(
        lookahead.chain,
        control,
        crypto,
      );
      const author =
        lookahead.chain &&
        event.authorId &&
        findMember(lookahead.chain, event.authorId);
      if (lookahead.admissionHash && author && !isExitAction(event.action)) {
        lookahead.authors.add(author);
      }
      lookahead.admissionHash ??= includesThisDevice(chain)
        ? chain.headHash
        : null;
      lookahead.chain = chain;
      return true;
    } catch (error) {
      if (error instanceof ProtocolError) {
        return false;
      }
      throw error;
    }
  }

  return async (conversationId: string): Promise<boolean> => {
    const lookahead = takeLookahead(conversationId);
    for (let hasMore = true; hasMore;) {
      const page = await socket
        .sendRequest({
          type: 'sync',
          requestId: createId(crypto),
          conversationId,
          cursor: lookahead.cursor,
        })
        .catch(ignoreErrorCode('not_member'));
      if (
        page?.type !== 'sync_page' ||
        !page.events.every(
          event =>
            event.type === 'message' || extendChain(lookahead, event.control),
        )
      ) {
        return false;
      }
      lookahead.cursor = page.cursor;
      hasMore = page.hasMore;
    }

    const { admissionHash, authors } = lookahead;
    const isEndorsed = [...authors].some(
      author =>
        getInviterTrust(services, { ...author, isGroupApproval: false }) ===
        'trusted',
    );
    if (
      !admissionHash ||
      !isEndorsed ||
      admissionHash === endorsedAdmissionHashes.get(conversationId)
    ) {
      lookaheads.set(conversationId, lookahead);
      return false;
    }
    endorsedAdmissionHashes.set(conversationId, admissionHash);
    return true;
  };
}
