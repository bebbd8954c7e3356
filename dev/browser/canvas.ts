import { decodeBase64 } from '@wardline/protocol';

export function getCanvasContext(
  canvas: HTMLCanvasElement,
): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(
      `2d context is unavailable: width=${canvas.width} height=${canvas.height}`,
    );
  }
  return context;
}

export function createCanvasContext(
  width: number,
  height: number,
): CanvasRenderingContext2D {
  return getCanvasContext(
    Object.assign(document.createElement('canvas'), { width, height }),
  );
}

/** `quality` is 0 to 100. `toBlob` is avoided because it waits for idle time, which an animating page lacks. */
export function encodeCanvasAsJpeg(
  canvas: HTMLCanvasElement,
  quality: number,
): Uint8Array {
  const dataUrl = canvas.toDataURL('image/jpeg', quality / 100);
  return decodeBase64(dataUrl.slice(dataUrl.indexOf(',') + 1));
}
