import type { PermissionStatus, PhotoPicker } from '../../src/platform';

export interface MemoryPhotoPicker extends PhotoPicker {
  setPermission(status: PermissionStatus): void;
  /** Sets the files that the next `pickPhotos` call returns. An empty list cancels it. */
  setNextSelection(files: readonly Uint8Array[]): void;
  /** The number of `deleteTemporaryFiles` calls. */
  getCleanupCount(): number;
}

/** `promptForFiles` supplies the selection when none was set. */
export function createMemoryPhotoPicker(
  promptForFiles: (
    maxCount: number,
  ) => Promise<readonly Uint8Array[]> = async () => [],
): MemoryPhotoPicker {
  let permission: PermissionStatus = 'granted';
  let nextSelection: readonly Uint8Array[] | null = null;
  let cleanupCount = 0;
  return {
    async pickPhotos(maxCount) {
      if (permission === 'denied') {
        return { status: 'denied' };
      }
      const files = nextSelection ?? (await promptForFiles(maxCount));
      nextSelection = null;
      return files.length > 0
        ? { status: 'picked', files: files.slice(0, maxCount) }
        : { status: 'cancelled' };
    },
    async deleteTemporaryFiles() {
      cleanupCount += 1;
    },
    setPermission(status) {
      permission = status;
    },
    setNextSelection(files) {
      nextSelection = files;
    },
    getCleanupCount: () => cleanupCount,
  };
}
