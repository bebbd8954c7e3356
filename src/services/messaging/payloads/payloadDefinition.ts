import type {
  AlertHint,
  Attachment,
  CaseDetails,
  ContentDraft,
  ContentPayload,
  ConversationAction,
  DraftEnvelope,
  DraftOf,
  Envelope,
  MessageAction,
  Payload,
  PayloadOf,
} from '@wardline/protocol';
import type {
  AuthorizedOrigin,
  ContentTypes,
  DeletionReason,
  DropReason,
  DroppedAction,
  MessageContent,
  MessageEntry,
  MessageOf,
  PayloadOrigin,
  Revision,
  SummaryTypes,
} from '../model/types';
import type { StateSharing } from './stateSharing';

export type ContentKind = ContentPayload['kind'];

type FieldOfType<Value, Field> = {
  [Name in keyof Value]-?: NonNullable<Value[Name]> extends Field
    ? Name
    : never;
}[keyof Value];

type AttachmentField<Draft> = FieldOfType<
  Draft,
  Attachment | readonly Attachment[]
>;

type WithoutEnvelope<Draft> = Draft extends unknown
  ? Omit<Draft, keyof DraftEnvelope>
  : never;
type WithoutAttachments<Draft> = Draft extends unknown
  ? Omit<Draft, AttachmentField<Draft>>
  : never;

export type OutgoingContent = WithoutEnvelope<ContentDraft>;
export type ContentWithoutAttachments = WithoutAttachments<OutgoingContent>;

/** A media type. Its files take the same path as every other's: storage, upload, download and deletion. */
export interface MediaType<Services = unknown> {
  /** Validates a received file, and resolves to null when it is invalid. Null for a type without thumbnails. */
  readonly renderThumbnail:
    | ((
        services: Services,
        plaintext: Uint8Array,
      ) => Promise<Uint8Array | null>)
    | null;
  /** With `open`, displaying the bubble does not mark the message as read; `receipts.markOpened` does. */
  readonly readTrigger: 'display' | 'open';
}

/** Adds the fields that a draft lacks, from the conversation's state at send time. */
type CompleteDraft<Kind, Services, Input> = (
  services: Services,
  conversationId: string,
  draft: Input,
) => PayloadOf<Kind>;

/** `Services` names what the definition's functions need from the session. */
interface ContentDefinition<Kind extends ContentKind, Services = unknown> {
  createContent(payload: DraftOf<Kind>, messageId: string): ContentTypes[Kind];
  /** The text for quotes, pinned messages and Copy. */
  getPrimaryText(content: ContentTypes[Kind]): string;
  getSearchText(content: ContentTypes[Kind]): string;
  summarizeContent: (
    message: MessageOf<Kind>,
    services: Services,
  ) => SummaryTypes[Kind];
  /** A kind whose schema has attachments must name their list. */
  readonly attachments: [AttachmentField<DraftOf<Kind>>] extends [never]
    ? null
    : {
        readonly field: FieldOfType<DraftOf<Kind>, readonly Attachment[]> &
          keyof ContentTypes[Kind];
        readonly mediaType: MediaType<Services>;
      };
  /** The field that `edit.text` replaces. Null when the kind has none. */
  readonly correctableField: Exclude<
    FieldOfType<ContentTypes[Kind], string>,
    'kind'
  > | null;
  /** The field that `edit.details` replaces. */
  readonly correctableDetails?: FieldOfType<ContentTypes[Kind], CaseDetails>;
  /** The copy that Forward sends, without its attachments. Null for a kind that cannot be forwarded. */
  readonly getForwardContent:
    ((content: ContentTypes[Kind]) => ContentWithoutAttachments) | null;
  /** `thread_context` is kept past its `expiryDays` while its thread has unread messages. */
  readonly retention: 'independent' | 'thread_context';
  /** While true, the message does not expire and cannot be deleted from this device alone. */
  isInUse?: (services: Services, message: MessageOf<Kind>) => boolean;
  /** Any member may send it while `isAnnouncementOnly` is set. */
  readonly isUnrestricted?: true;
  /**
   * What makes an entry from before a gap current again. `text`: a correction, or a manager's copy of the pinned message.
   * `whole_state`: only its feature's call of `gaps.restateEntry`, because actions other than `edit` change it.
   */
  readonly restatedBy: 'text' | 'whole_state';
  /** Lets another feature carry the state that actions have given an entry, without knowing its kind. */
  readonly stateSharing?: StateSharing;
  /** Sent in the clear. It decides whom the server wakes and pages. */
  getAlertHint(draft: DraftOf<Kind>): AlertHint;
  /** The copy to send when `message` cannot be delivered. Null when it must not be sent again. */
  getResendContent: (
    services: Services,
    message: MessageOf<Kind>,
  ) => ContentWithoutAttachments | null;
  /** For a kind that starts a thread. */
  getThreadId?(content: ContentTypes[Kind]): string;
  completeDraft?: CompleteDraft<Kind, Services, PayloadOf<Kind>>;
}

