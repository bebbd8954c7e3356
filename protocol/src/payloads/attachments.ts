import { z } from 'zod';
import { MAX_MEDIA_BYTES } from '../limits';
import { createBase64Schema, idSchema } from '../primitives';

/** The upper bound limits a receiver's memory, and the lower one its number of requests and files. */
const MIN_PART_BYTES = 1_000_000;
const MAX_PART_BYTES = 8_000_000;

/** A file of any media type that is encrypted as one object, of `byteCount` bytes. */
export const attachmentSchema = z.object({
  contentKey: createBase64Schema(32),
  byteCount: z.int().min(1).max(MAX_MEDIA_BYTES),
});

/** Added to each attachment at send time. */
export const uploadShape = {
  /** Null for a file that was never uploaded. */
  objectKey: idSchema.nullable(),
};

/** A file whose parts are encrypted as one object each. Both sizes count plaintext, and only the last part is shorter. */
export function createMultipartAttachmentSchema(maxByteCount: number) {
  return attachmentSchema.extend({
    byteCount: z.int().min(1).max(maxByteCount),
    partByteCount: z.int().min(MIN_PART_BYTES).max(MAX_PART_BYTES),
  });
}

export const multipartUploadShape = {
  /** One for each part, in order. Empty for a file that was never uploaded. */
  objectKeys: z.array(idSchema).readonly(),
};

export type Attachment = z.infer<typeof attachmentSchema> & {
  readonly objectKey?: string | null;
  readonly partByteCount?: number;
  readonly objectKeys?: readonly string[];
};
