import type { ChainState } from '@wardline/protocol';

/** The columns of `community_listings` that follow the chain. */
export function toListingColumns({ members, isClosed }: ChainState) {
  return {
    member_count: members.length,
    admin_ids: members.flatMap(({ userId, role }) =>
      role === 'admin' ? userId : [],
    ),
    is_closed: isClosed || members.length === 0,
  };
}
