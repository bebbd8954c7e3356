import type { RecordAddress, RecordWrite } from './recordAddress';
import { applyPatch, createPatch, type Patch } from './valuePatch';

/** A shorter snapshot never has patches, so reading it takes one lookup. Part of the storage format. */
const MIN_PATCHED_SNAPSHOT_LENGTH = 1024;
export const PATCH_KEY_SEPARATOR = '#';

/** A record is a JSON snapshot, followed in an incremental table by patches under `<key>#<index>`. */
export interface StoredRecord {
  /** Undefined for a missing record. */
  readonly value: unknown;
  readonly snapshotLength: number;
  readonly patchCount: number;
  /** Of all patches, with their keys. */
  readonly patchLength: number;
}

interface EncodedRecord {
  readonly record: StoredRecord;
  readonly writes: readonly RecordWrite[];
}

function getPatchAddress({ storeId, key }: RecordAddress, index: number) {
  return { storeId, key: `${key}${PATCH_KEY_SEPARATOR}${index}` };
}

export function readRecord(
  readJson: (address: RecordAddress) => string | undefined,
  address: RecordAddress,
  isIncremental = false,
): StoredRecord {
  const snapshot = readJson(address);
  const snapshotLength = snapshot?.length ?? 0;
  let value: unknown = snapshot && JSON.parse(snapshot);
  let patchCount = 0;
  let patchLength = 0;
  while (isIncremental && snapshotLength >= MIN_PATCHED_SNAPSHOT_LENGTH) {
    const json = readJson(getPatchAddress(address, patchCount));
    if (json === undefined) {
      break;
    }
    value = applyPatch(value, JSON.parse(json) as Patch);
    patchCount += 1;
    patchLength += address.key.length + json.length;
  }
  return { value, snapshotLength, patchCount, patchLength };
}

/**
 * Removes the `patchCount` patches, newest first, and then replaces the snapshot. A power failure can keep any prefix
 * of the writes, and must not leave a patch with another snapshot.
 */
export function encodeSnapshot(
  address: RecordAddress,
  value: unknown,
  patchCount = 0,
): EncodedRecord {
  const json = value === undefined ? undefined : JSON.stringify(value);
  const snapshotLength = json?.length ?? 0;
  const writes: RecordWrite[] = [];
  for (let index = patchCount - 1; index >= 0; index--) {
    writes.push({ ...getPatchAddress(address, index), json: undefined });
  }
  writes.push({ storeId: address.storeId, key: address.key, json });
  return {
    record: { value, snapshotLength, patchCount: 0, patchLength: 0 },
    writes,
  };
}

const isHalvedArray = (previous: unknown, next: unknown) =>
  Array.isArray(previous) &&
  Array.isArray(next) &&
  next.length <= previous.length / 2;

/**
 * Adds a patch until the patches are as long as the snapshot, so the bytes written are linear in those changed.
 * An array that loses half of its elements at once is written whole, which frees their bytes.
 */
export function encodeIncrement(
  address: RecordAddress,
  value: unknown,
  previous: StoredRecord,
): EncodedRecord {
  const { snapshotLength, patchCount } = previous;
  if (
    value !== undefined &&
    snapshotLength >= MIN_PATCHED_SNAPSHOT_LENGTH &&
    !isHalvedArray(previous.value, value)
  ) {
    const json = JSON.stringify(createPatch(previous.value, value));
    const patchLength = previous.patchLength + address.key.length + json.length;
    if (patchLength < snapshotLength) {
      return {
        record: {
          value,
          snapshotLength,
          patchCount: patchCount + 1,
          patchLength,
        },
        writes: [{ ...getPatchAddress(address, patchCount), json }],
      };
    }
  }
  return encodeSnapshot(address, value, patchCount);
}
