import { randomBytes } from 'node:crypto';
import { PDFDocument, type SecurityOptions } from '@cantoo/pdf-lib';
import type { AttachmentRef } from '../../src/services/messaging/attachments/attachmentRef';
import type { TimelineRef } from '../../src/services/messaging/model/types';
import { createPickedFile } from '../standIns/documentPicker';
import type { HeadlessDevice } from './headlessDevice';

export const REPORT_TEXT = 'Potassium 6.8 mmol/L, haemolysis excluded';

interface ReportOptions {
  readonly pageCount?: number;
  /** The size of an incompressible stream, which stands for scanned images. */
  readonly paddingByteCount?: number;
  readonly security?: SecurityOptions;
  readonly useObjectStreams?: boolean;
}

/** A laboratory report. Its bytes contain `REPORT_TEXT` uncompressed, so that a dump can be searched for it. */
export async function createReportPdf({
  pageCount = 1,
  paddingByteCount = 0,
  security,
  useObjectStreams = false,
}: ReportOptions = {}): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = pdf.addPage();
    page.drawText(`Laboratory report, sheet ${pageNumber}`, {
      x: 50,
      y: 770,
      size: 26,
    });
    page.drawText(REPORT_TEXT, { x: 50, y: 720, size: 16 });
  }
  pdf.context.register(pdf.context.stream(REPORT_TEXT));
  pdf.context.register(pdf.context.stream(randomBytes(paddingByteCount)));
  if (security) {
    pdf.encrypt(security);
  }
  return new Uint8Array(await pdf.save({ useObjectStreams }));
}

/** Works offline. Resolves once the message is in the outbox. */
export async function queueDocument(
  device: HeadlessDevice,
  timeline: TimelineRef,
  pdf: Uint8Array<ArrayBuffer> | Blob,
  { fileName = 'report.pdf', text = '' } = {},
): Promise<AttachmentRef> {
  const messageId = await device.session.documents.sendDocument(
    timeline,
    createPickedFile(new File([pdf], fileName)),
    { fileName, text },
  );
  return {
    conversationId: timeline.conversationId,
    messageId,
    attachmentIndex: 0,
  };
}
