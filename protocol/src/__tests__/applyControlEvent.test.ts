import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  randomUUID,
  sign,
  verify,
} from 'node:crypto';
import fc from 'fast-check';
import {
  applyControlEvent,
  encodeIdentityPublicKey,
  getNextRotationEpoch,
  MAX_GROUP_MEMBER_COUNT,
  ProtocolError,
  signControlEvent,
} from '..';

const PROPERTY_OPTIONS = { seed: 500, numRuns: 150 };
const HASH = randomBytes(32).toString('base64');
const conversationId = randomUUID();

const crypto = {
  computeSha256: data => createHash('sha256').update(data).digest(),
  verifyEd25519: (publicKey, message, signature) =>
    verify(
      null,
      message,
      {
        format: 'jwk',
        key: {
          kty: 'OKP',
          crv: 'Ed25519',
          x: Buffer.from(publicKey).toString('base64url'),
        },
      },
      signature,
    ),
};

const users = Array.from({ length: 5 }, () => {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const identity = {
    userId: randomUUID(),
    identityPublicKey: encodeIdentityPublicKey({
      agreementKey: randomBytes(32),
      signingKey: publicKey
        .export({ type: 'spki', format: 'der' })
        .subarray(-32),
    }),
  };
  return {
    ...identity,
    identity,
    signMessage: message => sign(null, message, privateKey),
  };
});
const server = { userId: null, signMessage: () => new Uint8Array(64) };

const ACTION_FIELDS = {
  add_members: ({ identity }) => ({ members: [identity] }),
  remove_members: ({ userId }) => ({ userIds: [userId] }),
  approve_member: ({ identity }) => identity,
  promote_member: ({ userId }) => ({ userId }),
  demote_member: ({ userId }) => ({ userId }),
  leave_group: () => ({}),
  rename_group: () => ({ titleCommitment: HASH, encryptedTitle: HASH }),
  rotate_key: (_target, chain) => ({
    epoch: getNextRotationEpoch(chain),
    commitment: HASH,
    encryptedTitle: null,
    omittedUserIds: [],
  }),
  suspend_membership: ({ userId }, _chain, reason) => ({ userId, reason }),
};

const stepArbitrary = fc.record({
  type: fc.oneof(
    { weight: 40, arbitrary: fc.constantFrom(...Object.keys(ACTION_FIELDS)) },
    { weight: 1, arbitrary: fc.constant('close_group') },
  ),
  // An index past the users selects an admin, so that about half of the steps are authorised.
  authorIndex: fc.nat(2 * users.length),
  targetIndex: fc.nat(users.length - 1),
  reason: fc.constantFrom('reregistered', 'signed_out', 'revoked', 'deleted'),
});
const historyArbitrary = fc.record({
  kind: fc.constantFrom('group', 'group', 'direct'),
  steps: fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
});

/** Returns the next state, or the code of the rejection. */
function applyEvent(chain, signedEvent) {
  try {
    return applyControlEvent(chain, signedEvent, crypto).chain;
  } catch (error) {
    if (error instanceof ProtocolError) {
      return error.code;
    }
    throw error;
  }
}

function applyAction(chain, author, action) {
  return applyEvent(
    chain,
    signControlEvent(conversationId, chain, author, action),
  );
}

function createChain(kind, otherMembers) {
  return applyAction(null, users[0], {
    type: 'create_conversation',
    kind,
    members: [users[0].identity, ...otherMembers],
    titleCommitment: kind === 'group' ? HASH : null,
  });
}

function getIds(members) {
  return members.map(member => member.userId);
}

function getRole(members, userId) {
  return members.find(member => member.userId === userId)?.role;
}

/** Calls `checkStep` for every step of random histories. `next` is null when the step was rejected. */
async function checkHistories(checkStep, options = PROPERTY_OPTIONS) {
  await fc.assert(
    fc.property(historyArbitrary, ({ kind, steps }) => {
      let chain = createChain(
        kind,
        users.slice(1, kind === 'group' ? 4 : 2).map(user => user.identity),
      );
      for (const { type, authorIndex, targetIndex, reason } of steps) {
        const target = users[targetIndex];
        const author =
          type === 'suspend_membership'
            ? server
            : (users[authorIndex] ??
              users.find(
                user => getRole(chain.members, user.userId) === 'admin',
              ) ??
              users[0]);
        const action = {
          type,
          ...ACTION_FIELDS[type]?.(target, chain, reason),
        };
        const signedEvent = signControlEvent(
          conversationId,
          chain,
          author,
          action,
        );
        const serializedChain = JSON.stringify(chain);
        const result = applyEvent(chain, signedEvent);
        const next = typeof result === 'string' ? null : result;
        checkStep({
          chain,
          serializedChain,
          next,
          author,
          target,
          action,
          signedEvent,
        });
        chain = next ?? chain;
      }
    }),
    options,
  );
}

