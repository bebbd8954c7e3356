import type { ComponentType } from 'react';

/** A file that is read where its provider keeps it. The app has no copy. */
export interface PickedFile {
  /** For display only. Empty when the provider reports none. */
  readonly name: string;
  readonly mimeType: string | null;
  readonly byteCount: number;
  /** Returns fewer than `maxByteCount` bytes only at the end of the file. */
  readBytes(offset: number, maxByteCount: number): Promise<Uint8Array>;
  /** Ends the app's access to the file. */
  releaseFile(): Promise<void>;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface PdfViewProps {
  /** Of a file in `PlaintextCache` that opens without a password. */
  readonly path: string;
  /** Also called once the first page is shown. */
  readonly onPageChange: (pageIndex: number, pageCount: number) => void;
  readonly onError: () => void;
}

export interface PdfRenderer {
  /** Fills its parent view, scrolls through the pages, and zooms on a pinch. */
  readonly PdfView: ComponentType<PdfViewProps>;
}
