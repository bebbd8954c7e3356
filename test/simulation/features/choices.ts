// What a user can choose from on the screens.
import type { MessageAction } from '@wardline/protocol';
import {
  listCaseActions,
  type CaseAction,
} from '../../../src/services/features/cases/caseView';
import { listPinnedMessages } from '../../../src/services/features/pinnedMessages/pinnedMessages';
import { canWriteInConversation } from '../../../src/services/messaging/conversations/sendRestriction';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import type {
  MessageEntry,
  TimelineRef,
} from '../../../src/services/messaging/model/types';
import type { OutboxItem } from '../../../src/services/messaging/outbox/outboxItem';
import type { ActionContext, Actor } from '../schedule/simulation';

/** Few, so that the users' actions meet on the same messages. */
const RECENT_MESSAGE_COUNT = 10;
const OLDER_MESSAGE_COUNT = 3;
const GROUP_PROBABILITY = 0.7;
const THREAD_PROBABILITY = 0.2;

export function listOutboxItems({ session: { outbox } }: Actor): OutboxItem[] {
  return outbox.listConversationIds().flatMap(outbox.listItems);
}

export function listWritableConversationIds({ session }: Actor): string[] {
  return session.conversations.conversationIds
    .get()
    .filter(conversationId => canWriteInConversation(session, conversationId));
}

export const canPostContent = ({ session }: Actor, conversationId: string) =>
  session.composer.getContentRestriction(conversationId) !==
  'announcements_only';

/** Either the groups or the direct conversations, which are more numerous and would otherwise get most payloads. */
export function listConversationChoices(context: ActionContext): string[] {
  const { session, random } = context;
  const kind = random.getBoolean(GROUP_PROBABILITY) ? 'group' : 'direct';
  return listWritableConversationIds(context).filter(
    conversationId =>
      session.conversations.getConversation(conversationId).kind === kind,
  );
}

export function listManagedConversationIds(context: ActionContext): string[] {
  const { conversations, userId } = context.session;
  return listConversationChoices(context).filter(conversationId =>
    conversations.canManageConversation(conversationId, userId),
  );
}

/** The latest requests of `kinds` in the user's writable conversations, and a few older ones. */
function listRecentRefs(context: ActionContext, kinds: readonly string[]) {
  const { simulation, random } = context;
  const conversationIds = new Set(listWritableConversationIds(context));
  const requests = simulation.history.requests.filter(
    ({ kind, conversationId, outcome }) =>
      kinds.includes(kind) &&
      outcome === 'accepted' &&
      conversationIds.has(conversationId),
  );
  return [
    ...requests.slice(-RECENT_MESSAGE_COUNT),
    ...Array.from({ length: OLDER_MESSAGE_COUNT }).flatMap(
      () => random.pickItem(requests) ?? [],
    ),
  ].map(({ conversationId, messageId }) => ({
    conversationId,
    messageId: messageId!,
  }));
}

export function listRecentMessages(
  context: ActionContext,
  kinds: readonly string[],
): MessageEntry[] {
  return listRecentRefs(context, kinds)
    .flatMap(ref => context.session.timelineReader.getMessage(ref) ?? [])
    .filter(message => kinds.includes(message.content.kind));
}

export function listAllPinnedMessages(actor: Actor): MessageEntry[] {
  return listWritableConversationIds(actor).flatMap(conversationId =>
    listPinnedMessages(actor.session, conversationId),
  );
}

/** Sometimes the pinned messages instead of the recent ones, because their changes must survive a gap. */
export function listTargets(
  context: ActionContext,
  kinds: readonly string[],
): MessageEntry[] {
  return context.random.getBoolean(0.3)
    ? listAllPinnedMessages(context).filter(message =>
        kinds.includes(message.content.kind),
      )
    : listRecentMessages(context, kinds);
}

export function listActionTargets(
  context: ActionContext,
  actionKind: MessageAction['kind'],
  kinds: readonly string[],
): MessageEntry[] {
  return listTargets(context, kinds).filter(message =>
    context.session.composer.canApplyAction(message, actionKind),
  );
}

/** The cases whose menu offers `action`. */
export function listCaseChoices(context: ActionContext, action: CaseAction) {
  return listRecentRefs(context, ['case'])
    .map(ref => {
      const content = context.session.timelineReader.getMessage(ref)?.content;
      return {
        conversationId: ref.conversationId,
        caseId: content?.kind === 'case' ? content.caseId : ref.messageId,
      };
    })
    .filter(ref => listCaseActions(context.session, ref).includes(action));
}

export function listTimelineChoices(context: ActionContext): TimelineRef[] {
  const timelines = context.random.getBoolean(THREAD_PROBABILITY)
    ? listCaseChoices(context, 'addContent')
    : listConversationChoices(context).map(getMainTimeline);
  return timelines.filter(({ conversationId }) =>
    canPostContent(context, conversationId),
  );
}
