import type { ListingInput } from '@wardline/protocol';
import { generateBase64, RawConversation, toIdentity } from './rawConversation';

export const RAW_LISTING: ListingInput = {
  name: 'GP forum',
  description: 'Questions and teaching cases.',
  specialty: 'General practice',
  language: 'en',
  isVerifiedOnly: false,
  isListed: true,
};

export async function createRawCommunity(
  admin: Parameters<typeof RawConversation.create>[1],
): Promise<RawConversation> {
  const community = new RawConversation();
  await community.submitAction(admin, {
    type: 'create_conversation',
    kind: 'community',
    members: [toIdentity(admin)],
    titleCommitment: generateBase64(32),
  });
  await admin.callRoute('setListing', {
    ...RAW_LISTING,
    conversationId: community.conversationId,
  });
  return community;
}
