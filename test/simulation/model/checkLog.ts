import { PAYLOAD_KINDS } from '@wardline/protocol';
import type { Checker } from './checker';
import type { PayloadRequest } from './history';
import { findMember } from './replayChain';
import { hasRestrictedPosting } from './replayLog';
import { isLostAfterDelivery, ORDER_INDEPENDENT_KINDS } from './replayState';

/** The failures that the log confirms for `request`. */
function listConfirmedFailures(
  checker: Checker,
  request: PayloadRequest,
): string[] {
  const sender = checker.getRequester(request);
  const conversation = checker.conversations.get(request.conversationId)!;
  const chains = conversation.chains.slice(request.branchIndex);
  // A later admission follows a removal, or a fork that lost the earlier admission.
  const wasRemoved = chains.some(chain => {
    const member = findMember(chain, sender);
    return !member || !request.hadAppliedEvent(member.admission.body);
  });
  const hasLostThread = request.referencedIds.some(
    id =>
      checker.requestsById.get(id)?.kind === 'case' &&
      (!checker.states.get(request.conversationId)?.findMessage(id) ||
        checker.history.requests.some(
          other => other.kind === 'delete' && other.referencedIds.includes(id),
        )),
  );
  return [
    wasRemoved && 'not_member',
    // An event from before a restore can reach the sender after it.
    conversation.chains
      .slice(Math.max(0, request.branchIndex - 1))
      .some(chain => chain.isClosed) && 'conversation_closed',
    hasLostThread && 'case_not_sent',
    PAYLOAD_KINDS.get(request.kind)!.category === 'content' &&
      hasRestrictedPosting(conversation) &&
      'announcements_only',
  ].filter(failure => failure !== false);
}

/** Whether the message that `request` concerns was deleted, or the user has since overwritten its value. */
function isWithdrawn(checker: Checker, request: PayloadRequest): boolean {
  const { requests, localDeletions } = checker.history;
  const { kind, messageId, senderName } = request;
  const isContent = PAYLOAD_KINDS.get(kind)!.category === 'content';
  const subjectIds = isContent ? [messageId] : request.referencedIds;
  return (
    localDeletions.some(
      deletion =>
        deletion.deviceName === senderName &&
        subjectIds.includes(deletion.messageId),
    ) ||
    (!isContent &&
      kind !== 'delete' &&
      requests.some(
        other =>
          other.kind === 'delete' &&
          checker.listCommits(other.messageId!).length > 0 &&
          other.conversationId === request.conversationId &&
          other.referencedIds[0] === subjectIds[0],
      )) ||
    requests
      .slice(requests.indexOf(request) + 1)
      .some(
        later =>
          later.senderName === senderName &&
          later.conversationId === request.conversationId &&
          later.outcome !== 'rejected' &&
          later.referencedIds[0] === subjectIds[0] &&
          (later.kind === 'delete' ||
            (!isContent && later.kind === kind && kind !== 'update_task')),
      )
  );
}

/** Why an accepted request is not in the log, or null. Content stays on its sender's screen with that reason. */
function explainUnloggedRequest(
  checker: Checker,
  request: PayloadRequest,
): string | null {
  const sender = checker.getRequester(request);
  const displayed = checker.findDisplayed(sender, request.messageId!);
  const failures = listConfirmedFailures(checker, request);
  if (isWithdrawn(checker, request)) {
    return 'withdrawn';
  }
  if (
    sender.outboxMessageIds.has(request.messageId!) &&
    request.referencedIds.some(id => sender.outboxMessageIds.has(id))
  ) {
    return 'behind_failed_message';
  }
  if (PAYLOAD_KINDS.get(request.kind)!.category !== 'content') {
    return sender.isReplaced ? 'session_replaced' : (failures[0] ?? null);
  }
  if (!displayed?.isUnsent) {
    return null;
  }
  return sender.isReplaced && (displayed.failure || !sender.isReadOnly)
    ? 'session_replaced'
    : (failures.find(failure => failure === displayed.failure) ?? null);
}

