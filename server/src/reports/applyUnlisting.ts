import { publishUserUpdate } from '../accounts/accountService';
import type { AccountContext } from '../context/accountContext';
import type { DatabaseTransaction } from '../database/types';
import { lockUsers } from '../users/userRepository';

/**
 * Keeps a community out of Discover or a profile out of the directory, or ends that. `subjectId` need not exist,
 * because a restored database can lack a community that a device uploads later.
 */
export async function applyUnlisting(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  subjectId: string,
  isUnlisted: boolean,
): Promise<void> {
  if (!isUnlisted) {
    await transaction
      .deleteFrom('unlisted_subjects')
      .where('subject_id', '=', subjectId)
      .execute();
    return;
  }
  const [user] = await lockUsers(transaction, [subjectId]);
  await transaction
    .insertInto('unlisted_subjects')
    .values({ subject_id: subjectId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  if (user?.is_listed) {
    await publishUserUpdate(context, transaction, user.id, {
      is_listed: false,
    });
  }
}
