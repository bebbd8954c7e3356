import { randomBytes, randomUUID } from 'node:crypto';
import {
  applyControlEvent,
  getNextRotationEpoch,
  signControlEvent,
  type ChainState,
  type ControlAction,
  type ControlSubmission,
  type ConversationKind,
  type Cursor,
  type LogEvent,
  type MemberIdentity,
} from '@wardline/protocol';
import { nodeVerificationCrypto } from '../../server/src/runtime/crypto';
import type { ApiAccount } from './apiAccount';
import type { RawSocket } from './rawSocket';

type Author = Pick<
  ApiAccount,
  'userId' | 'identityPublicKey' | 'signMessage' | 'callRoute'
>;

const SEALED_KEY_BYTE_COUNT = 1168;

export function generateBase64(byteCount: number): string {
  return randomBytes(byteCount).toString('base64');
}

export function toIdentity({
  userId,
  identityPublicKey,
}: MemberIdentity): MemberIdentity {
  return { userId, identityPublicKey };
}

/** Reads every page of the log that `socket` may fetch. */
export async function readLog(
  socket: RawSocket,
  conversationId: string,
): Promise<LogEvent[]> {
  const events: LogEvent[] = [];
  let cursor: Cursor | null = null;
  for (;;) {
    const page = await socket.requestSync(conversationId, cursor);
    if (page.type === 'log_reset') {
      throw new Error(`unexpected log_reset: conversationId=${conversationId}`);
    }
    events.push(...page.events);
    if (!page.hasMore) {
      return events;
    }
    cursor = page.cursor;
  }
}

/** Drives a conversation through the control routes. Signatures are real; keys and titles are random bytes. */
export class RawConversation {
  readonly conversationId: string = randomUUID();
  chain: ChainState | null = null;

  /** The creator must be connected with each of `others`. */
  static async create(
    kind: ConversationKind,
    creator: Author,
    others: readonly MemberIdentity[],
  ): Promise<RawConversation> {
    const conversation = new RawConversation();
    await conversation.submitAction(creator, {
      type: 'create_conversation',
      kind,
      members: [creator, ...others].map(toIdentity),
      titleCommitment: kind === 'direct' ? null : generateBase64(32),
    });
    return conversation;
  }

  /** The fields that address a `send` to the current epoch. */
  get target() {
    return { conversationId: this.conversationId, epoch: this.chain!.epoch };
  }

  signAction(author: Author, action: ControlAction, chain = this.chain) {
    return signControlEvent(this.conversationId, chain, author, action);
  }

  /** Signs `action` and the `rotate_key` that it needs. A null `action` only rotates. */
  prepareSubmission(author: Author, action: ControlAction | null) {
    const submission: ControlSubmission = {
      conversationId: this.conversationId,
      events: [],
      sealedKeys: [],
    };
    let chain = this.chain!;
    const appendAction = (nextAction: ControlAction) => {
      const event = this.signAction(author, nextAction, chain);
      chain = applyControlEvent(chain, event, nodeVerificationCrypto).chain;
      submission.events.push(event);
    };
    if (action) {
      appendAction(action);
    }
    if (
      !action ||
      (chain.epoch !== this.chain?.epoch && action.type !== 'leave_group')
    ) {
      appendAction({
        type: 'rotate_key',
        epoch: getNextRotationEpoch(chain),
        commitment: generateBase64(32),
        encryptedTitle: null,
        omittedUserIds: [],
      });
      submission.sealedKeys = chain.members.map(({ userId }) => ({
        userId,
        prekeyId: randomUUID(),
        ciphertext: generateBase64(SEALED_KEY_BYTE_COUNT),
      }));
    }
    return { submission, chain };
  }

  async submitAction(
    author: Author,
    action: ControlAction | null,
  ): Promise<ControlSubmission> {
    const { submission, chain } = this.prepareSubmission(author, action);
    await author.callRoute(
      selectRoute(chain.kind, action?.type ?? 'rotate_key'),
      submission,
    );
    this.chain = chain;
    return submission;
  }

  /** Replays the server's chain, which includes the events that the server authored. */
  async syncChain(socket: RawSocket): Promise<void> {
    this.chain = (
      await readLog(socket, this.conversationId)
    ).reduce<ChainState | null>(
      (chain, event) =>
        event.type === 'message'
          ? chain
          : applyControlEvent(chain, event.control, nodeVerificationCrypto)
              .chain,
      null,
    );
  }
}

function selectRoute(kind: ConversationKind, type: ControlAction['type']) {
  if (type === 'create_conversation') {
    return kind === 'group' ? 'createGroup' : 'createDirectConversation';
  }
  return kind === 'direct' ||
    ['rename_group', 'close_group', 'rotate_key'].includes(type)
    ? 'appendControlEvents'
    : 'changeGroupMembers';
}
