import { z } from 'zod';
import { countSchema, idSchema, timestampSchema } from '../primitives';
import { caseDetailsSchema } from './cases';
import { envelopeSchema, writtenAtSchema } from './envelope';
import { handoverClosureSchema } from './handovers';
import { messageCopySchema } from './messageCopy';
import { defineConversationAction } from './payloadKind';
import { claimedPatientSchema, taskChangeSchema, taskSchema } from './tasks';

// With these limits the largest `shared_tasks` fits `MAX_CIPHERTEXT_BYTES`.
export const MAX_SHARED_MESSAGE_COUNT = 8;
export const MAX_SHARED_STEP_COUNT = 4;
export const MAX_SHARED_CASE_COUNT = 200;
export const MAX_REQUESTED_MESSAGE_COUNT = 1000;

const originShape = {
  senderId: idSchema,
  order: z.int().min(0),
  sentAt: timestampSchema,
};

/** `isOutOfDate`: the sender's own copy is from before a gap. */
const markedCopySchema = messageCopySchema.extend({ isOutOfDate: z.boolean() });

const taskCopySchema = markedCopySchema.extend({
  ...taskSchema.shape,
  thread: envelopeSchema.shape.thread,
  patientReference: claimedPatientSchema,
  status: z.enum(['open', 'completed', 'cancelled']),
  initialAssigneeId: idSchema.nullable(),
  /** The latest ones that took effect. */
  steps: z
    .array(
      z.object({
        ...originShape,
        writtenAt: writtenAtSchema,
        change: taskChangeSchema,
      }),
    )
    .max(MAX_SHARED_STEP_COUNT)
    .readonly(),
});
export type TaskCopy = z.infer<typeof taskCopySchema>;

const createMessageList = <Item extends z.ZodType>(item: Item) =>
  z.array(item).max(MAX_SHARED_MESSAGE_COUNT).readonly();

export const taskSharingKinds = [
  defineConversationAction(
    'shared_tasks',
    {
      messageIds: createMessageList(idSchema),
      caseIds: z.array(idSchema).max(MAX_SHARED_CASE_COUNT).readonly(),
      /** The user has confirmed that the tasks are current. */
      isReviewed: z.boolean().optional(),
    },
    {
      tasks: createMessageList(taskCopySchema),
      handovers: createMessageList(
        z.object({
          messageId: idSchema,
          closure: handoverClosureSchema.extend(originShape).optional(),
        }),
      ),
      deletedMessageIds: createMessageList(idSchema),
      /** These have ended, because an open task or a pending handover does not expire. */
      expiredMessageIds: createMessageList(idSchema),
      caseOwners: z
        .array(
          z.object({
            caseId: idSchema,
            ownerId: idSchema,
            /** Of the change of owner. 0 if it is from before a restore. */
            sequence: countSchema,
          }),
        )
        .max(MAX_SHARED_CASE_COUNT)
        .readonly(),
    },
  ),
  // Asks what became of the tasks and handovers that were open before a gap.
  defineConversationAction('request_tasks', {
    responderId: idSchema,
    messageIds: z.array(idSchema).max(MAX_REQUESTED_MESSAGE_COUNT).readonly(),
  }),
  // Precedes a handover to a member who joined after the case.
  defineConversationAction(
    'shared_case',
    { recipientId: idSchema, caseId: idSchema },
    {
      card: markedCopySchema.extend({ details: caseDetailsSchema }).nullable(),
      latestReply: markedCopySchema.nullable(),
      /** The sender cannot vouch that the case's author is still its owner. */
      mayHaveOtherOwner: z.boolean().optional(),
      /** The sender's status of the case is out of date. */
      mayBeResolved: z.boolean().optional(),
    },
  ),
];
