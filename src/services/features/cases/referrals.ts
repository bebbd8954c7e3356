import type { CaseDetails } from '@wardline/protocol';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { AttachmentRef } from '../../messaging/attachments/attachmentRef';
import { getReadOnlyReason } from '../../messaging/conversations/sendRestriction';
import type { QueueCopy } from '../../messaging/forwarding/forwarder';
import { getMainTimeline, getTimelineId } from '../../messaging/model/refs';
import type { MessageEntry } from '../../messaging/model/types';
import type { SendOptions } from '../../messaging/sending/composer';
import type { Projection } from '../../messaging/timeline/projections';
import { DOCUMENT_MEDIA_TYPE } from '../documents/documentDefinitions';
import type { createMedia } from '../photos/media';
import { PHOTO_MEDIA_TYPE } from '../photos/photoDefinitions';
import type { EncodedPhoto } from '../photos/photoRenderer';
import type { CaseServices } from './caseServices';
import type { CaseMessage, CaseRef } from './caseStore';
import { type CaseView, getCaseView } from './caseView';

type ViewDependencies = Parameters<typeof getCaseView>[0];
type ReferralDependencies = ViewDependencies &
  Pick<CaseServices, 'composer' | 'forwarder' | 'payloads'>;

export interface Referral {
  /** The original case's `case` message. */
  readonly source: CaseMessage;
  readonly conversationId: string;
  readonly details: CaseDetails;
  readonly photos: readonly EncodedPhoto[];
  /** Replies of the original case, to forward to the new thread. */
  readonly fileMessages: readonly MessageEntry[];
}

type CaseAttachmentIndex = {
  readonly vault: { listCaseAttachments(ref: CaseRef): AttachmentRef[] };
};

/** The thread's photo and document messages, oldest first. Its other replies are not read. */
export function listFileMessages(
  services: ReferralDependencies &
    Pick<CaseServices, 'timelines'> &
    Readonly<Record<'documents' | 'media', CaseAttachmentIndex>>,
  ref: CaseRef,
): MessageEntry[] {
  const { forwarder, payloads, timelineReader, timelines } = services;
  const indexes = [services.media, services.documents]
    .flatMap(({ vault }) => vault.listCaseAttachments(ref))
    .map(attachment => timelines.getAppliedMessage(attachment)?.location)
    .flatMap(location =>
      location?.caseId === ref.caseId ? location.index : [],
    );
  return [...new Set(indexes)]
    .sort((left, right) => left - right)
    .flatMap(index => timelineReader.listItems(ref, index, index + 1))
    .concat(timelineReader.listItems(ref, timelines.getLength(ref)))
    .flatMap(({ entry }) => (entry.type === 'message' ? entry : []))
    .filter(
      message =>
        [PHOTO_MEDIA_TYPE, DOCUMENT_MEDIA_TYPE].some(mediaType =>
          payloads.hasMediaType(message.content, mediaType),
        ) && forwarder.canForward(message),
    );
}

/** Works offline. Every file is stored first, and one transaction then queues the case and all copies, or nothing. */
export async function sendReferral(
  services: ReferralDependencies & {
    readonly media: Pick<
      ReturnType<typeof createMedia>,
      'sendContentWithPhotos'
    >;
  },
  { source, conversationId, details, photos, fileMessages }: Referral,
  options: SendOptions = {},
): Promise<CaseRef> {
  const { cases, forwarder, media } = services;
  const original = {
    conversationId: source.conversationId,
    caseId: source.content.caseId,
  };

  function prepareAndQueue(copies: readonly QueueCopy[]): Promise<string> {
    const nextMessage = fileMessages[copies.length];
    if (nextMessage) {
      return forwarder.prepareCopy(
        nextMessage,
        conversationId,
        'none',
        queueCopy => prepareAndQueue([...copies, queueCopy]),
      );
    }
    return media.sendContentWithPhotos(
      getMainTimeline(conversationId),
      { kind: 'case', details, isSecondOpinion: true },
      photos,
      {
        ...options,
        onQueue(messageId) {
          options.onQueue?.(messageId);
          cases.linkReferral(original, { conversationId, caseId: messageId });
          forwarder.linkCopy(source, { conversationId, messageId }, false);
        },
        onDidQueue: caseId =>
          copies.forEach(queueCopy => queueCopy({ conversationId, caseId })),
      },
    );
  }

  return { conversationId, caseId: await prepareAndQueue([]) };
}

