import type { TestServer } from './testServer';
import { waitUntil } from './waitUntil';

/** Skips the retry delays, which the worker measures on the database's clock. */
export function drainJobQueue(server: TestServer) {
  return waitUntil(async () => {
    const { rowCount } = await server.context.pool.query(`
      select (select count(*) from graphile_worker.reschedule_jobs(array[jobs.id], run_at => now()))
      from graphile_worker.jobs
    `);
    return rowCount === 0;
  });
}
