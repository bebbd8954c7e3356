import isEqual from 'fast-deep-equal';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { LogServices } from '../log/logServices';
import {
  getLatestEditorId,
  getLatestRevision,
  getLatestRevisionTime,
} from '../model/messageContent';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getMessageKey } from '../model/refs';
import type { MessageEntry, MessageRef } from '../model/types';
import type { Projection } from '../timeline/projections';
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
  const sourceChanges = createEventChannel<{
    readonly copy: MessageEntry;
    readonly source: MessageRef;
    readonly change: SourceChange;
  }>();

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

  /** The change of its source that `copy` does not reflect. Correcting the copy settles all but a deletion. */
  function findSourceChange(copy: MessageEntry): SourceChange | null {
    const lastChange = getCopySource(copy)?.lastChange;
    return lastChange &&
      (lastChange.change === 'deleted' ||
        lastChange.copyRevision >= getLatestRevision(copy))
      ? lastChange.change
      : null;
  }

  function reportChange(
    source: MessageRef,
    link: CopyLink,
    change: SourceChange,
    { senderId, sentAt }: Pick<MessageEntry, 'senderId' | 'sentAt'>,
  ): void {
    const copy = findReadableMessage(link.copy);
    const record = getCopySource(link.copy);
    if (!copy || !record || findSourceChange(copy) === 'deleted') {
      return;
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
    if (!contacts.isBlocked(senderId)) {
      const timeline = {
        conversationId: copy.conversationId,
        caseId: payloads.getOwningThreadId(copy),
      };
      const index = timelines.appendNotice(timeline, sentAt, {
        kind: 'source_changed',
        copyMessageId: copy.messageId,
        change,
      });
      services.unread.addUnreadEntry(timeline, index);
      sourceChanges.emitEvent({ copy, source, change });
    }
  }

  function hasOutdatedCaseName(
    { conversationId, messageId }: MessageRef,
    link: CopyLink,
  ): boolean {
    const origin = findReadableMessage(link.copy)?.forwardedFrom;
    const caseName = getForwardedCaseName(
      threads.getThreadLabel({ conversationId, caseId: messageId }),
      getCaseNaming(origin),
    );
    return !isEqual(caseName, origin?.caseName);
  }

  function reportCorrection(corrected: MessageEntry): void {
    const { conversationId, messageId } = corrected;
    const caseId = payloads.getThreadId(corrected.content);
    if (
      caseId &&
      threads.listRootMessageIds({ conversationId, caseId })[0] !== messageId
    ) {
      return;
    }
    const source = { conversationId, messageId: caseId ?? messageId };
    const revision = getLatestRevision(corrected);
    const actor = {
      senderId: getLatestEditorId(corrected),
      sentAt: getLatestRevisionTime(corrected),
    };
    for (const link of linksBySource.get(getMessageKey(source))) {
      if (link.content && revision > link.content.revision) {
        saveLink(source, { ...link, content: { ...link.content, revision } });
        reportChange(source, link, 'corrected', actor);
      } else if (!link.content && hasOutdatedCaseName(source, link)) {
        reportChange(source, link, 'renamed', actor);
      }
    }
  }

  // A revision can also arrive without an `edit`, when its message is restated after a gap.
  const projection: Projection = {
    applyMessageChange({ previous, message }) {
      if (message.edit && message.edit !== previous?.edit) {
        timelines.runAfterProjections(() => reportCorrection(message));
      }
    },
  };

  // A deletion changes no entry when this device has already deleted the source.
  services.payloadApplier.onMessageAction(({ origin, action }) => {
    const { conversationId, senderId, isGroupAdmin } = origin;
    const source = { conversationId, messageId: action.targetMessageId };
    if (action.kind === 'delete') {
      linksBySource
        .get(getMessageKey(source))
        .filter(
          ({ content }) =>
            content && (content.authorId === senderId || isGroupAdmin),
        )
        .forEach(link => reportChange(source, link, 'deleted', origin));
    }
  });

  return {
    projection,
    getCopySource,
    findSourceChange,
    findReadableMessage,
    /** Fires inside the transaction, after the notice. Not for a change by a blocked user. */
    onSourceChange: sourceChanges.addListener,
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
