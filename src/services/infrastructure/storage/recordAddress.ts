import { getStoreId, MAIN_STORE_ID } from './storeLayout';
import type { TableDefinition } from './tableDefinition';

export interface RecordAddress {
  readonly storeId: string;
  /** Unique across stores. */
  readonly key: string;
}

export interface RecordWrite extends RecordAddress {
  /** Undefined removes the record. */
  readonly json: string | undefined;
}

export function getRecordKey(tableName: string, id: string): string {
  return `${tableName}:${id}`;
}

export function parseRecordKey(key: string): { tableName: string; id: string } {
  const [tableName = ''] = key.split(':');
  return { tableName, id: key.slice(tableName.length + 1) };
}

export function getRecordAddress(
  { name, partitioning }: Pick<TableDefinition, 'name' | 'partitioning'>,
  id: string,
): RecordAddress {
  return {
    storeId: partitioning
      ? getStoreId(
          partitioning.family,
          partitioning.getPartitionKey(id),
          partitioning.getSegmentIndex?.(id),
        )
      : MAIN_STORE_ID,
    key: getRecordKey(name, id),
  };
}
