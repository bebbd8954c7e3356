import { randomUUID } from 'node:crypto';
import {
  clientFrameSchema,
  controlActionSchema,
  HOUR_MS,
} from '@wardline/protocol';
import { documentedRoutes } from '../../server/src/http/createOpenApiDocument';
import { createRouteCaller, generatePhone } from '../support/apiAccount';
import {
  generateBase64,
  RawConversation,
  readLog,
} from '../support/rawConversation';
import { RAW_LISTING } from '../support/rawCommunity';
import {
  createRawGroupCode,
  generateGroupCodeInput,
  listRequestIds,
} from '../support/rawGroupCode';
import { RawSocket } from '../support/rawSocket';
import {
  fetchTransferPart,
  generateTransferInput,
} from '../support/rawTransfer';
import { setUpTestServer } from '../support/setUpTestServer';
import { signSignOut } from '../support/signSignOut';
import {
  connectSocket,
  downloadMedia,
  insertAccounts,
  uploadMedia,
} from './relay/support';

const ROLES = [
  'anonymous',
  'stranger',
  'blocked',
  'formerMember',
  'member',
  'admin',
];
const servedRoutes = [];
const sockets = [];
const server = setUpTestServer({
  registerExtraRoutes: app =>
    app.addHook(
      'onRoute',
      ({ method, url }) => void servedRoutes.push(`${method} ${url}`),
    ),
});

afterEach(() => Promise.all(sockets.splice(0).map(socket => socket.close())));

/**
 * A group with a photo that was sent after the former member's removal. The subject is an unlisted member,
 * connected with the admin and with the blocked user, whom it has blocked.
 */
async function createScenario(role) {
  const [admin, member, formerMember, subject] = await insertAccounts(
    server,
    4,
  );
  const [stranger, blocked] = await insertAccounts(server, 2);
  await blocked.callRoute(
    'redeemInvite',
    await subject.callRoute('createInvite'),
  );
  await subject.callRoute('blockUser', blocked);
  const conversation = await RawConversation.create('group', admin, [
    member,
    formerMember,
    subject,
  ]);
  await conversation.submitAction(admin, {
    type: 'remove_members',
    userIds: [formerMember.userId],
  });

  const { conversationId } = conversation;
  const subjectSocket = await connectSocket(server, subject);
  sockets.push(subjectSocket);
  const { messageId } = await subjectSocket.sendMessage(conversation.target);
  const upload = await uploadMedia(
    server,
    subject,
    { conversationId, messageId },
    'photo',
  );
  const { contacts } = await subject.callRoute('listContacts');
  const anonymous = {
    ...stranger,
    sessionToken: '',
    callRoute: createRouteCaller(server.url),
  };
  return {
    caller: { anonymous, stranger, blocked, formerMember, member, admin }[role],
    admin,
    subject,
    subjectSocket,
    conversation,
    conversationId,
    connectionId: contacts.find(({ state }) => state === 'accepted')
      .connectionId,
    objectKey: (await upload.json()).objectKey,
  };
}

/** Gives the outcomes for the roles after `anonymous`. The last one repeats. */
function expectSignedIn(...outcomes) {
  return [
    'unauthenticated',
    ...ROLES.slice(1).map((_, index) => outcomes[index] ?? outcomes.at(-1)),
  ];
}
const EVERYONE = ROLES.map(() => 'ok');
const SIGNED_IN = expectSignedIn('ok');
const MEMBERS = expectSignedIn('not_member', 'not_member', 'not_member', 'ok');
const MEMBERS_PAST_AND_PRESENT = expectSignedIn(
  'not_member',
  'not_member',
  'ok',
);
const ADMINS = MEMBERS.with(-2, 'not_admin');
/** Only the admin is a connection of the subject. */
const expectConnection = (rejection, outcome = 'ok') =>
  expectSignedIn(rejection).with(-1, outcome);

const callWithInput =
  (getInput = _scenario => ({})) =>
  async (scenario, routeName) =>
    scenario.caller.callRoute(routeName, await getInput(scenario));

async function querySubject({ caller, subject }, routeName) {
  const output = await caller.callRoute(routeName, {
    userIds: [subject.userId],
  });
  return Object.values(output).flat().length > 0 ? 'ok' : 'hidden';
}

const submitAction = getAction =>
  callWithInput(({ caller, subject, conversation, conversationId }) => ({
    conversationId,
    events: [conversation.signAction(caller, getAction(subject))],
    sealedKeys: [],
  }));

