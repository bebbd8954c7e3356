import { createHmac, timingSafeEqual } from 'node:crypto';
import {
  encodeControlEventForSigning,
  type SignedControlEvent,
} from '@wardline/protocol';

function computeMac(serverSecret: string, body: string): Buffer {
  return createHmac('sha512', serverSecret)
    .update(encodeControlEventForSigning(body))
    .digest();
}

export function signServerEvent(
  serverSecret: string,
  body: string,
): SignedControlEvent {
  return { body, signature: computeMac(serverSecret, body).toString('base64') };
}

export function verifyServerEvent(
  serverSecret: string,
  { body, signature }: SignedControlEvent,
): boolean {
  return timingSafeEqual(
    computeMac(serverSecret, body),
    Buffer.from(signature, 'base64'),
  );
}
