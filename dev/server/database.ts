import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { describeConnectionError } from '../../server/src/database/connection';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECT_TIMEOUT_MS = 20_000;
const SQLSTATE = { insufficientPrivilege: '42501', duplicateDatabase: '42P04' };
const URL_HINT = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST/postgres';

/** The URL of an existing database, through which development and test databases are created. */
export function getMaintenanceDatabaseUrl(): string {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const userName = encodeURIComponent(
    process.env.PGUSER || userInfo().username,
  );
  const query = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? `?host=${DEBIAN_SOCKET_DIRECTORY}`
    : '';
  return `postgres://${userName}@localhost/postgres${query}`;
}

async function connectClient(url: string): Promise<Client> {
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new Error(`DATABASE_URL is not a postgres:// URL: ${URL_HINT}`);
  }
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch(async error => {
    await client.end();
    const reason = describeConnectionError(error);
    throw new Error(
      error instanceof DatabaseError || reason.startsWith('SASL')
        ? `PostgreSQL rejected the login (${reason}): create the role with "sudo -u postgres createuser --createdb ${client.user}", or ${URL_HINT}`
        : `No PostgreSQL server responds at ${client.host}:${client.port} (${reason}): start PostgreSQL, or ${URL_HINT}`,
    );
  });
  return client;
}

/** Creates the database unless it exists, and returns its URL. */
export async function createDatabase(
  databaseName: string,
  maintenanceUrl = getMaintenanceDatabaseUrl(),
): Promise<string> {
  const client = await connectClient(maintenanceUrl);
  await client
    .query(
      `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    )
    .catch(error => {
      if (error.code === SQLSTATE.insufficientPrivilege) {
        throw new Error(
          `PostgreSQL role ${client.user} may not create databases: run "ALTER ROLE ${client.user} CREATEDB" as a superuser, or ${URL_HINT}`,
        );
      }
      if (error.code !== SQLSTATE.duplicateDatabase) {
        throw error;
      }
    })
    .finally(() => client.end());
  // `URL` rejects the socket form `postgres://user@/name`.
  return maintenanceUrl.replace(
    /^(\w+:\/\/[^/?]*)[^?]*/,
    `$1/${encodeURIComponent(databaseName)}`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const client = await connectClient(getMaintenanceDatabaseUrl());
  await client
    .query(
      `drop database if exists ${escapeIdentifier(databaseName)} with (force)`,
    )
    .finally(() => client.end());
}

/** Unlike the name alone, this differs after the database is dropped and created again. */
export async function getDatabaseId(url: string): Promise<string> {
  const client = await connectClient(url);
  const { rows } = await client
    .query(
      'select datname, oid from pg_database where datname = current_database()',
    )
    .finally(() => client.end());
  return `${encodeURIComponent(rows[0].datname)}-${rows[0].oid}`;
}