/** The subject proposes it, and no admin has accepted it. */
async function proposeEntry({ subject, conversationId }) {
  const ref = { conversationId, entryId: randomUUID() };
  await subject.callRoute('createLibraryEntry', {
    ...ref,
    ciphertext: 'AAAA',
    objectKeys: [],
  });
  return ref;
}

async function readOutcome(request) {
  const response = await request;
  const body = await response.text();
  return response.ok ? 'ok' : JSON.parse(body).error.code;
}

async function offerTransfer({ subject }) {
  const input = generateTransferInput();
  await subject.callRoute('createTransfer', input);
  return input;
}

/** No other account has a role in the subject's transfer. */
const TRANSFER_ROW = [
  expectSignedIn('not_found'),
  callWithInput(offerTransfer),
];
const createTransferPartRow = (body?) => [
  expectSignedIn('not_found'),
  async scenario =>
    readOutcome(
      fetchTransferPart(
        server.url,
        scenario.caller,
        await offerTransfer(scenario),
        body,
      ),
    ),
];

/** These routes skip what the caller may not change, so `hasEffect` reads the outcome. Only the admin has one. */
const createJoinRow = hasEffect => [
  expectSignedIn('hidden').with(-1, 'ok'),
  async ({ admin, caller, conversationId }, routeName) => {
    const [requester] = await insertAccounts(server, 1);
    const code = await createRawGroupCode(admin, conversationId);
    await requester.callRoute('redeemGroupCode', code);
    const input = {
      ...code,
      ...(await listRequestIds(admin)),
      codeIds: [code.codeId],
    };
    const output = await caller.callRoute(routeName, input);
    return (await hasEffect({ admin, requester, input, output }))
      ? 'ok'
      : 'hidden';
  },
];
const GROUP_CODE_ROW = [
  expectSignedIn('ok', 'ok', 'ok', 'already_member'),
  callWithInput(({ admin, conversationId }) =>
    createRawGroupCode(admin, conversationId),
  ),
];

