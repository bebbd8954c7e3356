import { useCallback } from 'react';
import { getCanvasContext } from '../canvas';
import type { SampleImage } from './sampleImage';

export function SampleImageCanvas({ image }: { readonly image: SampleImage }) {
  const drawImage = useCallback(
    (canvas: HTMLCanvasElement | null) => {
      if (canvas) {
        image.drawContent(getCanvasContext(canvas));
      }
    },
    [image],
  );
  return (
    <canvas
      className="sample-image"
      ref={drawImage}
      width={image.width}
      height={image.height}
    />
  );
}
