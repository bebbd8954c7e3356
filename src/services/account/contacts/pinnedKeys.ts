import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';

interface PinnedKeyRecord {
  /** Every key that this device has accepted for the colleague, oldest first. */
  readonly identityPublicKeys: readonly string[];
  /** The key whose safety code the user has compared. */
  readonly checkedKey: string | null;
}

export const pinnedKeysTables = {
  pinnedKey: defineTable<PinnedKeyRecord>({
    name: 'pinnedKey',
    version: 1,
    scope: 'history',
    defaultValue: {
      identityPublicKeys: [],
      checkedKey: null,
    },
  }),
};

/** A colleague's key is pinned on first use. Only the user's confirmation pins another. */
export function createPinnedKeys({ store }: Pick<SessionContext, 'store'>) {
  const records = store.openTable(pinnedKeysTables.pinnedKey);
  const pinnedKeyChanges = createEventChannel<string>();
  const getPinnedKey = (userId: string) =>
    records.get(userId).identityPublicKeys.at(-1) ?? null;

  return {
    getPinnedKey,
    /** Listeners receive the user id inside the transaction that pins the key. */
    onKeyPinned: pinnedKeyChanges.addListener,

    /** True when the colleague has a pinned key and `identityPublicKey` has never been it. */
    conflictsWithPinnedKey(userId: string, identityPublicKey: string): boolean {
      const { identityPublicKeys } = records.get(userId);
      return (
        identityPublicKeys.length > 0 &&
        !identityPublicKeys.includes(identityPublicKey)
      );
    },

    /** True also for the key of a device that the colleague has since replaced. */
    differsFromPinnedKey(userId: string, identityPublicKey: string): boolean {
      const pinnedKey = getPinnedKey(userId);
      return pinnedKey !== null && pinnedKey !== identityPublicKey;
    },

    setPinnedKey(userId: string, identityPublicKey: string): void {
      const record = records.get(userId);
      const formerKeys = record.identityPublicKeys.filter(
        key => key !== identityPublicKey,
      );
      store.runTransaction(() => {
        records.setIfChanged(userId, {
          ...record,
          identityPublicKeys: [...formerKeys, identityPublicKey],
        });
        pinnedKeyChanges.emitEvent(userId);
      });
    },

    isKeyChecked: (userId: string, identityPublicKey: string) =>
      records.get(userId).checkedKey === identityPublicKey,

    setCheckedKey(userId: string, checkedKey: string | null): void {
      records.set(userId, { ...records.get(userId), checkedKey });
    },
  };
}

export type PinnedKeys = ReturnType<typeof createPinnedKeys>;
