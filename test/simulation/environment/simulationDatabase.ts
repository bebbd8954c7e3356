import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import {
  createDatabase,
  dropDatabase,
  getMaintenanceDatabaseUrl,
} from '../../../dev/server/database';
import { createTestPool } from '../../support/testServer';
import type { LogRow, ServerLog } from '../model/serverLog';

/** Copies each event in the transaction that stores it, so that the model also sees what retention has deleted. */
const LOG_ARCHIVE_SQL = `
  create table archived_events (
    "conversationId" uuid, sequence integer, "eventId" uuid, "sentAt" timestamptz, body text,
    epoch integer, "messageId" uuid, "senderId" uuid, "quotedMessageId" uuid, ciphertext bytea
  );
  create table undelivered_events ("eventId" uuid);
  create function archive_event() returns trigger language plpgsql as $$
  begin
    if tg_op = 'DELETE' then
      insert into undelivered_events values (old.event_id);
    elsif tg_table_name = 'messages' then
      insert into archived_events values (
        new.conversation_id, new.sequence, new.event_id, new.sent_at, null,
        new.epoch, new.message_id, new.sender_id, new.quoted_message_id, new.ciphertext
      );
    else
      insert into archived_events values (new.conversation_id, new.sequence, new.event_id, new.sent_at, new.body);
    end if;
    return null;
  end $$;
  create trigger archive_event after insert on messages for each row execute function archive_event();
  create trigger archive_event after insert on control_events for each row execute function archive_event();
  create trigger archive_deletion after delete on messages
    for each row when (old.acknowledged_at is null) execute function archive_event();
`;

const createDatabaseName = () =>
  `wardline_test_${randomBytes(8).toString('hex')}`;

/** The servers' database, its backup, and the log of every event that it has committed. `resources` drops both. */
export async function createSimulationDatabase(
  resources: AsyncDisposableStack,
) {
  let databaseName = createDatabaseName();
  let url = await createDatabase(databaseName);
  let backup: { databaseName: string; rowCount: number } | null = null;
  resources.defer(async () => {
    await dropDatabase(databaseName);
    await (backup && dropDatabase(backup.databaseName));
  });
  const maintenanceClient = new Client(getMaintenanceDatabaseUrl());
  await maintenanceClient.connect();
  resources.defer(() => maintenanceClient.end());

  const createPool = () => createTestPool({ connectionString: url, max: 1 });
  let pool = createPool();
  resources.defer(() => pool.end());

  const branches: LogRow[][] = [[]];
  const undeliveredEventIds = new Set<string>();

  /** Resolves to the number of the servers' connections that it has terminated. */
  async function terminateConnections(): Promise<number> {
    await pool.end();
    pool = createPool();
    const { rows } = await maintenanceClient.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    );
    return rows.length;
  }

  async function readLog(): Promise<ServerLog> {
    const events = await pool.query(
      'with taken as (delete from archived_events returning *) select * from taken order by sequence',
    );
    for (const row of events.rows) {
      branches.at(-1)!.push({ ...row, control: JSON.parse(row.body) });
    }
    const deletions = await pool.query(
      'delete from undelivered_events returning *',
    );
    deletions.rows.forEach(row => undeliveredEventIds.add(row.eventId));
    return { branches, undeliveredEventIds };
  }

  return {
    getUrl: () => url,
    installLogArchive: () => pool.query(LOG_ARCHIVE_SQL),
    readLog,
    terminateConnections,
    hasBackup: () => backup !== null,

    /** A template copy has the same rows as a dump. It needs the database to itself, which is an outage for the servers. */
    async createBackup(): Promise<void> {
      backup = {
        databaseName: createDatabaseName(),
        rowCount: branches.at(-1)!.length,
      };
      const allowConnections = (isAllowed: boolean) =>
        maintenanceClient.query(
          `alter database ${databaseName} allow_connections ${isAllowed}`,
        );
      await allowConnections(false);
      // A connection that was being opened can pass the first termination.
      while ((await terminateConnections()) > 0) {
        await maintenanceClient.query('select pg_sleep(0.02)');
      }
      await maintenanceClient.query(
        `create database ${backup.databaseName} template ${databaseName}`,
      );
      await allowConnections(true);
    },

    /** Call while no server runs. Starts a new branch of the log. */
    async restoreBackup(): Promise<void> {
      await terminateConnections();
      await readLog();
      await pool.end();
      await dropDatabase(databaseName);
      url = url.replace(databaseName, backup!.databaseName);
      databaseName = backup!.databaseName;
      branches.push(branches.at(-1)!.slice(0, backup!.rowCount));
      backup = null;
      pool = createPool();
    },
  };
}
