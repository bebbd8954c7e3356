import type { PickedFile } from '../../../platform';

type ReadableFile = Pick<PickedFile, 'byteCount' | 'readBytes'>;

export type PdfFault = 'not_pdf' | 'corrupted' | 'password_protected';

/** Readers accept a header anywhere in this many leading bytes. */
const HEADER_WINDOW_BYTES = 1024;
const TRAILER_WINDOW_BYTES = 64 * 1024;
const SCAN_WINDOW_BYTES = 1024 * 1024;
/** Exceeds the length of an encryption dictionary. */
const SCAN_OVERLAP_BYTES = 8 * 1024;
const MAX_ARGUMENT_COUNT = 8192;

/** One character for each byte. */
async function readText(
  file: ReadableFile,
  offset: number,
  maxByteCount: number,
): Promise<string> {
  const bytes = await file.readBytes(Math.max(0, offset), maxByteCount);
  let text = '';
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT) {
    text += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(start, start + MAX_ARGUMENT_COUNT),
    );
  }
  return text;
}

/** Scans from the end, where the latest revision of an object is. */
async function findObject(
  file: ReadableFile,
  objectNumber: string,
): Promise<string | undefined> {
  const pattern = new RegExp(
    `\\b${objectNumber}\\s+\\d+\\s+obj\\b[^]{0,${SCAN_OVERLAP_BYTES / 2}}?endobj`,
  );
  for (let end = file.byteCount; end > 0; end -= SCAN_WINDOW_BYTES) {
    const match = pattern.exec(
      await readText(
        file,
        end - SCAN_WINDOW_BYTES,
        SCAN_WINDOW_BYTES + SCAN_OVERLAP_BYTES,
      ),
    );
    if (match) {
      return match[0];
    }
  }
  return undefined;
}

/**
 * Many reports are encrypted with the empty password, only to restrict editing. pdf-lib loads a whole file, so it
 * gets one that has nothing but the original's encryption dictionary and id.
 */
async function acceptsEmptyPassword(
  file: ReadableFile,
  trailers: string,
): Promise<boolean> {
  const [reference, objectNumber] =
    /\/Encrypt\s+(\d+)\s+\d+\s+R/.exec(trailers) ?? [];
  const dictionary = objectNumber && (await findObject(file, objectNumber));
  if (!dictionary) {
    return false;
  }
  const [, fileId = '<>'] =
    /\/ID\s*\[\s*(<[^>]{0,256}>|\((?:\\[^]|[^\\]){0,256}?\)(?=\s*[(<]))/.exec(
      trailers,
    ) ?? [];
  const rootNumber = Number(objectNumber) + 1;
  const source = [
    '%PDF-1.7',
    dictionary,
    `${rootNumber} 0 obj << /Type /Catalog >> endobj`,
    `trailer << /Root ${rootNumber} 0 R ${reference} /ID [${fileId} ${fileId}] >>`,
  ].join('\n');
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  return PDFDocument.load(
    Uint8Array.from(source, character => character.charCodeAt(0)),
    { password: '', updateMetadata: false },
  ).then(
    () => true,
    () => false,
  );
}

/** Checks the header, the trailer and the encryption, in bounded memory. Only the renderer finds a corrupted page. */
export async function inspectPdf(file: ReadableFile): Promise<PdfFault | null> {
  if (!(await readText(file, 0, HEADER_WINDOW_BYTES)).includes('%PDF-')) {
    return 'not_pdf';
  }
  const tail = await readText(
    file,
    file.byteCount - TRAILER_WINDOW_BYTES,
    TRAILER_WINDOW_BYTES,
  );
  const tableOffset = Number(
    /^startxref\s+(\d+)\s+%%EOF/.exec(
      tail.slice(tail.lastIndexOf('startxref')),
    )?.[1],
  );
  if (!(tableOffset > 0 && tableOffset < file.byteCount)) {
    return 'corrupted';
  }
  // The trailer is at `tableOffset` in a cross-reference stream and a linearized file, and otherwise in `tail`.
  const trailers =
    (await readText(file, tableOffset, TRAILER_WINDOW_BYTES)) + tail;
  return /\/Encrypt\b/.test(trailers) &&
    !(await acceptsEmptyPassword(file, trailers))
    ? 'password_protected'
    : null;
}
