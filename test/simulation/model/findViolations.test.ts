import { randomBytes } from 'node:crypto';
import { createNodeCryptoProvider } from '../../../dev/standIns/createNodeCryptoProvider';
import { deriveIdentity } from '../../../src/services/infrastructure/e2ee/identity';
import { encryptMessage } from '../../../src/services/infrastructure/e2ee/messageCipher';
import { findViolations } from './findViolations';

const crypto = createNodeCryptoProvider();
const conversationId = 'group';
const PHOTO = Uint8Array.of(1, 2, 3);
const [FIRST_KEY, SECOND_KEY] = [1, 2].map(() =>
  randomBytes(32).toString('base64'),
);

const getIdentity = name => ({
  userId: name,
  identityPublicKey: `${name} key`,
});

function createMessageRow(messageId, epoch, key) {
  const header = {
    conversationId,
    epoch,
    messageId,
    senderId: 'alice',
    quotedMessageId: null,
  };
  const ciphertext = encryptMessage(
    crypto,
    deriveIdentity(crypto, 'alice', randomBytes(32)),
    { epoch, key, rotationHash: '', expiresAt: 0 },
    header,
    { counter: 1, payloadJson: '{}' },
  );
  return {
    ...header,
    control: null,
    ciphertext: Buffer.from(ciphertext, 'base64'),
  };
}

function createDisplayedMessage(messageId) {
  return {
    messageId,
    senderId: 'alice',
    text: messageId,
    photos: [PHOTO],
    isUnsent: false,
    failure: null,
    recipientStates: {},
  };
}

function createComposedMessage(messageId) {
  return {
    messageId,
    conversationId,
    text: messageId,
    photos: [PHOTO],
    senderName: 'alice',
    knownSequence: 1,
    outcome: 'accepted',
  };
}

/** Alice sends two messages to Bob and Carol, removes Carol, and sends a third. */
function createObservation() {
  const names = ['alice', 'bob', 'carol'];
  const messageIds = ['first', 'second', 'third'];
  return {
    history: {
      messages: messageIds.map(createComposedMessage),
      additions: names.map(userId => ({
        conversationId,
        authorId: 'alice',
        userId,
      })),
      confirmations: [],
      removals: [{ conversationId, userId: 'carol', knownSequence: 3 }],
    },
    log: [
      {
        control: {
          authorId: 'alice',
          action: {
            type: 'create_conversation',
            kind: 'group',
            members: names.map(getIdentity),
          },
        },
      },
      createMessageRow('first', 1, FIRST_KEY),
      createMessageRow('second', 1, FIRST_KEY),
      {
        control: {
          authorId: 'alice',
          action: { type: 'remove_members', userIds: ['carol'] },
        },
      },
      createMessageRow('third', 2, SECOND_KEY),
    ].map((row, index) => ({ ...row, conversationId, sequence: index + 1 })),
    devices: names.map(name => ({
      ...getIdentity(name),
      name,
      isReplaced: false,
      isReadOnly: false,
      releasedMessageIds: new Set(),
      notifications: [],
      seenMessageIds: new Set(messageIds),
      timelines: new Map([
        [
          conversationId,
          messageIds
            .slice(0, name === 'carol' ? 2 : 3)
            .map(createDisplayedMessage),
        ],
      ]),
    })),
    holdersByKey: new Map([
      [FIRST_KEY, new Set(names)],
      [SECOND_KEY, new Set(['alice', 'bob'])],
    ]),
  };
}

const getTimeline = device => device.timelines.get(conversationId);

function replaceBobBeforeThirdMessage({ alice, bob }, stateShownToAlice) {
  bob.isReplaced = true;
  getTimeline(bob).pop();
  getTimeline(alice)[2].recipientStates = { bob: stateShownToAlice };
}

function addUnsentMessage({ history }, device, failure) {
  history.messages.push({
    ...createComposedMessage('unsent'),
    senderName: device.name,
  });
  getTimeline(device).push({
    ...createDisplayedMessage('unsent'),
    senderId: device.userId,
    isUnsent: true,
    failure,
  });
}

