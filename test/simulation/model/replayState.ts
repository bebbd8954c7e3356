import { isContentPayload } from '@wardline/protocol';
import type { DeviceObservation } from './observation';
import { findMember } from './replayChain';
import type { ConversationModel, LoggedMessage } from './replayLog';
import { caseRules } from './rules/caseRules';
import {
  type ConversationState,
  createConversationState,
  type Origin,
} from './rules/conversationState';
import { libraryRules } from './rules/libraryRules';
import { addMessage, messageRules } from './rules/messageRules';
import { pollRules } from './rules/pollRules';
import { lostActionRules, restatementRules } from './rules/restatementRules';
import { settingRules } from './rules/settingRules';
import { taskRules } from './rules/taskRules';

/** `messageRules` are last, so that the others see a message before its deletion. */
const RULES = [
  caseRules,
  libraryRules,
  pollRules,
  restatementRules,
  settingRules,
  taskRules,
  messageRules,
];

/** The actions that a sender's device repeats by itself after a restore has lost them. */
export const ORDER_INDEPENDENT_KINDS = [
  'edit',
  'delete',
  'reaction',
  'vote',
  'acknowledge',
  'close_poll',
  'withdraw_urgency',
  'mark_helpful',
  'withdraw_entry',
];

function getOrigin(
  state: ConversationState,
  {
    messageId,
    senderId,
    sequence,
    branchIndex,
    members,
    plaintext,
  }: LoggedMessage,
  isLost: boolean,
): Origin {
  const { syncedSequence = 0 } = plaintext!.payload as {
    syncedSequence?: number;
  };
  const sender = members.find(member => member.userId === senderId);
  return {
    messageId,
    senderId,
    position: branchIndex * 2 ** 32 + sequence,
    syncedPosition: branchIndex * 2 ** 32 + syncedSequence,
    isLost,
    isVoid:
      isLost ||
      (state.settings.isAnnouncementOnly &&
        !sender?.isAdmin &&
        isContentPayload(plaintext!.payload)),
    isAdmin: !!sender?.isAdmin,
    isManager: !!sender?.isAdmin || state.kind === 'direct',
    order:
      (sender?.admission.control.index ?? 0) * 2 ** 32 + plaintext!.counter,
  };
}

/** Whether a restore lost `message` only after every remaining recipient had applied it. */
export function isLostAfterDelivery(
  { chains, messages }: ConversationModel,
  message: LoggedMessage,
  devices: readonly DeviceObservation[],
): boolean {
  const { messageId, isLost, branchIndex, plaintext } = message;
  // A sender repeats an action for the members who remain. Any other outcome is final at the restore.
  const chain = chains.at(
    ORDER_INDEPENDENT_KINDS.includes(plaintext!.payload.kind)
      ? -1
      : branchIndex,
  )!;
  const recipients = devices.filter(
    device =>
      findMember(chain, device) &&
      findMember(chain, device)!.admission.body ===
        findMember(message, device)?.admission.body,
  );
  return (
    isLost &&
    messages.findLast(other => other.messageId === messageId) === message &&
    recipients.length > 0 &&
    recipients.every(
      device =>
        device.appliedMessageIds.has(messageId) &&
        !device.copiedMessageIds.has(messageId),
    )
  );
}

/**
 * Applies the current log's payloads by the rules of docs/payloads.md. Content that a restore has lost stays a target
 * for actions, because some devices show it.
 */
export function replayState(
  conversation: ConversationModel,
  devices: readonly DeviceObservation[],
): ConversationState {
  const { conversationId, chain, messages } = conversation;
  const state = createConversationState(conversationId, chain.kind);
  const appliedMessageIds = new Set<string>();
  for (const message of messages) {
    const payload = message.plaintext?.payload;
    if (!payload || appliedMessageIds.has(message.messageId)) {
      continue;
    }
    if (!message.isLost) {
      appliedMessageIds.add(message.messageId);
    }
    const isLost =
      message.isLost && !isLostAfterDelivery(conversation, message, devices);
    const origin = getOrigin(state, message, isLost);
    if (isContentPayload(payload)) {
      addMessage(state, payload, origin);
    } else if (isLost) {
      lostActionRules[payload.kind]?.(state, payload as never, origin);
      continue;
    }
    RULES.forEach(rules =>
      rules[payload.kind]?.(state, payload as never, origin),
    );
  }
  return state;
}
