import { isDeepStrictEqual } from 'node:util';
import type { Checker } from './checker';
import type { Plaintext } from './messageDecryptor';
import type { DeviceObservation, DisplayedState } from './observation';
import { findMember } from './replayChain';
import type { ConversationModel } from './replayLog';
import type { Subject } from './rules/conversationState';
import {
  isStateSharedWith,
  listBackfilledExpiryDays,
  wasStateUnconfirmed,
} from './unconfirmedState';

interface View {
  readonly checker: Checker;
  readonly device: DeviceObservation;
  readonly conversation: ConversationModel;
}

/** Maps every empty value to undefined, and removes such fields from objects. */
function normalizeValue(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.length > 0 ? value : undefined;
  }
  if (!value || typeof value !== 'object') {
    return value || undefined;
  }
  const entries = Object.entries(value)
    .map(([name, field]) => [name, normalizeValue(field)])
    .filter(([, field]) => field);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Whether the subject, or an event about it or about a message that names it, is lost or has not reached the device. */
function hasMissedEvent(
  { checker, device, conversation }: View,
  { subjectType, subjectId }: DisplayedState,
): boolean {
  const references = checker.listChanges(subjectId);
  const events =
    subjectId === conversation.conversationId
      ? conversation.messages
      : references.concat(
          checker.listCommits(subjectId),
          subjectType === 'message'
            ? []
            : references.flatMap(({ messageId }) =>
                checker.listReferences(messageId),
              ),
        );
  return events.some(
    event =>
      event.isLost ||
      !device.appliedMessageIds.has(event.messageId) ||
      device.copiedMessageIds.has(event.messageId) ||
      checker.isAppliedLate(device, event),
  );
}

/** Whether a member who had missed the subject's deletion, as the device has, stated its text or status after it. */
function isRestatedAfterDeletion(
  { checker, device }: View,
  subjectId: string,
): boolean {
  const changes = checker.listChanges(subjectId);
  const deletions = changes.filter(
    ({ plaintext }) => plaintext!.payload.kind === 'delete',
  );
  const hasMissedDeletion = ({ appliedMessageIds }: DeviceObservation) =>
    deletions.length > 0 &&
    deletions.every(({ messageId }) => !appliedMessageIds.has(messageId));
  const isRestatement = ({ payload }: Plaintext) =>
    ['edit', 'conclusion', 'reopen_case'].includes(payload.kind) ||
    (payload.kind === 'case' && payload.restatement?.areDetailsCurrent) ||
    (payload.kind === 'shared_state' && payload.isReviewed);
  return (
    hasMissedDeletion(device) &&
    changes.some(
      change =>
        change.commitIndex > deletions[0]!.commitIndex &&
        isRestatement(change.plaintext!) &&
        checker.devices.some(
          sender =>
            findMember(change, sender)?.userId === change.senderId &&
            hasMissedDeletion(sender),
        ),
    )
  );
}

/** The rule of the design under which the device may show another value for `name` than the model's, or null. */
function explainDifference(
  view: View,
  displayed: DisplayedState,
  expected: Subject,
  name: string,
): string | null {
  const { checker, device, conversation } = view;
  const { subjectId, values, isMarked } = displayed;
  if (isMarked && hasMissedEvent(view, displayed)) {
    return 'marked_out_of_date';
  }
  if (checker.findDisplayed(device, subjectId)?.isUnsent) {
    return 'own_change_shown_as_failed';
  }
  if (
    (expected.isDeleted || expected.status === 'deleted') &&
    isRestatedAfterDeletion(view, subjectId)
  ) {
    return 'restated_after_missed_deletion';
  }
  if (displayed.subjectType !== 'message') {
    return null;
  }
  if (
    values.isDeleted &&
    device.conversations
      .get(conversation.conversationId)!
      .droppedActionTargetIds.includes(subjectId)
  ) {
    return 'own_deletion_shown_as_dropped';
  }
  const isFailSafe =
    (name === 'urgency' && expected.payload?.isUrgent && !expected.urgency) ||
    (name === 'expiryDays' &&
      listBackfilledExpiryDays(checker, device, subjectId).includes(
        Number(values[name] ?? 0),
      ));
  if (isFailSafe && wasStateUnconfirmed(checker, device, subjectId)) {
    return 'received_on_unconfirmed_settings';
  }
  return ['urgency', 'expiryDays'].includes(name) &&
    checker.listCommits(subjectId)[0]?.isLost
    ? 'received_on_lost_settings'
    : null;
}

