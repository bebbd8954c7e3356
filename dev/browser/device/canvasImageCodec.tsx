import { useCallback } from 'react';
import type { ImageCodec, ImageViewProps } from '../../../src/platform';
import { getDecodeLayout } from '../../../src/platform/native/getDecodeLayout';
import { createCanvasContext, encodeCanvasAsJpeg } from '../canvas';

function ImageView({ jpeg, resizeMode }: ImageViewProps) {
  const attachSource = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(
        new Blob([jpeg.slice()], { type: 'image/jpeg' }),
      );
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [jpeg],
  );
  return (
    <img
      ref={attachSource}
      alt=""
      draggable={false}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: resizeMode,
      }}
    />
  );
}

export const canvasImageCodec: ImageCodec = {
  ImageView,
  async decodeImage(encoded, maxEdge, region) {
    // createImageBitmap applies the orientation tag.
    const bitmap = await createImageBitmap(new Blob([encoded.slice()]));
    const { scaledWidth, scaledHeight, left, top, width, height } =
      getDecodeLayout(bitmap, maxEdge, region);
    const context = createCanvasContext(width, height);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, -left, -top, scaledWidth, scaledHeight);
    bitmap.close();
    return {
      width,
      height,
      data: new Uint8Array(
        context.getImageData(0, 0, width, height).data.buffer,
      ),
    };
  },
  async encodeJpeg({ width, height, data }, quality) {
    const context = createCanvasContext(width, height);
    context.putImageData(
      new ImageData(new Uint8ClampedArray(data), width, height),
      0,
      0,
    );
    return encodeCanvasAsJpeg(context.canvas, quality);
  },
};
