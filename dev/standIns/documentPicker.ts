import type { DocumentPicker, PickedFile } from '../../src/platform';

export interface MemoryDocumentPicker extends DocumentPicker {
  /** Sets the file that the next `pickFile` call returns. Null cancels it. */
  setNextSelection(file: File | null): void;
}

export function createPickedFile(file: File): PickedFile {
  let isReleased = false;
  return {
    name: file.name,
    mimeType: file.type || null,
    byteCount: file.size,
    async readBytes(offset, maxByteCount) {
      if (isReleased) {
        throw new Error(`read rejected: file is released, offset=${offset}`);
      }
      return new Uint8Array(
        await file.slice(offset, offset + maxByteCount).arrayBuffer(),
      );
    },
    async releaseFile() {
      isReleased = true;
    },
  };
}

/** `promptForFile` supplies the selection when none was set. */
export function createMemoryDocumentPicker(
  promptForFile: () => Promise<File | null> = async () => null,
): MemoryDocumentPicker {
  let nextSelection: File | null | undefined;
  return {
    async pickFile() {
      const file =
        nextSelection === undefined ? await promptForFile() : nextSelection;
      nextSelection = undefined;
      return file && createPickedFile(file);
    },
    setNextSelection(file) {
      nextSelection = file;
    },
  };
}
