import { type ChainState, isAdmin } from '@wardline/protocol';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import type { LogServices } from './logServices';

type ForkRepairDependencies = Pick<
  LogServices,
  | 'conversations'
  | 'epochKeys'
  | 'keyRotation'
  | 'logSync'
  | 'scheduler'
  | 'socket'
  | 'submitControlChange'
  | 'userId'
>;

/** On an adopted branch, repeats the removals that this device can sign, and replaces an epoch key that it lacks. */
export function startForkRepair(services: ForkRepairDependencies): void {
  const { conversations, epochKeys, keyRotation, logSync } = services;
  const { scheduler, submitControlChange, userId } = services;

  function buildRemoval(chain: ChainState | null) {
    if (chain?.kind !== 'group') {
      return null;
    }
    const userIds = conversations.listExcludedUserIds(chain.conversationId);
    if (userIds.includes(userId)) {
      return { action: { type: 'leave_group' as const } };
    }
    return userIds.length > 0 && isAdmin(chain, userId) && !chain.isClosed
      ? { action: { type: 'remove_members' as const, userIds } }
      : null;
  }

  const lacksEpochKey = (conversationId: string) =>
    !!conversations.forkStates.get(conversationId).dueRotation &&
    !!conversations.chains.get(conversationId)?.rotationHash &&
    !epochKeys.get(conversationId);

  /** A submission syncs, which must not start the repair again. */
  const repairingIds = new Set<string>();
  const repairConversation = createKeyedRetryingTask(
    services,
    async conversationId => {
      if (lacksEpochKey(conversationId)) {
        await keyRotation.supplyEpochKey(conversationId);
      }
      await submitControlChange(conversationId, buildRemoval);
      repairingIds.delete(conversationId);
    },
  );

  logSync.onConversationSynced(conversationId => {
    const { excludedKeys } = conversations.forkStates.get(conversationId);
    const needsRepair =
      lacksEpochKey(conversationId) ||
      (excludedKeys.length > 0 &&
        buildRemoval(conversations.chains.get(conversationId)));
    if (
      needsRepair &&
      !repairingIds.has(conversationId) &&
      logSync.isSynced(conversationId) &&
      conversations.isMember(conversationId)
    ) {
      repairingIds.add(conversationId);
      scheduler.runInBackground(() => repairConversation(conversationId));
    }
  });
  services.socket.onFrame(['ready'], () => repairingIds.clear());
}
