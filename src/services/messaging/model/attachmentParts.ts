import type { Attachment } from '@wardline/protocol';

export type AttachmentSize = Pick<Attachment, 'byteCount' | 'partByteCount'>;

/** The number of objects that the server stores for the attachment. */
export function countParts({
  byteCount,
  partByteCount = byteCount,
}: AttachmentSize): number {
  return Math.ceil(byteCount / partByteCount);
}

export const hasSeveralParts = (attachment: Attachment | null) =>
  !!attachment && countParts(attachment) > 1;

/** One for each part, in order. Empty unless every part was uploaded. */
export function listObjectKeys(attachment: Attachment): readonly string[] {
  const { objectKey, objectKeys = objectKey ? [objectKey] : [] } = attachment;
  return objectKeys.length === countParts(attachment) ? objectKeys : [];
}

/** Distributes `objectKeys` over the parts of `attachments`, in order. */
export function assignObjectKeys(
  attachments: readonly (Attachment | null)[],
  objectKeys: readonly string[],
): (Attachment | null)[] {
  const remainingKeys = [...objectKeys];
  return attachments.map(
    attachment =>
      attachment && {
        ...attachment,
        ...(attachment.partByteCount
          ? { objectKeys: remainingKeys.splice(0, countParts(attachment)) }
          : { objectKey: remainingKeys.shift() ?? null }),
      },
  );
}
