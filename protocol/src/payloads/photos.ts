import { z } from 'zod';
import {
  MAX_PHOTO_COUNT,
  MAX_PHOTO_EDGE,
  MAX_PHOTO_PREVIEW_BYTES,
  MAX_TEXT_LENGTH,
} from '../limits';
import { createBase64Schema, createTextSchema } from '../primitives';
import { type Attachment, attachmentSchema, uploadShape } from './attachments';
import { defineContent } from './payloadKind';

const photoSchema = attachmentSchema.extend({
  width: z.int().min(1).max(MAX_PHOTO_EDGE),
  height: z.int().min(1).max(MAX_PHOTO_EDGE),
  /** A tiny JPEG that is shown until the download completes. */
  preview: createBase64Schema(1, MAX_PHOTO_PREVIEW_BYTES),
  /** A clinician has recorded the patient's consent to this photo. */
  hasConsent: z.boolean().optional(),
});
export type PhotoAttachment = z.infer<typeof photoSchema> & Attachment;

/** The draft and wire forms of a list of at least `minCount` photos. */
export function createPhotoListSchemas(minCount: number) {
  const createList = <Schema extends z.ZodType>(schema: Schema) =>
    z.array(schema).min(minCount).max(MAX_PHOTO_COUNT).readonly();
  return {
    draft: createList(photoSchema),
    wire: createList(photoSchema.extend(uploadShape)),
  };
}

const photoLists = createPhotoListSchemas(1);

export const photoKinds = [
  defineContent(
    'photo',
    {
      text: createTextSchema(0, MAX_TEXT_LENGTH, { isMultiline: true }),
      photos: photoLists.draft,
    },
    { photos: photoLists.wire },
  ),
];
