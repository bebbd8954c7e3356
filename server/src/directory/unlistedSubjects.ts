import { ProtocolError } from '@wardline/protocol';
import type { Database } from '../database/types';

/** `subjectId` is a user id or a community's conversation id. */
export async function isUnlistedByOperator(
  database: Database,
  subjectId: string,
): Promise<boolean> {
  return !!(await database
    .selectFrom('unlisted_subjects')
    .select('subject_id')
    .where('subject_id', '=', subjectId)
    .executeTakeFirst());
}

export async function assertListingAllowed(
  database: Database,
  subjectId: string,
): Promise<void> {
  if (await isUnlistedByOperator(database, subjectId)) {
    throw new ProtocolError(
      'invalid_state',
      `isListed: the operator has unlisted subjectId=${subjectId}`,
      { field: 'isListed', limitName: 'unlistedSubjects' },
    );
  }
}
