import { z } from 'zod';
import { MINUTE_MS } from '../limits';
import { type Attachment, attachmentSchema, uploadShape } from './attachments';
import { defineContent } from './payloadKind';

export const MAX_VOICE_NOTE_DURATION_MS = 10 * MINUTE_MS;
export const MAX_WAVEFORM_LEVEL = 100;
const MAX_WAVEFORM_LENGTH = 128;

/** Audio in an MP4 container. */
const recordingSchema = attachmentSchema.extend({
  durationMs: z.int().min(1).max(MAX_VOICE_NOTE_DURATION_MS),
  /** The loudness of equal intervals. */
  waveform: z
    .array(z.int().min(0).max(MAX_WAVEFORM_LEVEL))
    .min(1)
    .max(MAX_WAVEFORM_LENGTH)
    .readonly(),
});
export type RecordingAttachment = z.infer<typeof recordingSchema> & Attachment;

const createList = <Schema extends z.ZodType>(schema: Schema) =>
  z.array(schema).length(1).readonly();

export const voiceNoteKinds = [
  defineContent(
    'voice',
    { recordings: createList(recordingSchema) },
    { recordings: createList(recordingSchema.extend(uploadShape)) },
  ),
];
