import pLimit from 'p-limit';
import { DEV_PIN_CODE } from '../headless/headlessDevice';
import type { DevServer } from '../server/startDevServer';
import type { StorageSnapshot } from '../standIns/memoryDisk';
import { DEMO_CLINICIAN_IDS, type DemoClinicianId } from './clinicians';
import { createDemoDevices } from './createDemoDevices';

export interface DemoDirectory {
  readonly pinCode: string;
  readonly userIds: Readonly<Record<DemoClinicianId, string>>;
}

export interface DemoClaim {
  readonly userId: string;
  readonly snapshot: StorageSnapshot;
}

export type DemoAccounts = ReturnType<typeof createDemoAccounts>;

/**
 * Keeps each demo device's storage in the development database until a browser claims it. A snapshot is valid
 * only once: a second copy would reuse message counters, and may hold an ended session. A repeated claim
 * therefore creates the whole demo again under new numbers, and the earlier accounts leave the directory and Discover.
 */
export function createDemoAccounts({ url, context, codeDelivery }: DevServer) {
  const { pool } = context;
  const runExclusively = pLimit(1);

  async function createAccounts() {
    const sequence = await pool.query(
      `select nextval('demo_phone_index')::integer as index`,
    );
    const devices = await createDemoDevices(
      { url, waitForCode: codeDelivery.waitForCode },
      sequence.rows[0].index,
    );
    const rows = [...devices].map(([clinicianId, device]) => ({
      clinician_id: clinicianId,
      user_id: device.userId,
      snapshot: device.disk.exportSnapshot(),
    }));
    await pool.query(
      `with replaced as (delete from demo_devices returning user_id),
        unlisted as (delete from directory_terms where user_id in (select user_id from replaced)),
        deleted_listings as (delete from community_listings where admin_ids && array(select user_id from replaced))
      insert into demo_devices select * from json_populate_recordset(null::demo_devices, $1)`,
      [JSON.stringify(rows)],
    );
  }

  async function readUserIds(): Promise<DemoDirectory['userIds']> {
    await pool.query(`
      create table if not exists demo_devices (clinician_id text, user_id uuid, snapshot json);
      create sequence if not exists demo_phone_index increment ${DEMO_CLINICIAN_IDS.length} start 501
    `);
    const { rows } = await pool.query({
      text: 'select clinician_id, user_id from demo_devices',
      rowMode: 'array',
    });
    if (rows.length > 0) {
      return Object.fromEntries(rows);
    }
    await createAccounts();
    return readUserIds();
  }

  async function takeSnapshot(
    clinicianId: DemoClinicianId,
  ): Promise<DemoClaim> {
    const userId = (await readUserIds())[clinicianId];
    // The select reads the row as it was before the update.
    const { rows } = await pool.query(
      `with claimed as (update demo_devices set snapshot = null where user_id = $1)
      select snapshot from demo_devices where user_id = $1`,
      [userId],
    );
    if (rows[0]?.snapshot) {
      return { userId, snapshot: rows[0].snapshot };
    }
    await createAccounts();
    return takeSnapshot(clinicianId);
  }

  return {
    /** Creates the demo first when the database has none. */
    getDirectory: async (): Promise<DemoDirectory> => ({
      pinCode: DEV_PIN_CODE,
      userIds: await runExclusively(readUserIds),
    }),
    claimDevice: (clinicianId: DemoClinicianId) =>
      runExclusively(takeSnapshot, clinicianId),
  };
}
