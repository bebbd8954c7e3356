import type { ImageRegion } from '../media';

const WHOLE_IMAGE: ImageRegion = { x: 0, y: 0, width: 1, height: 1 };

/**
 * The geometry of `ImageCodec.decodeImage` for an upright image, in pixels: scale it to `scaledWidth` by
 * `scaledHeight`, then keep `width` by `height` from `left` and `top`.
 */
export function getDecodeLayout(
  image: { readonly width: number; readonly height: number },
  maxEdge: number,
  region = WHOLE_IMAGE,
) {
  const regionEdge = Math.max(
    image.width * region.width,
    image.height * region.height,
  );
  const scale = Math.min(1, maxEdge / regionEdge);
  const scaleEdge = (edge: number) => Math.max(1, Math.round(edge * scale));
  const scaledWidth = scaleEdge(image.width);
  const scaledHeight = scaleEdge(image.height);
  const width = scaleEdge(image.width * region.width);
  const height = scaleEdge(image.height * region.height);
  return {
    scaledWidth,
    scaledHeight,
    width,
    height,
    left: Math.min(Math.round(region.x * scaledWidth), scaledWidth - width),
    top: Math.min(Math.round(region.y * scaledHeight), scaledHeight - height),
  };
}
