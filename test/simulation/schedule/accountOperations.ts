import {
  hasErrorCode,
  type MemberIdentity,
  ProtocolError,
  SECOND_MS,
} from '@wardline/protocol';
import { DEV_PIN_CODE } from '../../../dev/headless/headlessDevice';
import { waitUntil } from '../../support/waitUntil';
import { recordFault } from '../environment/environment';
import { SimulatedDevice } from '../environment/simulatedDevice';
import { waitForServers } from './serverOperations';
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
const deviceCounts = new Map<string, number>();

export async function verifyPhone(
  { clock, cluster }: Simulation,
  { phone, process }: SimulatedDevice,
): Promise<void> {
  const { registration } = process.app.services;
  try {
    if (!cluster.codesByPhone.has(phone)) {
      await registration.requestCode({ phone, channel: 'sms' });
    }
    const code = await clock
      .trackWork(
        waitUntil(() => cluster.codesByPhone.get(phone), CODE_TIMEOUT_MS),
      )
      .catch(() => null);
    cluster.codesByPhone.delete(phone);
    if (code) {
      await registration.verifyCode({ phone, code });
    }
  } catch (error) {
    if (error instanceof ProtocolError && error.details.retryAfterMs) {
      await clock.waitForDelay(error.details.retryAfterMs);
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
  let error: unknown;
  while (!device.identity) {
    const { registration, sessionManager } = device.process.app.services;
    error = await runUserAction({ simulation, device }, () => {
      // A restore has lost the session, so the user taps "Start again".
      if (device.isSessionLost && hasErrorCode(error, 'unauthenticated')) {
        return sessionManager.signOut('signed_out');
      }
      switch (device.getPhase()) {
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
        case 'startFailed':
          return sessionManager.restoreSession();
        default:
          return undefined;
      }
    });
    await simulation.clock.waitForDelay(SECOND_MS);
  }
}

export function addDevice(
  simulation: Simulation,
  phone: string,
): SimulatedDevice {
  const deviceCount = deviceCounts.get(phone) ?? 0;
  deviceCounts.set(phone, deviceCount + 1);
  const device = new SimulatedDevice(
    simulation,
    `user${phone.at(-1)}.device${deviceCount}`,
    phone,
  );
  simulation.devices.push(device);
  return device;
}

export function registerDevice(simulation: Simulation, phone: string): void {
  void trackTask(
    simulation,
    completeRegistration(simulation, addDevice(simulation, phone)),
  );
}

export const listSettledActors = (simulation: Simulation) =>
  listActors(simulation).filter(({ device }) => !device.isTransferring);

export function replaceDevice({ simulation, device }: Actor): void {
  device.isReplaced = true;
  registerDevice(simulation, device.phone);
}

/** The old device is wiped, is switched off, or keeps running until the server ends its session. */
export const reregisterUser: Operation = (simulation, random) => {
  const actor = random.pickItem(listSettledActors(simulation));
  if (!actor) {
    return false;
  }
  const { device } = actor;
  const { sessionManager } = device.process.app.services;
  random.pickItem([
    () => runUserAction(actor, () => sessionManager.signOut('signed_out')),
    () => device.stopApp(),
    () => {},
  ])!();
  replaceDevice(actor);
  return true;
};

function registerAfterDeletion(
  simulation: Simulation,
  device: SimulatedDevice,
): void {
  simulation.history.deletedUserIds.add(device.identity!.userId);
  recordFault(simulation, device.name, 'account_deletions');
  registerDevice(simulation, device.phone);
}

/** Repeats the request until the device is wiped. A new device's request can be refused. */
async function deleteOwnAccount({ simulation, device }: Actor): Promise<void> {
  while (!device.diskBeforeWipe) {
    const error = await runUserAction(
      { simulation, device },
      () =>
        device.getSession() &&
        device.process.app.services.sessionManager.deleteAccount(),
    );
    if (error instanceof ProtocolError && error.code !== 'unavailable') {
      device.isReplaced = false;
      return;
    }
    await simulation.clock.waitForDelay(SECOND_MS);
  }
  registerAfterDeletion(simulation, device);
}

/** The user or the operator deletes an account. Its number then registers a new one. */
export const deleteAccount: Operation = async (simulation, random) => {
  const actor = random.pickItem(
    listSettledActors(simulation).filter(({ session }) =>
      session.socket.isConnected(),
    ),
  );
  if (!actor) {
    return false;
  }
  const { device } = actor;
  device.isReplaced = true;
  if (random.getBoolean()) {
    void trackTask(simulation, deleteOwnAccount(actor));
  } else {
    await waitForServers(simulation);
    await simulation.cluster.runOperatorCommand('delete', device.phone);
    registerAfterDeletion(simulation, device);
  }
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
  { simulation, session }: Actor,
  request: MemberIdentity,
): Promise<void> {
  simulation.history.confirmations.push({
    authorId: session.userId,
    identityPublicKey: request.identityPublicKey,
  });
  return session.approvals.confirmColleague(request);
}

export const confirmColleague = defineUserOperation(
  listConfirmationRequests,
  confirmRequest,
);

export async function connectByInvite(
  invitee: Actor,
  inviter: Actor,
): Promise<void> {
  invitee.simulation.history.confirmations.push(
    {
      authorId: invitee.session.userId,
      identityPublicKey: inviter.session.identity.identityPublicKey,
    },
    {
      authorId: inviter.session.userId,
      identityPublicKey: invitee.session.identity.identityPublicKey,
    },
  );
  let code: string | undefined;
  await runUserAction(inviter, async () => {
    ({ code } = await inviter.session.contacts.createInvite());
  });
  if (code) {
    await invitee.session.contacts.redeemInvite(code);
  }
}

export const connectColleague = defineUserOperation(
  ({ simulation, session }) =>
    listActors(simulation).filter(
      other =>
        other.session !== session &&
        !session.contacts.getContact(other.session.userId),
    ),
  connectByInvite,
);
