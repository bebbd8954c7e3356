import { decodeBase64 } from '@wardline/protocol';
import { createMemoryPlatform } from '../../dev/standIns/createMemoryPlatform';
import type { StorageSnapshot } from '../../dev/standIns/memoryDisk';
import { createDeviceSecrets } from '../../src/services/infrastructure/storage/deviceSecrets';
import { createEncryptedStores } from '../../src/services/infrastructure/storage/encryptedStores';
import { ALL_STORE_IDS } from '../../src/services/infrastructure/storage/storeLayout';

/** Every local record, decrypted with the device's own `dbKey`, as JSON. */
export async function dumpDecryptedRecords(
  snapshot: StorageSnapshot,
): Promise<string> {
  const platform = createMemoryPlatform();
  platform.disk.importSnapshot(snapshot);
  const keys = await createDeviceSecrets(platform.secureStorage).readSecret(
    'keys',
  );
  const stores = createEncryptedStores(platform, decodeBase64(keys!.dbKey));
  const records = snapshot
    .map(({ area, key }) => ({ storeId: area.replace('store:', ''), key }))
    .filter(({ storeId }) => ALL_STORE_IDS.includes(storeId))
    .map(
      address => `[${JSON.stringify(address.key)},${stores.readJson(address)}]`,
    );
  return `[${records.join()}]`;
}

/** Every stored key and value, without decryption. */
export function dumpRawStorage(snapshot: StorageSnapshot): Buffer {
  return Buffer.concat(
    snapshot.flatMap(({ key, value }) => [
      Buffer.from(key),
      decodeBase64(value),
    ]),
  );
}

/** The encodings of `text` that occur in `dump`: UTF-8 and UTF-16, raw, hexadecimal or base64 at any alignment. */
export function findEncodedText(dump: Buffer | string, text: string): string[] {
  const candidates = (['utf8', 'utf16le'] as const).flatMap(encoding => {
    const bytes = Buffer.from(text, encoding);
    const base64Forms = [0, 1, 2].map(offset =>
      Buffer.from(bytes.subarray(offset).toString('base64').slice(0, -4)),
    );
    return [bytes, ...base64Forms].flatMap(form => [
      form,
      Buffer.from(form.toString('hex')),
    ]);
  });
  const dumpBytes = Buffer.from(dump);
  return candidates
    .filter(candidate => dumpBytes.includes(candidate))
    .map(String);
}
