import type { z } from 'zod';
import type { PayloadCategory } from './payloadKind';
import * as registeredKinds from './registeredKinds';

type KindSchemas =
  (typeof registeredKinds)[keyof typeof registeredKinds][number];
type InferPayload<
  Category extends PayloadCategory,
  Form extends 'draftSchema' | 'wireSchema',
> = z.infer<Extract<KindSchemas, { category: Category }>[Form]>;

export type ContentPayload = InferPayload<'content', 'wireSchema'>;
export type MessageAction = InferPayload<'messageAction', 'wireSchema'>;
export type ConversationAction = InferPayload<
  'conversationAction',
  'wireSchema'
>;
export type Payload = ContentPayload | MessageAction | ConversationAction;
export type PayloadOf<Kind> = Extract<Payload, { kind: Kind }>;

export type ContentDraft = InferPayload<'content', 'draftSchema'>;
export type MessageActionDraft = InferPayload<'messageAction', 'draftSchema'>;
export type ConversationActionDraft = InferPayload<
  'conversationAction',
  'draftSchema'
>;
/** Every `Payload` is also a valid draft. */
export type PayloadDraft =
  ContentDraft | MessageActionDraft | ConversationActionDraft;
export type DraftOf<Kind> = Extract<PayloadDraft, { kind: Kind }>;

export const PAYLOAD_KINDS: ReadonlyMap<string, KindSchemas> = new Map(
  Object.values(registeredKinds)
    .flat()
    .map(schemas => [schemas.kind, schemas]),
);

export function isContentPayload<Value extends PayloadDraft>(
  payload: Value,
): payload is Extract<Value, { kind: ContentPayload['kind'] }> {
  return PAYLOAD_KINDS.get(payload.kind)?.category === 'content';
}

export function isMessageAction<Value extends PayloadDraft>(
  payload: Value,
): payload is Extract<Value, { kind: MessageAction['kind'] }> {
  return PAYLOAD_KINDS.get(payload.kind)?.category === 'messageAction';
}
