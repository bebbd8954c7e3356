import { z } from 'zod';
import { MAX_MEDIA_BYTES } from '../limits';
import { createBase64Schema, idSchema } from '../primitives';

/** An encrypted file of any media type. */
export const attachmentSchema = z.object({
  contentKey: createBase64Schema(32),
  byteCount: z.int().min(1).max(MAX_MEDIA_BYTES),
});

/** Added to each attachment at send time. */
export const uploadShape = {
  /** Null for a file that was never uploaded. */
  objectKey: idSchema.nullable(),
};

export type Attachment = z.infer<typeof attachmentSchema> & {
  readonly objectKey?: string | null;
};
