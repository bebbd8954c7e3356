import type { ServerFrame } from '@wardline/protocol';

const FINAL_TEXT_FRAME = 0x81;
const LENGTH_CODE_16_BIT = 126;
const LENGTH_CODE_64_BIT = 127;

/** A whole WebSocket frame (RFC 6455, section 5.2). `ws` would repeat the framing, and two stream writes, for each recipient. */
export function encodeFrame(frame: ServerFrame): Buffer {
  const text = JSON.stringify(frame);
  const byteCount = Buffer.byteLength(text);
  const headerByteCount =
    byteCount < LENGTH_CODE_16_BIT ? 2 : byteCount <= 0xffff ? 4 : 10;
  const bytes = Buffer.allocUnsafe(headerByteCount + byteCount);
  bytes[0] = FINAL_TEXT_FRAME;
  if (headerByteCount === 2) {
    bytes[1] = byteCount;
  } else if (headerByteCount === 4) {
    bytes[1] = LENGTH_CODE_16_BIT;
    bytes.writeUInt16BE(byteCount, 2);
  } else {
    bytes[1] = LENGTH_CODE_64_BIT;
    bytes.writeBigUInt64BE(BigInt(byteCount), 2);
  }
  bytes.write(text, headerByteCount);
  return bytes;
}

export function joinFrames(frames: readonly Buffer[]): Buffer {
  return (frames.length === 1 && frames[0]) || Buffer.concat(frames);
}
