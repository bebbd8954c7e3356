import { z } from 'zod';
import {
  MAX_PHOTO_COUNT,
  MAX_PHOTO_EDGE,
  MAX_PHOTO_PREVIEW_BYTES,
  MAX_MEDIA_BYTES,
  MAX_QUOTE_SNIPPET_LENGTH,
  MAX_TEXT_LENGTH,
} from './limits';
import {
  countSchema,
  createBase64Schema,
  createTextSchema,
  idSchema,
} from './primitives';

export const photoAttachmentSchema = z.object({
  objectKey: idSchema,
  contentKey: createBase64Schema(32),
  width: z.int().min(1).max(MAX_PHOTO_EDGE),
  height: z.int().min(1).max(MAX_PHOTO_EDGE),
  byteCount: z.int().min(1).max(MAX_MEDIA_BYTES),
  preview: createBase64Schema(1, MAX_PHOTO_PREVIEW_BYTES),
});

export const payloadSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('text'),
    text: createTextSchema(1, MAX_TEXT_LENGTH),
    quote: z
      .object({
        messageId: idSchema,
        revision: countSchema,
        snippet: createTextSchema(0, MAX_QUOTE_SNIPPET_LENGTH),
      })
      .optional(),
  }),
]);
export type Payload = z.infer<typeof payloadSchema>;
