import { decodeBase64, encodeBase64 } from '@wardline/protocol';
import { createListenerSet } from './listenerSet';

/** `storeIndex` has one entry for each existing key-value store. */
export type StorageArea =
  | 'keychain'
  | 'biometric'
  | 'files'
  | 'cache'
  | 'storeIndex'
  | `store:${string}`;

export interface StorageEntry {
  readonly area: StorageArea;
  readonly key: string;
  readonly value: Uint8Array;
}

export interface StorageWrite {
  readonly area: StorageArea;
  readonly key: string;
  /** Null for a removal. */
  readonly value: Uint8Array | null;
}

/** Serialisable as JSON. Values are base64. */
export type StorageSnapshot = readonly {
  readonly area: StorageArea;
  readonly key: string;
  readonly value: string;
}[];

export type WriteHook = (write: StorageWrite) => void;
export type MemoryDisk = ReturnType<typeof createMemoryDisk>;

/** Holds every persistent byte of one device. The storage stand-ins are views of its areas. */
export function createMemoryDisk() {
  const areas = new Map<StorageArea, Map<string, Uint8Array>>();
  const writeListeners = createListenerSet<StorageWrite>();
  const fileWriteTimes = new WeakMap<Uint8Array, number>();
  let writeHook: WriteHook | null = null;

  function applyWrite({ area, key, value }: StorageWrite) {
    const entries = areas.get(area) ?? new Map<string, Uint8Array>();
    areas.set(area, entries);
    const copy = value && new Uint8Array(value);
    if (copy && area === 'files') {
      fileWriteTimes.set(copy, Date.now());
    }
    if (copy) {
      entries.set(key, copy);
    } else {
      entries.delete(key);
    }
    writeListeners.emitEvent({ area, key, value: copy });
  }

  function listKeys(area: StorageArea): string[] {
    return [...(areas.get(area)?.keys() ?? [])];
  }

  function clearArea(area: StorageArea) {
    listKeys(area).forEach(key => applyWrite({ area, key, value: null }));
  }

  function listEntries(): StorageEntry[] {
    return [...areas].flatMap(([area, entries]) =>
      [...entries].map(([key, value]) => ({ area, key, value })),
    );
  }

  return {
    listKeys,
    listEntries,
    /** Only files have a `modifiedAt` other than 0. */
    listMetadata: (area: StorageArea) =>
      Array.from(areas.get(area) ?? [], ([key, value]) => ({
        key,
        byteCount: value.length,
        modifiedAt: fileWriteTimes.get(value) ?? 0,
      })),
    /** Bypasses the write hook. */
    clearArea,
    readValue(area: StorageArea, key: string): Uint8Array | undefined {
      return areas.get(area)?.get(key)?.slice();
    },
    writeValue(area: StorageArea, key: string, value: Uint8Array | null) {
      writeHook?.({ area, key, value });
      applyWrite({ area, key, value });
    },
    /** `hook` runs before each write or removal. By throwing, it simulates a crash or a full disk. */
    setWriteHook(hook: WriteHook | null) {
      writeHook = hook;
    },
    /** `listener` runs after each write or removal. */
    addWriteListener: writeListeners.addListener,
    exportSnapshot(): StorageSnapshot {
      return listEntries().map(entry => ({
        ...entry,
        value: encodeBase64(entry.value),
      }));
    },
    /** Replaces all content. */
    importSnapshot(snapshot: StorageSnapshot) {
      [...areas.keys()].forEach(clearArea);
      for (const entry of snapshot) {
        applyWrite({ ...entry, value: decodeBase64(entry.value) });
      }
    },
  };
}
