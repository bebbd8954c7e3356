import { createCanvasContext, encodeCanvasAsJpeg } from '../canvas';

const JPEG_QUALITY = 92;

/** A fictional clinical image. `drawContent` paints the whole of `width` by `height`. */
export interface SampleImage {
  readonly title: string;
  readonly width: number;
  readonly height: number;
  drawContent(context: CanvasRenderingContext2D): void;
}

export function encodeSampleImage(
  image: SampleImage,
  scale: number,
): Uint8Array {
  const context = createCanvasContext(
    image.width * scale,
    image.height * scale,
  );
  context.scale(scale, scale);
  image.drawContent(context);
  return encodeCanvasAsJpeg(context.canvas, JPEG_QUALITY);
}

/** Draws a 230 by 96 label with fictional identifiers, as something to redact. */
export function drawPatientLabel(
  context: CanvasRenderingContext2D,
  x: number,
  y: number,
) {
  context.fillStyle = '#ffffff';
  context.beginPath();
  context.roundRect(x, y, 230, 96, 8);
  context.fill();
  context.fillStyle = '#1b1d24';
  context.font = 'bold 23px sans-serif';
  context.fillText('EXAMPLE, Jordan', x + 14, y + 32, 202);
  context.font = '18px monospace';
  context.fillText('DOB 01 Jan 1960', x + 14, y + 58);
  context.fillText('MRN 000 000 0000', x + 14, y + 82);
}
