import {
  type MemberIdentity,
  ProtocolError,
  SECOND_MS,
} from '@wardline/protocol';
import { DEV_PIN_CODE } from '../../../dev/headless/headlessDevice';
import { createMemoryDisk } from '../../../dev/standIns/memoryDisk';
import { waitUntil } from '../../support/waitUntil';
import { SimulatedDevice } from '../environment/simulatedDevice';
import type { Random } from '../random';
import {
  type Actor,
  defineUserOperation,
  listActors,
  type Operation,
  runUserAction,
  type Simulation,
  trackTask,
} from './simulation';

/**
 * Real time after which the user requests another code, because a killed server can leave a delivery task unfinished.
 */
const CODE_TIMEOUT_MS = 5 * SECOND_MS;

async function verifyPhone(
  { cluster }: Simulation,
  { phone, process }: SimulatedDevice,
): Promise<void> {
  const { registration } = process.app.services;
  try {
    if (!cluster.codesByPhone.has(phone)) {
      await registration.requestCode({ phone, channel: 'sms' });
    }
    const code = await waitUntil(
      () => cluster.codesByPhone.get(phone),
      CODE_TIMEOUT_MS,
    );
    cluster.codesByPhone.delete(phone);
    await registration.verifyCode({ phone, code });
  } catch (error) {
    if (error instanceof ProtocolError && error.details.retryAfterMs) {
      cluster.advanceTime(error.details.retryAfterMs);
    }
    throw error;
  }
}

/** Completes each registration step until the app shows Chats, and retries after any failure or crash. */
async function completeRegistration(
  simulation: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  await device.startApp();
  while (!device.identity) {
    const { appStore, registration } = device.process.app.services;
    await runUserAction(simulation, device, () => {
      switch (appStore.getState().session.phase) {
        case 'signedOut':
          return verifyPhone(simulation, device);
        case 'deviceChoice':
          return registration.skipTransfer();
        case 'profileSetup':
          return registration.submitProfile({
            fullName: device.name,
            profession: 'doctor',
            isListed: true,
          });
        case 'pinSetup':
          return registration.completeRegistration(DEV_PIN_CODE);
        default:
          return undefined;
      }
    });
    await simulation.clock.waitForDelay(SECOND_MS);
  }
}

export function registerDevice(simulation: Simulation, phone: string): void {
  const deviceCount = simulation.devices.filter(
    device => device.phone === phone,
  ).length;
  const device = new SimulatedDevice(
    simulation,
    `user${phone.at(-1)}.device${deviceCount}`,
    phone,
  );
  simulation.devices.push(device);
  void trackTask(simulation, completeRegistration(simulation, device));
}

/** Keeps a copy of the disk from before the wipe, so that the model can check what the device had received. */
async function signOutDevice(
  simulation: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  const diskCopy = createMemoryDisk();
  device.disk
    .listEntries()
    .forEach(({ area, key, value }) => diskCopy.writeValue(area, key, value));
  await runUserAction(simulation, device, () =>
    device.process.app.services.sessionManager.signOut('signed_out'),
  );
  device.stopApp();
  device.disk = diskCopy;
}

/** The old device is wiped, is switched off, or keeps running until the server ends its session. */
export const reregisterUser: Operation = (
  simulation: Simulation,
  random: Random,
) => {
  const device = random.pickItem(listActors(simulation))?.device;
  if (!device) {
    return false;
  }
  device.isReplaced = true;
  random.pickItem([
    () => signOutDevice(simulation, device),
    () => device.stopApp(),
    () => {},
  ])!();
  registerDevice(simulation, device.phone);
  return true;
};

/** The requests that Contacts and the conversations show. */
export function listConfirmationRequests({
  session: { contacts, approvals },
}: Actor): MemberIdentity[] {
  return [
    ...contacts
      .listContacts()
      .flatMap(({ state, profile: { userId }, identityPublicKey }) =>
        state === 'unconfirmed' && identityPublicKey
          ? { userId, identityPublicKey }
          : [],
      ),
    ...approvals.listGroupOnlyRequests(),
  ];
}

export function confirmRequest(
  { history }: Simulation,
  { session }: Actor,
  request: MemberIdentity,
): Promise<void> {
  history.confirmations.push({
    authorId: session.userId,
    identityPublicKey: request.identityPublicKey,
  });
  return session.approvals.confirmColleague(request);
}

export const confirmColleague = defineUserOperation(
  listConfirmationRequests,
  (actor, request) => confirmRequest(actor.simulation, actor, request),
);

export async function connectByInvite(
  { history }: Simulation,
  invitee: Actor,
  inviter: Actor,
): Promise<void> {
  history.confirmations.push(
    {
      authorId: invitee.session.userId,
      identityPublicKey: inviter.session.identity.identityPublicKey,
    },
    {
      authorId: inviter.session.userId,
      identityPublicKey: invitee.session.identity.identityPublicKey,
    },
  );
  const invite = await inviter.device.process.raceWithExit(
    inviter.session.contacts.createInvite(),
  );
  if (invite) {
    await invitee.session.contacts.redeemInvite(invite.code);
  }
}

export const connectColleague = defineUserOperation(
  ({ session }, simulation) =>
    listActors(simulation).filter(
      other =>
        other.session !== session &&
        !session.contacts.getContact(other.session.userId),
    ),
  (invitee, inviter) => connectByInvite(invitee.simulation, invitee, inviter),
);
