import type { MemberIdentity } from '@wardline/protocol';
import { listOutboxItems } from '../features/choices';
import { FEATURES } from '../features/features';
import {
  type ChainModel,
  findMember,
  isAdmissionPending,
  isAdmissionUnverifiable,
  replayChain,
} from '../model/replayChain';
import type { LogRow } from '../model/serverLog';
import { listConfirmationRequests } from './accountOperations';
import {
  type Actor,
  listActors,
  listCurrentDevices,
  type Simulation,
} from './simulation';

export interface PendingWork {
  readonly description: string;
  readonly conversationId?: string;
}

function listPendingConnections(simulation: Simulation): PendingWork[] {
  const taskCount = simulation.pendingTasks.size;
  return [
    ...listCurrentDevices(simulation)
      .filter(device => !device.getSession()?.socket.isConnected())
      .map(
        device =>
          `${device.name} is not connected: phase=${device.getPhase()} status=${device.getSession()?.socket.getStatus()}`,
      ),
    ...(taskCount > 0
      ? [`user actions have not ended: count=${taskCount}`]
      : []),
  ].map(description => ({ description }));
}

function listPendingSends(actor: Actor): PendingWork[] {
  const { device, session } = actor;
  return [
    ...listConfirmationRequests(actor).map(({ userId }) => ({
      description: `${device.name} has not confirmed userId=${userId}`,
    })),
    ...listOutboxItems(actor)
      .filter(item => !item.failure || item.failure === 'no_response')
      .filter(item => !session.outbox.findPrerequisite(item))
      .map(({ conversationId, messageId, payload }) => ({
        conversationId,
        description: `${device.name} cannot send: kind=${payload.kind} messageId=${messageId} restriction=${session.composer.getSendRestriction(conversationId)}`,
      })),
  ];
}

function findPendingDownload(
  { session: { attachments, payloads, timelines } }: Actor,
  conversationId: string,
  messageIds: readonly string[],
): string | undefined {
  return messageIds.find(messageId => {
    const message = timelines.findMessage(conversationId, messageId);
    return (
      message &&
      payloads.listAttachments(message.content).some((_file, attachmentIndex) =>
        ['pending', 'failed'].includes(
          attachments.getDownloadStatus({
            conversationId,
            messageId,
            attachmentIndex,
          }),
        ),
      )
    );
  });
}

const findLastMessage = (chain: ChainModel, identity: MemberIdentity) =>
  chain.messages.findLast(message => findMember(message, identity));

/** Returns what the device has yet to do in the conversation, or null. */
function findPendingSync(
  actor: Actor,
  conversationId: string,
  chain: ChainModel,
  lastRow: LogRow | undefined,
): string | null {
  const { conversations, composer, identity } = actor.session;
  const { cursor, isReplaying } = conversations.logStates.get(conversationId);
  const restriction = composer.getSendRestriction(conversationId);
  const member = findMember(chain, identity);
  const expectedRow = member ? lastRow : findLastMessage(chain, identity)?.row;
  const isBehind = member
    ? cursor?.eventId !== lastRow!.eventId || isReplaying
    : (cursor?.sequence ?? 0) < (expectedRow?.sequence ?? 0);
  if (isBehind) {
    return `is behind: expected=${expectedRow!.sequence} actual=${cursor?.sequence} restriction=${restriction}`;
  }
  if (!member) {
    return restriction ? null : 'offers to send, and is no member';
  }
  if (chain.isClosed) {
    return null;
  }
  const isDirect = chain.kind === 'direct';
  const returningIds = chain.suspendedMembers
    .map(({ userId }) => userId)
    .filter(userId => !isDirect || actor.session.contacts.getContact(userId));
  if (returningIds.length > 0 && (isDirect || member.isAdmin)) {
    return `is not asked to approve a new device: kind=${chain.kind} userIds=${returningIds}`;
  }
  if (restriction && !(isDirect && chain.suspendedMembers.length > 0)) {
    return `is a member and cannot send: restriction=${restriction}`;
  }
  return (
    FEATURES.values()
      .map(feature => feature.findPendingWork?.(actor, conversationId))
      .find(Boolean) ?? null
  );
}

/** What separates the devices from a state in which every payload has arrived and every member can send. */
export async function listPendingWork(
  simulation: Simulation,
): Promise<PendingWork[]> {
  const { cluster, history } = simulation;
  const log = await cluster.database.readLog();
  const rowsById = Map.groupBy(log.branches.at(-1)!, row => row.conversationId);
  const fileRequestsById = Map.groupBy(
    history.requests.filter(request => request.files?.length !== 0),
    request => request.conversationId,
  );
  const actors = listActors(simulation);
  const pendingWork = [
    ...listPendingConnections(simulation),
    ...actors.flatMap(listPendingSends),
  ];
  for (const conversationId of new Set([
    ...rowsById.keys(),
    ...actors.flatMap(({ session }) =>
      session.conversations.conversationIds.get(),
    ),
  ])) {
    const rows = rowsById.get(conversationId) ?? [];
    const chain = replayChain(rows, history);
    const fileMessageIds = (fileRequestsById.get(conversationId) ?? []).flatMap(
      request => request.messageId ?? [],
    );
    for (const actor of actors) {
      const { identity } = actor.session;
      const member =
        findMember(chain, identity) ??
        findMember(findLastMessage(chain, identity) ?? chain, identity);
      if (
        member &&
        isAdmissionPending(
          log,
          member,
          actor.device.records.appliedControlBodies,
        ) &&
        (isAdmissionUnverifiable(log, member) ||
          !actor.session.contacts.getContact(
            member.admission.control.authorId!,
          ))
      ) {
        continue;
      }
      const messageId =
        pendingWork.length === 0 &&
        findPendingDownload(actor, conversationId, fileMessageIds);
      const description = messageId
        ? `has not downloaded an attachment: messageId=${messageId}`
        : findPendingSync(actor, conversationId, chain, rows.at(-1));
      if (description) {
        pendingWork.push({
          conversationId,
          description: `${actor.device.name} ${description}`,
        });
      }
    }
  }
  return pendingWork;
}