test.each([
  ['an undisturbed run', null, () => {}],
  [
    'an unseen message has no notification',
    'missed_alert',
    ({ bob }) => {
      bob.seenMessageIds.clear();
      bob.notifications.push({ id: conversationId, lines: ['first', 'third'] });
    },
  ],
  [
    'an unseen message has a notification',
    null,
    ({ bob }) => {
      bob.seenMessageIds.delete('third');
      bob.notifications.push({ id: conversationId, lines: ['third'] });
    },
  ],
  ['a member lacks a message', 'lost', ({ bob }) => getTimeline(bob).pop()],
  [
    'a photo has other bytes',
    'lost',
    ({ bob }) => (getTimeline(bob)[0].photos = [Uint8Array.of(9)]),
  ],
  [
    'a photo does not open',
    'lost',
    ({ bob }) => (getTimeline(bob)[0].photos = [null]),
  ],
  [
    'an accepted message disappears',
    'lost',
    ({ history }) => history.messages.push(createComposedMessage('fourth')),
  ],
  [
    'a message stays queued',
    'lost',
    run => addUnsentMessage(run, run.alice, null),
  ],
  [
    'a member is told that it is not one',
    'lost',
    run => addUnsentMessage(run, run.alice, 'not_member'),
  ],
  [
    'a removed member sees its message fail',
    null,
    run => addUnsentMessage(run, run.carol, 'not_member'),
  ],
  [
    'a message to a replaced key stays sent',
    'lost',
    run => replaceBobBeforeThirdMessage(run, 'sent'),
  ],
  [
    'a message to a replaced key shows as not delivered',
    null,
    run => replaceBobBeforeThirdMessage(run, 'not_delivered'),
  ],
  [
    'a bubble appears twice',
    'duplicate',
    ({ bob }) => getTimeline(bob).push(createDisplayedMessage('third')),
  ],
  [
    'the log has a message twice',
    'duplicate',
    ({ log }) => log.push({ ...log.at(-1), sequence: 6 }),
  ],
  [
    'a rejected message is sent',
    'duplicate',
    ({ history }) =>
      Object.assign(history.messages[0], {
        outcome: 'rejected',
        messageId: null,
      }),
  ],
  [
    'two devices disagree on the order',
    'reordered',
    ({ bob }) => getTimeline(bob).reverse(),
  ],
  [
    "the log differs from the sender's order",
    'reordered',
    ({ history }) => history.messages.reverse(),
  ],
  [
    'later messages overtake a failed one',
    null,
    ({ history, alice }) => {
      history.messages.unshift(history.messages.pop());
      alice.releasedMessageIds.add('third');
    },
  ],
  [
    'a member sees a placeholder',
    'undecryptable',
    ({ bob }) => (getTimeline(bob)[0].text = null),
  ],
  [
    'no recorded key opens a message',
    'undecryptable',
    ({ holdersByKey }) => holdersByKey.delete(SECOND_KEY),
  ],
  [
    'a former member shows a message',
    'leaked',
    ({ carol }) => getTimeline(carol).push(createDisplayedMessage('third')),
  ],
  [
    'a former member has held a later key',
    'leaked',
    ({ holdersByKey }) => holdersByKey.get(SECOND_KEY).add('carol'),
  ],
  [
    'an old key opens a later message',
    'leaked',
    ({ log }) =>
      Object.assign(log.at(-1), createMessageRow('third', 2, FIRST_KEY)),
  ],
  [
    'nobody asked for an admission',
    'leaked',
    ({ history }) => history.additions.pop(),
  ],
  [
    'the log lacks a completed removal',
    'leaked',
    ({ log, carol }) => {
      log.splice(3, 1);
      getTimeline(carol).push(createDisplayedMessage('third'));
    },
  ],
])('%s: violation=%s', (_description, expectedKind, alterObservation) => {
  const observation = createObservation();
  const [alice, bob, carol] = observation.devices;
  alterObservation({ ...observation, alice, bob, carol });

  const kinds = new Set(
    findViolations(observation).map(violation => violation.kind),
  );
  expect([...kinds]).toEqual(expectedKind ? [expectedKind] : []);
});
