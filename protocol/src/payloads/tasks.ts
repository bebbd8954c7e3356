import { z } from 'zod';
import { MAX_PATIENT_REFERENCE_LENGTH } from '../limits';
import { createTextSchema, idSchema, timestampSchema } from '../primitives';
import { userIdsSchema, writtenAtSchema } from './envelope';
import { defineContent, defineMessageAction } from './payloadKind';

export const MAX_TASK_TEXT_LENGTH = 300;
export const MAX_TASK_NOTE_LENGTH = 500;

export const taskSchema = z.object({
  text: createTextSchema(1, MAX_TASK_TEXT_LENGTH),
  assigneeId: idSchema.nullable(),
  dueAt: timestampSchema.nullable(),
});
export type TaskFields = z.infer<typeof taskSchema>;

export const taskNoteSchema = createTextSchema(0, MAX_TASK_NOTE_LENGTH);

/** `previousAssigneeId` and `closedBy` are what the sender saw. The change is stale if the task has another value. */
export const taskChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['assign', 'hand_over']),
    assigneeId: idSchema.nullable(),
    previousAssigneeId: idSchema.nullable(),
  }),
  z.object({ type: z.enum(['complete', 'cancel']), note: taskNoteSchema }),
  z.object({ type: z.literal('reopen'), closedBy: idSchema }),
  z.object({ type: z.literal('reschedule'), dueAt: taskSchema.shape.dueAt }),
]);
export type TaskChange = z.infer<typeof taskChangeSchema>;

/** Names the patient for a member who lacks the case. */
export const claimedPatientSchema = createTextSchema(
  0,
  MAX_PATIENT_REFERENCE_LENGTH,
).optional();

export const taskKinds = [
  defineContent('task', taskSchema.shape, {
    patientReference: claimedPatientSchema,
  }),
  defineMessageAction('update_task', {
    change: taskChangeSchema,
    /** The members whose responsibility changes. Only for the alert hint. */
    mentionedUserIds: userIdsSchema,
    writtenAt: writtenAtSchema,
  }),
];
