import type { ListingInput, RouteRequest } from '@wardline/protocol';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { createGroups } from '../groups/groups';

/** Each call needs the network and is safe to repeat. */
export function createCommunities(
  { api, conversations }: Pick<MessagingServices, 'api' | 'conversations'>,
  groups: Pick<ReturnType<typeof createGroups>, 'createGroup'>,
) {
  async function saveListing(
    conversationId: string,
    listing: ListingInput,
  ): Promise<void> {
    await api.callRoute('setListing', { ...listing, conversationId });
  }

  return {
    saveListing,
    searchListings: (input: RouteRequest<'searchCommunities'>) =>
      api.callRoute('searchCommunities', input),
    loadListing: async (conversationId: string) =>
      (await api.callRoute('getListing', { conversationId })).listing,
    submitReport: (input: RouteRequest<'createReport'>) =>
      api.callRoute('createReport', input),

    /** `conversationId` is from `groups.createGroupId`. */
    async createCommunity(
      conversationId: string,
      listing: ListingInput,
    ): Promise<void> {
      await groups.createGroup(conversationId, listing.name, [], 'community');
      await saveListing(conversationId, listing);
    },

    async requestAdmission(conversationId: string): Promise<void> {
      // First, because the request can succeed although its response is lost.
      conversations.hasRequestedAdmission.setIfChanged(conversationId, true);
      await api.callRoute('requestCommunityAdmission', { conversationId });
    },
  };
}
