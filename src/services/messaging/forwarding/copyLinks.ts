import isEqual from 'fast-deep-equal';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { AppliedMessageAction } from '../inbox/messageActionApplier';
import type { LogServices } from '../log/logServices';
import { getLatestRevision } from '../model/messageContent';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getMessageKey } from '../model/refs';
import type { MessageEntry, MessageRef } from '../model/types';
import { getCaseNaming, getForwardedCaseName } from './forwardOrigin';

/** `renamed`: the title or patient reference that the copy's origin names was corrected. */
export type SourceChange = 'corrected' | 'deleted' | 'renamed';

export interface SourceChangeNotice {
  readonly kind: 'source_changed';
  readonly copyMessageId: string;
  readonly change: SourceChange;
}

declare module '../model/types' {
  interface NoticeTypes {
    forwarding: SourceChangeNotice;
  }
}

interface CopyLink {
  readonly copy: MessageRef;
  /** The source's author and its last known revision. Null when the copy only names the thread that the source starts. */
  readonly content: {
    readonly authorId: string;
    readonly revision: number;
  } | null;
}

interface CopySource {
  readonly source: MessageRef;
  /** False when the user could edit the copy before sending it. */
  readonly isVerbatim: boolean;
  /** `copyRevision` is the copy's latest revision at the time of the change. */
  readonly lastChange?: {
    readonly change: SourceChange;
    readonly copyRevision: number;
  };
}

export const copyLinksTables = {
  copyLinks: defineTable<readonly CopyLink[]>({
    name: 'copyLinks',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
  copySource: defineTable<CopySource>({
    name: 'copySource',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
  }),
};

export type CopyLinksDependencies = Pick<
  LogServices,
  | 'contacts'
  | 'payloadApplier'
  | 'payloads'
  | 'store'
  | 'threads'
  | 'timelineReader'
  | 'timelines'
  | 'unread'
>;

/** Links the user's copies to their sources, on this device only, and reports each change of a source beside its copy. */
export function createCopyLinks(services: CopyLinksDependencies) {
  const { store, contacts, payloads, threads, timelines } = services;
  const linksBySource = store.openTable(copyLinksTables.copyLinks);
  const sourcesByCopy = store.openTable(copyLinksTables.copySource);

  const getCopySource = (copy: MessageRef) =>
    sourcesByCopy.get(getMessageKey(copy));

  function findReadableMessage(ref: MessageRef): MessageEntry | undefined {
    const message = services.timelineReader.getMessage(ref);
    return message?.content.kind === 'deleted' ? undefined : message;
  }

  function saveLink(source: MessageRef, link: CopyLink): void {
    const sourceKey = getMessageKey(source);
    linksBySource.set(sourceKey, [
      ...linksBySource
        .get(sourceKey)
        .filter(other => !isEqual(other.copy, link.copy)),
      link,
    ]);
  }

  function findChange(
    { origin, action }: AppliedMessageAction,
    { content }: CopyLink,
    { forwardedFrom }: MessageEntry,
  ): SourceChange | null {
    const { conversationId, senderId, isGroupAdmin } = origin;
    if (action.kind === 'delete') {
      return content && (content.authorId === senderId || isGroupAdmin)
        ? 'deleted'
        : null;
    }
    const corrected = timelines.findAffectedMessage(origin);
    if (!corrected) {
      return null;
    }
    if (content) {
      return getLatestRevision(corrected) > content.revision
        ? 'corrected'
        : null;
    }
    const caseName = getForwardedCaseName(
      threads.getThreadLabel({
        conversationId,
        caseId: action.targetMessageId,
      }),
      getCaseNaming(forwardedFrom),
    );
    return isEqual(caseName, forwardedFrom?.caseName) ? null : 'renamed';
  }

  /** The change of its source that `copy` does not reflect. Correcting the copy settles all but a deletion. */
  function findSourceChange(copy: MessageEntry): SourceChange | null {
    const lastChange = getCopySource(copy)?.lastChange;
    return lastChange &&
      (lastChange.change === 'deleted' ||
        lastChange.copyRevision >= getLatestRevision(copy))
      ? lastChange.change
      : null;
  }

  function reportChange(event: AppliedMessageAction, link: CopyLink): void {
    const { origin, action } = event;
    const copy = findReadableMessage(link.copy);
    const record = getCopySource(link.copy);
    const change = copy && findChange(event, link, copy);
    if (!change || !record || findSourceChange(copy) === 'deleted') {
      return;
    }
    const source = {
      conversationId: origin.conversationId,
      messageId: action.targetMessageId,
    };
    const corrected = timelines.findAffectedMessage(origin);
    if (link.content && corrected) {
      saveLink(source, {
        ...link,
        content: { ...link.content, revision: getLatestRevision(corrected) },
      });
    }
    sourcesByCopy.set(getMessageKey(copy), {
      ...record,
      ...(link.content && { source }),
      lastChange: {
        // A new name must not hide an unsettled correction of the text.
        change: (change === 'renamed' && findSourceChange(copy)) || change,
        copyRevision: getLatestRevision(copy),
      },
    });
    if (!contacts.isBlocked(origin.senderId)) {
      const timeline = {
        conversationId: copy.conversationId,
        caseId: payloads.getOwningThreadId(copy),
      };
      const index = timelines.appendNotice(timeline, origin.sentAt, {
        kind: 'source_changed',
        copyMessageId: copy.messageId,
        change,
      });
      services.unread.addUnreadEntry(timeline, index);
    }
  }

  services.payloadApplier.onMessageAction(event => {
    const { kind, targetMessageId: messageId } = event.action;
    if (kind === 'edit' || kind === 'delete') {
      linksBySource
        .get(getMessageKey({ ...event.origin, messageId }))
        .forEach(link => reportChange(event, link));
    }
  });

  return {
    getCopySource,
    findSourceChange,
    findReadableMessage,
    isVerbatimCopy: (message: MessageEntry): boolean =>
      !!message.forwardedFrom && getCopySource(message)?.isVerbatim !== false,

    /** The copies of `source` that have not been deleted. */
    listCopies: (source: MessageRef): MessageEntry[] =>
      linksBySource
        .get(getMessageKey(source))
        .flatMap(
          link => (link.content && findReadableMessage(link.copy)) ?? [],
        ),

    /** Call in the transaction that queues `copy`. */
    linkCopy(
      message: MessageEntry,
      copy: MessageRef,
      isVerbatim: boolean,
    ): void {
      const { conversationId, caseId, senderId } = message;
      // Actions target the original root of a thread, of which `message` can be a shared copy.
      const rootId = payloads.getThreadId(message.content);
      const source = { conversationId, messageId: rootId ?? message.messageId };
      const authorId =
        (rootId && threads.getAuthorId({ conversationId, caseId: rootId })) ||
        senderId;
      sourcesByCopy.set(getMessageKey(copy), { source, isVerbatim });
      saveLink(source, {
        copy,
        content: { authorId, revision: getLatestRevision(message) },
      });
      if (caseId) {
        const root = { conversationId, messageId: caseId };
        const isLinked = linksBySource
          .get(getMessageKey(root))
          .some(link => isEqual(link.copy, copy));
        if (!isLinked) {
          saveLink(root, { copy, content: null });
        }
      }
    },
  };
}
