interface ImageSize {
  readonly width: number;
  readonly height: number;
}

/** Scales down, never up, so that the long edge is at most `maxEdge`. */
export function getScaledSize(
  { width, height }: ImageSize,
  maxEdge: number,
): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
