import {
  type ChainState,
  getSendRejection,
  HOUR_MS,
  MINUTE_MS,
} from '@wardline/protocol';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import { storageTables } from '../../infrastructure/storage/storageTables';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { MessageStores } from '../stores/messageStores';
import type { ControlSubmitter } from './controlSubmitter';
import type { LogApplier } from './logApplier';
import type { LogSync } from './logSync';

/**
 * Two devices that cannot seal to each other would trigger each other's repairs indefinitely,
 * so repairs back off until a rotation by another member is readable again.
 */
function getRepairDelayMs(repairCount: number): number {
  return repairCount === 0
    ? 0
    : Math.min(HOUR_MS, MINUTE_MS * 2 ** (repairCount - 1));
}

export const keyRotationTables = {
  /** For each conversation, the store's `transferCount` at the first rotation after a transfer. */
  rotatedTransferCount: defineTable<number>({
    name: 'rotatedTransferCount',
    version: 1,
    scope: 'device',
    defaultValue: 0,
  }),
  /** Conversations whose latest rotation, by another member, gave this device no usable copy. */
  unreadableConversationIds: defineTable<readonly string[]>({
    name: 'unreadableConversationIds',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
};

type KeyRotationDependencies = Pick<
  MessageStores,
  | 'conversations'
  | 'epochKeys'
  | 'prekeys'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'userId'
>;

/** Decides when epoch keys and prekeys are replaced. */
export function createKeyRotation(
  services: KeyRotationDependencies,
  logApplier: LogApplier,
  logSync: LogSync,
  submitControlChange: ControlSubmitter,
) {
  const { prekeys, conversations, epochKeys } = services;
  const { store, scheduler, serverClock, userId } = services;

  const unreadableConversationIds = store.openRecord(
    keyRotationTables.unreadableConversationIds,
  );
  const rotatedTransferCounts = store.openTable(
    keyRotationTables.rotatedTransferCount,
  );
  const transferCount = store.openRecord(storageTables.transferCount).get();

  /** The server hides the prekey of a member whose admission is pending, so a new key can reach fewer members than the uploaded one. */
  function createRotationChange(conversationId: string) {
    const isOptional =
      conversations.forkStates.get(conversationId).dueRotation === 'any' &&
      epochKeys.get(conversationId);
    const cancelRotation = () =>
      conversations.updateForkState(conversationId, { dueRotation: null });
    return isOptional ? { onOmission: cancelRotation } : {};
  }

  function rotateKeyIf(
    conversationId: string,
    isRotationDue: (chain: ChainState) => boolean,
  ): Promise<void> {
    return submitControlChange(conversationId, chain =>
      chain &&
      conversations.includesThisDevice(chain) &&
      !getSendRejection(chain, userId) &&
      isRotationDue(chain)
        ? createRotationChange(conversationId)
        : null,
    );
  }

  /** After a restore, a stored key can be valid only for receiving. */
  const getSendingKey = (conversationId: string) =>
    conversations.forkStates.get(conversationId).dueRotation
      ? undefined
      : epochKeys.get(conversationId);

  /** Rotates unless this device has a key under which it may send. */
  function supplyEpochKey(conversationId: string): Promise<void> {
    return rotateKeyIf(conversationId, () => !getSendingKey(conversationId));
  }

  const repairedEpochs = new Map<string, number | undefined>();
  const repairCounts = new Map<string, number>();
  const repairEpochKey = createKeyedRetryingTask(
    services,
    async conversationId => {
      const epoch = conversations.chains.get(conversationId)?.epoch;
      if (
        !unreadableConversationIds.get().includes(conversationId) ||
        conversations.getConversation(conversationId).fault
      ) {
        return;
      }
      if (repairedEpochs.get(conversationId) !== epoch) {
        await prekeys.replacePrekey();
        repairedEpochs.set(conversationId, epoch);
        repairCounts.set(
          conversationId,
          (repairCounts.get(conversationId) ?? 0) + 1,
        );
      }
      await supplyEpochKey(conversationId);
    },
  );

  // A rotation of this device's own is never repaired, so a server that withholds copies cannot cause a loop.
  logApplier.onControlEventApplied(
    ({ chain: { conversationId, rotationHash }, event }) => {
      if (event.action.type === 'rotate_key' || !rotationHash) {
        const isUnreadable =
          !!rotationHash &&
          event.authorId !== userId &&
          !epochKeys.get(conversationId);
        unreadableConversationIds.set(
          setListMembership(
            unreadableConversationIds.get(),
            conversationId,
            isUnreadable,
          ),
        );
        if (isUnreadable) {
          store.runAfterCommit(() =>
            scheduler.startTimer(
              () =>
                logSync
                  .waitUntilSynced(conversationId)
                  .then(() => repairEpochKey(conversationId)),
              getRepairDelayMs(repairCounts.get(conversationId) ?? 0),
            ),
          );
        } else if (rotationHash && event.authorId !== userId) {
          repairCounts.delete(conversationId);
        }
      }
    },
  );

  logSync.onCompleteSync(({ prekeyId, serverTime }) => {
    scheduler.runInBackground(() =>
      prekeys.maintainPrekeys(prekeyId, serverTime),
    );
    unreadableConversationIds
      .get()
      .forEach(conversationId =>
        scheduler.runInBackground(() => repairEpochKey(conversationId)),
      );
  });

  return {
    getSendingKey,
    supplyEpochKey,
    rotateKey: (conversationId: string) =>
      rotateKeyIf(conversationId, () => true),

    /** Whether the device that this account moved from may hold the epoch key, or a prekey that opens it. */
    hasInheritedKey: (conversationId: string) =>
      transferCount > 0 &&
      rotatedTransferCounts.get(conversationId) < transferCount,

    async replaceInheritedKey(conversationId: string): Promise<void> {
      await rotateKeyIf(conversationId, () => true);
      rotatedTransferCounts.set(conversationId, transferCount);
    },

    async rotateExpiredKey(conversationId: string): Promise<void> {
      const isExpired = () =>
        (epochKeys.get(conversationId)?.expiresAt ?? Infinity) <=
        serverClock.getLowerBoundMs();
      if (isExpired()) {
        await rotateKeyIf(conversationId, isExpired);
      }
    },
  };
}
