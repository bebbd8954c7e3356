import { MAX_DOCUMENT_BYTES } from '@wardline/protocol';
import type { PickedFile } from '../../../platform';
import { inspectPdf, type PdfFault } from './inspectPdf';

/** An image is decoded from memory. */
export const MAX_PICKED_IMAGE_BYTES = 40_000_000;

export type FileFault = PdfFault | 'empty' | 'oversized' | 'oversized_image';

/** The content decides whether a file is a PDF, whatever its name and declared type. */
export async function classifyFile(
  file: PickedFile,
): Promise<'pdf' | 'image' | FileFault> {
  const { byteCount, mimeType } = file;
  if (byteCount === 0) {
    return 'empty';
  }
  const fault = await inspectPdf(file);
  if (fault !== 'not_pdf') {
    return byteCount > MAX_DOCUMENT_BYTES ? 'oversized' : (fault ?? 'pdf');
  }
  if (mimeType?.startsWith('image/')) {
    return byteCount > MAX_PICKED_IMAGE_BYTES ? 'oversized_image' : 'image';
  }
  return mimeType === 'application/pdf' ? 'corrupted' : 'not_pdf';
}
