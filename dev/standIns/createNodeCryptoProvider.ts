import nodeCrypto from 'node:crypto';
import type { CryptoProvider } from '../../src/platform';
import { createCryptoProvider } from '../../src/platform/native/createCryptoProvider';
import {
  createKeySealer,
  createWebCryptoSuite,
} from '../../src/platform/native/createKeySealer';

/** The native adapter, with node:crypto in place of react-native-quick-crypto. */
export function createNodeCryptoProvider(): CryptoProvider {
  return createCryptoProvider(
    nodeCrypto,
    createKeySealer(createWebCryptoSuite()),
  );
}
