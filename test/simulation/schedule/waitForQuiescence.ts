import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import type { Session } from '../../../src/bootstrap/session';
import { type ConversationModel, replayLog } from '../model/replayLog';
import { readLog } from '../model/serverLog';
import { confirmRequest, listConfirmationRequests } from './accountOperations';
import { listOutboxItems } from './messageOperations';
import {
  listActors,
  listCurrentDevices,
  runUserAction,
  type Simulation,
} from './simulation';

const STEP_DURATION_MS = SECOND_MS;
const STEP_COUNT_PER_CHECK = 5;
/** Both must pass: devices recover in virtual time, and servers in real time. */
const VIRTUAL_TIMEOUT_MS = 15 * MINUTE_MS;
const REAL_TIMEOUT_MS = 30 * SECOND_MS;

/** Performs only the actions that the app prompts for. Nothing here restarts, reconnects or syncs a device. */
function respondToPrompts(simulation: Simulation): void {
  for (const actor of listActors(simulation)) {
    const { device, session } = actor;
    for (const request of listConfirmationRequests(actor)) {
      void runUserAction(simulation, device, () =>
        confirmRequest(simulation, actor, request),
      );
    }
    listOutboxItems(actor)
      .filter(item => item.failure === 'no_response')
      .forEach(session.composer.retryMessage);
  }
}

function listPendingSends(simulation: Simulation): string[] {
  return [
    ...listCurrentDevices(simulation)
      .filter(device => !device.getSession()?.socket.isConnected())
      .map(device => `${device.name} is not connected`),
    ...listActors(simulation).flatMap(actor => [
      ...listConfirmationRequests(actor).map(
        ({ userId }) =>
          `${actor.device.name} has not confirmed userId=${userId}`,
      ),
      ...listOutboxItems(actor)
        .filter(item => !item.failure || item.failure === 'no_response')
        .map(
          ({ conversationId }) =>
            `${actor.device.name} has unsent messages: conversationId=${conversationId} restriction=${actor.session.composer.getSendRestriction(conversationId)}`,
        ),
    ]),
    ...(simulation.pendingTasks.size > 0
      ? [`user actions have not ended: count=${simulation.pendingTasks.size}`]
      : []),
  ];
}

/** Returns what the device has yet to do in the conversation, or null. */
function findPendingDelivery(
  session: Session,
  conversationId: string,
  {
    messages,
    memberKeys,
    suspendedUserIds,
    isClosed,
    lastSequence,
  }: ConversationModel,
  photosByMessageId: ReadonlyMap<string | null, readonly Uint8Array[]>,
): string | null {
  const { conversations, identity, attachments } = session;
  const isMember = memberKeys.has(identity.identityPublicKey);
  const expectedMessages = messages.filter(message =>
    message.memberKeys.has(identity.identityPublicKey),
  );
  const expectedSequence = isMember
    ? lastSequence
    : (expectedMessages.at(-1)?.sequence ?? 0);
  const sequence = conversations.getCursorSequence(conversationId);
  const { kind, fault } = conversations.getConversation(conversationId);
  if (sequence < expectedSequence) {
    return `is behind: expected=${expectedSequence} actual=${sequence} fault=${fault}`;
  }
  if (
    suspendedUserIds.size > 0 &&
    isMember &&
    !isClosed &&
    conversations.canManageConversation(conversationId, identity.userId)
  ) {
    return `is not asked to approve a new device: kind=${kind} userIds=${[...suspendedUserIds]}`;
  }
  const incompleteMessage = expectedMessages.find(({ messageId }) =>
    photosByMessageId.get(messageId)?.some((_photo, attachmentIndex) =>
      ['pending', 'failed'].includes(
        attachments.getDownloadStatus({
          conversationId,
          messageId,
          attachmentIndex,
        }),
      ),
    ),
  );
  return incompleteMessage
    ? `has not downloaded a photo: messageId=${incompleteMessage.messageId}`
    : null;
}

async function listPendingDeliveries(
  simulation: Simulation,
): Promise<string[]> {
  const { cluster, history } = simulation;
  const conversations = replayLog(await readLog(cluster.database), history);
  const photosByMessageId = new Map(
    history.messages.map(message => [message.messageId, message.photos]),
  );
  return listActors(simulation).flatMap(({ device, session }) =>
    [...conversations].flatMap(([conversationId, model]) => {
      const description = findPendingDelivery(
        session,
        conversationId,
        model,
        photosByMessageId,
      );
      return description
        ? `${device.name} ${description} conversationId=${conversationId}`
        : [];
    }),
  );
}

/** Ends every fault and lets the devices recover. Resolves to the work that remains at the timeout, or to nothing. */
export async function waitForQuiescence(
  simulation: Simulation,
): Promise<string[]> {
  const { clock, signal, devices, activeFaults, pendingTasks } = simulation;
  for (const device of devices) {
    device.writeCountBeforeCrash = Infinity;
  }
  activeFaults.forEach(endFault => endFault());
  devices.forEach(device => device.network.closeCorruptedSockets());

  const virtualDeadlineMs = clock.getElapsedMs() + VIRTUAL_TIMEOUT_MS;
  const realDeadlineMs = performance.now() + REAL_TIMEOUT_MS;
  for (;;) {
    for (let step = 0; step < STEP_COUNT_PER_CHECK; step++) {
      signal.throwIfAborted();
      await sleep(2);
      await clock.advanceTime(STEP_DURATION_MS);
    }
    let pendingWork = listPendingSends(simulation);
    if (pendingWork.length === 0) {
      pendingWork = await listPendingDeliveries(simulation);
    }
    const hasTimedOut =
      clock.getElapsedMs() > virtualDeadlineMs &&
      performance.now() > realDeadlineMs;
    if (pendingWork.length === 0 || hasTimedOut) {
      return [...new Set(pendingWork)];
    }
    if (pendingTasks.size === 0) {
      respondToPrompts(simulation);
    }
  }
}
