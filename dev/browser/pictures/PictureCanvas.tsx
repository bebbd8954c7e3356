import { useCallback } from 'react';
import { getCanvasContext } from '../canvas';
import type { Picture } from './picture';

export function PictureCanvas({ picture }: { readonly picture: Picture }) {
  const drawPicture = useCallback(
    (canvas: HTMLCanvasElement | null) => {
      if (canvas) {
        picture.drawContent(getCanvasContext(canvas));
      }
    },
    [picture],
  );
  return (
    <canvas
      className="picture"
      ref={drawPicture}
      width={picture.width}
      height={picture.height}
    />
  );
}
