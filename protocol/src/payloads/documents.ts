import { z } from 'zod';
import {
  MAX_DOCUMENT_BYTES,
  MAX_FILE_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '../limits';
import { createTextSchema } from '../primitives';
import {
  createMultipartAttachmentSchema,
  multipartUploadShape,
} from './attachments';
import { defineContent } from './payloadKind';

const fileSchema = createMultipartAttachmentSchema(MAX_DOCUMENT_BYTES);

export const documentKinds = [
  defineContent(
    'document',
    {
      text: createTextSchema(0, MAX_TEXT_LENGTH, { isMultiline: true }),
      /** Only ever displayed. */
      fileName: createTextSchema(1, MAX_FILE_NAME_LENGTH),
      files: z.array(fileSchema).length(1).readonly(),
    },
    {
      files: z
        .array(fileSchema.extend(multipartUploadShape))
        .length(1)
        .readonly(),
    },
  ),
];
