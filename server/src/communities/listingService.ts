import { ProtocolError, type RouteInput } from '@wardline/protocol';
import { sql } from 'kysely';
import { recordAccessChange } from '../audit/accessChanges';
import type { ServerContext } from '../context/serverContext';
import { assertAdmin, loadMemberChain } from '../conversations/currentMembers';
import { toListingColumns } from '../conversations/listingColumns';
import type { Device } from '../conversations/memberships';
import { assertListingAllowed } from '../directory/unlistedSubjects';
import { extractListingTerms } from './listingTerms';

export function saveListing(
  { clock, database }: Pick<ServerContext, 'clock' | 'database'>,
  admin: Device,
  { conversationId, ...listing }: RouteInput<'setListing'>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    // A change of members between reading the chain and the insertion would be missing from the listing.
    await transaction
      .selectFrom('conversations')
      .select('id')
      .where('id', '=', conversationId)
      .forNoKeyUpdate()
      .execute();
    const chain = await loadMemberChain(transaction, admin, conversationId);
    assertAdmin(chain, admin);
    if (!chain.isCommunity) {
      throw new ProtocolError(
        'invalid_state',
        `group was not created as a community: conversationId=${conversationId}`,
      );
    }
    if (listing.isListed) {
      await assertListingAllowed(transaction, conversationId);
    } else {
      await recordAccessChange(transaction, clock, admin.userId, {
        kind: 'hide_listing',
        conversationId,
      });
    }
    if (listing.isVerifiedOnly) {
      await recordAccessChange(transaction, clock, admin.userId, {
        kind: 'restrict_listing',
        conversationId,
      });
    }
    const columns = {
      ...toListingColumns(chain),
      name: listing.name,
      description: listing.description,
      specialty: listing.specialty,
      language: listing.language,
      is_verified_only: listing.isVerifiedOnly,
      is_listed: listing.isListed,
      search_prefixes: sql<
        string[]
      >`list_prefixes(${extractListingTerms(listing).join(' ')})`,
    };
    await transaction
      .insertInto('community_listings')
      .values({ conversation_id: conversationId, ...columns })
      .onConflict(conflict =>
        conflict.column('conversation_id').doUpdateSet(columns),
      )
      .execute();
  });
}