/** The rules of the product, stated independently of the reducer. */
function isAllowed({ chain, author, target, action }) {
  const authorRole = getRole(chain.members, author.userId);
  const targetRole = getRole(chain.members, target.userId);
  const isTargetSuspended = getIds(chain.suspendedMembers).includes(
    target.userId,
  );
  const isGroup = chain.kind === 'group';
  const canWrite = authorRole && !chain.isClosed;
  const canManage = canWrite && authorRole === 'admin';
  return Boolean(
    {
      add_members: canManage && !targetRole,
      remove_members:
        canManage && target !== author && (targetRole || isTargetSuspended),
      approve_member: (isGroup ? canManage : canWrite) && isTargetSuspended,
      promote_member: canManage && targetRole === 'member',
      demote_member:
        canManage &&
        targetRole === 'admin' &&
        chain.members.filter(member => member.role === 'admin').length > 1,
      leave_group: isGroup && authorRole,
      rename_group: canManage && chain.rotationHash,
      close_group: isGroup ? canManage : canWrite,
      rotate_key: canWrite && (isGroup || chain.members.length === 2),
      suspend_membership:
        targetRole || (isTargetSuspended && action.reason === 'deleted'),
    }[action.type],
  );
}

test('accepts exactly the events that the rules allow', async () => {
  const acceptedTypes = new Set();
  await checkHistories(step => {
    expect(step.next !== null).toBe(isAllowed(step));
    if (step.next) {
      acceptedTypes.add(step.action.type);
    }
  });
  expect(acceptedTypes).toEqual(
    new Set([...Object.keys(ACTION_FIELDS), 'close_group']),
  );
});

test('a change of members raises the epoch by one and leaves it without a key', async () => {
  await checkHistories(({ chain, next, action }) => {
    if (!next) {
      return;
    }
    if (String(getIds(next.members)) !== String(getIds(chain.members))) {
      expect(next).toMatchObject({
        epoch: chain.epoch + 1,
        rotationHash: null,
      });
    } else if (action.type === 'rotate_key') {
      expect(next).toMatchObject({
        epoch: chain.epoch + (chain.rotationHash ? 1 : 0),
        rotationHash: next.headHash,
      });
    } else {
      expect(next).toMatchObject({
        epoch: chain.epoch,
        rotationHash: chain.rotationHash,
      });
    }
  });
});

test('members are unique, and only the oldest is promoted when no admin remains', async () => {
  await checkHistories(({ chain, next, action }) => {
    if (!next) {
      return;
    }
    const userIds = getIds([...next.members, ...next.suspendedMembers]);
    expect(new Set(userIds).size).toBe(userIds.length);
    const adminIds = getIds(
      next.members.filter(member => member.role === 'admin'),
    );
    const remainingAdminIds = getIds(next.members).filter(
      userId =>
        getRole(chain.members, userId) === 'admin' &&
        !(action.type === 'demote_member' && action.userId === userId),
    );
    if (next.kind === 'direct') {
      expect(adminIds).toEqual([]);
    } else if (remainingAdminIds.length === 0) {
      expect(adminIds).toEqual(
        getIds(chain.members)
          .filter(userId => getRole(next.members, userId))
          .slice(0, 1),
      );
    } else {
      expect(adminIds).toEqual(expect.arrayContaining(remainingAdminIds));
    }
  });
});

test('does not mutate its input, and gives the same result from stored JSON', async () => {
  await checkHistories(
    ({ chain, serializedChain, signedEvent }) => {
      expect(JSON.stringify(chain)).toBe(serializedChain);
      expect(applyEvent(JSON.parse(serializedChain), signedEvent)).toEqual(
        applyEvent(chain, signedEvent),
      );
    },
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});

test('rejects an accepted event when it is repeated, altered or signed by another key', async () => {
  await checkHistories(
    ({ chain, next, author, action, signedEvent }) => {
      if (!next || author === server) {
        return;
      }
      const forger = {
        ...users.find(user => user !== author),
        userId: author.userId,
      };
      expect(applyEvent(next, signedEvent)).toBe('stale_chain');
      expect(
        applyEvent(chain, { ...signedEvent, body: `${signedEvent.body} ` }),
      ).toBe('invalid_signature');
      expect(applyAction(chain, forger, action)).toBe('invalid_signature');
    },
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});

test('rejects any other body with a protocol error', async () => {
  const chain = createChain('group', []);
  await fc.assert(
    fc.property(fc.oneof(fc.json(), fc.string()), body => {
      expect(applyEvent(chain, { body, signature: HASH })).toBe(
        'invalid_control_event',
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('neither a creation, a batch nor an approval exceeds 500 members', () => {
  const generateMembers = count =>
    Array.from({ length: count }, () => ({
      ...users[1].identity,
      userId: randomUUID(),
    }));
  const addMembers = (chain, count) =>
    applyAction(chain, users[0], {
      type: 'add_members',
      members: generateMembers(count),
    });
  expect(createChain('group', generateMembers(MAX_GROUP_MEMBER_COUNT))).toBe(
    'group_full',
  );

  const members = generateMembers(MAX_GROUP_MEMBER_COUNT - 1);
  const reducedChain = applyAction(createChain('group', members), server, {
    type: 'suspend_membership',
    userId: members[0].userId,
    reason: 'reregistered',
  });
  expect(addMembers(reducedChain, 2)).toBe('group_full');
  const fullChain = addMembers(reducedChain, 1);
  expect(fullChain.members).toHaveLength(MAX_GROUP_MEMBER_COUNT);
  expect(
    applyAction(fullChain, users[0], { type: 'approve_member', ...members[0] }),
  ).toBe('group_full');
});
