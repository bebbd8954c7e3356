import type { PixelBuffer } from '../../src/platform';
import type { PhotoEdit } from '../../src/services/features/photos/photoEdits';
import type { AttachmentRef } from '../../src/services/messaging/attachments/attachmentRef';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { jpegImageCodec } from '../standIns/jpegImageCodec';
import type { HeadlessDevice } from './headlessDevice';

const LEAD_COUNT = 3;
/** The P, Q, R, S and T waves: phase within the beat, width and amplitude. */
const WAVES = [
  [0.18, 0.035, 0.1],
  [0.36, 0.012, -0.1],
  [0.39, 0.014, 0.9],
  [0.425, 0.014, -0.22],
  [0.68, 0.06, 0.24],
] as const;

interface EcgImageOptions {
  readonly width?: number;
  readonly height?: number;
  /** Different counts give different images. */
  readonly beatCount?: number;
}

/** A three-lead ECG strip on grid paper. */
export function drawEcgPixels({
  width = 320,
  height = 240,
  beatCount = 5,
}: EcgImageOptions = {}): PixelBuffer {
  const data = new Uint8Array(width * height * 4);
  const cellSize = Math.max(4, Math.round(width / 100));
  const lineRadius = Math.max(1, width / 600);
  const leadHeight = height / LEAD_COUNT;
  const getTraceY = (x: number) =>
    WAVES.reduce((y, [phase, waveWidth, amplitude]) => {
      const distance = ((((x / width) * beatCount) % 1) - phase) / waveWidth;
      return y - amplitude * Math.exp(-(distance ** 2)) * leadHeight * 0.55;
    }, leadHeight * 0.65);

  for (let x = 0; x < width; x++) {
    const traceYs = [x - lineRadius, x, x + lineRadius].map(getTraceY);
    const traceTop = Math.min(...traceYs) - lineRadius;
    const traceBottom = Math.max(...traceYs) + lineRadius;
    for (let y = 0; y < height; y++) {
      const isOnGrid = (size: number) => x % size === 0 || y % size === 0;
      const isOnTrace =
        y % leadHeight >= traceTop && y % leadHeight <= traceBottom;
      const shade = isOnGrid(cellSize * 5)
        ? 150
        : isOnGrid(cellSize)
          ? 210
          : 242;
      data.set(
        isOnTrace ? [30, 30, 40, 255] : [255, shade, shade, 255],
        (y * width + x) * 4,
      );
    }
  }
  return { width, height, data };
}

export function createEcgJpeg(options?: EcgImageOptions): Promise<Uint8Array> {
  return jpegImageCodec.encodeJpeg(drawEcgPixels(options), 90);
}

export interface PhotoMessageOptions {
  readonly caption?: string;
  /** Encoded images. Defaults to one small ECG strip. */
  readonly sources?: readonly Uint8Array[];
  readonly edits?: readonly PhotoEdit[];
}

/** Works offline. Resolves to the message's first photo once the message is in the outbox. */
export async function queuePhotos(
  { session: { media } }: HeadlessDevice,
  conversationId: string,
  { caption = '', sources, edits }: PhotoMessageOptions = {},
): Promise<AttachmentRef> {
  const drafts = await Promise.all(
    (sources ?? [await createEcgJpeg()]).map(source =>
      media.renderDraft(source, edits),
    ),
  );
  const messageId = await media.sendContentWithPhotos(
    getMainTimeline(conversationId),
    { kind: 'photo', text: caption },
    drafts.map(draft => draft.photo),
  );
  return { conversationId, messageId, attachmentIndex: 0 };
}

/** Resolves to the message's first photo once the message is in the log. */
export async function sendPhotos(
  device: HeadlessDevice,
  conversationId: string,
  options?: PhotoMessageOptions,
): Promise<AttachmentRef> {
  const ref = await queuePhotos(device, conversationId, options);
  await device.waitForMessage(conversationId, ref.messageId);
  return ref;
}

/** Resolves to the decrypted JPEG once `device` has it in its vault. */
export async function waitForPhoto(
  device: HeadlessDevice,
  ref: AttachmentRef,
): Promise<Uint8Array | null> {
  await device.waitUntil(
    ({ media, attachments }) =>
      media.getPhoto(ref) && attachments.getDownloadStatus(ref) === 'stored',
  );
  return device.session.media.loadJpeg(ref, 'full');
}
