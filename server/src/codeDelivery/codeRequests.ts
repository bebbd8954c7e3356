import { createFieldError, type RouteOutput } from '@wardline/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/types';

export function getCodeRequest(
  database: Database,
  requestId: string,
): Promise<RouteOutput<'getCodeRequest'>> {
  return database
    .selectFrom('code_requests')
    .select('state')
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow(() =>
      createFieldError('not_found', 'requestId', 'unknown or expired'),
    );
}

/** Stores a request's first outcome. A failed request leaves `request_times`, and so the number's hourly limit. */
export async function settleCodeRequest(
  database: Database,
  requestId: string | null,
  state: 'sent' | 'failed',
): Promise<void> {
  // `array_remove` would also remove other requests of the same millisecond.
  await sql`
    with settled as (
      update code_requests set state = ${state} where id = ${requestId} and state = 'pending' returning *
    )
    update phone_verifications as counters
    set request_times = request_times[:array_position(request_times, requested_at) - 1]
      || request_times[array_position(request_times, requested_at) + 1:]
    from settled
    where state = 'failed' and counters.phone_hash = settled.phone_hash and requested_at = any(request_times)
  `.execute(database);
}
