import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';

interface PinRecord {
  /** Every key that this device has accepted for the person, oldest first. */
  readonly identityPublicKeys: readonly string[];
  /** The key whose safety code the user has compared. */
  readonly checkedKey: string | null;
}

export const pinnedKeysTables = {
  pinnedKey: defineTable<PinRecord>({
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
  const pins = store.openTable(pinnedKeysTables.pinnedKey);
  const pinChanges = createEventChannel<string>();
  const getPinnedKey = (userId: string) =>
    pins.get(userId).identityPublicKeys.at(-1) ?? null;

  return {
    getPinnedKey,
    /** Listeners receive the user id inside the transaction that pins the key. */
    onKeyPinned: pinChanges.addListener,

    /** True when the person has a pinned key and `identityPublicKey` has never been it. */
    conflictsWithPin(userId: string, identityPublicKey: string): boolean {
      const { identityPublicKeys } = pins.get(userId);
      return (
        identityPublicKeys.length > 0 &&
        !identityPublicKeys.includes(identityPublicKey)
      );
    },

    /** True also for the key of a phone that the person has since replaced. */
    differsFromPin(userId: string, identityPublicKey: string): boolean {
      const pinnedKey = getPinnedKey(userId);
      return pinnedKey !== null && pinnedKey !== identityPublicKey;
    },

    pinKey(userId: string, identityPublicKey: string): void {
      const pin = pins.get(userId);
      const formerKeys = pin.identityPublicKeys.filter(
        key => key !== identityPublicKey,
      );
      store.runTransaction(() => {
        pins.setIfChanged(userId, {
          ...pin,
          identityPublicKeys: [...formerKeys, identityPublicKey],
        });
        pinChanges.emitEvent(userId);
      });
    },

    isKeyChecked: (userId: string, identityPublicKey: string) =>
      pins.get(userId).checkedKey === identityPublicKey,

    setCheckedKey(userId: string, checkedKey: string | null): void {
      pins.set(userId, { ...pins.get(userId), checkedKey });
    },
  };
}

export type PinnedKeys = ReturnType<typeof createPinnedKeys>;
