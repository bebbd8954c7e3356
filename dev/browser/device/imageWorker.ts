// The canvas operations run in a worker, as the native codec's run outside the JavaScript thread.
import type { ImageCodec } from '../../../src/platform';
import { getDecodeLayout } from '../../../src/platform/native/getDecodeLayout';

export type ImageOperations = Pick<ImageCodec, 'decodeImage' | 'encodeJpeg'>;

function createContext(width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error(
      `2d context is unavailable: width=${width} height=${height}`,
    );
  }
  return context;
}

const operations: ImageOperations = {
  async decodeImage(encoded, maxEdge, region) {
    // createImageBitmap applies the orientation tag.
    const bitmap = await createImageBitmap(new Blob([encoded.slice()]));
    const { scaledWidth, scaledHeight, left, top, width, height } =
      getDecodeLayout(bitmap, maxEdge, region);
    const context = createContext(width, height);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, -left, -top, scaledWidth, scaledHeight);
    bitmap.close();
    const { buffer } = context.getImageData(0, 0, width, height).data;
    return { width, height, data: new Uint8Array(buffer) };
  },

  async encodeJpeg({ width, height, data }, quality) {
    const context = createContext(width, height);
    context.putImageData(
      new ImageData(new Uint8ClampedArray(data), width, height),
      0,
      0,
    );
    const blob = await context.canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return new Uint8Array(await blob.arrayBuffer());
  },
};

self.onmessage = async ({
  data: { name, parameters },
  ports: [responsePort],
}: MessageEvent<{
  name: keyof ImageOperations;
  parameters: [never, never];
}>) => {
  try {
    const result = await operations[name](...parameters);
    const { buffer } = 'data' in result ? result.data : result;
    responsePort?.postMessage({ result }, [buffer]);
  } catch (error) {
    responsePort?.postMessage({ error });
  }
};
