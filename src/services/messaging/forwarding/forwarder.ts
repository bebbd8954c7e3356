import {
  assertDefined,
  SourceChangedError,
} from '../../infrastructure/runtime/errors';
import type { AttachmentFiles } from '../attachments/attachmentFiles';
import { listAttachmentRefs } from '../attachments/attachmentRef';
import type { Attachments } from '../attachments/attachments';
import type { LogServices } from '../log/logServices';
import { getLatestRevision } from '../model/messageContent';
import type { MessageEntry, TimelineRef } from '../model/types';
import type { createAttachmentSender } from '../sending/attachmentSender';
import type { SendOptions } from '../sending/composer';
import { readOutgoingFiles } from '../sending/readOutgoingFiles';
import { type CopyLinksDependencies, createCopyLinks } from './copyLinks';
import {
  type CaseNaming,
  createForwardOrigin,
  findSourceCaseName,
  type ForwardSources,
  getCaseNaming,
  type OriginDependencies,
} from './forwardOrigin';

/** Returns the copy's id. */
export type QueueCopy = (timeline: TimelineRef) => string;

interface ForwarderDependencies
  extends
    CopyLinksDependencies,
    OriginDependencies,
    Pick<LogServices, 'outbox'>,
    Pick<ReturnType<typeof createAttachmentSender>, 'prepareMessage'> {
  readonly attachmentFiles: AttachmentFiles;
  readonly attachments: Attachments;
}

/** Copies messages to other timelines. A copy takes no urgency, mention, quote or earlier revision. */
export function createForwarder(services: ForwarderDependencies) {
  const { attachments, conversations, outbox, payloads } = services;
  const links = createCopyLinks(services);

  const canForward = (message: MessageEntry): boolean =>
    payloads.getForwardContent(message.content) !== null &&
    !message.hasUnsupportedAction &&
    !outbox.getItem(message);

  /** Content from a case reaches a community only through a form that has the identifier review. */
  const isDestinationAllowed = (
    message: MessageEntry,
    conversationId: string,
  ) =>
    !conversations.isCommunity(conversationId) ||
    !findSourceCaseName(services, message);

  const canForwardTo = (message: MessageEntry, conversationId: string) =>
    canForward(message) && isDestinationAllowed(message, conversationId);

  /** The options that mark a message in `conversationId` as a copy of `sources`, and link it to them. */
  function createCopyOptions(
    sources: ForwardSources,
    conversationId: string,
    { naming, isVerbatim }: { naming: CaseNaming; isVerbatim: boolean },
  ) {
    return {
      forwardedFrom: createForwardOrigin(
        services,
        sources,
        conversationId,
        naming,
      ),
      onQueue(messageId) {
        for (const source of sources) {
          const current = links.findReadableMessage(source);
          if (
            !current ||
            getLatestRevision(current) !== getLatestRevision(source)
          ) {
            throw new SourceChangedError(
              `source was corrected or deleted: messageId=${source.messageId}`,
            );
          }
          links.linkCopy(source, { conversationId, messageId }, isVerbatim);
        }
      },
    } satisfies SendOptions;
  }

  /** The `edit` that gives `copy` the current text and origin of its source. Null when none can. */
  function findCopyCorrection(copy: MessageEntry) {
    const record = links.getCopySource(copy);
    const source = record && links.findReadableMessage(record.source);
    const text =
      source && record.isVerbatim && payloads.getPrimaryText(source.content);
    return text && payloads.isCorrectable(copy)
      ? ({
          kind: 'edit',
          targetMessageId: copy.messageId,
          text,
          forwardedFrom: createForwardOrigin(
            services,
            [source],
            copy.conversationId,
            getCaseNaming(copy.forwardedFrom),
          ),
        } as const)
      : null;
  }

  /** Stores the files of a copy of `message` and runs `task`, which can queue the copy. */
  async function prepareCopy<Result>(
    message: MessageEntry,
    conversationId: string,
    naming: CaseNaming,
    task: (queueCopy: QueueCopy) => Result | Promise<Result>,
  ): Promise<Result> {
    if (!canForwardTo(message, conversationId)) {
      throw new Error(
        `message cannot be forwarded: messageId=${message.messageId} conversationId=${conversationId}`,
      );
    }
    const options = createCopyOptions([message], conversationId, {
      naming,
      isVerbatim: true,
    });
    return services.prepareMessage(
      conversationId,
      assertDefined(
        payloads.getForwardContent(message.content),
        `forward content of messageId=${message.messageId}`,
      ),
      await readOutgoingFiles(payloads, services.attachmentFiles, message),
      queueMessage => task(timeline => queueMessage(timeline, options)),
    );
  }

  return {
    ...links,
    prepareCopy,
    canForward,
    canForwardTo,
    isDestinationAllowed,
    createCopyOptions,
    findCopyCorrection,

    /** False while an attachment has not been downloaded, and when all have been deleted from this device. */
    hasStoredAttachments(message: MessageEntry): boolean {
      const list = payloads.listAttachments(message.content);
      const refs = listAttachmentRefs(message, list);
      return (
        (list.length === 0 || refs.length > 0) &&
        refs.every(ref => attachments.getDownloadStatus(ref) === 'stored')
      );
    },

    /** Works offline and resolves to the copy's id. When it rejects, or `beforeQueue` throws, nothing is queued. */
    forwardMessage: (
      message: MessageEntry,
      timeline: TimelineRef,
      naming: CaseNaming,
      beforeQueue?: () => void,
    ): Promise<string> =>
      prepareCopy(message, timeline.conversationId, naming, queueCopy => {
        beforeQueue?.();
        return queueCopy(timeline);
      }),
  };
}

export type Forwarder = ReturnType<typeof createForwarder>;
