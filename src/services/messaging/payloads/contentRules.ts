import {
  type Attachment,
  type CaseDetails,
  type ContentDraft,
  type DraftOf,
  MAX_QUOTE_SNIPPET_LENGTH,
  PAYLOAD_KINDS,
  truncateCodePoints,
} from '@wardline/protocol';
import {
  createEnvelopedEntry,
  createMessageEntry,
  getLatestRevision,
  isLocallyDeleted,
} from '../model/messageContent';
import type {
  DeletionReason,
  MessageContent,
  MessageEntry,
  PayloadOrigin,
  SummaryContent,
  SummaryTypes,
} from '../model/types';
import { mergeDetails } from './mergeDetails';
import type {
  ContentKind,
  ContentWithoutAttachments,
  IncomingContent,
  MediaType,
  PayloadDefinitions,
} from './payloadDefinition';
import type { StateSharing } from './stateSharing';

/** A `ContentDefinition` for a caller that has a value of the same kind, which TypeScript cannot express. */
interface AnyContentDefinition<Services> {
  createContent(payload: ContentDraft, messageId: string): MessageContent;
  getPrimaryText(content: MessageContent): string;
  getSearchText(content: MessageContent): string;
  summarizeContent(message: MessageEntry, services: Services): SummaryContent;
  isInUse?(services: Services, message: MessageEntry): boolean;
  readonly isUnrestricted?: true;
  readonly attachments: {
    readonly field: string;
    readonly mediaType: MediaType<Services>;
  } | null;
  readonly correctableField: string | null;
  readonly correctableDetails?: string;
  readonly getForwardContent:
    ((content: never) => ContentWithoutAttachments) | null;
  readonly retention: 'independent' | 'thread_context';
  readonly restatedBy: 'text' | 'whole_state';
  readonly stateSharing?: StateSharing;
  getResendContent(
    services: Services,
    message: MessageEntry,
  ): ContentWithoutAttachments | null;
  getThreadId?(content: MessageContent): string;
}

interface Kinded {
  readonly kind: string;
}

