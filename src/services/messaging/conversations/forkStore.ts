import type { ChainState } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { defineTable } from '../../infrastructure/storage/tableDefinition';

/** What a conversation retains of the events that a restore of the server has lost. */
interface ForkState {
  /** Identity keys that an abandoned branch removed or suspended, and those that they have admitted since. */
  readonly excludedKeys: readonly string[];
  /** Whose rotation must precede the next send: this device's, or any member's. */
  readonly dueRotation: 'own' | 'any' | null;
}

export const forkTables = {
  forkState: defineTable<ForkState>({
    name: 'forkState',
    version: 1,
    scope: 'history',
    defaultValue: { excludedKeys: [], dueRotation: null },
  }),
  isDetached: defineTable<boolean>({
    name: 'isDetached',
    version: 1,
    scope: 'history',
    defaultValue: false,
  }),
};

export function createForkStore(
  store: SessionContext['store'],
  getChain: (conversationId: string) => ChainState | null,
) {
  const forkStates = store.openTable(forkTables.forkState);

  return {
    forkStates,
    /** Set while the local chain lists this device and the server's does not. The next applied event clears it. */
    detachedFlags: store.openTable(forkTables.isDetached),

    updateForkState(conversationId: string, changes: Partial<ForkState>): void {
      forkStates.setIfChanged(conversationId, {
        ...forkStates.get(conversationId),
        ...changes,
      });
    },

    /** The active members with an excluded key. This device sends nothing while there is one, and accepts no message from one. */
    listExcludedUserIds(conversationId: string): string[] {
      const { excludedKeys } = forkStates.get(conversationId);
      const chain = excludedKeys.length > 0 ? getChain(conversationId) : null;
      return (chain?.members ?? [])
        .filter(member => excludedKeys.includes(member.identityPublicKey))
        .map(member => member.userId);
    },
  };
}