const ROUTE_ROWS = {
  getJoinPage: [EVERYONE, () => readOutcome(fetch(`${server.url}/join`))],
  createGroupCode: [
    ADMINS,
    callWithInput(({ conversationId }) =>
      generateGroupCodeInput(conversationId),
    ),
  ],
  queryGroupCodes: createJoinRow(({ output }) => output.codes[0]),
  revokeGroupCode: createJoinRow(
    async ({ admin, input }) =>
      (await admin.callRoute('queryGroupCodes', input)).codes[0].isRevoked,
  ),
  previewGroupCode: GROUP_CODE_ROW,
  redeemGroupCode: GROUP_CODE_ROW,
  listJoinRequests: createJoinRow(({ output }) => output.requests[0]),
  connectJoinRequesters: createJoinRow(
    async ({ requester }) =>
      (await requester.callRoute('listContacts')).contacts[0],
  ),
  declineJoinRequests: createJoinRow(
    async ({ admin }) => !(await listRequestIds(admin)).requestIds[0],
  ),
  withdrawJoinRequest: [
    SIGNED_IN,
    callWithInput(() => ({ requestId: randomUUID() })),
  ],
  dismissPlacement: [
    SIGNED_IN,
    callWithInput(() => ({ placementId: randomUUID() })),
  ],
  getTeam: [
    MEMBERS,
    callWithInput(({ conversationId }) => ({ conversationId })),
  ],
  setTeam: [
    ADMINS,
    callWithInput(({ conversationId }) => ({ conversationId, isTeam: true })),
  ],
  setTeamChoice: [
    MEMBERS,
    callWithInput(async ({ admin, conversationId }) => {
      await admin.callRoute('setTeam', { conversationId, isTeam: true });
      return { conversationId, isOptedIn: true };
    }),
  ],
  getHealth: [EVERYONE, () => readOutcome(fetch(`${server.url}/health`))],
  getSignalHealth: [
    EVERYONE,
    () => readOutcome(fetch(`${server.url}/health/signals`)),
  ],
  getMediaHealth: [
    EVERYONE,
    () => readOutcome(fetch(`${server.url}/health/media`)),
  ],
  getReadiness: [EVERYONE, () => readOutcome(fetch(`${server.url}/ready`))],
  getPolicy: [EVERYONE, callWithInput()],
  requestCode: [
    EVERYONE,
    callWithInput(() => ({ phone: generatePhone(), channel: 'sms' })),
  ],
  getCodeRequest: [
    ROLES.map(() => 'not_found'),
    callWithInput(() => ({ requestId: randomUUID() })),
  ],
  verifyCode: [
    ROLES.map(() => 'invalid_code'),
    callWithInput(({ subject }) => ({ phone: subject.phone, code: '000000' })),
  ],
  signOut: [SIGNED_IN, callWithInput()],
  submitSignedSignOut: [
    ROLES.map(() => 'invalid_signature'),
    callWithInput(({ caller, subject }) =>
      signSignOut(caller, subject.sessionToken),
    ),
  ],
  getAccount: [SIGNED_IN, callWithInput()],
  updateProfile: [
    SIGNED_IN,
    callWithInput(() => ({ fullName: 'A', profession: 'nurse' })),
  ],
  deleteAccount: [SIGNED_IN, callWithInput()],
  publishIdentity: [
    SIGNED_IN,
    callWithInput(({ caller }) => ({ ...caller, deviceName: 'Phone' })),
  ],
  publishPrekey: [SIGNED_IN, callWithInput(({ caller }) => caller.prekey)],
  issueWakeToken: [SIGNED_IN, callWithInput(() => ({}))],
  registerPushToken: [SIGNED_IN, callWithInput(() => ({ token: 'token' }))],
  setAvailability: [
    expectSignedIn(
      'not_connected',
      'recipient_unavailable',
      'not_connected',
      'not_connected',
      'ok',
    ),
    callWithInput(({ subject }) => ({
      status: 'busy',
      endsAt: Date.now() + HOUR_MS,
      coverUserId: subject.userId,
    })),
  ],
  clearAvailability: [SIGNED_IN, callWithInput()],
  createTransfer: [SIGNED_IN, callWithInput(generateTransferInput)],
  getTransferOffer: TRANSFER_ROW,
  getTransfer: TRANSFER_ROW,
  requestTransfer: TRANSFER_ROW,
  acceptTransfer: TRANSFER_ROW,
  reportTransferProgress: TRANSFER_ROW,
  commitTransfer: TRANSFER_ROW,
  abortTransfer: TRANSFER_ROW,
  uploadTransferPart: createTransferPartRow('part'),
  downloadTransferPart: createTransferPartRow(),
  getPaging: [SIGNED_IN, callWithInput()],
  setLanguage: [SIGNED_IN, callWithInput(() => ({ language: 'de' }))],
  setPaging: [SIGNED_IN, callWithInput(() => ({ isEnabled: false }))],
  sendTestAlert: [SIGNED_IN, callWithInput()],
  setConversationAlerts: [
    ADMINS,
    callWithInput(({ conversationId }) => ({
      conversationId,
      mutedUntil: 0,
      urgencyRestriction: { isRestricted: true, sequence: 1 },
    })),
  ],
  forecastPages: [
    MEMBERS,
    callWithInput(({ conversationId }) => ({ conversationId, userIds: [] })),
  ],
  queryPages: [
    MEMBERS,
    callWithInput(({ conversationId }) => ({ conversationId, sequence: 1 })),
  ],
  createInvite: [SIGNED_IN, callWithInput()],
  redeemInvite: [
    expectSignedIn('ok', 'invite_invalid', 'ok'),
    callWithInput(({ subject }) => subject.callRoute('createInvite')),
  ],
  listContacts: [SIGNED_IN, callWithInput()],
  // A blocked user gets a connection's responses, so that the block is not revealed.
  requestConnection: [
    expectSignedIn('not_found', 'ok'),
    callWithInput(({ subject }) => subject),
  ],
  blockUser: [
    expectSignedIn('not_found', 'ok'),
    callWithInput(({ subject }) => subject),
  ],
  queryProfiles: [expectSignedIn('hidden', 'ok'), querySubject],
  queryKeys: [expectSignedIn('hidden', 'ok'), querySubject],
  unblockUser: [SIGNED_IN, callWithInput(({ subject }) => subject)],
  acceptConnection: [
    expectConnection('not_found'),
    callWithInput(({ connectionId }) => ({ connectionId })),
  ],
  declineConnection: [
    expectConnection('not_found', 'invalid_state'),
    callWithInput(({ connectionId }) => ({ connectionId })),
  ],
  removeConnection: [
    expectConnection('not_found'),
    callWithInput(({ connectionId }) => ({ connectionId })),
  ],
  forecastConnection: [SIGNED_IN, callWithInput(({ subject }) => subject)],
  confirmConnection: [
    expectConnection('not_found'),
    callWithInput(({ connectionId, subject }) => ({
      ...subject,
      connectionId,
    })),
  ],
  searchDirectory: [
    expectSignedIn('hidden'),
    async ({ caller, subject }) => {
      const { profiles } = await caller.callRoute('searchDirectory', {
        query: subject.phone,
      });
      return profiles.length > 0 ? 'ok' : 'hidden';
    },
  ],
  createDirectConversation: [
    expectConnection('not_connected'),
    ({ caller, subject }) =>
      RawConversation.create('direct', caller, [subject]),
  ],
  createGroup: [
    expectConnection('not_connected'),
    ({ caller, subject }) => RawConversation.create('group', caller, [subject]),
  ],
  changeGroupMembers: [
    ADMINS,
    submitAction(({ userId }) => ({ type: 'promote_member', userId })),
  ],
  appendControlEvents: [ADMINS, submitAction(() => ({ type: 'close_group' }))],
  restoreControlEvents: [
    MEMBERS_PAST_AND_PRESENT,
    callWithInput(async ({ subjectSocket, conversationId }) => ({
      conversationId,
      events: (await readLog(subjectSocket, conversationId)).flatMap(
        event => event.control ?? [],
      ),
    })),
  ],
  searchCommunities: [SIGNED_IN, callWithInput(() => ({ query: '' }))],
  getListing: [
    SIGNED_IN,
    callWithInput(({ conversationId }) => ({ conversationId })),
  ],
  setListing: [
    ADMINS.with(-1, 'invalid_state'),
    callWithInput(({ conversationId }) => ({ ...RAW_LISTING, conversationId })),
  ],
  requestCommunityAdmission: [
    expectSignedIn('not_found'),
    callWithInput(({ conversationId }) => ({ conversationId })),
  ],
  createReport: [
    expectSignedIn('not_found', 'ok'),
    callWithInput(({ subject }) => ({
      subjectKind: 'profile',
      subjectId: subject.userId,
      reason: 'other',
    })),
  ],
  createLibraryEntry: [
    MEMBERS,
    ({ caller, conversationId }) =>
      proposeEntry({ subject: caller, conversationId }),
  ],
  acceptLibraryEntry: [ADMINS, callWithInput(proposeEntry)],
  deleteLibraryEntry: [ADMINS, callWithInput(proposeEntry)],
  queryLibraryEntries: [
    MEMBERS.with(-2, 'hidden'),
    async scenario => {
      const { conversationId, entryId } = await proposeEntry(scenario);
      const { entries } = await scenario.caller.callRoute(
        'queryLibraryEntries',
        { conversationId, entryIds: [entryId] },
      );
      return entries.length > 0 ? 'ok' : 'hidden';
    },
  ],
  uploadMedia: [
    MEMBERS,
    ({ caller, conversationId }) =>
      readOutcome(
        uploadMedia(
          server,
          caller,
          { conversationId, messageId: randomUUID() },
          'photo',
        ),
      ),
  ],
  getMediaStatus: [MEMBERS, callWithInput(({ objectKey }) => ({ objectKey }))],
  confirmMediaDownload: [
    MEMBERS,
    callWithInput(({ objectKey }) => ({ objectKey })),
  ],
  downloadMedia: [
    MEMBERS,
    ({ caller, objectKey }) =>
      readOutcome(downloadMedia(server, caller, objectKey)),
  ],
};

