import { randomBytes, randomUUID } from 'node:crypto';
import { createNodeCryptoProvider } from '../../../dev/standIns/createNodeCryptoProvider';
import { deriveIdentity } from '../../../src/services/infrastructure/e2ee/identity';
import { encryptMessage } from '../../../src/services/infrastructure/e2ee/messageCipher';
import {
  createHistory,
  createLabel,
  findLabel,
  listReferencedIds,
} from './history';
import { createDeviceRecords } from './observation';

export const CONVERSATION_ID = randomUUID();
const NAMES = ['alice', 'bob', 'carol'];
/** Each row has its own `sentAt`, before time 0. */
const MAX_ROW_COUNT = 100;
const FILE = Uint8Array.of(1, 2, 3);
const crypto = createNodeCryptoProvider();

const getIdentity = name => ({
  userId: name,
  identityPublicKey: `${name} key`,
});

function createDevice(name) {
  const timeline = { timelineId: CONVERSATION_ID, messages: [], gapIndex: -1 };
  const conversation = {
    timelines: [timeline],
    states: [],
    droppedActionTargetIds: [],
  };
  return {
    ...getIdentity(name),
    ...createDeviceRecords(),
    name,
    isReplaced: false,
    isReadOnly: false,
    appliedMessageIds: new Set(),
    outboxMessageIds: new Set(),
    conversations: new Map([[CONVERSATION_ID, conversation]]),
    timeline,
    messages: timeline.messages,
    states: conversation.states,

    showMessage({ messageId, senderName, label }, fields = {}) {
      this.appliedMessageIds.add(messageId);
      this.seenMessageIds.add(messageId);
      this.messages.push({
        messageId,
        senderId: senderName,
        index: this.messages.length,
        form: 'content',
        isCopy: false,
        text: label,
        files: [FILE],
        isUnsent: false,
        failure: null,
        recipientStates: {},
        ...fields,
      });
    },

    missLastMessage() {
      this.appliedMessageIds.delete(this.messages.pop().messageId);
    },
  };
}

/** The model's input for its own tests. Alice sends two messages to Bob and Carol, removes Carol, and sends a third. */
export function createObservation() {
  const history = createHistory();
  const devices = NAMES.map(createDevice);
  const [alice, bob, carol] = devices;
  const [firstKey, secondKey] = [1, 2].map(() =>
    randomBytes(32).toString('base64'),
  );
  const log = { branches: [[]], undeliveredEventIds: new Set() };
  const getRows = () => log.branches.at(-1);

  const appendRow = fields =>
    getRows().push({
      ...fields,
      conversationId: CONVERSATION_ID,
      sequence: getRows().length + 1,
      eventId: randomUUID(),
      sentAt: new Date(getRows().length - MAX_ROW_COUNT),
    });

  function commitControlEvent(action) {
    const index = getRows().filter(row => row.control).length;
    const control = { authorId: 'alice', index, action };
    appendRow({ control, body: JSON.stringify(control) });
  }

  function requestPayload(
    payload = { kind: 'text', text: createLabel() },
    senderName = 'alice',
  ) {
    const json = JSON.stringify(payload);
    history.requests.push({
      json,
      senderName,
      kind: payload.kind,
      conversationId: CONVERSATION_ID,
      knownChainLength: 1,
      hadAppliedEvent: body => JSON.parse(body).index === 0,
      branchIndex: 0,
      label: findLabel(json),
      files: [FILE],
      outcome: 'accepted',
      messageId: randomUUID(),
      referencedIds: listReferencedIds(json),
    });
    return history.requests.at(-1);
  }

  function commitRequest(request, key = secondKey) {
    const header = {
      conversationId: CONVERSATION_ID,
      epoch: getRows().filter(row => row.control).length,
      messageId: request.messageId,
      senderId: request.senderName,
      quotedMessageId: null,
    };
    const ciphertext = encryptMessage(
      crypto,
      deriveIdentity(crypto, header.senderId, randomBytes(32)),
      { epoch: header.epoch, key, rotationHash: '', expiresAt: 0 },
      header,
      { counter: history.requests.indexOf(request), payloadJson: request.json },
    );
    appendRow({
      ...header,
      control: null,
      ciphertext: Buffer.from(ciphertext, 'base64'),
    });
    return request;
  }

  function deliverText(recipients, key) {
    const request = commitRequest(requestPayload(), key);
    recipients.forEach(device => device.showMessage(request));
  }

  history.additions.push(
    ...NAMES.map(userId => ({
      conversationId: CONVERSATION_ID,
      authorId: 'alice',
      userId,
    })),
  );
  commitControlEvent({
    type: 'create_conversation',
    kind: 'group',
    members: NAMES.map(getIdentity),
  });
  deliverText(devices, firstKey);
  deliverText(devices, firstKey);
  history.removals.push({
    conversationId: CONVERSATION_ID,
    userId: 'carol',
    knownChainLength: 1,
    hadAppliedEvent: body => JSON.parse(body).index === 0,
    branchIndex: 0,
  });
  commitControlEvent({ type: 'remove_members', userIds: ['carol'] });
  deliverText([alice, bob], secondKey);

  return {
    history,
    log,
    devices,
    keys: {
      keysByEpoch: new Map(),
      holdersByKey: new Map([
        [firstKey, new Set(NAMES)],
        [secondKey, new Set(['alice', 'bob'])],
      ]),
    },
    serverTimeMs: 0,
    alice,
    bob,
    carol,
    firstKey,
    secondKey,
    getRows,
    requestPayload,
    commitRequest,
    /** Loses the last `rowCount` events. */
    restoreBackup: rowCount => log.branches.push(getRows().slice(0, -rowCount)),
  };
}
