import type { RouteRequest } from '@wardline/protocol';
import {
  DEV_PIN_CODE,
  HeadlessDevice,
  type HeadlessDeviceOptions,
} from './headlessDevice';

export interface RegistrationServer {
  readonly url: string;
  waitForCode(phone: string): Promise<string>;
}

export type RegistrationOptions = Partial<
  RouteRequest<'updateProfile'> & HeadlessDeviceOptions
> & {
  readonly phone: string;
  readonly fullName: string;
};

/** Goes through every registration step and waits for the socket. */
export async function registerDevice(
  server: RegistrationServer,
  options: RegistrationOptions,
): Promise<HeadlessDevice> {
  const {
    phone,
    serverUrl = server.url,
    disk,
    overridePlatform,
    ...profile
  } = options;
  const device = new HeadlessDevice({ serverUrl, disk, overridePlatform });
  const { registration, startServices } = device.services;
  await startServices();
  await registration.requestCode({ phone, channel: 'sms' });
  await registration.verifyCode({
    phone,
    code: await server.waitForCode(phone),
  });
  await registration.submitProfile({
    profession: 'doctor',
    isListed: true,
    ...profile,
  });
  await registration.completeRegistration(DEV_PIN_CODE);
  await device.waitUntil(({ socket }) => socket.isConnected());
  return device;
}

/** Connects two people by invite, and resolves to their direct conversation once both devices have its key. */
export async function connectDevices(
  inviter: HeadlessDevice,
  invitee: HeadlessDevice,
): Promise<string> {
  const { code } = await inviter.session.contacts.createInvite();
  await invitee.session.contacts.redeemInvite(code);
  const conversationId =
    await invitee.session.directConversations.openDirectConversation(
      inviter.userId,
    );
  await waitForEpochKey(conversationId, [inviter, invitee]);
  return conversationId;
}

/** Connects `admin` with each member where needed, and resolves to the group once every device has its key. */
export async function createGroup(
  admin: HeadlessDevice,
  title: string,
  members: readonly HeadlessDevice[],
): Promise<string> {
  const { groups, contacts } = admin.session;
  for (const member of members.filter(
    ({ userId }) => contacts.getContact(userId)?.state !== 'accepted',
  )) {
    await connectDevices(member, admin);
  }
  const conversationId = groups.createGroupId();
  await groups.createGroup(
    conversationId,
    title,
    members.map(member => member.userId),
  );
  await waitForEpochKey(conversationId, members);
  return conversationId;
}

/** Each of `devices` sends its outbox and applies what the server has at that time. */
export async function syncEachDevice(
  conversationId: string,
  devices: readonly HeadlessDevice[],
): Promise<void> {
  await Promise.all(
    devices.map(device => device.syncConversation(conversationId)),
  );
}

/** Resolves when each of `devices` has applied everything that any of them had queued. */
export async function syncDevices(
  conversationId: string,
  devices: readonly HeadlessDevice[],
): Promise<void> {
  await syncEachDevice(conversationId, devices);
  await syncEachDevice(conversationId, devices);
}

export async function waitForEpochKey(
  conversationId: string,
  devices: readonly HeadlessDevice[],
): Promise<void> {
  await Promise.all(
    devices.map(device =>
      device.waitUntil(({ epochKeys }) => epochKeys.get(conversationId)),
    ),
  );
}
