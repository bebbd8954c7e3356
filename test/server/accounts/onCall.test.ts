import { HOUR_MS } from '@wardline/protocol';
import { setAccountVerified } from '../../../server/src/accounts/operatorService';
import { connectAccounts, registerApiAccount } from '../../support/apiAccount';
import { RawConversation, toIdentity } from '../../support/rawConversation';
import {
  findProfile,
  searchNames,
  sendRequest,
  setUpFixedClockServer,
} from './support';

const server = setUpFixedClockServer({ limits: { directoryPageSize: 2 } });
const ON_CALL = {
  role: 'Stroke registrar',
  bleep: '2041',
  acceptsVerified: true,
};

async function registerVerified(options?) {
  const account = await registerApiAccount(server, options);
  await setAccountVerified(server.context, account.userId, true);
  return account;
}

function setOnCall(account, onCall = ON_CALL, status = 'on_call') {
  return account.callRoute('setAvailability', {
    status,
    endsAt: server.clock.getWallTimeMs() + HOUR_MS,
    onCall,
  });
}

beforeEach(() => server.clock.advanceTime(HOUR_MS));

test.each([
  ['Cardiology', ['cardiologist', 'Cardiologists', 'cardiologi', 'cardio']],
  ['Pediatrician', ['paediatrics', 'pediatric', 'paeds', 'pedia', 'paedia']],
  ['Anaesthetics', ['anesthesiologist', 'anaesthetist', 'anesthesia']],
  ['Orthopaedic surgery', ['orthopedic surgeon', 'orthopedics']],
  ['Obstetrics & Gynaecology', ['gynecologist', 'obstetrician']],
  ['Hematologist', ['haematology']],
  ['General practice', ['GP', 'general practitioner', 'general prac']],
  ['Intensivist', ['ICU', 'ITU', 'intensive care', 'critical care']],
  ['Emergency medicine', ['A&E', 'accident and emergency']],
  ['Renal medicine', ['nephrologist', 'renal']],
])('the specialisation %j is found by %j', async (specialisation, queries) => {
  const viewer = await registerVerified();
  await setOnCall(
    await registerApiAccount(server, {
      fullName: 'Specialist',
      specialisation,
    }),
  );
  for (const query of [specialisation, ...queries]) {
    for (const text of [query, `on call ${query}`, `${query} (On‑Call)`]) {
      expect([text, await searchNames(viewer, text)]).toEqual([
        text,
        ['Specialist'],
      ]);
    }
  }
});

test('pages list verified users first, each once', async () => {
  const viewer = await registerApiAccount(server);
  for (const [index, fullName] of [
    'Ann',
    'Ben',
    'Cal',
    'Dee',
    'Eve',
    'Fay',
  ].entries()) {
    const options = { fullName, specialisation: 'Virology' };
    await (index % 2
      ? registerVerified(options)
      : registerApiAccount(server, options));
  }
  const names = [];
  let pageToken;
  do {
    const page = await viewer.callRoute('searchDirectory', {
      query: 'virologist doctor',
      pageToken,
    });
    names.push(...page.profiles.map(profile => profile.fullName));
    pageToken = page.nextPageToken ?? undefined;
  } while (pageToken);
  expect(names).toEqual(['Ben', 'Dee', 'Fay', 'Ann', 'Cal', 'Eve']);
});

test('the organisation filter accepts other spellings, and no other organisation', async () => {
  const viewer = await registerApiAccount(server);
  for (const organisation of [
    'St. Anne’s Hospital',
    'saint annes',
    'St Anne’s Hospice',
  ]) {
    await registerApiAccount(server, { fullName: organisation, organisation });
  }
  const { profiles, nextPageToken } = await viewer.callRoute(
    'searchDirectory',
    {
      query: '',
      organisation: "St Anne's NHS Trust",
    },
  );
  expect(profiles.map(profile => profile.fullName)).toEqual([
    'saint annes',
    'St. Anne’s Hospital',
  ]);
  expect(nextPageToken).toBeNull();
});

test('only connections, members of a private group and verified users see or find a status', async () => {
  const [specialist, connection, groupMember, communityMember, stranger] =
    await Promise.all(
      Array.from({ length: 5 }, () => registerApiAccount(server)),
    );
  for (const account of [groupMember, communityMember, specialist]) {
    await connectAccounts(connection, account);
  }
  await RawConversation.create('group', connection, [specialist, groupMember]);
  const community = await RawConversation.create('community', specialist, []);
  await specialist.callRoute('setListing', {
    conversationId: community.conversationId,
    name: 'Stroke care',
    description: 'Cases',
    specialty: 'Neurology',
    language: 'en',
    isVerifiedOnly: false,
    isListed: true,
  });
  await communityMember.callRoute('requestCommunityAdmission', {
    conversationId: community.conversationId,
  });
  await community.submitAction(specialist, {
    type: 'add_members',
    members: [toIdentity(communityMember)],
  });
  await setOnCall(specialist);

  const readStatus = async viewer => [
    (await findProfile(viewer, specialist)).availability?.onCall,
    (await searchNames(viewer, 'on call stroke')).length,
  ];
  for (const viewer of [connection, groupMember, await registerVerified()]) {
    expect(await readStatus(viewer)).toEqual([ON_CALL, 1]);
  }
  const newHolder = await registerApiAccount(server, {
    phone: groupMember.phone,
  });
  for (const viewer of [communityMember, stranger, newHolder]) {
    expect(await readStatus(viewer)).toEqual([undefined, 0]);
    expect(await searchNames(viewer, 'stroke')).toEqual([]);
  }
});

test.each([
  ['its end', () => server.clock.advanceTime(HOUR_MS)],
  ['another status', account => setOnCall(account, ON_CALL, 'busy')],
  ['a sign-out', account => account.callRoute('signOut')],
  ['a new device', ({ phone }) => registerApiAccount(server, { phone })],
])(
  'a user is neither found on call nor accepts at once after %s',
  async (_, endStatus) => {
    const [viewer, specialist] = [
      await registerVerified(),
      await registerApiAccount(server),
    ];
    await setOnCall(specialist);
    const readStatus = async () => [
      (await viewer.callRoute('searchDirectory', { query: '', isOnCall: true }))
        .profiles.length,
      (await viewer.callRoute('forecastConnection', specialist))
        .isAcceptedAtOnce,
    ];
    expect(await readStatus()).toEqual([1, true]);
    await endStatus(specialist);
    expect(await readStatus()).toEqual([0, false]);
  },
);

test('a request is accepted at once only from a verified user whom the specialist has not blocked', async () => {
  const specialist = await registerApiAccount(server);
  const blocked = await registerVerified();
  await specialist.callRoute('blockUser', { userId: blocked.userId });
  await setOnCall(specialist);
  const getRequestState = async requester =>
    (await sendRequest(await requester, specialist)).state;

  expect((await findProfile(blocked, specialist)).availability.onCall).toEqual({
    ...ON_CALL,
    bleep: null,
    acceptsVerified: false,
  });
  expect(await getRequestState(registerVerified())).toBe('accepted');
  expect(await getRequestState(registerApiAccount(server))).toBe('outgoing');
  expect(await getRequestState(blocked)).toBe('outgoing');
  await setOnCall(specialist, { ...ON_CALL, acceptsVerified: false });
  expect(await getRequestState(registerVerified())).toBe('outgoing');
});
