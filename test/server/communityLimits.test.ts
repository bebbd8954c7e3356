import { randomUUID } from 'node:crypto';
import { registerApiAccount } from '../support/apiAccount';
import { RAW_LISTING } from '../support/rawCommunity';
import { setUpTestServer } from '../support/setUpTestServer';

const LIMIT_NAMES_BY_ROUTE = {
  searchCommunities: 'communityQueriesPerMinute',
  getListing: 'communityQueriesPerMinute',
  requestCommunityAdmission: 'communityQueriesPerMinute',
  setListing: 'listingChangesPerDay',
  createReport: 'reportsPerDay',
  createLibraryEntry: 'libraryEntriesPerDay',
  acceptLibraryEntry: 'libraryRequestsPerMinute',
  deleteLibraryEntry: 'libraryRequestsPerMinute',
  queryLibraryEntries: 'libraryRequestsPerMinute',
};
/** Valid for each route. Its ids are unknown, so most calls are rejected. */
const INPUT = {
  ...RAW_LISTING,
  query: '',
  conversationId: randomUUID(),
  entryId: randomUUID(),
  entryIds: [],
  ciphertext: 'AAAA',
  objectKeys: [],
  subjectKind: 'profile',
  subjectId: randomUUID(),
  reason: 'other',
};
const server = setUpTestServer({
  limits: Object.fromEntries(
    Object.values(LIMIT_NAMES_BY_ROUTE).map(limitName => [limitName, 1]),
  ),
});

test.each(Object.entries(LIMIT_NAMES_BY_ROUTE))(
  'every call of %s counts towards %s',
  async (routeName, limitName) => {
    const { callRoute } = await registerApiAccount(server);
    const getExceededLimit = () =>
      callRoute(routeName, INPUT).then(
        () => undefined,
        error => error.details.limitName,
      );
    expect(await getExceededLimit()).toBeUndefined();
    expect(await getExceededLimit()).toBe(limitName);
  },
);
