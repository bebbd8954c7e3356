import nodeCrypto from 'node:crypto';
import type { CryptoProvider } from '../../src/platform';
import { createCryptoProvider } from '../../src/platform/native/createCryptoProvider';
import {
  createKeySealer,
  createWebCryptoSuite,
} from '../../src/platform/native/createKeySealer';

/** The phone's own adapter, with node:crypto in place of react-native-quick-crypto. */
export function createNodeCryptoProvider(): CryptoProvider {
  return createCryptoProvider(
    nodeCrypto,
    createKeySealer(createWebCryptoSuite()),
  );
}
