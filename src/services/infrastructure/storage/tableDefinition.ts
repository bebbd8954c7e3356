import type { StoreFamily } from './storeLayout';

/**
 * - `history`: the account's data. Nothing else on the device can reproduce it.
 * - `derived`: an index of history. It is rebuilt when its `version` changes.
 * - `device`: settings, queues and cursors of this installation.
 */
type TableScope = 'history' | 'derived' | 'device';

/** Records with equal partition keys share a store. */
export interface Partitioning {
  readonly family: StoreFamily;
  getPartitionKey(id: string): string;
  /** For a partition that is spread over several stores. */
  getSegmentIndex?(id: string): number;
}

interface TableOptions {
  /** Part of each storage key. */
  readonly name: string;
  readonly version: number;
  readonly scope: TableScope;
  /** The table describes this hardware or its system settings. Every other table moves to a new device. */
  readonly isHardwareBound?: boolean;
  /** Required for a table that grows with history. Without it, the table is in the main store. Part of the format. */
  readonly partitioning?: Partitioning;
  /**
   * Stores a change to a large value as a patch, so that repeated small changes do not rewrite it. A removed part
   * remains in the snapshot, so outside the `content` family such a table must hold no user text or key.
   */
  readonly isIncremental?: boolean;
  /** Converts a value that was written at `storedVersion` to the current version. */
  migrateValue?(value: never, storedVersion: number): unknown;
}

export interface TableDefinition<
  Value = unknown,
  Default = unknown,
> extends TableOptions {
  readonly defaultValue: Default;
  /** Never set. It carries the type of the values. */
  readonly valueType?: Value;
}

export function defineTable<Value>(
  options: TableOptions & { readonly defaultValue: Value },
): TableDefinition<Value, Value>;
export function defineTable<Value>(
  options: TableOptions,
): TableDefinition<Value, undefined>;
export function defineTable(options: TableOptions): TableDefinition {
  return { defaultValue: undefined, ...options };
}

/** Every table, by name. */
export type TableCatalogue = ReadonlyMap<string, TableDefinition>;

export function createTableCatalogue(
  definitions: readonly TableDefinition[],
): TableCatalogue {
  const catalogue = new Map<string, TableDefinition>();
  for (const definition of definitions) {
    const { name, version, scope, migrateValue } = definition;
    if (catalogue.has(name)) {
      throw new Error(`duplicate table: name=${name}`);
    }
    if (version > 1 && scope !== 'derived' && !migrateValue) {
      throw new Error(
        `table has no migrateValue: name=${name} version=${version}`,
      );
    }
    catalogue.set(name, definition);
  }
  return catalogue;
}
