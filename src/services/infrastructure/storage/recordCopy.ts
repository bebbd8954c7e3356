import { encodeUtf8 } from '@wardline/protocol';
import type { EncryptedStores } from './encryptedStores';
import {
  getRecordAddress,
  parseRecordKey,
  type RecordAddress,
} from './recordAddress';
import { storageTables } from './storageTables';
import { RECORD_STORE_IDS } from './storeLayout';
import type { TableCatalogue } from './tableDefinition';

interface CopiedRecord extends RecordAddress {
  readonly plaintext: Uint8Array;
}

/**
 * Everything that another device needs to open the same data, in a fixed order. No session may be open.
 * The versions, the journal and the transaction numbers are included, so the copy is migrated and repaired as the
 * original would have been. So are the derived tables, which take less time to copy than to rebuild.
 */
export function* iterateCopiedRecords(
  stores: EncryptedStores,
  catalogue: TableCatalogue,
): Generator<CopiedRecord> {
  for (const storeId of RECORD_STORE_IDS) {
    for (const key of [...stores.listKeys(storeId)].sort()) {
      const plaintext =
        !catalogue.get(parseRecordKey(key).tableName)?.isHardwareBound &&
        stores.readBytes({ storeId, key });
      if (plaintext) {
        yield { storeId, key, plaintext };
      }
    }
  }
  const address = getRecordAddress(storageTables.transferCount, '');
  const transferCount = Number(stores.readJson(address) ?? 0) + 1;
  yield { ...address, plaintext: encodeUtf8(`${transferCount}`) };
}
