import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import { listOutboxItems } from '../features/choices';
import { FEATURES } from '../features/features';
import {
  confirmRequest,
  connectByInvite,
  listConfirmationRequests,
  replaceDevice,
} from './accountOperations';
import { listPendingWork, type PendingWork } from './listPendingWork';
import {
  type Actor,
  listActors,
  listCurrentDevices,
  runUserAction,
  type Simulation,
} from './simulation';

/** Below half of the request timeout, so that no step makes a request time out. */
const STEP_DURATION_MS = 3 * SECOND_MS;
const STEP_COUNT_PER_CHECK = 5;
/** Both must pass: devices recover in virtual time, which must cover an hourly rate limit, and servers in real time. */
const VIRTUAL_TIMEOUT_MS = 75 * MINUTE_MS;
const REAL_TIMEOUT_MS = 20 * SECOND_MS;

/** A restore can lose a connection and keep its conversation. Messages to that colleague's new device then need an invite. */
function reconnectLostColleagues(actor: Actor): void {
  const { composer, contacts, conversations, outbox } = actor.session;
  const peerIds = outbox
    .listConversationIds()
    .filter(id => composer.getSendRestriction(id) === 'recipient_unconfirmed')
    .map(id => conversations.getConversation(id).peerId);
  for (const peer of listActors(actor.simulation)) {
    if (
      peerIds.includes(peer.session.userId) &&
      !contacts.getContact(peer.session.userId)
    ) {
      void runUserAction(actor, () => connectByInvite(actor, peer));
    }
  }
}

/** Performs only the actions that the app prompts for. Nothing here restarts, reconnects or syncs a device. */
function respondToPrompts(simulation: Simulation): void {
  listCurrentDevices(simulation)
    .filter(device => device.getPhase() === 'startFailed')
    .forEach(device =>
      runUserAction(
        { simulation, device },
        device.process.app.services.sessionManager.restoreSession,
      ),
    );
  for (const actor of listActors(simulation)) {
    const { device, session } = actor;
    if (
      device.isSessionLost &&
      (session.socket.getStatus() === 'unauthenticated' ||
        device.getPhase() === 'replaced')
    ) {
      device.stopApp();
      replaceDevice(actor);
      continue;
    }
    for (const request of listConfirmationRequests(actor)) {
      void runUserAction(actor, () => confirmRequest(actor, request));
    }
    listOutboxItems(actor)
      .filter(item => item.failure === 'no_response')
      .forEach(session.composer.retryMessage);
    reconnectLostColleagues(actor);
    FEATURES.forEach(feature => feature.respondToPrompts?.(actor));
  }
}

function endFaults({ devices, activeFaults }: Simulation): void {
  for (const device of devices) {
    device.writeCountBeforeCrash = Infinity;
  }
  activeFaults.forEach(endFault => endFault());
  devices.forEach(device => device.network.closeCorruptedSockets());
}

/** Ends every fault and lets the devices recover. Resolves to the work that remains at the timeout, or to nothing. */
export async function waitForQuiescence(
  simulation: Simulation,
): Promise<PendingWork[]> {
  const { clock, signal, trace } = simulation;
  endFaults(simulation);
  const virtualDeadlineMs = clock.getElapsedMs() + VIRTUAL_TIMEOUT_MS;
  const realDeadlineMs = performance.now() + REAL_TIMEOUT_MS;
  for (;;) {
    const isOverdue = clock.getElapsedMs() > virtualDeadlineMs;
    for (let step = 0; step < STEP_COUNT_PER_CHECK; step++) {
      signal.throwIfAborted();
      await sleep(isOverdue ? 100 : 2);
      await clock.advanceTime(STEP_DURATION_MS);
    }
    const pendingWork = await listPendingWork(simulation);
    trace.recordEvent('schedule', 'pending_work', pendingWork.slice(0, 3));
    if (
      pendingWork.length === 0 ||
      (isOverdue && performance.now() > realDeadlineMs)
    ) {
      return pendingWork;
    }
    if (simulation.pendingTasks.size === 0) {
      respondToPrompts(simulation);
    }
  }
}
