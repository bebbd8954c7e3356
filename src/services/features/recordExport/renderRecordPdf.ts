import { PDFDocument } from '@cantoo/pdf-lib';
import type { Scheduler } from '../../infrastructure/runtime/scheduler';
import type { AttachmentRef } from '../../messaging/attachments/attachmentRef';
import type { RecordSection } from '../cases/recordSections';
import { embedRecordFont } from './recordFont';
import { createRecordPages, type PageTexts } from './recordPages';

/** Each page's content is one object, which is compressed as it is written. */
const OBJECTS_PER_TIME_SLICE = 6;

export interface RecordContent extends PageTexts {
  readonly sections: Iterable<RecordSection>;
  /** Follows the caption of a photo that is not on this device. */
  readonly missingPhotoNote: string;
}

export interface RecordPdf {
  readonly bytes: Uint8Array;
  readonly photoCount: number;
  readonly missingPhotoCount: number;
  /** Whether a character appears as its code point. */
  readonly hasEscapes: boolean;
}

/** Load this module with `import()`: it includes the PDF libraries and the font. */
export async function renderRecordPdf(
  scheduler: Scheduler,
  content: RecordContent,
  readJpeg: (ref: AttachmentRef) => Promise<Uint8Array | null>,
): Promise<RecordPdf> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const pages = createRecordPages(
    document,
    await embedRecordFont(document, scheduler),
    content,
  );
  let photoCount = 0;
  let missingPhotoCount = 0;

  await scheduler.forEachInTimeSlices(content.sections, async section => {
    for (const [index, block] of section.entries()) {
      if (typeof block === 'string') {
        pages.appendText(block, index === 0);
        continue;
      }
      const jpeg = await readJpeg(block.photoRef);
      if (jpeg) {
        photoCount += 1;
        pages.appendImage(await document.embedJpg(jpeg), block.caption);
      } else {
        missingPhotoCount += 1;
        pages.appendText(`${block.caption}\n${content.missingPhotoNote}`);
      }
    }
    pages.appendGap();
  });
  await scheduler.runInTimeSlices(pages.drawFooters());

  const bytes = await document.save({
    useObjectStreams: false,
    objectsPerTick: OBJECTS_PER_TIME_SLICE,
  });
  return {
    bytes,
    photoCount,
    missingPhotoCount,
    hasEscapes: pages.hasEscapes(),
  };
}
