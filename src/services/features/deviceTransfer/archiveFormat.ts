import { decodeUtf8, encodeUtf8 } from '@wardline/protocol';
import type { StoredPrekey } from '../../infrastructure/storage/deviceSecrets';
import type { ReleaseVersions } from './releaseVersions';

/** A part is larger only when it holds one large entry. */
export const PART_BYTES = 2_000_000;
/** About the memory that an entry takes besides its data, so that a part of small records needs no more than others. */
const ENTRY_OVERHEAD_BYTES = 512;
const HEADER_LENGTH_BYTES = 4;

/** A record's name is its store id, a slash and its key. The manifest is the last entry of an archive. */
export interface ArchiveEntry {
  readonly type: 'file' | 'record' | 'manifest';
  readonly name: string;
  readonly data: Uint8Array;
}

export interface Manifest {
  readonly versions: ReleaseVersions;
  readonly identityPrivateKey: string;
  readonly prekeys: readonly StoredPrekey[];
  /** Files that the source deleted after it may have uploaded them. */
  readonly deletedFileNames: readonly string[];
  /** What the target must hold after those deletions. */
  readonly totals: {
    readonly recordCount: number;
    readonly fileCount: number;
    readonly fileByteCount: number;
  };
}

type EntryHeader = [ArchiveEntry['type'], name: string, byteCount: number];

export function sumByteCounts(
  items: readonly { readonly byteCount: number }[],
): number {
  return items.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Returns the function that tells, for each entry in turn, whether it starts a new part. */
export function createPartSplitter(): (byteCount: number) => boolean {
  let partByteCount = 0;
  return byteCount => {
    const isPartFull =
      partByteCount > 0 && partByteCount + byteCount > PART_BYTES;
    partByteCount =
      (isPartFull ? 0 : partByteCount) + byteCount + ENTRY_OVERHEAD_BYTES;
    return isPartFull;
  };
}

/** The 32-bit big-endian length of a JSON header that lists the entries, that header, and each entry's data. */
export function encodePart(entries: readonly ArchiveEntry[]): Uint8Array {
  const header = encodeUtf8(
    JSON.stringify(
      entries.map(({ type, name, data }): EntryHeader => [
        type,
        name,
        data.length,
      ]),
    ),
  );
  let offset = HEADER_LENGTH_BYTES + header.length;
  const part = new Uint8Array(
    entries.reduce((sum, { data }) => sum + data.length, offset),
  );
  new DataView(part.buffer).setUint32(0, header.length);
  part.set(header, HEADER_LENGTH_BYTES);
  for (const { data } of entries) {
    part.set(data, offset);
    offset += data.length;
  }
  return part;
}

/** `part` must have been authenticated. Each `data` is a view of it. */
export function decodePart(part: Uint8Array): ArchiveEntry[] {
  let offset =
    HEADER_LENGTH_BYTES +
    new DataView(part.buffer, part.byteOffset).getUint32(0);
  const headers = JSON.parse(
    decodeUtf8(part.subarray(HEADER_LENGTH_BYTES, offset)),
  ) as EntryHeader[];
  return headers.map(([type, name, byteCount]) => ({
    type,
    name,
    data: part.subarray(offset, (offset += byteCount)),
  }));
}
