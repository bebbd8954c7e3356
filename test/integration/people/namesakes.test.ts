import { queueCase } from '../../../dev/headless/clinical';
import { payloadTexts } from '../../../dev/headless/payloadTexts';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { describeNotice } from '../../../src/components/message/describeNotice';
import { profilesTables } from '../../../src/services/account/contacts/profiles';
import { markTableUnbuilt } from '../../support/markTableUnbuilt';
import { setUpTestDevices } from '../../support/testDevices';
import { copySummary } from '../clinical/support';
import { deleteAccount } from './support';

const { createDevice } = setUpTestDevices();

async function createNamesakes(firstProfile = {}, secondProfile = {}) {
  const [viewer, ...namesakes] = await Promise.all([
    createDevice('Alice Hart'),
    createDevice('Sam Lee', firstProfile),
    createDevice('Sam Lee', secondProfile),
  ]);
  for (const namesake of namesakes) {
    await connectDevices(namesake, viewer);
  }
  const listNames = (device = viewer) =>
    namesakes.map(({ userId }) => device.session.names.getPersonName(userId));
  return { viewer, namesakes, listNames };
}

const getCodeName = ({ userId }) =>
  `Sam Lee (#${userId.slice(0, 4).toUpperCase()})`;

test.each([
  [{}, { profession: 'nurse' }, ['Sam Lee (Doctor)', 'Sam Lee (Nurse)']],
  [
    { specialisation: 'Renal' },
    { specialisation: 'ICU' },
    ['Sam Lee (Renal)', 'Sam Lee (ICU)'],
  ],
  [
    { specialisation: 'Renal', organisation: 'St Anne’s' },
    { specialisation: 'renal', organisation: 'Royal Free' },
    ['Sam Lee (St Anne’s)', 'Sam Lee (Royal Free)'],
  ],
  [
    {},
    { fullName: 'sam  Lée\u200d', profession: 'nurse' },
    ['Sam Lee (Doctor)', 'sam  Lée\u200d (Nurse)'],
  ],
  [
    {},
    { fullName: 'Sam Lee (Doctor)', profession: 'student' },
    ['Sam Lee (Doctor)', 'Sam Lee (Doctor) (Student)'],
  ],
])('profiles %j and %j are named %j', async (first, second, expectedNames) => {
  const { listNames } = await createNamesakes(first, second);
  expect(listNames()).toEqual(expectedNames);
});

test('equal profiles get the same account codes on every device, in titles and in notices', async () => {
  const { viewer, namesakes, listNames } = await createNamesakes();
  const expectedNames = namesakes.map(getCodeName);
  expect(listNames()).toEqual(expectedNames);

  const { names, directConversations } = viewer.session;
  const [actorId, userId] = namesakes.map(device => device.userId);
  expect(
    names.getConversationTitle(
      directConversations.findDirectConversation(actorId),
    ),
  ).toBe(expectedNames[0]);
  expect(
    describeNotice(
      { notice: { kind: 'members_removed', actorId, userIds: [userId] } },
      viewer.session,
      payloadTexts,
    ),
  ).toBe(expectedNames.join(' removed '));

  await createGroup(viewer, 'Ward', namesakes);
  await namesakes[0].waitUntil(({ profiles }) => profiles.getProfile(userId));
  expect(listNames(namesakes[0])).toEqual(expectedNames);
});

test('a case summary gives each namesake its detail once', async () => {
  const { viewer, namesakes } = await createNamesakes(
    {},
    { profession: 'nurse' },
  );
  const conversationId = await createGroup(viewer, 'Ward', namesakes);
  const ref = await queueCase(viewer, conversationId, { title: 'Fall' });
  await syncDevices(conversationId, [viewer, ...namesakes]);
  namesakes.forEach(({ session }) => session.composer.sendText(ref, 'Seen'));
  await syncDevices(conversationId, [viewer, ...namesakes]);
  expect(
    copySummary(viewer, ref)
      .match(/Sam Lee( \(\w+\))*/g)
      .sort(),
  ).toEqual(['Sam Lee (Doctor)', 'Sam Lee (Nurse)']);

  await namesakes[1].session.profiles.updateProfile({
    fullName: 'Sam Lee',
    profession: 'doctor',
  });
  await viewer.session.contacts.refreshContacts();
  for (const namesake of namesakes) {
    expect(copySummary(viewer, ref)).toContain(getCodeName(namesake));
  }
});

test('a rename removes both details', async () => {
  const { viewer, namesakes, listNames } = await createNamesakes();
  await namesakes[1].session.profiles.updateProfile({
    fullName: 'Samira Lee',
    profession: 'doctor',
  });
  await viewer.session.contacts.refreshContacts();
  expect(listNames()).toEqual(['Sam Lee', 'Samira Lee']);
});

test('a deleted account is marked, and its namesake is not', async () => {
  const { viewer, namesakes, listNames } = await createNamesakes();
  await deleteAccount(namesakes[0]);
  await viewer.session.profiles.refreshProfiles([namesakes[0].userId]);
  expect(listNames()).toEqual(['Sam Lee (left Wardline)', 'Sam Lee']);
});

test('an account code grows until it is unique among profiles that are not stored', async () => {
  const { names, profiles } = (await createDevice('Alice')).session;
  const results = ['abcd1234-0', 'abcd1299-0'].map(userId => ({
    ...profiles.getAccount().profile,
    userId,
    fullName: 'Sam Lee',
  }));
  expect(results.map(result => names.getProfileName(result, results))).toEqual([
    'Sam Lee (#ABCD123)',
    'Sam Lee (#ABCD129)',
  ]);
});

test('users without a profile get their account codes', async () => {
  const { names } = (await createDevice('Alice')).session;
  expect(['abcd1234-0', 'ef015678-0'].map(names.getPersonName)).toEqual([
    'Unknown colleague (#ABCD)',
    'Unknown colleague (#EF01)',
  ]);
});

test('profiles that were stored without the index are distinguished after an offline start', async () => {
  const { viewer, namesakes, listNames } = await createNamesakes(
    { fullName: 'Ann' },
    { fullName: 'Ben' },
  );
  const { store, profiles } = viewer.session;
  viewer.setOnline(false);
  for (const { userId } of namesakes) {
    store
      .openTable(profilesTables.profile)
      .set(userId, { ...profiles.getProfile(userId), fullName: 'Sam Lee' });
  }
  markTableUnbuilt(store, 'namesakeBucket');
  await viewer.restartApp();
  expect(listNames()).toEqual(namesakes.map(getCodeName));
});
