import type { Attachment } from '@wardline/protocol';
import { type AttachmentSize, countParts } from '../model/attachmentParts';
import type { MessageRef } from '../model/types';
import type { MessageStores } from '../stores/messageStores';

/** Identifies an attachment by its position. None of its fields is used, because the sender chooses those. */
export interface AttachmentRef extends MessageRef {
  readonly attachmentIndex: number;
}

/** Valid as a record id and as a file name. */
export function getAttachmentKey(ref: AttachmentRef): string {
  return `${ref.conversationId}_${ref.messageId}_${ref.attachmentIndex}`;
}

export function parseAttachmentKey(attachmentKey: string): AttachmentRef {
  const [conversationId = '', messageId = '', attachmentIndex] =
    attachmentKey.split('_');
  return {
    conversationId,
    messageId,
    attachmentIndex: Number(attachmentIndex),
  };
}

/** Omits the null elements of `attachments`. */
export function listAttachmentRefs(
  { conversationId, messageId }: MessageRef,
  attachments: readonly (object | null)[],
): AttachmentRef[] {
  return attachments.flatMap((attachment, attachmentIndex) =>
    attachment ? { conversationId, messageId, attachmentIndex } : [],
  );
}

/** One encrypted object. `part` is undefined for an attachment in the single-object format. */
export interface PartRef extends AttachmentRef {
  readonly part?: { readonly index: number; readonly count: number };
}

export function listPartRefs(
  ref: AttachmentRef,
  size: AttachmentSize,
): PartRef[] {
  const count = countParts(size);
  return size.partByteCount
    ? Array.from({ length: count }, (_, index) => ({
        ...ref,
        part: { index, count },
      }))
    : [ref];
}

/** The parts of all `attachments`, in the order of their upload. */
export function listMessagePartRefs(
  { conversationId, messageId }: MessageRef,
  attachments: readonly (AttachmentSize | null)[],
): PartRef[] {
  return attachments.flatMap((attachment, attachmentIndex) =>
    attachment
      ? listPartRefs({ conversationId, messageId, attachmentIndex }, attachment)
      : [],
  );
}

/** Searches the timeline and the outbox, hidden messages included. Null when the attachment has been deleted. */
export function findAttachment(
  {
    payloads,
    timelines,
    outbox,
  }: Pick<MessageStores, 'outbox' | 'payloads' | 'timelines'>,
  ref: AttachmentRef,
): Attachment | null {
  const content =
    timelines.findMessage(ref.conversationId, ref.messageId)?.content ??
    outbox.getItem(ref)?.payload;
  return (
    (content && payloads.listAttachments(content)[ref.attachmentIndex]) ?? null
  );
}
