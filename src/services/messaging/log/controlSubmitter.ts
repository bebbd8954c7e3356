import {
  applyControlEvent,
  type ChainState,
  type ControlAction,
  getSendRejection,
  hasErrorCode,
  ProtocolError,
  SECOND_MS,
  signControlEvent,
} from '@wardline/protocol';
import pLimit, { type LimitFunction } from 'p-limit';
import type { SaltedTitle } from '../../infrastructure/e2ee/titleCipher';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { MessageStores } from '../stores/messageStores';
import { buildRotation } from './buildRotation';
import type { LogSync } from './logSync';

const CONFLICT_DELAY_STEP_MS = 100;
const MAX_CONFLICT_DELAY_MS = 5 * SECOND_MS;

/** Spreads the attempts of competing devices. The first retry is immediate. */
function getConflictDelayMs(conflictCount: number): number {
  return (
    Math.random() *
    Math.min(
      MAX_CONFLICT_DELAY_MS,
      CONFLICT_DELAY_STEP_MS * (conflictCount - 1),
    )
  );
}

/** A change without `action` only rotates the key. */
interface ControlChange {
  readonly action?: ControlAction;
  /** The title of a new group. */
  readonly title?: SaltedTitle;
  /** Called instead of submitting a rotation that would omit a member. */
  readonly onOmission?: () => void;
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
 * Each conflict means that another device's change was committed, so the attempts have no limit.
 */
export function createControlSubmitter(
  services: ControlSubmitterDependencies,
  logSync: LogSync,
) {
  const { prekeys, conversations } = services;
  const { api, crypto, identity, scheduler, socket } = services;
  const mutexes = new Map<string, LimitFunction>();

  async function submitOnce(
    conversationId: string,
    previousChain: ChainState | null,
    buildChange: ControlChangeBuilder,
  ): Promise<void> {
    const { fault } = conversations.getConversation(conversationId);
    if (fault) {
      throw new ProtocolError(
        'invalid_control_event',
        `conversation is read-only: conversationId=${conversationId} fault=${fault}`,
      );
    }
    const change = buildChange(previousChain);
    if (!change) {
      return;
    }
    if (
      change.action?.type === 'rename_group' &&
      conversations.listExcludedUserIds(conversationId).length > 0
    ) {
      throw new ProtocolError(
        'recipient_unconfirmed',
        `an excluded member has the epoch key: conversationId=${conversationId}`,
      );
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
    if (
      change.onOmission &&
      rotation &&
      rotation.sealedKeys.length < chain.members.length
    ) {
      return change.onOmission();
    }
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
        const chain = conversations.chains.get(conversationId);
        const generation = conversations.getGeneration(conversationId);
        try {
          return await submitOnce(conversationId, chain, buildChange);
        } catch (error) {
          // The server checks the membership first, so a concurrent removal gives `not_member`.
          if (!hasErrorCode(error, 'stale_chain', 'not_member')) {
            throw error;
          }
          if (attemptCount > 1) {
            await scheduler.waitForDelay(getConflictDelayMs(attemptCount));
          }
          await logSync.syncConversation(conversationId);
          const hasLogChanged =
            conversations.chains.get(conversationId)?.headHash !==
              chain?.headHash ||
            (conversations.isMember(conversationId) &&
              conversations.getGeneration(conversationId) !== generation);
          if (!hasLogChanged) {
            throw error;
          }
        }
      }
    });
  };
}

export type ControlSubmitter = ReturnType<typeof createControlSubmitter>;
