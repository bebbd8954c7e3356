import { defineTable } from './tableDefinition';

/** The storage layer's own records. */
export const storageTables = {
  /** The version at which each table's records were written. A table without an entry is new. */
  tableVersions: defineTable<Readonly<Record<string, number>>>({
    name: 'tableVersions',
    version: 1,
    scope: 'device',
    defaultValue: {},
  }),
  /** For each migration that has started, the number of its committed steps. */
  migrationCursors: defineTable<Readonly<Record<string, number>>>({
    name: 'migrationCursors',
    version: 1,
    scope: 'device',
    defaultValue: {},
  }),
  /** The data loss count at the last rebuild of every index. */
  rebuiltDataLossCount: defineTable<number>({
    name: 'rebuiltDataLossCount',
    version: 1,
    scope: 'device',
    defaultValue: 0,
  }),
  /** How often this data has moved to another device. The source writes the target's value. */
  transferCount: defineTable<number>({
    name: 'transferCount',
    version: 1,
    scope: 'device',
    isHardwareBound: true,
    defaultValue: 0,
  }),
  /** The stores whose files still contain deleted values. */
  uncompactedStoreIds: defineTable<readonly string[]>({
    name: 'uncompactedStoreIds',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
};
