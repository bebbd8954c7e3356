import { TRANSFER_CODE_LENGTH } from '@wardline/protocol';
import type { CryptoProvider } from '../../../platform';
import { normalizeDigits } from '../../../text/normalizeDigits';

/** Bytes from this value on are discarded, because they would make the digits 0 to 5 more likely. */
const UNBIASED_BYTE_LIMIT = 250;

/** About 100 bits, which is why the server may hold values that are derived from it. */
export function generateTransferCode(crypto: CryptoProvider): string {
  let code = '';
  while (code.length < TRANSFER_CODE_LENGTH) {
    code += Array.from(crypto.getRandomBytes(TRANSFER_CODE_LENGTH))
      .filter(byte => byte < UNBIASED_BYTE_LIMIT)
      .map(byte => byte % 10)
      .join('');
  }
  return code.slice(0, TRANSFER_CODE_LENGTH);
}

/** The digits of `text`, in any script and with any separators. */
export function parseTransferCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

export function splitTransferCode(code: string): string[] {
  return code.match(/\d{1,5}/g) ?? [];
}
