import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
import type { StorageSnapshot } from '../../dev/standIns/memoryDisk';

const FIXTURES_DIRECTORY = join(__dirname, 'fixtures');
/** Comments, blank lines, psql's own commands, and a setting that PostgreSQL 16 and earlier reject. */
const OMITTED_DUMP_LINE_PATTERN =
  /^(--.*|\\(un)?restrict .*|SET transaction_timeout .*)?\n/gm;

export interface DeviceFixture {
  /** An ISO 8601 time. */
  readonly savedAt: string;
  readonly pin: string;
  readonly directChatId: string;
  readonly groupId: string;
  /** These two and Carol's snapshot are missing in the fixture of release 1.0.0. */
  readonly teamId?: string;
  readonly communityId?: string;
  /** Bob's device receives Alice's queued messages. */
  readonly snapshots: Readonly<
    Record<'alice' | 'bob', StorageSnapshot> & { carol?: StorageSnapshot }
  >;
}

interface ServerStorage {
  readonly databaseUrl: string;
  readonly mediaDirectory: string;
}

export function listFixtureVersions(): string[] {
  return readdirSync(FIXTURES_DIRECTORY).filter(name => /^\d/.test(name));
}

/** Plain SQL without owners, which any role can run on any supported PostgreSQL version. */
async function dumpPortableSql(databaseUrl: string): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'pg_dump',
    [
      '--no-owner',
      '--no-privileges',
      '--no-comments',
      '--rows-per-insert=1000',
      databaseUrl,
    ],
    { env: { ...process.env, PGTZ: 'UTC' } },
  );
  return stdout.replace(OMITTED_DUMP_LINE_PATTERN, '');
}

/** Replaces the fixture of `version`, and returns its directory. */
export async function writeFixture(
  version: string,
  phones: DeviceFixture,
  { databaseUrl, mediaDirectory }: ServerStorage,
): Promise<string> {
  const directory = join(FIXTURES_DIRECTORY, version);
  const sql = await dumpPortableSql(databaseUrl);
  await rm(directory, { recursive: true, force: true });
  await cp(mediaDirectory, join(directory, 'media'), { recursive: true });
  await writeFile(join(directory, 'database.sql'), sql);
  await writeFile(
    join(directory, 'phones.json'),
    `${JSON.stringify(phones, null, 2)}\n`,
  );
  return directory;
}

/** Fills an empty database and media directory, and returns the devices' part of the fixture. */
export async function restoreFixture(
  version: string,
  { databaseUrl, mediaDirectory }: ServerStorage,
): Promise<DeviceFixture> {
  const directory = join(FIXTURES_DIRECTORY, version);
  const sql = await readFile(join(directory, 'database.sql'), 'utf8');
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
  await cp(join(directory, 'media'), mediaDirectory, { recursive: true });
  return JSON.parse(await readFile(join(directory, 'phones.json'), 'utf8'));
}
