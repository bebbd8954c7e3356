import {
  applyControlEvent,
  type ChainState,
  type ControlAction,
  getSendRejection,
  hasErrorCode,
  ProtocolError,
  signControlEvent,
} from '@wardline/protocol';
import pLimit, { type LimitFunction } from 'p-limit';
import type { SaltedTitle } from '../../infrastructure/e2ee/titleCipher';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { MessageStores } from '../stores/messageStores';
import { buildRotation } from './buildRotation';
import type { LogSync } from './logSync';

const MAX_SUBMISSION_ATTEMPT_COUNT = 8;

/** A change without `action` only rotates the key. */
interface ControlChange {
  readonly action?: ControlAction;
  /** The title of a new group. */
  readonly title?: SaltedTitle;
}

/** Called with the latest chain before each attempt. Returns null when there is nothing left to change. */
export type ControlChangeBuilder = (
  chain: ChainState | null,
) => ControlChange | null;

function getRouteName({ kind }: ChainState, action: ControlAction | undefined) {
  if (action?.type === 'create_conversation') {
    return kind === 'group' ? 'createGroup' : 'createDirectConversation';
  }
  const isMemberChange =
    kind === 'group' &&
    action &&
    action.type !== 'rename_group' &&
    action.type !== 'close_group';
  return isMemberChange ? 'changeGroupMembers' : 'appendControlEvents';
}

type ControlSubmitterDependencies = Pick<
  MessageStores,
  | 'api'
  | 'conversations'
  | 'crypto'
  | 'identity'
  | 'prekeys'
  | 'scheduler'
  | 'socket'
>;

/**
 * Returns the function that appends a change to a chain, together with the new epoch's key when it needs one.
 * It resolves once the change has been applied from the log. After a conflict, it syncs and builds the change again.
 */
export function createControlSubmitter(
  services: ControlSubmitterDependencies,
  logSync: LogSync,
) {
  const { prekeys, conversations } = services;
  const { api, crypto, identity, socket } = services;
  const mutexes = new Map<string, LimitFunction>();

  async function submitOnce(
    conversationId: string,
    buildChange: ControlChangeBuilder,
  ): Promise<void> {
    const { fault } = conversations.getConversation(conversationId);
    if (fault) {
      throw new ProtocolError(
        'invalid_control_event',
        `conversation is read-only: conversationId=${conversationId} fault=${fault}`,
      );
    }
    const previousChain = conversations.chains.get(conversationId);
    const change = buildChange(previousChain);
    if (!change) {
      return;
    }
    const event =
      change.action &&
      signControlEvent(conversationId, previousChain, identity, change.action);
    const chain = event
      ? applyControlEvent(previousChain, event, crypto).chain
      : assertDefined(
          previousChain,
          `chain of conversationId=${conversationId}`,
        );
    const needsRotation =
      !event ||
      (!chain.rotationHash && !getSendRejection(chain, identity.userId));
    const rotation = needsRotation
      ? await buildRotation(
          services,
          chain,
          await prekeys.getCurrentPrekey(),
          change.title ?? conversations.getVerifiedTitle(chain),
        )
      : undefined;
    const { sequence } = await api.callRoute(
      getRouteName(chain, change.action),
      {
        conversationId,
        events: [event ?? [], rotation?.event ?? []].flat(),
        sealedKeys: rotation?.sealedKeys ?? [],
      },
    );
    await logSync.waitForSequence(conversationId, sequence);
  }

  return (
    conversationId: string,
    buildChange: ControlChangeBuilder,
  ): Promise<void> => {
    const runExclusively = mutexes.get(conversationId) ?? pLimit(1);
    mutexes.set(conversationId, runExclusively);
    return runExclusively(async () => {
      await socket.waitUntilConnected();
      await logSync.waitUntilSynced(conversationId);
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          return await submitOnce(conversationId, buildChange);
        } catch (error) {
          if (
            !hasErrorCode(error, 'stale_chain') ||
            attemptCount === MAX_SUBMISSION_ATTEMPT_COUNT
          ) {
            throw error;
          }
          await logSync.syncConversation(conversationId);
        }
      }
    });
  };
}

export type ControlSubmitter = ReturnType<typeof createControlSubmitter>;
