import { createCounters } from '../counters';
import type { PayloadRequest } from './history';
import type { DeviceObservation, Observation } from './observation';
import { type LoggedMessage, replayLog } from './replayLog';
import { replayState } from './replayState';

/** Maps each kind of violation to the name of its count. */
export const COUNT_NAMES = {
  lost: 'lost_message_count',
  duplicate: 'duplicate_message_count',
  reordered: 'reordered_message_count',
  undecryptable: 'undecryptable_message_count',
  leaked: 'leaked_message_count',
  missed_alert: 'missed_alert_count',
  diverged: 'diverged_state_count',
  stuck: 'stuck_conversation_count',
};
export type ViolationKind = keyof typeof COUNT_NAMES;

export interface Violation {
  readonly kind: ViolationKind;
  /** A message, value or conversation. It counts once for each kind, however many devices it affects. */
  readonly subjectId: string;
  readonly description: string;
}

/** Indexes an observation and collects its violations. */
export function createChecker(observation: Observation) {
  const { history, devices } = observation;
  const conversations = replayLog(observation);
  const loggedMessages = [...conversations.values()].flatMap(
    conversation => conversation.messages,
  );
  const commitsById = Map.groupBy(loggedMessages, ({ messageId }) => messageId);
  const referencesById = Map.groupBy(
    loggedMessages.flatMap(message =>
      (message.plaintext?.referencedIds ?? []).map(id => ({ id, message })),
    ),
    ({ id }) => id,
  );
  const displayedByDevice = new Map(
    devices.map(device => [
      device,
      new Map(
        device.conversations
          .values()
          .flatMap(({ timelines }) => timelines)
          .flatMap(({ messages }) => messages)
          .map(message => [message.messageId, message]),
      ),
    ]),
  );
  const requestsById = new Map(
    history.requests.map(request => [request.messageId, request]),
  );
  /** The messages whose payload names `id`. */
  const listReferences = (id: string) =>
    (referencesById.get(id) ?? []).map(({ message }) => message);
  const violations: Violation[] = [];
  /** What was compared, and each difference that a rule of the design explains. */
  const outcomes = createCounters();

  return {
    ...observation,
    conversations,
    states: new Map(
      conversations
        .entries()
        .map(([id, model]) => [id, replayState(model, devices)]),
    ),
    loggedMessages,
    requestsById,
    violations,
    outcomes,
    /** A message has several commits when a restore has lost the earlier ones. */
    listCommits: (messageId: string) => commitsById.get(messageId) ?? [],
    listReferences,
    /** The messages that may have changed a message. A shared card also follows its case. */
    listChanges(messageId: string) {
      const payload = commitsById.get(messageId)?.[0]?.plaintext?.payload;
      const caseId = payload?.kind === 'case' && payload.sharedCase?.caseId;
      return [messageId, ...(caseId ? [caseId] : [])].flatMap(listReferences);
    },
    /** A sender that was absent until retention deleted its message learns of the commit late, and shows it late. */
    isAppliedLate: (
      device: DeviceObservation,
      { senderId, eventId }: LoggedMessage,
    ) =>
      senderId === device.userId &&
      observation.log.undeliveredEventIds.has(eventId),
    getRequester: ({ senderName }: PayloadRequest) =>
      devices.find(device => device.name === senderName)!,
    findDisplayed: (device: DeviceObservation, messageId: string) =>
      displayedByDevice.get(device)!.get(messageId),

    addViolation(kind: ViolationKind, messageId: string, reason: string): void {
      const request = requestsById.get(messageId);
      const commit = commitsById.get(messageId)?.at(-1);
      const payloadKind = request?.kind ?? commit?.plaintext?.payload.kind;
      violations.push({
        kind,
        subjectId: messageId,
        description: `${reason}: kind=${payloadKind} messageId=${messageId} sender=${request?.senderName ?? commit?.senderId} conversationId=${(request ?? commit)?.conversationId}`,
      });
    },
  };
}

export type Checker = ReturnType<typeof createChecker>;
