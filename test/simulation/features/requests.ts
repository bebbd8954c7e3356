import { AsyncLocalStorage } from 'node:async_hooks';
import {
  type ConversationActionDraft,
  type MessageAction,
  type MessageActionDraft,
  PAYLOAD_KINDS,
} from '@wardline/protocol';
import type {
  MessageEntry,
  TimelineRef,
} from '../../../src/services/messaging/model/types';
import type { OutgoingContent } from '../../../src/services/messaging/payloads/payloadDefinition';
import type { SendOptions } from '../../../src/services/messaging/sending/composer';
import {
  createLabel,
  findLabel,
  listReferencedIds,
  type PayloadRequest,
} from '../model/history';
import {
  type ActionContext,
  type Actor,
  defineUserOperation,
  getRequestContext,
} from '../schedule/simulation';
import { listActionTargets } from './choices';

export const CONTENT_KINDS = [...PAYLOAD_KINDS.values()]
  .filter(({ category }) => category === 'content')
  .map(({ kind }) => kind);

/** Tells apart pending requests of one kind that have no label, or the same. */
const callingRequests = new AsyncLocalStorage<PayloadRequest>();

/** Records the user's request for one payload of `kind`, which `queuePayload` must put in the outbox. */
export async function requestPayload(
  actor: Actor,
  {
    conversationId,
    kind,
    label = null,
    files = [],
  }: Pick<PayloadRequest, 'conversationId' | 'kind'> & Partial<PayloadRequest>,
  queuePayload: () => unknown,
): Promise<void> {
  const { simulation, device, session } = actor;
  const { requests } = simulation.history;
  const { process } = device;
  const request: PayloadRequest = {
    ...getRequestContext(actor, conversationId),
    kind,
    label,
    files,
    senderName: device.identityName,
    outcome: 'interrupted',
    messageId: null,
    referencedIds: [],
  };
  const removeListener = session.outbox.onItemChange(({ item, change }) => {
    const json = JSON.stringify(item.payload);
    const caller = callingRequests.getStore() ?? request;
    if (
      change === 'added' &&
      (caller === request ||
        caller.kind !== kind ||
        (label !== null && label !== caller.label)) &&
      !request.messageId &&
      item.conversationId === conversationId &&
      item.payload.kind === kind &&
      json.includes(label ?? '') &&
      // Two equal requests can be pending at once.
      !requests.some(other => other.messageId === item.messageId)
    ) {
      request.messageId = item.messageId;
      const { targetMessageId = '' } = item.payload as Partial<MessageAction>;
      request.referencedIds = listReferencedIds(`${targetMessageId} ${json}`);
      requests.push(request);
    }
  });
  try {
    await callingRequests.run(request, queuePayload);
    request.outcome = 'accepted';
    if (!request.messageId) {
      requests.push(request);
    }
  } catch (error) {
    request.outcome = process.isRunning() ? 'rejected' : 'interrupted';
    throw error;
  } finally {
    removeListener();
  }
}

export function requestContent(
  actor: Actor,
  timeline: TimelineRef,
  createContent: (label: string) => OutgoingContent,
  options?: SendOptions,
): Promise<void> {
  const label = createLabel();
  const content = createContent(label);
  return requestPayload(actor, { ...timeline, kind: content.kind, label }, () =>
    actor.session.composer.sendContent(timeline, content, options),
  );
}

export function requestAction(
  actor: Actor,
  conversationId: string,
  action: MessageActionDraft | ConversationActionDraft,
): Promise<void> {
  const label = findLabel(JSON.stringify(action));
  return requestPayload(
    actor,
    { conversationId, kind: action.kind, label },
    () => actor.session.composer.sendAction(conversationId, action),
  );
}

/** The operation that sends an action on a message of one of `targetKinds` whose menu offers it. */
export function defineMessageAction(
  kind: MessageAction['kind'],
  targetKinds: readonly string[],
  createFields: (
    message: MessageEntry,
    context: ActionContext,
  ) => object = () => ({}),
) {
  return defineUserOperation(
    context => listActionTargets(context, kind, targetKinds),
    (context, message) =>
      requestAction(context, message.conversationId, {
        kind,
        targetMessageId: message.messageId,
        ...createFields(message, context),
      } as MessageActionDraft),
  );
}
