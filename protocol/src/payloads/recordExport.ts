import { z } from 'zod';
import { idSchema } from '../primitives';
import { defineConversationAction } from './payloadKind';

export const recordExportKinds = [
  defineConversationAction('announce_export', {
    /** Null for the main timeline. */
    caseId: idSchema.nullable(),
    /** Null when the whole case was exported. */
    messageCount: z.int().min(1).nullable(),
    hasPhotos: z.boolean(),
  }),
];
