import type { ComposedMessage } from './history';
import type { DeviceObservation, Observation } from './observation';
import { replayLog } from './replayLog';

export const VIOLATION_KINDS = [
  'lost',
  'duplicate',
  'reordered',
  'undecryptable',
  'leaked',
  'missed_alert',
] as const;
export type ViolationKind = (typeof VIOLATION_KINDS)[number];

export interface Violation {
  readonly kind: ViolationKind;
  readonly messageId: string;
  readonly description: string;
}

/** Indexes an observation and collects its violations. */
export function createChecker({
  history,
  log,
  devices,
  holdersByKey,
}: Observation) {
  const conversations = replayLog(log, history);
  const loggedMessages = [...conversations.values()].flatMap(
    conversation => conversation.messages,
  );
  const indexById = <Message extends { messageId: string | null }>(
    messages: readonly Message[],
  ) =>
    new Map(messages.toReversed().map(message => [message.messageId, message]));
  const displayedByDevice = new Map(
    devices.map(device => [
      device,
      indexById([...device.timelines.values()].flat()),
    ]),
  );
  const composedByText = new Map(
    history.messages.map(message => [message.text, message]),
  );
  // A call that did not return gave no id, so its message is recognised by its text.
  const composedById = indexById(history.messages);
  for (const { messageId, text } of displayedByDevice
    .values()
    .flatMap(messages => messages.values())) {
    if (!composedById.has(messageId) && composedByText.has(text!)) {
      composedById.set(messageId, composedByText.get(text!)!);
    }
  }
  const violations: Violation[] = [];
  return {
    history,
    devices,
    holdersByKey,
    conversations,
    loggedMessages,
    loggedById: indexById(loggedMessages),
    composedById,
    violations,
    getSender: ({ senderName }: ComposedMessage) =>
      devices.find(device => device.name === senderName)!,
    findDisplayed: (device: DeviceObservation, messageId: string) =>
      displayedByDevice.get(device)!.get(messageId),
    addViolation(kind: ViolationKind, messageId: string, reason: string): void {
      const composed = composedById.get(messageId);
      const description = `${reason}: text="${composed?.text}" sender=${composed?.senderName} conversationId=${composed?.conversationId}`;
      violations.push({ kind, messageId, description });
    },
  };
}

export type Checker = ReturnType<typeof createChecker>;
