import { randomUUID } from 'node:crypto';
import { createNodeCryptoProvider } from '../../../dev/standIns/createNodeCryptoProvider';
import { systemClock } from '../../../src/platform/native/systemClock';
import { createScheduler } from '../../../src/services/infrastructure/runtime/scheduler';
import { buildRotation } from '../../../src/services/messaging/log/buildRotation';
import { generateIdentity } from '../../support/apiAccount';

const members = Array.from({ length: 205 }, () => {
  const identity = generateIdentity(randomUUID());
  return { ...identity, prekey: identity.createPrekey() };
});

function rotateKey(listKeys) {
  return buildRotation(
    {
      api: {
        callRoute: async (_name, { userIds }) => ({ keys: listKeys(userIds) }),
      },
      crypto: createNodeCryptoProvider(),
      identity: members[0],
      scheduler: createScheduler({ clock: systemClock }),
    },
    { conversationId: randomUUID(), kind: 'group', members, epoch: 1 },
    members[0].prekey,
    null,
  );
}

test('a rotation seals the key to the members of every page', async () => {
  const listKeys = jest.fn(userIds =>
    members.filter(({ userId }) => userIds.includes(userId)),
  );
  const { sealedKeys } = await rotateKey(listKeys);
  expect(listKeys.mock.calls.map(([userIds]) => userIds.length)).toEqual([
    100, 100, 5,
  ]);
  expect(sealedKeys.map(({ userId }) => userId)).toEqual(
    members.map(({ userId }) => userId),
  );
});

test('a rotation rejects, and omits nobody, when the request for a later page fails', async () => {
  const listKeys = jest
    .fn(() => {
      throw new Error('request failed');
    })
    .mockReturnValueOnce(members);
  await expect(rotateKey(listKeys)).rejects.toThrow('request failed');
});