type ActionDefinition<Kind, Services> = {
  /** Whether a later action of this kind, on the same subject, replaces its effect. */
  readonly isOverwriting: boolean;
  /** Whether the action's `writtenAt` is set when it is sent late, as that of content is. */
  readonly hasWriteTime?: boolean;
  /**
   * Whether the action can be applied late without undoing another member's later one. If a restore of the server
   * loses it, its sender then sends it again. Otherwise the user is notified.
   */
  readonly isOrderIndependent: boolean;
  /** The action's name in the notice that reports it as dropped. Null when the user did not initiate it. */
  getUserAction(action: DraftOf<Kind>): DroppedAction | null;
  /** Sent in the clear. `subject` is the stored message that the action refers to. */
  getAlertHint(
    action: DraftOf<Kind>,
    subject: MessageEntry | undefined,
  ): AlertHint;
} & (DraftOf<Kind> extends PayloadOf<Kind>
  ? { completeDraft?: CompleteDraft<Kind, Services, DraftOf<Kind>> }
  : { completeDraft: CompleteDraft<Kind, Services, DraftOf<Kind>> });

export type Actor = Pick<
  AuthorizedOrigin,
  'senderId' | 'sentAt' | 'order' | 'isReplayed' | 'isGroupAdmin'
>;

export type MessageActionDefinition<
  Kind,
  Services = unknown,
> = ActionDefinition<Kind, Services> & {
  /** Every receiving device checks it, and the menus offer nothing else. */
  canApply(
    message: MessageEntry,
    actor: Pick<Actor, 'senderId' | 'isGroupAdmin'> &
      Partial<Pick<Actor, 'order'>>,
    contentRules: ContentCapabilities,
  ): boolean;
  /** Pure and idempotent. Returns `message` itself when `action` is invalid or superseded. */
  reduceMessage(
    message: MessageEntry,
    action: DraftOf<Kind>,
    actor: Actor,
    contentRules: ContentCapabilities,
  ): MessageEntry;
  /** Why `target` lacks the effect of the user's applied `action`. Null when it has the effect. */
  findDropReason(
    target: MessageEntry | undefined,
    action: DraftOf<Kind>,
    actor: Pick<Actor, 'senderId' | 'isGroupAdmin'>,
  ): DropReason | null;
  /** The copy to send if `action`, which has just been applied to `target`, must be repeated. By default `action` itself. */
  createRepetition?(action: DraftOf<Kind>, target: MessageEntry): DraftOf<Kind>;
  /** Translates what a received action says about `target` to this device's copy of it. */
  localizeAction?: (
    services: Services,
    target: MessageEntry,
    action: PayloadOf<Kind>,
  ) => DraftOf<Kind>;
};

export type ConversationActionDefinition<
  Kind,
  Services = unknown,
> = ActionDefinition<Kind, Services> & {
  /** The action is ignored from anyone but a manager, and from the blocked peer of a direct conversation. */
  readonly isManagerOnly: boolean;
  /** The message that must be in the log before `action`. */
  getSubjectMessageId(action: DraftOf<Kind>): string | null;
  applyAction: (
    services: Services,
    origin: AuthorizedOrigin,
    action: PayloadOf<Kind>,
  ) => void;
  /** Called instead of `applyAction` when the sender is a blocked peer. */
  recordBlockedAction?: (
    services: Services,
    origin: AuthorizedOrigin,
    action: PayloadOf<Kind>,
  ) => void;
  /** Why the conversation lacks the effect of the user's applied `action`. Null when it has the effect. */
  findDropReason: (
    services: Services,
    conversationId: string,
    action: DraftOf<Kind>,
  ) => DropReason | null;
};

/** The queries that a reducer can run on content of any kind. */
interface ContentCapabilities {
  isCorrectable(message: MessageEntry): boolean;
  getRevisionContent(
    content: MessageContent,
  ): Pick<Revision, 'text' | 'details'>;
  /** Null when `action` has nothing that `content` can take. */
  correctContent(
    content: MessageContent,
    action: DraftOf<'edit'>,
  ): MessageContent | null;
  /** Keeps no text or attachment. */
  createTombstone(message: MessageEntry, reason: DeletionReason): MessageEntry;
}

/** A feature's rules for envelope fields. They apply to content of every kind, unsupported kinds included. */
export interface EnvelopeRule<Services = unknown> {
  /** Returns `payload` without what its sender may not claim. */
  admitContent: (
    services: Services,
    origin: AuthorizedOrigin,
    payload: IncomingContent,
  ) => IncomingContent;
  /** Whether receivers show a plain member's committed content although `isAnnouncementOnly` is set. */
  isAlwaysShown?: (
    services: Services,
    origin: PayloadOrigin,
    content: Envelope & { readonly kind: string },
  ) => boolean;
  /** The envelope fields to add at send time. */
  completeEnvelope?: (
    services: Services,
    conversationId: string,
    draft: ContentDraft,
  ) => Envelope;
}

export type IncomingContent = (
  ContentPayload | (ContentTypes['unsupported'] & Envelope)
) &
  Pick<MessageEntry, 'isUnconfirmedCopy'>;

/** One definition for each kind in the protocol, so that an omission is a compile error. */
export type PayloadDefinitions<Services = unknown> = {
  readonly [Kind in ContentKind]: ContentDefinition<Kind, Services>;
} & {
  readonly [Kind in MessageAction['kind']]: MessageActionDefinition<
    Kind,
    Services
  >;
} & {
  readonly [Kind in ConversationAction['kind']]: ConversationActionDefinition<
    Kind,
    Services
  >;
};

/** The definitions of one feature. */
export type DefinitionsOf<
  Kind extends Payload['kind'],
  Services = unknown,
> = Pick<PayloadDefinitions<Services>, Kind>;
