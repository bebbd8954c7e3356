import { encodeBase64, encodeUtf8 } from '@wardline/protocol';
import type { CryptoProvider } from '../../../platform';

/** The SHA-256 of `text` in UTF-8, in base64. */
export function hashText(
  crypto: Pick<CryptoProvider, 'computeSha256'>,
  text: string,
): string {
  return encodeBase64(crypto.computeSha256(encodeUtf8(text)));
}
