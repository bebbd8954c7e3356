import type {
  CaseDetails,
  ExpiryDays,
  ForwardOrigin,
  Profession,
  SuspensionReason,
} from '@wardline/protocol';

/** A conversation's main timeline, or the thread of one of its cases. */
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
  /** Set for a payload that was unsupported on receipt, and is applied after later ones. */
  readonly isReplayed?: true;
}

/** The sender's rights at the payload's position in the log. */
export interface SenderRights {
  readonly isGroupAdmin: boolean;
  /** A group admin, or either member of a direct conversation. */
  readonly isManager: boolean;
}

export interface AuthorizedOrigin extends PayloadOrigin, SenderRights {}

export type DeletionReason = 'author' | 'admin' | 'local' | 'expired';

/** The stored content of each kind. A feature adds its kinds by declaration merging. */
export interface ContentTypes {
  unsupported: { readonly kind: 'unsupported'; readonly json: string };
  undecryptable: { readonly kind: 'undecryptable' };
  deleted: {
    readonly kind: 'deleted';
    readonly reason: DeletionReason;
    /** The thread that the message started, which stays reachable. */
    readonly caseId?: string;
  };
}

export type MessageContent = ContentTypes[keyof ContentTypes];

/** What each content kind contributes to a summary. Extended by declaration merging. */
export interface SummaryTypes {
  placeholder: ContentTypes['deleted' | 'undecryptable' | 'unsupported'];
}
export type SummaryContent = SummaryTypes[keyof SummaryTypes];

export type MessageOf<Kind extends keyof ContentTypes> = MessageEntry & {
  readonly content: ContentTypes[Kind];
};

export type ByUserId<Value> = Readonly<Record<string, Readonly<Value>>>;

/** Remains of a correctable message that only this device has deleted, so that a later correction can be shown. */
export interface ErasedText {
  readonly revisionCount: number;
  /** Of the latest correction, or -1. */
  readonly order: number;
  readonly expiryDays: ExpiryDays;
}

export interface RevisionTimes {
  readonly sentAt: number;
  /** The author's claim, at most `sentAt`. Set only for a revision that was late, overtaken or sent again. */
  readonly writtenAt?: number;
}

export interface Revision extends RevisionTimes {
  /** Null when it was deleted from this device. */
  readonly text: string | null;
  /** Only for a kind with `correctableDetails`. */
  readonly details?: CaseDetails;
  /** Absent for the original, and for a correction by the author. */
  readonly editorId?: string;
}

/** A feature adds the state of its actions by declaration merging. */
export interface MessageEntry extends TimelineRef, MessageRef, RevisionTimes {
  readonly type: 'message';
  readonly senderId: string;
  /** The sender's claim at the time. Only a `case` message or a reply in its thread has it. */
  readonly senderProfession?: Profession;
  /** Position of the author's latest revision, so that receipts follow a correction. */
  readonly position: LogPosition | null;
  /** Position of the latest payload that restated the entry after a gap. */
  readonly restatedAt?: LogPosition;
  /** A copy of an entry that was out of date on its sender's device. */
  readonly isUnconfirmedCopy?: boolean;
  /** Set on a text that stands for a case, poll or task which this device lacks. */
  readonly excerptOf?: { readonly caseId: string | null };
  readonly content: MessageContent;
  /** True until the latest revision has been on screen. */
  readonly isUnread: boolean;
  /** The user has opened or played the attachment. Only for a media type whose `readTrigger` is `open`. */
  readonly isOpened?: boolean;
  /** `revision` indexes this device's copy of the original, and is null when no revision matched the snippet. */
  readonly quote?: {
    readonly messageId: string;
    readonly revision: number | null;
  };
  readonly forwardedFrom?: ForwardOrigin;
  readonly mentionedUserIds?: readonly string[];
  readonly expiryDays?: ExpiryDays;
  /** An action of a later release targets this message, and may have changed it. */
  readonly hasUnsupportedAction?: boolean;
  readonly edit?: {
    readonly editedAt: number;
    readonly writtenAt?: number;
    /** Of the author's latest correction, or -1. */
    readonly order: number;
    /** Absent when the latest correction is the author's. */
    readonly editorId?: string;
    /** The latest correction of each other member. */
    readonly memberEdits?: ByUserId<{ order: number }>;
    /** Oldest first. */
    readonly earlierRevisions: readonly Revision[];
  };
  readonly erasedText?: ErasedText;
  readonly urgency?: {
    readonly acknowledgedAt: ByUserId<number>;
    readonly isWithdrawn: boolean;
  };
}

/** The names of the user's actions that can be dropped, by feature. Extended by declaration merging. */
export interface DroppedActions {
  core: 'edit' | 'delete' | 'mark_urgent' | 'cancel_send';
}
export type DroppedAction = DroppedActions[keyof DroppedActions];

/** By feature. Extended by declaration merging. */
export interface DropReasons {
  core:
    | 'message_corrected'
    | 'message_deleted'
    | 'already_sent'
    | 'not_delivered'
    | 'not_allowed'
    | 'not_member'
    | 'conversation_closed'
    | 'message_quota_exceeded';
}
export type DropReason = DropReasons[keyof DropReasons];

/** The user's own action had no effect. `targetMessageId` names no message when the action was a setting. */
export interface DroppedActionNotice {
  readonly kind: 'action_dropped';
  readonly action: DroppedAction;
  readonly reason: DropReason;
  readonly targetMessageId: string;
}

/** The main timeline's notice for each reason of a gap. */
export type GapNotice = Readonly<
  | { kind: 'messages_missed'; messageCount: number }
  // `entries_lost`: a power failure dropped entries that the log could not supply again.
  | {
      kind:
        | 'log_restored'
        | 'branch_adopted'
        | 'entries_lost'
        | 'membership_gap'
        | 'key_missing';
    }
>;

type CoreNotice = Readonly<
  | DroppedActionNotice
  | GapNotice
  | { kind: 'thread_gap' }
  | {
      kind:
        | 'group_created'
        | 'group_closed'
        | 'member_left'
        | 'admin_resigned'
        | 'unsupported_setting';
      actorId: string;
    }
  | {
      kind:
        | 'members_added'
        | 'members_removed'
        | 'member_approved'
        | 'member_promoted'
        | 'member_demoted';
      actorId: string;
      userIds: readonly string[];
    }
  // `admin_succeeded`: promoted because the last admin left. `key_mismatch`: admitted with a key that is not the pinned one.
  | { kind: 'admin_succeeded' | 'key_mismatch'; userIds: readonly string[] }
  // Only on the device of the admin who chose them.
  | { kind: 'members_not_added'; userIds: readonly string[] }
  | { kind: 'member_suspended'; userId: string; reason: SuspensionReason }
  // `admission_lost`: the restored server's chain forked before this device's admission.
  | { kind: 'admission_lost' | 'conversation_replaced' }
  | { kind: 'group_renamed'; actorId: string; title: string | null }
  | {
      kind: 'message_corrected';
      actorId: string;
      messageId: string;
      revision: number;
      /** Such a correction has a notice in the main timeline and another in the thread. */
      isThreadRoot?: boolean;
    }
>;

/** By feature. Extended by declaration merging. */
export interface NoticeTypes {
  core: CoreNotice;
}
export type Notice = NoticeTypes[keyof NoticeTypes];

export interface NoticeEntry extends TimelineRef {
  readonly type: 'notice';
  readonly sentAt: number;
  readonly notice: Notice;
}

export type TimelineEntry = MessageEntry | NoticeEntry;