const sendOverSocket = sendFrames => async scenario => {
  const { caller } = scenario;
  const socket = await (caller.sessionToken
    ? connectSocket(server, caller)
    : RawSocket.open(server.url));
  sockets.push(socket);
  // An error that closes the socket has no `requestId`.
  return sendFrames(socket, scenario).catch(error =>
    Promise.reject(socket.getFrames('error')[0] ?? error),
  );
};

/** An accepted receipt has no response, so a receipt for an unknown conversation follows it. */
const sendReceipt = type =>
  sendOverSocket(async (socket, { conversationId }) => {
    const unknownId = randomUUID();
    socket.sendFrame({ type, conversationId, sequence: 1 });
    socket.sendFrame({ type, conversationId: unknownId, sequence: 1 });
    const { code, message } = await socket.waitForFrame('error');
    return message.includes(unknownId) ? 'ok' : code;
  });

const FRAME_ROWS = {
  hello: [
    SIGNED_IN,
    async ({ caller }) => sockets.push(await connectSocket(server, caller)),
  ],
  ping: [
    SIGNED_IN,
    sendOverSocket(async socket => {
      socket.sendFrame({ type: 'ping' });
      return (
        await socket.waitUntil(() => socket.getFrames('pong', 'error')[0])
      ).code;
    }),
  ],
  send: [
    MEMBERS,
    sendOverSocket((socket, { conversation }) =>
      socket.sendMessage(conversation.target),
    ),
  ],
  ack: [MEMBERS_PAST_AND_PRESENT, sendReceipt('ack')],
  read: [MEMBERS_PAST_AND_PRESENT, sendReceipt('read')],
  sync: [
    expectSignedIn('not_member', 'not_member', 'hidden', 'ok'),
    sendOverSocket(async (socket, { conversationId }) =>
      (await readLog(socket, conversationId)).some(
        event => event.type === 'message',
      )
        ? 'ok'
        : 'hidden',
    ),
  ],
};

