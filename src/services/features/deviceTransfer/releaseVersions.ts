import { z } from 'zod';
import type { DeviceInfo } from '../../../platform';
import { STORAGE_FORMAT_VERSION } from '../../infrastructure/storage/formatMigration';
import type { TableCatalogue } from '../../infrastructure/storage/tableDefinition';
import { TransferError } from './transferError';

export const releaseVersionsSchema = z.object({
  app: z.string(),
  format: z.int(),
  tables: z.record(z.string(), z.int()),
});
export type ReleaseVersions = z.infer<typeof releaseVersionsSchema>;

export function getReleaseVersions(
  deviceInfo: DeviceInfo,
  catalogue: TableCatalogue,
): ReleaseVersions {
  return {
    app: deviceInfo.getAppVersion(),
    format: STORAGE_FORMAT_VERSION,
    tables: Object.fromEntries(
      Array.from(catalogue.values(), ({ name, version }) => [name, version]),
    ),
  };
}

/** Compares the major, minor and patch numbers. */
function compareAppVersions(left: string, right: string): number {
  const getNumber = (version: string, index: number) =>
    Number(version.match(/\d+/g)?.[index] ?? 0);
  return (
    [0, 1, 2]
      .map(index => getNumber(left, index) - getNumber(right, index))
      .find(difference => difference !== 0) ?? 0
  );
}

/** A release opens the data of every earlier one, and of no later one. Only a later release can have dropped a table. */
export function assertCanOpen(
  target: ReleaseVersions,
  source: ReleaseVersions,
): void {
  const order = compareAppVersions(source.app, target.app);
  if (
    order > 0 ||
    source.format > target.format ||
    Object.entries(source.tables).some(
      ([name, version]) =>
        version > (target.tables[name] ?? (order < 0 ? Infinity : 0)),
    )
  ) {
    throw new TransferError(
      'outdated_app',
      `source=${source.app} target=${target.app}`,
    );
  }
}
