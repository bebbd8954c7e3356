import { REACTION_EMOJIS } from '@wardline/protocol';
import { getReaction } from '../../../src/services/features/reactions/reactions';
import { getLatestRevision } from '../../../src/services/messaging/model/messageContent';
import type {
  MessageEntry,
  TimelineRef,
} from '../../../src/services/messaging/model/types';
import type { SendOptions } from '../../../src/services/messaging/sending/composer';
import type { DeletionScope } from '../../../src/services/messaging/sending/messageDeletion';
import { createLabel } from '../model/history';
import {
  type ActionContext,
  type Actor,
  defineUserOperation,
} from '../schedule/simulation';
import {
  canPostContent,
  listOutboxItems,
  listRecentMessages,
  listTargets,
  listTimelineChoices,
} from './choices';
import type { Feature } from './feature';
import {
  CONTENT_KINDS,
  defineMessageAction,
  requestContent,
  requestPayload,
} from './requests';

const VISIBLE_ENTRY_COUNT = 10;
const BURST_MESSAGE_COUNT = 5;

export const requestText = (
  actor: Actor,
  timeline: TimelineRef,
  options?: SendOptions,
) => requestContent(actor, timeline, text => ({ kind: 'text', text }), options);

export const requestQuote = (actor: Actor, message: MessageEntry) =>
  requestText(actor, message, {
    quote: {
      messageId: message.messageId,
      revision: getLatestRevision(message),
    },
  });

const listDeletableMessages = (context: ActionContext, scope: DeletionScope) =>
  listTargets(context, CONTENT_KINDS).filter(message =>
    context.session.messageDeletion.listDeletionScopes(message).includes(scope),
  );

const sendText = defineUserOperation(listTimelineChoices, requestText);

const sendTextBurst = defineUserOperation(
  listTimelineChoices,
  (context, timeline) =>
    Promise.all(
      Array.from({ length: BURST_MESSAGE_COUNT }, () =>
        requestText(context, timeline),
      ),
    ),
);

const sendQuote = defineUserOperation(
  context =>
    listRecentMessages(context, CONTENT_KINDS).filter(({ conversationId }) =>
      canPostContent(context, conversationId),
    ),
  requestQuote,
);

const forwardMessage = defineUserOperation(
  context => {
    const { forwarder } = context.session;
    const timeline = context.random.pickItem(listTimelineChoices(context));
    return listRecentMessages(context, CONTENT_KINDS)
      .filter(
        message =>
          timeline &&
          forwarder.canForwardTo(message, timeline.conversationId) &&
          forwarder.hasStoredAttachments(message),
      )
      .map(message => ({ message, timeline: timeline! }));
  },
  (context, { message, timeline }) => {
    const { forwarder, payloads } = context.session;
    const { kind } = payloads.getForwardContent(message.content)!;
    const label = payloads.getPrimaryText(message.content);
    return requestPayload(
      context,
      { ...timeline, kind, label, files: null },
      () => forwarder.forwardMessage(message, timeline, 'none'),
    );
  },
);

const correctText = defineMessageAction(
  'edit',
  ['text', 'photo', 'document', 'conclusion'],
  () => ({
    text: createLabel(),
  }),
);

const sendReaction = defineMessageAction(
  'reaction',
  CONTENT_KINDS,
  (message, { random }) => ({
    revision: getLatestRevision(message),
    emoji: random.pickItem([...REACTION_EMOJIS, null]),
  }),
);

const deleteForEveryone = defineUserOperation(
  context => listDeletableMessages(context, 'everyone'),
  (context, message) =>
    requestPayload(context, { ...message, kind: 'delete' }, () =>
      context.session.messageDeletion.deleteForEveryone(message),
    ),
);

const deleteForMe = defineUserOperation(
  context => listDeletableMessages(context, 'device'),
  ({ simulation, device, session }, message) => {
    simulation.history.localDeletions.push({
      deviceName: device.identityName,
      messageId: message.messageId,
    });
    simulation.trace.recordEvent(
      device.name,
      'delete_for_me',
      message.messageId,
    );
    session.messageDeletion.deleteForMe(message);
  },
);

const retryMessage = defineUserOperation(
  actor =>
    listOutboxItems(actor).filter(
      item =>
        item.failure &&
        !actor.session.composer.getSendRestriction(item.conversationId),
    ),
  ({ session }, item) => session.composer.retryMessage(item),
);

const readTimeline = defineUserOperation(
  listTimelineChoices,
  ({ device, session }, timeline) => {
    const { timelines, timelineReader, receipts, delivery } = session;
    const length = timelines.getLength(timeline);
    const items = timelineReader.listItems(
      timeline,
      Math.max(0, length - VISIBLE_ENTRY_COUNT),
      length,
    );
    items.forEach(({ key }) => device.records.seenMessageIds.add(key));
    device.runInForeground(() =>
      receipts.markDisplayed(
        timeline,
        items.map(({ index }) => index!),
      ),
    );
    return delivery.refreshReceipts(timeline.conversationId);
  },
);

export const messages: Feature = {
  generators: {
    text: [30, sendText],
    edit: [18, correctText],
    delete: [8, deleteForEveryone],
    reaction: [8, sendReaction],
  },
  operations: {
    text_burst: [12, sendTextBurst],
    quote: [4, sendQuote],
    forward: [4, forwardMessage],
    delete_for_me: [4, deleteForMe],
    retry_message: [3, retryMessage],
    read_timeline: [16, readTimeline],
  },
  readResponseValues: message => ({
    expiryDays: message.expiryDays,
    reactions: Object.fromEntries(
      Object.keys(message.reactions ?? {}).map(userId => [
        userId,
        getReaction(message, userId),
      ]),
    ),
  }),
};