/** The cases that a referral links to `ref`, without deleted ones. */
export function getLinkedCases(
  services: ViewDependencies,
  ref: CaseRef,
): { original: CaseView | undefined; referrals: CaseView[] } {
  const listViews = (refs: readonly CaseRef[]) =>
    refs
      .map(other => getCaseView(services, other))
      .filter(view => view.status !== 'deleted');
  const original = services.cases.findOriginalCase(ref);
  return {
    original: original && listViews([original])[0],
    referrals: listViews(services.cases.listReferrals(ref)),
  };
}

/** The preview of a referral's conversation copies the original's patient reference, so it follows that case too. */
export function createReferralPreviewProjection({
  cases,
  conversationPreviews,
  payloads,
}: Pick<
  CaseServices,
  'cases' | 'conversationPreviews' | 'payloads'
>): Projection {
  return {
    applyMessageChange({ message: { conversationId, content } }) {
      const caseId = payloads.getThreadId(content);
      if (caseId) {
        cases
          .listReferrals({ conversationId, caseId })
          .forEach(conversationPreviews.scheduleRefresh);
      }
    },
  };
}

/** The original case that `message` can be posted to. Undefined when it came from there, or has been posted already. */
export function findPostTarget(
  services: ReferralDependencies,
  message: MessageEntry,
): CaseRef | undefined {
  const { cases, forwarder } = services;
  const { conversationId, caseId } = message;
  const original = caseId
    ? cases.findOriginalCase({ conversationId, caseId })
    : undefined;
  return original &&
    forwarder.canForwardTo(message, original.conversationId) &&
    !getReadOnlyReason(
      services.composer.getContentRestriction(original.conversationId),
    ) &&
    getCaseView(services, original).status !== 'deleted' &&
    !forwarder.getCopySource(message) &&
    !isPostedToOriginalCase(services, message)
    ? original
    : undefined;
}

export function isPostedToOriginalCase(
  { cases, forwarder }: Pick<CaseServices, 'cases' | 'forwarder'>,
  message: MessageEntry,
): boolean {
  const { conversationId, caseId } = message;
  const original = caseId && cases.findOriginalCase({ conversationId, caseId });
  return (
    !!original &&
    forwarder
      .listCopies(message)
      .some(copy => getTimelineId(copy) === getTimelineId(original))
  );
}

/** Copies a reply of a second opinion to the original case, with its author and time. Resolves to the copy's id. */
export async function postToOriginalCase(
  services: ReferralDependencies,
  message: MessageEntry,
): Promise<string> {
  const getTarget = () =>
    assertDefined(
      findPostTarget(services, message),
      `original case of messageId=${message.messageId}`,
    );
  // The second check rejects a repetition that started while the attachments were being copied.
  return services.forwarder.forwardMessage(
    message,
    getTarget(),
    'none',
    getTarget,
  );
}

/** A reply that was posted to the original case follows its source unattended, because the asker may be off duty. */
export function startPostedReplyUpdates({
  cases,
  composer,
  forwarder,
  messageDeletion,
}: Pick<
  CaseServices,
  'cases' | 'composer' | 'forwarder' | 'messageDeletion'
>): void {
  forwarder.onSourceChange(({ copy, source, change }) => {
    const { conversationId, caseId } = copy;
    const isPostedReply =
      !!caseId &&
      forwarder.isVerbatimCopy(copy) &&
      cases
        .listReferrals({ conversationId, caseId })
        .some(referral => referral.conversationId === source.conversationId);
    if (
      !isPostedReply ||
      getReadOnlyReason(composer.getSendRestriction(conversationId))
    ) {
      return;
    }
    const correction =
      change === 'corrected' && forwarder.findCopyCorrection(copy);
    if (correction) {
      composer.sendAction(conversationId, correction);
    } else if (change === 'deleted') {
      messageDeletion.deleteForEveryone(copy);
    }
  });
}
