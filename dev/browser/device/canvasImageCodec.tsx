import { useCallback } from 'react';
import type { ImageCodec, ImageViewProps } from '../../../src/platform';
import type { ImageOperations } from './imageWorker';

let worker: Worker | undefined;

function runInWorker<Name extends keyof ImageOperations>(
  name: Name,
  parameters: Parameters<ImageOperations[Name]>,
): Promise<Awaited<ReturnType<ImageOperations[Name]>>> {
  worker ??= new Worker(new URL('./imageWorker.ts', import.meta.url), {
    type: 'module',
  });
  const { port1, port2 } = new MessageChannel();
  worker.postMessage({ name, parameters }, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data: { result, error } }) => {
      port1.close();
      return result ? resolve(result) : reject(error);
    };
  });
}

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
  decodeImage: (...parameters) => runInWorker('decodeImage', parameters),
  encodeJpeg: (...parameters) => runInWorker('encodeJpeg', parameters),
};
