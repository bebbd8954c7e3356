import type {
  MemoryDisk,
  StorageSnapshot,
} from '../../dev/standIns/memoryDisk';

/** As a full disk does, and as the end of the process does to later writes. */
export function failWritesAfter(
  disk: MemoryDisk,
  allowedWriteCount: number,
): void {
  let writeCount = 0;
  disk.setWriteHook(() => {
    if (writeCount++ >= allowedWriteCount) {
      throw new Error(`disk is full: allowedWriteCount=${allowedWriteCount}`);
    }
  });
}

/** Returns the function that resets the selected stores to their current content, as a power failure can. */
export function captureStores(
  disk: MemoryDisk,
  isSelected: (storeId: string) => boolean,
): () => void {
  const isSelectedEntry = ({ area }: StorageSnapshot[number]) =>
    area.startsWith('store:') && isSelected(area.replace('store:', ''));
  const capturedEntries = disk.exportSnapshot().filter(isSelectedEntry);
  return () =>
    disk.importSnapshot([
      ...disk.exportSnapshot().filter(entry => !isSelectedEntry(entry)),
      ...capturedEntries,
    ]);
}
