import type { ListingInput } from '@wardline/protocol';
import { parseCaseForm } from '../../src/services/features/cases/caseForm';
import type { CaseRef } from '../../src/services/features/cases/caseStore';
import { prepareTeachingCase } from '../../src/services/features/teachingLibrary/prepareTeachingCase';
import type { EntryRef } from '../../src/services/features/teachingLibrary/teachingLibrary';
import { assertDefined } from '../../src/services/infrastructure/runtime/errors';
import type { HeadlessDevice } from './headlessDevice';
import { syncDevices, waitForEpochKey } from './scenarios';

export async function createCommunity(
  { session }: HeadlessDevice,
  listing: Partial<ListingInput> & Pick<ListingInput, 'name'>,
): Promise<string> {
  const conversationId = session.groups.createGroupId();
  await session.communities.createCommunity(conversationId, {
    specialty: 'General practice',
    description: 'Questions and teaching cases.',
    language: 'en',
    isVerifiedOnly: false,
    isListed: true,
    ...listing,
  });
  return conversationId;
}

/** Waits for `requestCount` requests to join, and approves them together. */
export async function approveCommunityRequests(
  admin: HeadlessDevice,
  conversationId: string,
  requestCount = 1,
): Promise<void> {
  await admin.waitUntil(
    ({ joinRequests }) =>
      joinRequests.listRequests(conversationId).length >= requestCount,
  );
  const { joinRequests } = admin.session;
  await joinRequests.approveRequests(joinRequests.listRequests(conversationId));
}

/** Resolves once each of `devices` has the community's key and shared state. */
export async function joinCommunity(
  admin: HeadlessDevice,
  conversationId: string,
  devices: readonly HeadlessDevice[],
): Promise<void> {
  await Promise.all(
    devices.map(({ session }) =>
      session.communities.requestAdmission(conversationId),
    ),
  );
  await approveCommunityRequests(admin, conversationId, devices.length);
  await waitForEpochKey(conversationId, devices);
  await syncDevices(conversationId, [admin, ...devices]);
}

/** Submits a resolved case to the teaching library, unedited. */
export async function submitTeachingCase(
  { session }: HeadlessDevice,
  caseRef: CaseRef,
): Promise<EntryRef> {
  const description = `resolved case of caseId=${caseRef.caseId}`;
  const { values, conclusion, polls, photoDrafts } = assertDefined(
    await prepareTeachingCase(session, caseRef),
    description,
  );
  return session.teachingLibrary.submitCase(
    caseRef.conversationId,
    {
      details: assertDefined(parseCaseForm(values).details, description),
      conclusion,
      polls,
    },
    photoDrafts.map(draft => draft.photo),
    caseRef.caseId,
  );
}