/**
 * A device shows the pinned messages that it has. It must have one that was pinned before a manager who has its text
 * last shared the state with it.
 */
function listExpectedPinnedIds(
  { checker, device, conversation }: View,
  pinnedMessageIds: readonly string[],
): string[] {
  const sharing = conversation.messages.findLast(
    message => !message.isLost && isStateSharedWith(device, message),
  );
  const manager = checker.devices.find(
    other => sharing && findMember(sharing, other)?.userId === sharing.senderId,
  );
  return pinnedMessageIds.filter(messageId => {
    const displayed = checker.findDisplayed(device, messageId);
    if (displayed || device.appliedMessageIds.has(messageId)) {
      return displayed?.form === 'content';
    }
    const source = manager && checker.findDisplayed(manager, messageId);
    if (!source?.text || source.isCopy) {
      return false;
    }
    const laterKinds = checker
      .listChanges(messageId)
      .filter(({ commitIndex }) => commitIndex > sharing!.commitIndex)
      .map(({ plaintext }) => plaintext!.payload.kind);
    const markedStates = manager!.conversations
      .get(conversation.conversationId)!
      .states.filter(state => state.subjectId === messageId && state.isMarked);
    // A text from before the manager's gap line may have been restated only after the sharing.
    return (
      !laterKinds.includes('pin') &&
      !markedStates.some(({ values }) => values.text || laterKinds.length > 0)
    );
  });
}

function checkDisplayedState(view: View, displayed: DisplayedState): void {
  const { checker, device, conversation } = view;
  const { conversationId } = conversation;
  const { subjectType, subjectId, values, isMarked } = displayed;
  const expected =
    checker.states.get(conversationId)!.findSubject(subjectType, subjectId) ??
    {};
  for (const [name, value] of Object.entries(values)) {
    const actualValue = normalizeValue(value);
    const expectedValue = normalizeValue(
      name === 'pinnedMessageIds'
        ? listExpectedPinnedIds(view, expected[name])
        : typeof expected[name] === 'function'
          ? expected[name](value)
          : expected[name],
    );
    // A shared card can be older than its case, and may catch up with it.
    const hasCaseTitle =
      name === 'text' && value === expected.caseRecord?.title;
    if (hasCaseTitle || isDeepStrictEqual(actualValue, expectedValue)) {
      if (actualValue) {
        checker.outcomes.incrementCount('checked_values');
      }
      continue;
    }
    const reason = explainDifference(view, displayed, expected, name);
    if (reason) {
      checker.outcomes.incrementCount(`excused_${reason}`);
    } else {
      checker.violations.push({
        kind: 'diverged',
        subjectId: `${subjectType}/${subjectId}/${name}`,
        description: `${device.name} shows ${subjectType} ${name}=${JSON.stringify(actualValue)}: expected=${JSON.stringify(expectedValue)} isMarked=${isMarked} subjectId=${subjectId} conversationId=${conversationId}`,
      });
    }
  }
}

/** Each member shows the model's state. A former member's or replaced device says that it gets no more changes. */
export function checkState(checker: Checker): void {
  for (const device of checker.devices.filter(
    ({ isReplaced }) => !isReplaced,
  )) {
    for (const [conversationId, { states }] of device.conversations) {
      const conversation = checker.conversations.get(conversationId);
      if (conversation && findMember(conversation.chain, device)) {
        states.forEach(displayed =>
          checkDisplayedState({ checker, device, conversation }, displayed),
        );
      }
    }
  }
}