/** The restore route takes every action type, and applies the same rules as the other control routes. */
const uploadAction = getFields => (scenario, type) =>
  submitAction(subject => ({ type, ...getFields(subject, scenario) }))(
    scenario,
    'restoreControlEvents',
  );
const describeNewMember = ({ identityPublicKey }) => ({
  userId: randomUUID(),
  identityPublicKey,
});

const CONTROL_ACTION_ROWS = {
  create_conversation: [
    expectSignedIn('invalid_control_event'),
    uploadAction(subject => ({
      kind: 'direct',
      members: [describeNewMember(subject)],
      titleCommitment: null,
    })),
  ],
  add_members: [
    ADMINS,
    uploadAction(subject => ({ members: [describeNewMember(subject)] })),
  ],
  remove_members: [
    ADMINS,
    uploadAction(({ userId }) => ({ userIds: [userId] })),
  ],
  approve_member: [
    ADMINS.with(-1, 'invalid_state'),
    uploadAction(describeNewMember),
  ],
  promote_member: [ADMINS, uploadAction(({ userId }) => ({ userId }))],
  demote_member: [
    ADMINS.with(-1, 'last_admin'),
    uploadAction((_, { admin }) => ({ userId: admin.userId })),
  ],
  rename_group: [
    ADMINS,
    uploadAction(() => ({
      titleCommitment: generateBase64(32),
      encryptedTitle: 'AAAA',
    })),
  ],
  close_group: [ADMINS, uploadAction(() => ({}))],
  leave_group: [MEMBERS, uploadAction(() => ({}))],
  rotate_key: [
    MEMBERS,
    uploadAction((_, { conversation }) => ({
      epoch: conversation.target.epoch + 1,
      commitment: generateBase64(32),
      encryptedTitle: null,
      omittedUserIds: [],
    })),
  ],
  suspend_membership: [
    expectSignedIn('invalid_signature'),
    uploadAction(({ userId }) => ({ userId, reason: 'revoked' })),
  ],
};

test('every served route, frame and control action has a row', () => {
  const listTypes = schema =>
    new Set(schema.options.map(option => option.shape.type.value));
  expect(
    new Set(servedRoutes.filter(route => !route.startsWith('HEAD'))),
  ).toEqual(
    new Set(
      Object.values(documentedRoutes).map(
        ({ method, path }) => `${method} ${path}`,
      ),
    ),
  );
  expect(new Set(Object.keys(ROUTE_ROWS))).toEqual(
    new Set(Object.keys(documentedRoutes)),
  );
  expect(new Set(Object.keys(FRAME_ROWS))).toEqual(
    listTypes(clientFrameSchema),
  );
  expect(new Set(Object.keys(CONTROL_ACTION_ROWS))).toEqual(
    listTypes(controlActionSchema),
  );
});

test.each(
  Object.entries({ ...ROUTE_ROWS, ...FRAME_ROWS, ...CONTROL_ACTION_ROWS }),
)('%s', async (name, [expectedOutcomes, sendRequest]) => {
  const outcomes = await Promise.all(
    ROLES.map(async role =>
      sendRequest(await createScenario(role), name).then(
        result => (typeof result === 'string' ? result : 'ok'),
        error => error.code ?? error,
      ),
    ),
  );
  const keyByRole = values =>
    Object.fromEntries(ROLES.map((role, index) => [role, values[index]]));
  expect(keyByRole(outcomes)).toEqual(keyByRole(expectedOutcomes));
});
