import {
  type ConversationAction,
  type ConversationActionDraft,
  type ContentDraft,
  type ContentPayload,
  type DraftOf,
  type Envelope,
  isContentPayload,
  isMessageAction,
  type MessageAction,
  type MessageActionDraft,
  type Payload,
  type PayloadDraft,
} from '@wardline/protocol';
import type {
  AuthorizedOrigin,
  MessageEntry,
  PayloadOrigin,
} from '../model/types';
import { createContentRules } from './contentRules';
import type {
  Actor,
  ConversationActionDefinition,
  EnvelopeRule,
  IncomingContent,
  MessageActionDefinition,
  PayloadDefinitions,
} from './payloadDefinition';

type ActionDraft = MessageActionDraft | ConversationActionDraft;
type ActorRights = Pick<Actor, 'senderId' | 'isGroupAdmin'>;

/**
 * The message core's only knowledge of payload kinds. `getServices` supplies what the definitions need, which
 * includes features that the core cannot name.
 */
export function createPayloadRegistry<Services>(
  definitions: PayloadDefinitions<Services>,
  envelopeRules: readonly EnvelopeRule<Services>[],
  getServices: () => Services,
) {
  const contentRules = createContentRules(definitions, getServices);
  // Each result is only called with a payload of the same `kind`.
  const getMessageAction = (kind: MessageAction['kind']) =>
    definitions[kind] as MessageActionDefinition<
      MessageAction['kind'],
      Services
    >;
  const getConversationAction = (kind: ConversationAction['kind']) =>
    definitions[kind] as ConversationActionDefinition<
      ConversationAction['kind'],
      Services
    >;

  const canApplyAction = (
    message: MessageEntry,
    kind: MessageAction['kind'],
    actor: ActorRights,
  ) => getMessageAction(kind).canApply(message, actor, contentRules);

  /** The message that `draft` acts on. */
  function getSubjectMessageId(draft: PayloadDraft): string | null {
    if (isContentPayload(draft)) {
      return null;
    }
    return isMessageAction(draft)
      ? draft.targetMessageId
      : getConversationAction(draft.kind).getSubjectMessageId(draft);
  }

  return {
    ...contentRules,
    canApplyAction,

    /** A pure reducer. Returns `message` itself when the action is not allowed, invalid or superseded. */
    applyMessageAction: (
      message: MessageEntry,
      action: MessageActionDraft,
      actor: Actor,
    ): MessageEntry =>
      canApplyAction(message, action.kind, actor)
        ? getMessageAction(action.kind).reduceMessage(
            message,
            action,
            actor,
            contentRules,
          )
        : message,

    /** The `edit` reducer for a thread's root or a shared copy of it. The caller has authorised `actor`. */
    correctThreadRoot: (
      root: MessageEntry,
      action: DraftOf<'edit'>,
      actor: Actor,
    ) => definitions.edit.reduceMessage(root, action, actor, contentRules),

    localizeAction: (
      target: MessageEntry,
      action: MessageAction,
    ): MessageActionDraft =>
      getMessageAction(action.kind).localizeAction?.(
        getServices(),
        target,
        action,
      ) ?? action,

    applyConversationAction(
      origin: AuthorizedOrigin,
      action: ConversationAction,
      isFromBlockedPeer: boolean,
    ): void {
      const { isManagerOnly, applyAction, recordBlockedAction } =
        getConversationAction(action.kind);
      if (isManagerOnly && isFromBlockedPeer) {
        recordBlockedAction?.(getServices(), origin, action);
      } else if (!isManagerOnly || origin.isManager) {
        applyAction(getServices(), origin, action);
      }
    },

    admitContent: (origin: AuthorizedOrigin, payload: IncomingContent) =>
      envelopeRules.reduce(
        (admitted, rule) => rule.admitContent(getServices(), origin, admitted),
        payload,
      ),

    isAlwaysShown: (
      origin: PayloadOrigin,
      content: Envelope & { readonly kind: string },
    ) =>
      envelopeRules.some(rule =>
        rule.isAlwaysShown?.(getServices(), origin, content),
      ),

    completeEnvelope: (conversationId: string, draft: ContentDraft): Envelope =>
      Object.assign(
        {},
        ...envelopeRules.map(rule =>
          rule.completeEnvelope?.(getServices(), conversationId, draft),
        ),
      ),

    /** Adds the fields that are particular to the kind. Without `completeDraft`, a draft is a valid payload. */
    completeDraft(
      conversationId: string,
      draft: ContentPayload | ActionDraft,
    ): Payload {
      const { completeDraft } = definitions[draft.kind];
      return (
        completeDraft?.(getServices(), conversationId, draft as never) ??
        (draft as Payload)
      );
    },

    getSubjectMessageId,

    /** Names the value that `draft` overwrites. Null when it overwrites none. */
    getValueKey: (draft: PayloadDraft) =>
      !isContentPayload(draft) && definitions[draft.kind].isOverwriting
        ? `${draft.kind}/${getSubjectMessageId(draft) ?? ''}`
        : null,

    hasWriteTime: (draft: PayloadDraft) =>
      isContentPayload(draft) || !!definitions[draft.kind].hasWriteTime,

    isOrderIndependent: (draft: ActionDraft) =>
      definitions[draft.kind].isOrderIndependent,

    createRepetition: (
      draft: ActionDraft,
      subject: MessageEntry | undefined,
    ): ActionDraft =>
      subject && isMessageAction(draft)
        ? (getMessageAction(draft.kind).createRepetition?.(draft, subject) ??
          draft)
        : draft,

    getAlertHint: (draft: PayloadDraft, subject: MessageEntry | undefined) =>
      definitions[draft.kind].getAlertHint(draft as never, subject),

    getUserAction: (draft: ActionDraft) =>
      isMessageAction(draft)
        ? getMessageAction(draft.kind).getUserAction(draft)
        : getConversationAction(draft.kind).getUserAction(draft),

    findDropReason: (
      conversationId: string,
      draft: ActionDraft,
      subject: MessageEntry | undefined,
      actor: ActorRights,
    ) =>
      isMessageAction(draft)
        ? getMessageAction(draft.kind).findDropReason(subject, draft, actor)
        : getConversationAction(draft.kind).findDropReason(
            getServices(),
            conversationId,
            draft,
          ),
  };
}

export type PayloadRegistry = ReturnType<typeof createPayloadRegistry>;
