import { getLatestRevision } from '../../messaging/model/messageContent';
import type { MessageEntry } from '../../messaging/model/types';
import type { CaseServices } from '../cases/caseServices';

type MarkServices = Pick<CaseServices, 'cases' | 'conversations' | 'timelines'>;

/** The author of the case or quoted message that `reply` responds to. Undefined outside a community. */
function findQuestionAuthorId(
  { cases, conversations, timelines }: MarkServices,
  { conversationId, caseId, quote }: MessageEntry,
): string | undefined {
  if (!conversations.isCommunity(conversationId)) {
    return undefined;
  }
  return caseId
    ? cases.getCase({ conversationId, caseId })?.authorId
    : quote && timelines.findMessage(conversationId, quote.messageId)?.senderId;
}

/** Only the mark of the question's author counts, and only for the revision that it was given to. */
export function isMarkedHelpful(
  services: MarkServices,
  reply: MessageEntry,
): boolean {
  const authorId = reply.helpfulMarks && findQuestionAuthorId(services, reply);
  const mark = authorId ? reply.helpfulMarks?.[authorId] : undefined;
  return !!mark?.isHelpful && mark.revision === getLatestRevision(reply);
}

export function canMarkHelpful(
  services: MarkServices & Pick<CaseServices, 'composer' | 'userId'>,
  reply: MessageEntry,
): boolean {
  return (
    findQuestionAuthorId(services, reply) === services.userId &&
    services.composer.canApplyAction(reply, 'mark_helpful')
  );
}

export function setHelpfulMark(
  { composer }: Pick<CaseServices, 'composer'>,
  reply: MessageEntry,
  isHelpful: boolean,
): void {
  composer.sendAction(reply.conversationId, {
    kind: 'mark_helpful',
    targetMessageId: reply.messageId,
    revision: getLatestRevision(reply),
    isHelpful,
  });
}
