import type { SessionContext } from '../../infrastructure/context/sessionContext';
import type { EpochKey } from '../../infrastructure/e2ee/messageCipher';
import { defineTable } from '../../infrastructure/storage/tableDefinition';

export const epochKeysTables = {
  epochKey: defineTable<EpochKey>({
    name: 'epochKey',
    version: 1,
    scope: 'device',
  }),
};

/** The current epoch's key of each conversation. Separate from the conversation store, which screens can read. */
export function createEpochKeys({ store }: Pick<SessionContext, 'store'>) {
  return store.openTable(epochKeysTables.epochKey);
}
