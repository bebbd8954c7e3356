const MIN_BUCKET_BYTES = 256;
const MAX_BUCKET_STEP_BYTES = 16 * 1024;
const PADDING_MARKER = 0x80;

/** ISO/IEC 7816-4 padding to a size bucket: powers of two from 256 bytes to 16 KiB, then multiples of 16 KiB. */
export function padBytes(bytes: Uint8Array): Uint8Array {
  let bucketBytes = MIN_BUCKET_BYTES;
  while (bucketBytes <= bytes.length) {
    bucketBytes += Math.min(bucketBytes, MAX_BUCKET_STEP_BYTES);
  }
  const padded = new Uint8Array(bucketBytes);
  padded.set(bytes);
  padded[bytes.length] = PADDING_MARKER;
  return padded;
}

export function unpadBytes(padded: Uint8Array): Uint8Array | null {
  const markerIndex = padded.lastIndexOf(PADDING_MARKER);
  return markerIndex === -1 ? null : padded.subarray(0, markerIndex);
}