/** A retained action is erased with its target. A repetition keeps the counter, but can have a new `messageId`. */
function needsRepair(checker: Checker, request: PayloadRequest): boolean {
  const { kind, conversationId, messageId, referencedIds } = request;
  const sender = checker.getRequester(request);
  const conversation = checker.conversations.get(conversationId)!;
  const { senderId, plaintext } = checker.listCommits(messageId!)[0]!;
  const lastRepetition = conversation.messages.findLast(
    other =>
      other.senderId === senderId &&
      other.plaintext?.counter === plaintext?.counter &&
      other.plaintext?.payload.kind === plaintext?.payload.kind,
  )!;
  return (
    ORDER_INDEPENDENT_KINDS.includes(kind) &&
    lastRepetition.isLost &&
    !isLostAfterDelivery(conversation, lastRepetition, checker.devices) &&
    (kind === 'delete' ||
      checker.findDisplayed(sender, referencedIds[0]!)?.form === 'content')
  );
}

function checkRequest(checker: Checker, request: PayloadRequest): void {
  const { label, outcome } = request;
  const messageId = request.messageId ?? `${label}`;
  const commits = checker.listCommits(messageId);
  const survivingCount = commits.filter(commit => !commit.isLost).length;
  if (
    outcome === 'accepted' &&
    survivingCount === 0 &&
    (commits.length === 0 || needsRepair(checker, request))
  ) {
    const reason =
      request.messageId && explainUnloggedRequest(checker, request);
    if (reason) {
      checker.outcomes.incrementCount(`excused_unsent_${reason}`);
    } else {
      checker.addViolation(
        'lost',
        messageId,
        `the log lacks a ${request.kind} of ${request.senderName} after commitCount=${commits.length}`,
      );
    }
  }
  // A sender cannot tell a commit that retention has deleted from none, or from one that a restore has lost.
  const storedCount = commits.filter(
    ({ isLost, eventId, branchIndex }) =>
      !isLost &&
      !checker.log.undeliveredEventIds.has(eventId) &&
      (branchIndex === commits.at(-1)!.branchIndex ||
        !ORDER_INDEPENDENT_KINDS.includes(request.kind)),
  ).length;
  for (const { conversationId, plaintext } of commits) {
    if (storedCount > 1) {
      checker.addViolation(
        'duplicate',
        messageId,
        'the log has the message more than once',
      );
    } else if (outcome === 'rejected') {
      checker.addViolation(
        'duplicate',
        messageId,
        'the message was sent although its user was told to send it again',
      );
    } else if (conversationId !== request.conversationId) {
      checker.addViolation(
        'leaked',
        messageId,
        'the message is in the log of another conversation',
      );
    } else if (label && plaintext && !plaintext.json.includes(label)) {
      checker.addViolation('lost', messageId, 'the payload has another text');
    }
  }
}

/** The log has each request once, in its sender's order unless a failure released it or the message that it needs. */
export function checkLog(checker: Checker): void {
  /** The lowest `commitIndex` among the later requests of each sender and conversation. */
  const laterIndexes = new Map<string, number>();
  const isReleased = (request?: PayloadRequest): boolean =>
    !!request &&
    (checker.getRequester(request).releasedMessageIds.has(request.messageId!) ||
      request.referencedIds
        .map(id => checker.requestsById.get(id))
        .some(
          other =>
            other?.senderName === request.senderName && isReleased(other),
        ));

  for (const request of checker.history.requests.toReversed()) {
    checkRequest(checker, request);
    const [commit] = checker.listCommits(request.messageId!);
    if (!commit) {
      continue;
    }
    const queueId = `${request.senderName}/${request.conversationId}`;
    const laterIndex = laterIndexes.get(queueId) ?? Infinity;
    if (laterIndex < commit.commitIndex && !isReleased(request)) {
      checker.addViolation(
        'reordered',
        commit.messageId,
        `a later message of its sender precedes sequence=${commit.sequence}`,
      );
    }
    laterIndexes.set(queueId, Math.min(laterIndex, commit.commitIndex));
  }
}
