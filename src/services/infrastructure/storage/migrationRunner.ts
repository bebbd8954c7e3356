import type { Scheduler } from '../runtime/scheduler';
import type { RecordStore, Table } from './recordStore';
import { storageTables } from './storageTables';
import type { TableCatalogue, TableDefinition } from './tableDefinition';

export interface MigrationSteps {
  readonly steps: Iterable<() => void>;
  /** An upper bound, for the progress. */
  readonly stepCount: number;
}

/** The steps that fill `tables`. They must be the same in every process. */
export interface IndexRebuild extends MigrationSteps {
  readonly tables: readonly TableDefinition[];
}

interface RecordIndex {
  readonly indexTable: TableDefinition;
  readonly sourceTable: TableDefinition;
  indexRecord(id: string): void;
}

/** One step for each record of `sourceTable`, or none unless `indexTable` is outdated. */
export function planRecordIndexRebuild(
  store: RecordStore,
  outdatedTables: readonly TableDefinition[],
  { indexTable, sourceTable, indexRecord }: RecordIndex,
): IndexRebuild {
  const tables = outdatedTables.filter(table => table === indexTable);
  const ids = tables.length > 0 ? store.listRecordIds(sourceTable) : [];
  return {
    tables,
    steps: ids.map(id => () => indexRecord(id)),
    stepCount: ids.length,
  };
}

/** The part of the whole progress that each stage takes. */
const STAGE_RANGES = {
  format: [0, 0.5],
  tables: [0.5, 0.55],
  indexes: [0.55, 1],
} as const;

/**
 * Brings stored data to the versions of `catalogue`, in time slices. It can be interrupted at any write, and
 * continues in the next process. `reportProgress` gets a fraction, and is called only if a stage exceeds one slice.
 */
export function createMigrationRunner(
  catalogue: TableCatalogue,
  scheduler: Scheduler,
  reportProgress: (fraction: number) => void,
) {
  /** `runSlice` must call its argument, which runs steps until the slice ends and returns how many are complete. */
  async function runSteps(
    stage: keyof typeof STAGE_RANGES,
    { steps, stepCount }: MigrationSteps,
    skippedCount = 0,
    runSlice = (runNextSteps: () => number): unknown => runNextSteps(),
  ): Promise<void> {
    const [startFraction, endFraction] = STAGE_RANGES[stage];
    const iterator = steps[Symbol.iterator]();
    let step = iterator.next();
    let completedCount = 0;
    while (!step.done) {
      const hasTimeLeft = scheduler.startTimeSlice();
      runSlice(() => {
        for (
          let isFirst = true;
          !step.done && (isFirst || hasTimeLeft());
          isFirst = false
        ) {
          if (completedCount++ >= skippedCount) {
            step.value();
          }
          step = iterator.next();
        }
        return Math.max(completedCount, skippedCount);
      });
      if (!step.done) {
        reportProgress(
          startFraction +
            ((endFraction - startFraction) * completedCount) / stepCount,
        );
        await scheduler.yieldToEventLoop();
      }
    }
  }

  /** Each slice is one transaction that also advances the cursor `migrationId`, so every step takes effect once. */
  function runStepsOnce(
    store: RecordStore,
    stage: keyof typeof STAGE_RANGES,
    migrationId: string,
    steps: MigrationSteps,
  ): Promise<void> {
    const cursors = store.openRecord(storageTables.migrationCursors);
    return runSteps(stage, steps, cursors.get()[migrationId], runNextSteps =>
      store.runTransaction(() =>
        cursors.set({ ...cursors.get(), [migrationId]: runNextSteps() }),
      ),
    );
  }

  /** Throws for a table of a later release. */
  function listOutdatedTables(store: RecordStore): TableDefinition[] {
    const storedVersions = store.openRecord(storageTables.tableVersions).get();
    return [...catalogue.values()].filter(({ name, version }) => {
      const storedVersion = storedVersions[name] ?? 0;
      if (storedVersion > version) {
        throw new Error(
          `table is from a later release: name=${name} stored=${storedVersion} supported=${version}`,
        );
      }
      return storedVersion < version;
    });
  }

  const getMigrationId = (tables: readonly TableDefinition[]) =>
    tables.map(({ name, version }) => `${name}@${version}`).join();

  function markMigrated(
    store: RecordStore,
    tables: readonly TableDefinition[],
  ): void {
    const storedVersions = store.openRecord(storageTables.tableVersions);
    store.runTransaction(() => {
      store.openRecord(storageTables.migrationCursors).set({});
      storedVersions.set({
        ...storedVersions.get(),
        ...Object.fromEntries(
          tables.map(({ name, version }) => [name, version]),
        ),
      });
    });
  }

  function planRecordSteps(
    store: RecordStore,
    definition: TableDefinition,
    changeRecord: (table: Table<unknown, unknown>, id: string) => void,
  ): MigrationSteps {
    const table = store.openTable(definition);
    const steps = store
      .listRecordIds(definition)
      .map(id => () => changeRecord(table, id));
    return { steps, stepCount: steps.length };
  }

  async function clearDerivedTables(
    store: RecordStore,
    tables: readonly TableDefinition[],
  ): Promise<void> {
    const storedVersions = store.openRecord(storageTables.tableVersions).get();
    for (const definition of tables) {
      if (definition.scope === 'derived' && storedVersions[definition.name]) {
        const steps = planRecordSteps(store, definition, (table, id) =>
          table.remove(id),
        );
        await runSteps('tables', steps, 0, store.runTransaction);
      }
    }
  }

  return {
    migrateFormat: (steps: MigrationSteps) => runSteps('format', steps),

    /** Converts the records of each table that has `migrateValue`. Call before any service reads them. */
    async migrateTables(store: RecordStore): Promise<void> {
      for (const definition of listOutdatedTables(store)) {
        const { name, migrateValue } = definition;
        const storedVersion = store
          .openRecord(storageTables.tableVersions)
          .get()[name];
        if (storedVersion && migrateValue) {
          const steps = planRecordSteps(store, definition, (table, id) =>
            table.set(
              id,
              migrateValue(table.getUncached(id) as never, storedVersion),
            ),
          );
          await runStepsOnce(
            store,
            'tables',
            getMigrationId([definition]),
            steps,
          );
          markMigrated(store, [definition]);
        }
      }
    },

    /** Call after `migrateTables`, and before anything changes history. A data loss makes every index outdated. */
    async rebuildIndexes(
      store: RecordStore,
      planRebuilds: (
        outdatedTables: readonly TableDefinition[],
      ) => readonly IndexRebuild[],
    ): Promise<void> {
      const rebuiltLossCount = store.openRecord(
        storageTables.rebuiltDataLossCount,
      );
      const lossCount = store.getDataLossCount();
      const outdatedTables =
        rebuiltLossCount.get() < lossCount
          ? [...catalogue.values()]
          : listOutdatedTables(store);
      if (outdatedTables.length === 0) {
        return;
      }
      for (const rebuild of planRebuilds(outdatedTables)) {
        const migrationId = `${getMigrationId(rebuild.tables)}/${lossCount}`;
        if (
          !store.openRecord(storageTables.migrationCursors).get()[migrationId]
        ) {
          await clearDerivedTables(store, rebuild.tables);
        }
        await runStepsOnce(store, 'indexes', migrationId, rebuild);
      }
      markMigrated(store, outdatedTables);
      rebuiltLossCount.set(lossCount);
    },
  };
}
