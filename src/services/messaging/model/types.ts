import type {
  CaseDetails,
  ChatAction,
  ExpiryDays,
  MessageAction,
  PhotoAttachment,
  Poll,
  Profession,
  ReactionEmoji,
  SuspensionReason,
  UnsupportedPayload,
} from '@wardline/protocol';

/** A chat's main timeline, or the thread of one of its cases. */
export interface TimelineRef {
  readonly conversationId: string;
  readonly caseId: string | null;
}

export interface MessageRef {
  readonly conversationId: string;
  readonly messageId: string;
}

export interface LogPosition {
  readonly generation: number;
  readonly sequence: number;
  readonly epoch: number;
}

/** The verified origin of a payload. */
export interface PayloadOrigin extends MessageRef {
  readonly senderId: string;
  readonly sentAt: number;
  /** Null in the outbox and in "My notes". */
  readonly position: LogPosition | null;
  /** Orders one sender's edits, reactions and votes, whatever their order in the log. */
  readonly order: number;
}

/** A null photo was deleted from this device's vault. */
type Photos = readonly (PhotoAttachment | null)[];

export type DeletionReason = 'author' | 'admin' | 'local' | 'expired';

export type MessageContent =
  | { readonly kind: 'text'; readonly text: string }
  // A stale conclusion has not resolved its case.
  | {
      readonly kind: 'conclusion';
      readonly text: string;
      readonly isStale?: boolean;
    }
  | { readonly kind: 'photo'; readonly text: string; readonly photos: Photos }
  | {
      readonly kind: 'case';
      readonly caseId: string;
      readonly details: CaseDetails;
      readonly photos: Photos;
      readonly isSecondOpinion?: boolean;
    }
  | ({ readonly kind: 'poll' } & Poll)
  | UnsupportedPayload
  | { readonly kind: 'undecryptable' }
  // `caseId` is set for a deleted case card, whose thread stays reachable.
  | {
      readonly kind: 'deleted';
      readonly reason: DeletionReason;
      readonly caseId?: string;
    };

type ByUserId<Value> = Readonly<Record<string, Readonly<Value>>>;

export interface RevisionTimes {
  readonly sentAt: number;
  /** The author's claim, at most `sentAt`. Set only for a revision that was late, overtaken or sent again. */
  readonly writtenAt?: number;
}

export interface MessageEntry extends TimelineRef, MessageRef, RevisionTimes {
  readonly type: 'message';
  readonly senderId: string;
  /** The sender's claim at the time. Only a case's card or reply has it. */
  readonly senderProfession?: Profession;
  /** Position of the latest revision, so that receipts follow a correction. */
  readonly position: LogPosition | null;
  readonly content: MessageContent;
  /** True until the latest revision has been on screen. */
  readonly isUnread: boolean;
  /** `revision` indexes this device's copy of the original, and is null when no revision matched the snippet. */
  readonly quote?: {
    readonly messageId: string;
    readonly revision: number | null;
  };
  readonly mentionedUserIds?: readonly string[];
  readonly expiryDays?: ExpiryDays;
  /** The admin who passed on this pinned message from before the join. Its author is that admin's claim. */
  readonly sharedBy?: string;
  readonly edit?: {
    readonly editedAt: number;
    readonly writtenAt?: number;
    readonly order: number;
    /** Oldest first. A null `text` was deleted from this device. */
    readonly earlierRevisions: readonly (RevisionTimes & {
      readonly text: string | null;
    })[];
  };
  /** On the tombstone of a text that only this device has deleted, so that a later correction can be shown. */
  readonly erasedText?: {
    readonly revisionCount: number;
    /** Of the latest correction, or -1. */
    readonly order: number;
    readonly expiryDays: ExpiryDays;
  };
  /** A reaction applies to the revision that its sender saw. */
  readonly reactions?: ByUserId<{
    emoji: ReactionEmoji | null;
    revision: number;
    order: number;
  }>;
  readonly votes?: ByUserId<{
    optionIndexes: readonly number[];
    profession: Profession;
    order: number;
  }>;
  readonly isPollClosed?: boolean;
  readonly urgency?: {
    readonly acknowledgedAt: ByUserId<number>;
    readonly isWithdrawn: boolean;
  };
}

export type DroppedAction =
  | Exclude<(MessageAction | ChatAction)['kind'], 'shared_state'>
  | 'unpin'
  | 'mark_urgent'
  | 'cancel_send';

export type DropReason =
  | 'poll_closed'
  | 'message_corrected'
  | 'message_deleted'
  | 'urgency_withdrawn'
  | 'already_sent'
  | 'not_allowed'
  | 'not_member'
  | 'conversation_closed';

/** The user's own action had no effect. `targetMessageId` names no message when the action was a setting. */
export interface DroppedActionNotice {
  readonly kind: 'action_dropped';
  readonly action: DroppedAction;
  readonly reason: DropReason;
  readonly targetMessageId: string;
}

export type Notice = Readonly<
  | DroppedActionNotice
  | {
      kind: 'group_created' | 'group_closed' | 'member_left' | 'case_reopened';
      actorId: string;
    }
  | {
      kind:
        | 'members_added'
        | 'members_removed'
        | 'member_approved'
        | 'member_promoted';
      actorId: string;
      userIds: readonly string[];
    }
  // `admin_succeeded`: promoted because the last admin left. `key_mismatch`: admitted with a key that is not the pinned one.
  | { kind: 'admin_succeeded' | 'key_mismatch'; userIds: readonly string[] }
  // Only on the device of the admin who chose them.
  | { kind: 'members_not_added'; userIds: readonly string[] }
  | { kind: 'member_suspended'; userId: string; reason: SuspensionReason }
  | { kind: 'group_renamed'; actorId: string; title: string | null }
  | { kind: 'messages_missed'; messageCount: number }
  | { kind: 'log_restored' }
  | { kind: 'message_pinned'; actorId: string; messageId: string }
  | {
      kind: 'message_corrected';
      actorId: string;
      messageId: string;
      revision: number;
    }
  | { kind: 'stale_reopening' | 'own_stale_conclusion'; actorId: string }
  // Stands for the card of a case that was posted before this device joined.
  | { kind: 'earlier_case'; caseId: string }
  | {
      kind: 'expiry_changed' | 'state_shared';
      actorId: string;
      expiryDays: ExpiryDays;
    }
  | {
      kind: 'urgency_restriction_changed';
      actorId: string;
      isUrgencyRestricted: boolean;
    }
>;

export interface NoticeEntry extends TimelineRef {
  readonly type: 'notice';
  readonly sentAt: number;
  readonly notice: Notice;
}

export type TimelineEntry = MessageEntry | NoticeEntry;
