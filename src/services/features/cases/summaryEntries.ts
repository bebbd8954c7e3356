import type {
  ForwardOrigin,
  Profession,
  ReactionEmoji,
} from '@wardline/protocol';
import type { AttachmentRef } from '../../messaging/attachments/attachmentRef';
import type { SourceChange } from '../../messaging/forwarding/copyLinks';
import {
  getLatestRevision,
  getLatestRevisionTimes,
} from '../../messaging/model/messageContent';
import type {
  MessageEntry,
  Revision,
  RevisionTimes,
  SummaryContent,
  TimelineEntry,
} from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { listPhotos } from '../photos/photoDefinitions';
import { groupReactions } from '../reactions/reactions';
import { findSharedRevision } from '../sharedState/messageCopies';
import { getOwningCaseId } from './caseStore';

export interface SummaryPerson {
  readonly name: string;
  readonly profession?: Profession;
}

export interface SummaryRevision extends RevisionTimes {
  /** Set when a member other than the author made the revision. */
  readonly editorName?: string;
  readonly reactions: readonly {
    readonly emoji: ReactionEmoji;
    readonly names: readonly string[];
  }[];
}

export type RevisionContent = Pick<Revision, 'text' | 'details'>;

interface SummaryPhoto {
  readonly ref: AttachmentRef;
  /** Null when the photo was deleted from this device, together with its consent. */
  readonly hasConsent: boolean | null;
}

export interface SummaryMessage {
  readonly type: 'message';
  readonly messageId: string;
  /** In a case, the profession is the one that the message carries, because devices hold different copies of profiles. */
  readonly author: SummaryPerson;
  readonly sentAt: number;
  readonly isUnsent: boolean;
  readonly content: SummaryContent;
  readonly photos: readonly SummaryPhoto[];
  readonly latestRevision: SummaryRevision;
  /** Oldest first. */
  readonly earlierRevisions: readonly (SummaryRevision & RevisionContent)[];
  readonly forwardedFrom?: ForwardOrigin;
  /** Known only on the device that made the copy. */
  readonly sourceChange: SourceChange | null;
  readonly quote?:
    | {
        readonly authorName: string;
        readonly snippet: string;
        readonly isEditedSince: boolean;
      }
    | 'unavailable';
  readonly urgency?: {
    readonly isWithdrawn: boolean;
    readonly acknowledgements: readonly {
      readonly name: string;
      readonly acknowledgedAt: number;
    }[];
  };
  readonly unsentCorrections: readonly RevisionContent[];
  readonly hasUnsentDeletion: boolean;
  readonly hasUnsupportedAction: boolean;
  readonly isOutOfDate: boolean;
  /** The member who supplied this copy. */
  readonly sharerName?: string;
  /** Another member's differing text. */
  readonly sharedRevision?: { readonly name: string; readonly text: string };
}

export type SummaryEntry =
  | SummaryMessage
  // Messages between two selected ones.
  | { readonly type: 'omission'; readonly messageCount: number }
  | {
      readonly type: 'ownerChange';
      readonly actorName: string;
      readonly sentAt: number;
    }
  | {
      readonly type: 'reopening';
      readonly actorName: string;
      readonly sentAt: number;
      readonly isStale: boolean;
    };

type SummaryEntriesDependencies = Pick<
  MessagingServices,
  | 'contacts'
  | 'gaps'
  | 'forwarder'
  | 'names'
  | 'outbox'
  | 'payloads'
  | 'profiles'
  | 'timelineReader'
>;

function summarizeQuote(
  { timelineReader, names }: SummaryEntriesDependencies,
  { conversationId, quote }: MessageEntry,
): SummaryMessage['quote'] {
  if (!quote) {
    return undefined;
  }
  const resolvedQuote = timelineReader.resolveQuote(conversationId, quote);
  return resolvedQuote
    ? {
        authorName: names.getPersonName(resolvedQuote.original.senderId),
        snippet: resolvedQuote.snippet,
        isEditedSince: resolvedQuote.isEditedSince,
      }
    : 'unavailable';
}

export function summarizeMessage(
  services: SummaryEntriesDependencies,
  message: MessageEntry,
): SummaryMessage {
  const { names, outbox, profiles } = services;
  const { conversationId, messageId, senderId, sentAt, edit, urgency } =
    message;
  const isUnsent = !!outbox.getItem(message);
  const unsentPayloads = outbox
    .listItemsOfMessage(message)
    .map(item => item.payload);
  const sharedRevision = findSharedRevision(message);
  const listReactions = (revision: number) =>
    groupReactions(services, message, revision).map(({ emoji, userIds }) => ({
      emoji,
      names: userIds.map(userId => names.getPersonName(userId)),
    }));
  return {
    type: 'message',
    messageId,
    author: {
      name: names.getPersonName(senderId),
      profession:
        isUnsent || !getOwningCaseId(message)
          ? profiles.getProfile(senderId)?.profession
          : message.senderProfession,
    },
    sentAt,
    isUnsent,
    content: services.payloads.summarizeContent(message),
    photos: listPhotos(services, message.content).map(
      (photo, attachmentIndex) => ({
        ref: { conversationId, messageId, attachmentIndex },
        hasConsent: photo && !!photo.hasConsent,
      }),
    ),
    latestRevision: {
      ...getLatestRevisionTimes(message),
      editorName: edit?.editorId && names.getPersonName(edit.editorId),
      reactions: listReactions(getLatestRevision(message)),
    },
    earlierRevisions: (edit?.earlierRevisions ?? []).map((revision, index) => ({
      ...revision,
      editorName: revision.editorId && names.getPersonName(revision.editorId),
      reactions: listReactions(index),
    })),
    forwardedFrom: message.forwardedFrom,
    sourceChange:
      message.forwardedFrom || message.content.kind === 'case'
        ? services.forwarder.findSourceChange(message)
        : null,
    quote: summarizeQuote(services, message),
    urgency: urgency && {
      isWithdrawn: urgency.isWithdrawn,
      acknowledgements: Object.entries(urgency.acknowledgedAt).map(
        ([userId, acknowledgedAt]) => ({
          name: names.getPersonName(userId),
          acknowledgedAt,
        }),
      ),
    },
    unsentCorrections: unsentPayloads.flatMap(payload =>
      payload.kind === 'edit' ? payload : [],
    ),
    hasUnsentDeletion: unsentPayloads.some(({ kind }) => kind === 'delete'),
    hasUnsupportedAction: !!message.hasUnsupportedAction,
    isOutOfDate: services.gaps.isEntryOutOfDate(message),
    sharerName: message.sharedBy && names.getPersonName(message.sharedBy),
    sharedRevision: sharedRevision && {
      name: names.getPersonName(sharedRevision.sharedBy),
      text: sharedRevision.text,
    },
  };
}

/** Null for a notice that only repeats what a message says. */
export function summarizeEntry(
  services: SummaryEntriesDependencies,
  entry: TimelineEntry,
): SummaryEntry | null {
  if (entry.type === 'message') {
    return summarizeMessage(services, entry);
  }
  const { notice, sentAt } = entry;
  if (notice.kind === 'case_taken') {
    const actorName = services.names.getPersonName(notice.actorId);
    return { type: 'ownerChange', actorName, sentAt };
  }
  return notice.kind === 'case_reopened' || notice.kind === 'stale_reopening'
    ? {
        type: 'reopening',
        actorName: services.names.getPersonName(notice.actorId),
        sentAt,
        isStale: notice.kind === 'stale_reopening',
      }
    : null;
}
