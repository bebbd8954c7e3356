import { MINUTE_MS } from '@wardline/protocol';
import { registerApiAccount, type ApiAccount } from '../../support/apiAccount';
import {
  countOutcomes,
  expectRejection,
  searchNames,
  setUpFixedClockServer,
} from './support';

const server = setUpFixedClockServer({
  limits: { directoryPageSize: 3, directoryQueriesPerMinute: 10 },
});
const JOSE = 'José Müller-Ødegård';
const NIAMH = 'Niamh O’Brien';
const AHMAD = 'أَحْمَد حسن';
const TARO = '山田太郎';
const MEGUMI = '佐藤 めぐみ';
const MINJUN = '김민준';
const DRAKE = 'Dr Ida Drake';
let viewer: ApiAccount;

beforeAll(async () => {
  viewer = await registerApiAccount(server, { fullName: 'Searching Viewer' });
  await Promise.all([
    registerApiAccount(server, {
      fullName: JOSE,
      specialisation: 'Cardiology',
      organisation: "St Mary's Hospital",
      phone: '+447700900123',
    }),
    registerApiAccount(server, {
      fullName: NIAMH,
      profession: 'nurse',
      specialisation: 'Cardiac care',
      organisation: 'N.H.S. Lothian',
    }),
    registerApiAccount(server, {
      fullName: TARO,
      organisation: '港南大学病院',
    }),
    ...[MEGUMI, MINJUN, DRAKE].map(fullName =>
      registerApiAccount(server, { fullName }),
    ),
    registerApiAccount(server, { fullName: AHMAD, profession: 'pharmacist' }),
    registerApiAccount(server, {
      fullName: 'José Unlisted',
      isListed: false,
      phone: '+447700900124',
    }),
  ]);
});
beforeEach(() => server.clock.advanceTime(MINUTE_MS));

test.each([
  ['JOSE', [JOSE]],
  ['odeg mül', [JOSE]],
  ['Muller-Odegard', [JOSE]],
  ['st marys', [JOSE]],
  ["St. Mary's", [JOSE]],
  ['card', [NIAMH, JOSE]],
  ['car nurse', [NIAMH]],
  ["o'brien", [NIAMH]],
  ['obrien', [NIAMH]],
  ['nhs', [NIAMH]],
  ['Dr Müller', [JOSE]],
  ['Prof. Dr.Muller', [JOSE]],
  ['Dr Drake', [DRAKE]],
  ['dr ', [DRAKE]],
  ['ida dr', [DRAKE]],
  ['太郎', [TARO]],
  ['山田 太郎', [TARO]],
  ['山田先生', [TARO]],
  ['大学病院', [TARO]],
  ['佐藤めぐみ', [MEGUMI]],
  ['민준', [MINJUN]],
  ['احمد', [AHMAD]],
  ['+447700900123', [JOSE]],
  ['0044 (0) 7700-900123', [JOSE]],
  ['+44770090012', []],
  ['+447700900124', []],
  ['unlisted', []],
  ['searching viewer', []],
  ['ology', []],
  ['jose nurse', []],
  ['%', []],
  ['j_se', []],
  ['\u0000', []],
])('the query %j finds %j', async (query, expectedNames) => {
  expect(await searchNames(viewer, query)).toEqual(expectedNames);
});

test.each(['', 'cardi'])(
  'the profession filter applies to the query %j',
  async query => {
    expect(
      await viewer.callRoute('searchDirectory', { query, profession: 'nurse' }),
    ).toMatchObject({ profiles: [{ fullName: NIAMH }], nextPageToken: null });
  },
);

test('a result has no phone number', async () => {
  const response = await fetch(`${server.url}/directory/search`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${viewer.sessionToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ query: '+447700900123' }),
  });
  const body = await response.text();
  expect(body).toContain(JOSE);
  expect(body).not.toContain('7700900123');
});

test('pages list each match once, also with equal names and several matching words', async () => {
  const names = [
    'Pia Page',
    'Pia Page',
    'Pia Page',
    'Pia Page',
    'Page Pagett',
    'Al Pagan Pagett',
    'Zed Pagett',
  ];
  const accounts = await Promise.all(
    names.map(fullName => registerApiAccount(server, { fullName })),
  );
  const userIds: string[] = [];
  let pageToken: string | undefined;
  do {
    const page = await viewer.callRoute('searchDirectory', {
      query: 'doc pag',
      pageToken,
    });
    userIds.push(...page.profiles.map(profile => profile.userId));
    pageToken = page.nextPageToken ?? undefined;
    if (pageToken) {
      await expectRejection(
        viewer.callRoute('searchDirectory', { query: 'jose', pageToken }),
        'invalid_request',
        { field: 'pageToken' },
      );
    }
  } while (pageToken);
  expect(userIds.sort()).toEqual(
    accounts.map(account => account.userId).sort(),
  );
});

test('the index follows profile changes', async () => {
  const { callRoute } = await registerApiAccount(server, {
    fullName: 'Former Surname',
  });
  await callRoute('updateProfile', {
    fullName: 'Current Surname',
    profession: 'other',
    isListed: true,
  });
  expect([
    await searchNames(viewer, 'former'),
    await searchNames(viewer, 'current'),
  ]).toEqual([[], ['Current Surname']]);
  await callRoute('updateProfile', {
    fullName: 'Current Surname',
    profession: 'other',
    isListed: false,
  });
  expect(await searchNames(viewer, 'surname')).toEqual([]);
});

test.each(['𠮷', '\ufdfa', '한'])(
  'a name of 100 × %j fits the index',
  async character => {
    const fullName = character.repeat(100);
    await registerApiAccount(server, { fullName });
    expect(await searchNames(viewer, fullName)).toEqual([fullName]);
  },
);

test('queries are rate-limited', async () => {
  expect(
    await countOutcomes(
      Array.from({ length: 12 }, () => searchNames(viewer, 'a')),
    ),
  ).toEqual({ ok: 10, rate_limited: 2 });
});
