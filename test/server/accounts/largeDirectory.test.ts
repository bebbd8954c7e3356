import { randomUUID } from 'node:crypto';
import { toTermRows } from '../../../server/src/directory/directoryIndex';
import { registerApiAccount, type ApiAccount } from '../../support/apiAccount';
import { setUpFixedClockServer } from './support';

const server = setUpFixedClockServer({ limits: { directoryPageSize: 100 } });
// Names sort by index, so a scan in result order meets the nurses and the oncologists last.
const profiles = Array.from({ length: 900 }, (_, index) => ({
  userId: randomUUID(),
  fullName: `Clinician ${1000 + index}`,
  profession: index < 300 ? ('doctor' as const) : ('nurse' as const),
  specialisation: index < 750 ? 'General surgery' : 'Oncology',
  organisation: 'Geneva General Hospital',
  isVerified: false,
  availability: null,
}));
let viewer: ApiAccount;

beforeAll(async () => {
  viewer = await registerApiAccount(server, { isListed: false });
  const { database } = server.context;
  await database
    .insertInto('users')
    .values(
      profiles.map(profile => ({
        id: profile.userId,
        full_name: profile.fullName,
        profession: profile.profession,
        is_listed: true,
        created_at: new Date(),
      })),
    )
    .execute();
  await database
    .insertInto('directory_terms')
    .values(profiles.flatMap(profile => toTermRows(profile)))
    .execute();
});

test.each([
  ['gen hosp', 0, 900],
  ['gen doctor', 0, 300],
  ['gen nurse', 300, 900],
  ['gen onco', 750, 900],
  ['doctor nurse', 0, 0],
])(
  'the pages of %j list profiles %i to %i once, in order',
  async (query, startIndex, endIndex) => {
    const names: string[] = [];
    let pageToken: string | undefined;
    do {
      const page = await viewer.callRoute('searchDirectory', {
        query,
        pageToken,
      });
      names.push(...page.profiles.map(profile => profile.fullName));
      pageToken = page.nextPageToken ?? undefined;
    } while (pageToken);
    expect(names).toEqual(
      profiles.slice(startIndex, endIndex).map(profile => profile.fullName),
    );
  },
);
