import { randomUUID } from 'node:crypto';
import { decodeUtf8, encodeUtf8 } from '@wardline/protocol';
import { createGroup } from '../../../dev/headless/scenarios';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { generatePhone } from '../../support/apiAccount';
import { createFrameInterceptor } from '../../support/frameInterceptor';
import { setUpTestDevices } from '../../support/testDevices';

export const GROUP_TITLE = 'Mrs Okonkwo, bed 12';

export function setUpGroupTests(serverOptions?) {
  const { getServer, createDevice } = setUpTestDevices(serverOptions);

  /** The `phone` of an existing account registers it again. */
  async function createMember(fullName, phone = generatePhone()) {
    const interceptor = createFrameInterceptor();
    const device = await createDevice(fullName, {
      phone,
      overridePlatform: interceptor.overridePlatform,
    });
    return Object.assign(device, { phone, interceptor });
  }

  /** Alice is the admin, and the only connection of Bob and of Carol. */
  async function createThreeMemberGroup() {
    const members = await Promise.all(
      ['Alice', 'Bob', 'Carol'].map(name => createMember(name)),
    );
    const [alice, bob, carol] = members;
    const conversationId = await createGroup(alice, GROUP_TITLE, [bob, carol]);
    return { alice, bob, carol, members, conversationId };
  }

  return { getServer, createMember, createThreeMemberGroup };
}

export function getChain(device, conversationId) {
  return device.session.conversations.chains.get(conversationId);
}

export function getTitle(device, conversationId) {
  return device.session.conversations.getConversation(conversationId).title
    ?.text;
}

export function listRoles(device, conversationId) {
  return getChain(device, conversationId).members.map(member => [
    member.userId,
    member.role,
  ]);
}

export function listNotices(device, conversationId) {
  return device.session.timelineReader
    .listItems(getMainTimeline(conversationId), 0)
    .flatMap(({ entry }) => entry.notice ?? []);
}

export function listChatIds(device) {
  return device.session.chatList.listChatIds({ isArchived: false });
}

export function waitForEpoch(device, conversationId, epoch) {
  return device.waitUntil(
    ({ epochKeys }) => epochKeys.get(conversationId)?.epoch >= epoch,
  );
}

/** Resolves once the new connection has synced every conversation. */
export function reconnectDevice(device) {
  return new Promise(resolve => {
    device.setOnline(false);
    device.session.logSync.onCompleteSync(resolve);
    device.setOnline(true);
  });
}

export function findMessageEvent(device, messageId) {
  return device.interceptor.serverFrames.find(
    frame => frame.type === 'message' && frame.messageId === messageId,
  );
}

/** Delivers `event` as the next one of the log, as a malicious server could. */
export async function injectEvent(device, conversationId, event) {
  device.interceptor.injectServerFrame({
    ...event,
    conversationId,
    sequence:
      device.session.conversations.getCursorSequence(conversationId) + 1,
    eventId: randomUUID(),
    sentAt: Date.now(),
  });
  await device.session.logSync.waitUntilSynced(conversationId);
}

/** `mutateBody` changes each JSON response of `path` in place. */
export function alterResponses(device, path, mutateBody) {
  device.interceptor.mapResponse = (request, response) => {
    if (!request.url.endsWith(path)) {
      return response;
    }
    const body = JSON.parse(decodeUtf8(response.body));
    mutateBody(body);
    return { ...response, body: encodeUtf8(JSON.stringify(body)) };
  };
}

export function dropPushedControlEvents(device) {
  device.interceptor.mapServerFrame = frame =>
    frame.type === 'member_changed' || frame.type === 'group_key'
      ? null
      : frame;
}

export function waitForRequest(admin, replacement) {
  const { identityPublicKey } = replacement.session.identity;
  return admin.waitUntil(({ approvals }) =>
    approvals
      .listRequests()
      .find(request => request.identityPublicKey === identityPublicKey),
  );
}

export function waitForNewKey(device, replacement) {
  const { userId, identityPublicKey } = replacement.session.identity;
  return device.waitUntil(
    ({ contacts }) =>
      contacts.getContact(userId)?.identityPublicKey === identityPublicKey,
  );
}