/** Queries on content of any kind. A placeholder or tombstone has no text and no attachments. */
export function createContentRules<Services>(
  definitions: PayloadDefinitions<Services>,
  getServices: () => Services,
) {
  const getDefinition = (kind: ContentKind): AnyContentDefinition<Services> =>
    definitions[kind];
  const findDefinition = ({ kind }: Kinded) =>
    PAYLOAD_KINDS.get(kind)?.category === 'content'
      ? getDefinition(kind as ContentKind)
      : undefined;

  const findMediaType = (value: Kinded): MediaType<never> | undefined =>
    findDefinition(value)?.attachments?.mediaType;

  /** Null when the message has no readable content. */
  const getPrimaryText = (content: MessageContent): string | null =>
    findDefinition(content)?.getPrimaryText(content) ?? null;

  /** Excludes earlier revisions, so that a result never shows text that has been corrected. */
  const getSearchText = (content: MessageContent): string =>
    findDefinition(content)?.getSearchText(content) ?? '';

  function getCorrectableText(content: Kinded): string | null {
    const field = findDefinition(content)?.correctableField;
    return field ? (Reflect.get(content, field) as string) : null;
  }

  function replaceCorrectableText<Value extends Kinded>(
    content: Value,
    text: string,
  ): Value {
    const field = findDefinition(content)?.correctableField;
    return field ? { ...content, [field]: text } : content;
  }

  function getCorrectableDetails(content: Kinded): CaseDetails | undefined {
    const field = findDefinition(content)?.correctableDetails;
    return field ? (Reflect.get(content, field) as CaseDetails) : undefined;
  }

  /** A shared copy of a thread's root follows the corrections of the root, and takes none of its own. */
  const isCorrectable = ({ messageId, content }: MessageEntry): boolean =>
    (getCorrectableText(content) !== null ||
      !!getCorrectableDetails(content)) &&
    (getThreadId(content) ?? messageId) === messageId;

  /** The thread that `content` starts. */
  const getThreadId = (content: MessageContent): string | undefined =>
    content.kind === 'deleted'
      ? content.caseId
      : findDefinition(content)?.getThreadId?.(content);

  /** Null when this device does not have the revision. */
  function getRevisionText(
    message: MessageEntry,
    revision: number,
  ): string | null {
    return revision === getLatestRevision(message)
      ? getPrimaryText(message.content)
      : (message.edit?.earlierRevisions[revision]?.text ?? null);
  }

  return {
    getPrimaryText,
    getCorrectableText,
    replaceCorrectableText,
    isCorrectable,
    getRevisionText,
    getThreadId,

    getRevisionContent(content: MessageContent) {
      const details = getCorrectableDetails(content);
      return { text: getPrimaryText(content), ...(details && { details }) };
    },

    correctContent(
      content: MessageContent,
      { text, details, changedFields }: DraftOf<'edit'>,
    ): MessageContent | null {
      const field = findDefinition(content)?.correctableDetails;
      if (!field) {
        return replaceCorrectableText(content, text);
      }
      const current = getCorrectableDetails(content);
      return details
        ? { ...content, [field]: mergeDetails(current, details, changedFields) }
        : null;
    },

    /** Null when `content` cannot be forwarded. */
    getForwardContent: (content: MessageContent) =>
      findDefinition(content)?.getForwardContent?.(content as never) ?? null,

    getSearchText,
    /** Adds the author and the case that a forwarded message names. */
    getMessageSearchText: ({ content, forwardedFrom }: MessageEntry): string =>
      [
        getSearchText(content),
        forwardedFrom?.authorName,
        forwardedFrom?.caseName?.patientReference,
        forwardedFrom?.caseName?.title,
      ]
        .filter(Boolean)
        .join(' · '),

    /** The thread that `message` starts or is in. */
    getOwningThreadId: ({ caseId, content }: MessageEntry): string | null =>
      caseId ?? getThreadId(content) ?? null,

    isThreadContext: (content: MessageContent) =>
      findDefinition(content)?.retention === 'thread_context',

    isRestatedByText: (content: MessageContent) =>
      findDefinition(content)?.restatedBy === 'text',

    findStateSharing: (content: MessageContent) =>
      findDefinition(content)?.stateSharing,

    isInUse: (message: MessageEntry) =>
      !!findDefinition(message.content)?.isInUse?.(getServices(), message),

    isUnrestricted: (value: Kinded) => !!findDefinition(value)?.isUnrestricted,

    summarizeContent: (message: MessageEntry) =>
      findDefinition(message.content)?.summarizeContent(
        message,
        getServices(),
      ) ?? (message.content as SummaryTypes['placeholder']),

    getResendContent: (message: MessageEntry) =>
      findDefinition(message.content)?.getResendContent(
        getServices(),
        message,
      ) ?? null,

    /** Of a payload or stored content. A null element was deleted from this device. */
    listAttachments(value: Kinded): readonly (Attachment | null)[] {
      const field = findDefinition(value)?.attachments?.field;
      return field ? (Reflect.get(value, field) as (Attachment | null)[]) : [];
    },

    replaceAttachments<Value extends Kinded>(
      value: Value,
      attachments: readonly (Attachment | null)[],
    ): Value {
      const field = findDefinition(value)?.attachments?.field;
      return field ? { ...value, [field]: attachments } : value;
    },

    findMediaType,
    hasMediaType: (value: Kinded, mediaType: MediaType<never>) =>
      findMediaType(value) === mediaType,

    /** Resolves to null when `plaintext` is not a valid attachment of `content`, and to undefined for a type without thumbnails. */
    renderThumbnail: async (content: Kinded, plaintext: Uint8Array) =>
      findDefinition(content)?.attachments?.mediaType.renderThumbnail?.(
        getServices(),
        plaintext,
      ),

    createEntry(
      origin: PayloadOrigin,
      payload: ContentDraft | IncomingContent,
    ): MessageEntry {
      const content =
        payload.kind === 'unsupported'
          ? { kind: payload.kind, json: payload.json }
          : getDefinition(payload.kind).createContent(
              payload,
              origin.messageId,
            );
      return createEnvelopedEntry(origin, content, payload);
    },

    createTombstone(
      message: MessageEntry,
      reason: DeletionReason,
    ): MessageEntry {
      const { content, caseId, edit, expiryDays = 0 } = message;
      const threadId = getThreadId(content);
      const tombstone = createMessageEntry(message, {
        kind: 'deleted',
        reason,
        ...(threadId && { caseId: threadId }),
      });
      return {
        ...tombstone,
        caseId,
        ...(isLocallyDeleted(tombstone.content) &&
          isCorrectable(message) && {
            erasedText: {
              revisionCount: getLatestRevision(message) + 1,
              order: edit?.order ?? -1,
              expiryDays,
            },
          }),
      };
    },

    /** The payload's `quote.snippet`, as 1.0.0 computes it. It can end inside a number, so it is verified and never shown. */
    getQuoteSnippet(original: MessageEntry, revision: number): string | null {
      const text = getRevisionText(original, revision);
      return text !== null
        ? truncateCodePoints(text.trim(), MAX_QUOTE_SNIPPET_LENGTH).trim()
        : null;
    },
  };
}
