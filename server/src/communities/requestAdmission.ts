import { ProtocolError } from '@wardline/protocol';
import type { AccountContext } from '../context/accountContext';
import { saveJoinRequest } from '../joinRequests/joinRequestRepository';
import type { Session } from '../users/sessions';
import { getUser, runSessionTransaction } from '../users/userRepository';
import { isDiscoverable } from './listingQueries';

export function requestAdmission(
  context: Pick<AccountContext, 'clock' | 'config' | 'database' | 'relay'>,
  session: Session,
  conversationId: string,
): Promise<void> {
  return runSessionTransaction(context, session, [], async transaction => {
    const listing = await transaction
      .selectFrom('community_listings')
      .select('is_verified_only')
      .where('conversation_id', '=', conversationId)
      .where(isDiscoverable)
      .executeTakeFirst();
    if (!listing) {
      throw new ProtocolError(
        'not_found',
        `community is not listed: conversationId=${conversationId}`,
      );
    }
    if (
      listing.is_verified_only &&
      !(await getUser(transaction, session.userId)).is_verified
    ) {
      throw new ProtocolError(
        'verification_required',
        `community admits only verified accounts: conversationId=${conversationId}`,
      );
    }
    await saveJoinRequest(context, transaction, session, {
      conversationIds: [conversationId],
    });
  });
}
