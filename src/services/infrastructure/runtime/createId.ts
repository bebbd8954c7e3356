import { v4 as createUuid } from 'uuid';
import type { CryptoProvider } from '../../../platform';

export function createId(crypto: CryptoProvider): string {
  return createUuid({ random: crypto.getRandomBytes(16) });
}
