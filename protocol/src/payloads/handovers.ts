import { z } from 'zod';
import { countSchema, createTextSchema, idSchema } from '../primitives';
import {
  defineContent,
  defineConversationAction,
  defineMessageAction,
} from './payloadKind';

export const MAX_HANDOVER_NOTE_LENGTH = 1500;
/** Of cases, and of tasks, in one conversation. */
export const MAX_HANDOVER_ITEM_COUNT = 500;

export const handoverNoteSchema = createTextSchema(
  0,
  MAX_HANDOVER_NOTE_LENGTH,
  { isMultiline: true },
);

/** `ownerId` is the case's owner or the task's assignee when the handover was written. */
const itemSchema = z.object({ id: idSchema, ownerId: idSchema.nullable() });
export type HandoverItem = z.infer<typeof itemSchema>;

const itemsSchema = z.array(itemSchema).max(MAX_HANDOVER_ITEM_COUNT).readonly();

export const handoverClosureSchema = z.object({
  outcome: z.enum(['accepted', 'declined', 'withdrawn']),
  note: handoverNoteSchema,
});

export const handoverKinds = [
  defineContent('handover', {
    /** Shared by the messages of a handover that spans several conversations. */
    batchId: idSchema,
    recipientId: idSchema,
    note: handoverNoteSchema,
    cases: itemsSchema,
    tasks: itemsSchema,
  }),
  defineMessageAction(
    'close_handover',
    handoverClosureSchema.shape,
    // The accepted items are repeated for members who lack the handover.
    {
      cases: itemsSchema,
      tasks: itemsSchema,
      syncedSequence: countSchema,
      /** The handover had ended on the sender's device, so this closes nothing. */
      isStale: z.boolean().optional(),
      /** The handover precedes a gap in the sender's log, in which it may have ended. The items move regardless. */
      mayBeOutOfDate: z.boolean().optional(),
    },
  ),
  defineConversationAction(
    'take_case',
    { caseId: idSchema, previousOwnerId: idSchema.nullable() },
    { isStale: z.boolean(), syncedSequence: countSchema },
  ),
];
